"""Writes to Redis in the background, so that a stopped or hung Redis delays no response."""

import atexit
import logging
import time
from collections.abc import Callable
from queue import Full, Queue
from threading import Event, Lock, Thread

import kombu.exceptions
from redis import RedisError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1
REDIS_TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
RETRY_INTERVAL_SECONDS = 1
FLUSH_TIMEOUT_SECONDS = 2
MAX_QUEUED_WRITE_COUNT = 10_000

Write = Callable[[], object]


class RedisWriter:
    """Runs writes in order, and repeats each one until Redis accepts it.

    A write that timed out may have succeeded, so it must be safe to repeat.
    """

    def __init__(self, name: str) -> None:
        self.name = name
        self.writes = Queue[Write](MAX_QUEUED_WRITE_COUNT)
        self.thread: Thread | None = None
        self.thread_lock = Lock()

    def submit(self, write: Write) -> None:
        self.start_thread()
        try:
            self.writes.put_nowait(write)
        except Full:
            logger.error("Dropped a write to %s: %d are queued", self.name, self.writes.maxsize)

    def flush(self) -> None:
        """Wait for the queued writes, for at most `FLUSH_TIMEOUT_SECONDS`."""
        completed = Event()
        self.submit(completed.set)
        completed.wait(FLUSH_TIMEOUT_SECONDS)

    def start_thread(self) -> None:
        # Celery forks after it imports the application, and a thread does not survive a fork.
        with self.thread_lock:
            if self.thread is None:
                self.thread = Thread(target=self.run_writes, name=self.name, daemon=True)
                self.thread.start()
                atexit.register(self.flush)

    def run_writes(self) -> None:
        while True:
            write = self.writes.get()
            while not self.attempt_write(write):
                time.sleep(RETRY_INTERVAL_SECONDS)

    def attempt_write(self, write: Write) -> bool:
        """Return False if `write` must be repeated."""
        try:
            write()
        except (RedisError, kombu.exceptions.OperationalError) as error:
            logger.warning("Redis is unavailable for %s: %s", self.name, error)
            return False
        except Exception:
            logger.exception("A write to %s failed", self.name)
        return True
