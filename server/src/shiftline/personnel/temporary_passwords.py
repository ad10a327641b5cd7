"""Temporary passwords are derived, so that a worker and a page agree on them without storing them.

A password depends on the server's secret key, a random salt and the account. Once the salt is
deleted, nobody can derive the password again.
"""

import hmac
import secrets

from shiftline.core.config import get_settings

# 32 characters that cannot be confused on paper: no 0, 1, l or o.
ALPHABET = "23456789abcdefghijkmnpqrstuvwxyz"
PASSWORD_LENGTH = 12
GROUP_LENGTH = 4


def generate_salt() -> str:
    return secrets.token_hex(32)


def derive_temporary_password(salt: str, account: str) -> str:
    """Return 60 bits as text such as `k7mq-x2vd-9hte`."""
    key = get_settings().secret_key.get_secret_value().encode()
    digest = hmac.digest(key, f"temporary-password\0{salt}\0{account}".encode(), "sha256")
    text = "".join(ALPHABET[byte % len(ALPHABET)] for byte in digest[:PASSWORD_LENGTH])
    starts = range(0, PASSWORD_LENGTH, GROUP_LENGTH)
    return "-".join(text[start : start + GROUP_LENGTH] for start in starts)


def generate_temporary_password() -> str:
    return derive_temporary_password(generate_salt(), "")
