"""Keeps CPU-bound work off the event loop, where it would stall every socket of the process."""

from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub

ResultT = TypeVar("ResultT")


def run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    # gevent prints any exception that leaves a pool thread, so the exception is passed as a value.
    def call_function() -> ResultT | Exception:
        try:
            return function()
        except Exception as error:
            return error

    result = get_hub().threadpool.apply(call_function)
    if isinstance(result, Exception):
        raise result
    return result
