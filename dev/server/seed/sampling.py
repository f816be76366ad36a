from random import Random


def draw_boolean(purpose: str, key: object, probability: float) -> bool:
    """The same `purpose` and `key` give the same answer in every run."""
    return Random(f"{purpose}:{key}").random() < probability
