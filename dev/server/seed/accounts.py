import json
from functools import cache
from pathlib import Path

from shiftline.auth.passwords import hash_password

TEST_LOGINS = json.loads((Path(__file__).parents[2] / "accounts.json").read_text())
TEST_ACCOUNTS = {login["account"] for login in TEST_LOGINS}
# Every seeded employee has this password.
DEV_PASSWORD: str = TEST_LOGINS[0]["password"]


@cache
def get_dev_password_hash() -> str:
    return hash_password(DEV_PASSWORD)
