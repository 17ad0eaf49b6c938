from collections.abc import Callable
from typing import TypeVar

import gevent
from gevent.util import wrap_errors

ResultT = TypeVar("ResultT")


def run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    """Call CPU-bound `function` on a native thread, so that the API's event loop keeps serving."""
    # The thread returns its error, since gevent would print one that it raised.
    result = gevent.get_hub().threadpool.apply(wrap_errors((Exception,), function))
    if isinstance(result, Exception):
        raise result
    return result
