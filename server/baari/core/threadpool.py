from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent

P = ParamSpec("P")
T = TypeVar("T")


def run_in_threadpool(function: Callable[P, T], *args: P.args, **kwargs: P.kwargs) -> T:
    """Run CPU-bound `function` off the event loop. It has no application context."""

    # gevent prints every exception that escapes a pool thread, expected ones included.
    def capture_result() -> T | Exception:
        try:
            return function(*args, **kwargs)
        except Exception as error:
            return error

    result = gevent.get_hub().threadpool.apply(capture_result)
    if isinstance(result, Exception):
        raise result
    return result
