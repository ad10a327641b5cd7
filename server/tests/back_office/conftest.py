from functools import partial

import pytest
from flask import Flask
from werkzeug.security import generate_password_hash

from shiftline.attendance.models import Shift
from shiftline.employee_import import importer
from shiftline.employees.models import Company, Employee
from tests.attendance.builders import build_shift, get_or_save_shift
from tests.back_office.browser import Browser


@pytest.fixture(autouse=True)
def use_fast_import_hashing(monkeypatch: pytest.MonkeyPatch) -> None:
    hash_quickly = partial(generate_password_hash, method="pbkdf2:sha256:1")
    monkeypatch.setattr(importer, "generate_password_hash", hash_quickly)


@pytest.fixture
def browser(app: Flask, admin: Employee) -> Browser:
    """Signed in as `admin`."""
    signed_in_browser = Browser(app)
    signed_in_browser.sign_in(admin)
    return signed_in_browser


@pytest.fixture
def day_shift(company: Company) -> Shift:
    return get_or_save_shift(company, build_shift("08:00", "17:00", name="Day"))


@pytest.fixture
def night_shift(company: Company) -> Shift:
    return get_or_save_shift(company, build_shift("21:00", "09:00", name="Night"))
