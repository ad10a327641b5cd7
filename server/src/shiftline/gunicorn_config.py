"""Gunicorn's settings: `gunicorn --config python:shiftline.gunicorn_config`.

This module imports no part of the application, which must load after gevent's patching.
"""

import gc
import resource

GC_ALLOCATION_THRESHOLD = 20_000

wsgi_app = "shiftline.wsgi:app"
worker_class = "gevent"
# Each connected phone holds a WebSocket, and workers do not receive equal shares.
worker_connections = 10_000
# Longer than a proxy's idle timeout, so that the proxy never reuses a closed connection.
keepalive = 75
# A WebSocket never ends by itself, so a stopping worker always waits this long.
graceful_timeout = 10
# Only TRUSTED_PROXY_COUNT makes the server trust a proxy's headers.
forwarded_allow_ips = ""
control_socket_disable = True


def raise_open_file_limit() -> None:
    """The usual limit allows only 1,024 connections."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    file_count = 2 * worker_connections
    if hard_limit != resource.RLIM_INFINITY:
        file_count = min(file_count, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, file_count), hard_limit))


def on_starting(_arbiter: object) -> None:
    raise_open_file_limit()


def post_worker_init(_worker: object) -> None:
    """Garbage collection pauses every request, so it skips the loaded modules and runs rarely."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
