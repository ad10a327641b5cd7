from collections.abc import Callable
from concurrent.futures import Executor, ThreadPoolExecutor
from typing import TypeVar

import gevent.monkey
import gevent.threadpool

ResultT = TypeVar("ResultT")


def is_gevent_active() -> bool:
    return bool(gevent.monkey.is_module_patched("socket"))


def create_thread_pool(thread_count: int) -> Executor:
    """Return a pool of native threads. Under gevent, the standard pool would run greenlets."""
    if is_gevent_active():
        executor: Executor = gevent.threadpool.ThreadPoolExecutor(thread_count)
        return executor
    return ThreadPoolExecutor(thread_count)


def call_in_thread(function: Callable[[], ResultT]) -> ResultT:
    """Run CPU-bound work while the event loop serves other requests."""

    def capture_error() -> ResultT | Exception:
        # gevent prints a traceback for any exception that leaves a pool's thread.
        try:
            return function()
        except Exception as error:
            return error

    with create_thread_pool(1) as pool:
        result = pool.submit(capture_error).result()
    if isinstance(result, Exception):
        raise result
    return result
