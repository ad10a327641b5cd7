from functools import partial

import pytest
from flask import Flask
from werkzeug.security import generate_password_hash

from shiftline.employee_import import applying
from shiftline.employees.models import Employee
from tests.back_office.browser import Browser


@pytest.fixture(autouse=True)
def use_fast_import_hashing(monkeypatch: pytest.MonkeyPatch) -> None:
    hash_quickly = partial(generate_password_hash, method="pbkdf2:sha256:1")
    monkeypatch.setattr(applying, "generate_password_hash", hash_quickly)


@pytest.fixture
def browser(app: Flask, admin: Employee) -> Browser:
    """Signed in as `admin`."""
    signed_in_browser = Browser(app)
    signed_in_browser.sign_in(admin)
    return signed_in_browser
