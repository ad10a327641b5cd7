from concurrent.futures import Executor, ThreadPoolExecutor

import gevent.monkey
import gevent.threadpool


def is_gevent_active() -> bool:
    return bool(gevent.monkey.is_module_patched("socket"))


def create_thread_pool(thread_count: int) -> Executor:
    """Return a pool of native threads. Under gevent, the standard pool would run greenlets."""
    if is_gevent_active():
        executor: Executor = gevent.threadpool.ThreadPoolExecutor(thread_count)
        return executor
    return ThreadPoolExecutor(thread_count)
