import regex

WORD_SEPARATOR = regex.compile(r"[\s.,]+")
# A grapheme cluster keeps an Indic letter with its conjuncts and vowel signs.
LETTER_GRAPHEME = regex.compile(r"(?=\p{Letter})\X")


def format_initials(name: str) -> str:
    """Return the initials of the first and last words of `name`: "A. K."."""
    matches = (LETTER_GRAPHEME.search(word) for word in WORD_SEPARATOR.split(name))
    initials = [f"{match.group().upper()}." for match in matches if match]
    del initials[1:-1]
    return " ".join(initials)
