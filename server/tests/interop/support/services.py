import os
import pwd
import shutil
import signal
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from pathlib import Path

import psutil
import psycopg
import requests
from redis import Redis

from tests.interop.support.processes import (
    WAIT_TIMEOUT_SECONDS,
    Service,
    suspend_process,
    wait_until,
)
from tests.support.mail import Mailbox, start_smtp_server
from tests.support.network import LOOPBACK_ADDRESS, find_free_port

WORKER_COUNT = 2


def find_postgresql_directory() -> Path:
    """Debian keeps PostgreSQL's server programs off the PATH."""
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().parent
    return max(Path("/usr/lib/postgresql").glob("*/bin"), key=lambda path: float(path.parent.name))


class PostgresService(Service):
    """`url` is for a user who owns the database and is not a superuser."""

    def __init__(self, directory: Path) -> None:
        user_options = {}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            user = pwd.getpwnam("nobody")
            os.chown(directory, user.pw_uid, user.pw_gid)
            user_options = {"user": user.pw_uid, "group": user.pw_gid, "extra_groups": []}
        program_directory, port = find_postgresql_directory(), find_free_port()
        command = [
            *(program_directory / "postgres", "-D", "data", "-h", LOOPBACK_ADDRESS),
            *("-p", str(port), "-c", "unix_socket_directories="),
        ]
        super().__init__(command, directory / "postgres.log", port, **user_options)
        initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run(
            [program_directory / "initdb", *initdb_options, "data"],
            cwd=directory,
            env=self.environment,
            check=True,
            **user_options,
        )
        self.superuser_url = f"postgresql://postgres@{LOOPBACK_ADDRESS}:{port}/postgres"
        self.url = f"postgresql://shiftline@{LOOPBACK_ADDRESS}:{port}"

    def is_ready(self) -> bool:
        try:
            psycopg.connect(self.superuser_url).close()
        except psycopg.OperationalError:
            return False
        return True

    def stop(self, signal_number: int = signal.SIGQUIT) -> None:
        """SIGQUIT skips the checkpoint, so the next start recovers as it does after a crash."""
        super().stop(signal_number)

    @contextmanager
    def suspend_processes(self) -> Iterator[None]:
        """The kernel still acknowledges packets, but PostgreSQL answers nothing."""
        with suspend_process(self.process), ExitStack() as stack:
            for child in self.process.children():
                child.suspend()
                stack.callback(child.resume)
            yield

    def execute_statement(self, statement: str) -> None:
        with psycopg.connect(self.superuser_url, autocommit=True) as connection:
            connection.execute(statement)

    def recreate_database(self, name: str) -> str:
        """Return the URL of an empty database."""
        self.execute_statement(f"DROP DATABASE IF EXISTS {name} (FORCE)")
        self.execute_statement(f"CREATE DATABASE {name} OWNER shiftline")
        return f"{self.url}/{name}"


class RedisService(Service):
    """Stores nothing on disk, so a restart loses every message."""

    def __init__(self, directory: Path) -> None:
        port = find_free_port()
        command = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
        super().__init__(command, directory / "redis.log", port)
        self.url = f"redis://{LOOPBACK_ADDRESS}:{port}/0"

    def count_event_subscribers(self) -> int:
        with Redis.from_url(self.url) as client:
            [(_, subscriber_count)] = client.pubsub_numsub("socketio")
        return subscriber_count


class SmtpService:
    def __init__(self) -> None:
        self.mailbox = Mailbox()
        self.port = find_free_port()
        self.running_servers = ExitStack()

    def start(self) -> None:
        server = start_smtp_server(self.mailbox, self.port)
        self.running_servers.callback(server.stop)

    def stop(self) -> None:
        self.running_servers.close()


class CeleryService(Service):
    def __init__(self, directory: Path, environment: Mapping[str, str]) -> None:
        command = [
            *(sys.executable, "-m", "celery", "--app=shiftline.worker"),
            *("worker", "--concurrency=2", "--beat"),
        ]
        super().__init__(command, directory / "celery.log", environment=environment)


class GunicornService(Service):
    def __init__(self, directory: Path, environment: Mapping[str, str]) -> None:
        port = find_free_port()
        command = [
            *(sys.executable, "-m", "gunicorn", "--config=python:shiftline.gunicorn_config"),
            *(f"--workers={WORKER_COUNT}", f"--bind={LOOPBACK_ADDRESS}:{port}"),
        ]
        super().__init__(command, directory / "gunicorn.log", port, environment)
        self.url = f"http://{LOOPBACK_ADDRESS}:{port}"

    def start(self) -> None:
        super().start()
        self.wait_for_workers()

    def get_health(self) -> requests.Response:
        return requests.get(f"{self.url}/health", timeout=WAIT_TIMEOUT_SECONDS)

    def list_workers(self) -> list[psutil.Process]:
        return sorted(self.process.children(), key=lambda worker: worker.pid)

    def wait_for_workers(self) -> None:
        # The first call lets both workers load at the same time.
        self.get_health()
        wait_until(lambda: len(self.list_workers()) == WORKER_COUNT)
        for index in range(WORKER_COUNT):
            with self.route_to_worker(index):
                self.get_health()

    def kill_workers(self) -> None:
        workers = self.list_workers()
        for worker in workers:
            worker.kill()
        wait_until(lambda: not any(worker.is_running() for worker in workers))

    @contextmanager
    def route_to_worker(self, index: int) -> Iterator[None]:
        """Suspend the other worker, so that worker `index` accepts every new connection."""
        with suspend_process(self.list_workers()[1 - index]):
            yield
