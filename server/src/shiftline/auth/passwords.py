"""Password hashing. scrypt takes about 90 ms of CPU, so it runs in a bounded thread pool."""

import secrets
from concurrent.futures import Executor
from functools import cache

from werkzeug.security import check_password_hash, generate_password_hash

from shiftline.core.concurrency import create_thread_pool

HASHING_THREAD_COUNT = 2


@cache
def get_hashing_pool() -> Executor:
    return create_thread_pool(HASHING_THREAD_COUNT)


def hash_password(password: str) -> str:
    return get_hashing_pool().submit(generate_password_hash, password).result()


@cache
def get_dummy_hash() -> str:
    return hash_password(secrets.token_hex())


def verify_password(password_hash: str | None, password: str) -> bool:
    """Return False for a `password_hash` of None, in the same time as for a wrong password."""
    future = get_hashing_pool().submit(
        check_password_hash, password_hash or get_dummy_hash(), password
    )
    return future.result() and password_hash is not None
