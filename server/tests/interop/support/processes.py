"""Server processes that a test starts on loopback, and stops by process ID."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Any, TypeVar

import psutil

from tests.support.network import LOOPBACK_ADDRESS

WAIT_TIMEOUT_SECONDS = 60

ResultT = TypeVar("ResultT")


def wait_until(condition: Callable[[], ResultT]) -> ResultT:
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} is still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(0.05)
    return result


def is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def get_base_environment() -> dict[str, str]:
    """Exclude the developer's own settings, such as DATABASE_URL and MAIL_SERVER."""
    return {name: os.environ[name] for name in ("PATH", "HOME") if name in os.environ}


@contextmanager
def suspend_process(process: psutil.Process) -> Iterator[None]:
    """The process keeps its sockets open and answers nothing."""
    process.suspend()
    try:
        wait_until(lambda: process.status() == psutil.STATUS_STOPPED)
        yield
    finally:
        process.resume()


class Service:
    def __init__(
        self,
        command: Sequence[str | Path],
        log_path: Path,
        port: int | None = None,
        environment: Mapping[str, str] | None = None,
        **popen_options: Any,
    ) -> None:
        self.command = command
        self.log_path = log_path
        self.port = port
        self.environment = get_base_environment() | dict(environment or {})
        self.popen_options = popen_options

    def __enter__(self):
        try:
            self.start()
        except BaseException:
            self.__exit__()
            raise
        return self

    def __exit__(self, *_: object) -> None:
        self.stop()
        # pytest shows this output when the test fails.
        print(f"--- {self.log_path.name}\n{self.read_log()}")

    def is_ready(self) -> bool:
        return self.port is None or is_listening(self.port)

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = psutil.Popen(
                self.command,
                cwd=self.log_path.parent,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
                **self.popen_options,
            )
        wait_until(lambda: self.process.poll() is not None or self.is_ready())
        assert self.process.poll() is None, self.read_log()

    def stop(self, signal_number: int = signal.SIGKILL) -> None:
        """Signal the process and its children, unless it has already exited."""
        if self.process.poll() is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal_number)
            self.process.wait(WAIT_TIMEOUT_SECONDS)

    def read_log(self) -> str:
        return self.log_path.read_text()
