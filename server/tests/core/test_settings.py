import pytest

from shiftline.core.config import load_production_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///unused",
    "REDIS_URL": "redis://127.0.0.1:1",
    "SECRET_KEY": "9f2c71d04be85a36c0d7e1f48b5a29637de40c1b8f6a5293e7c4d10b5f8a6e23",
    "UPLOAD_DIRECTORY": "uploads",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_required_variables_are_sufficient():
    assert load_production_settings().redis_url == ENVIRONMENT["REDIS_URL"]


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(RuntimeError, match=f"{name}: Field required"):
        load_production_settings()


@pytest.mark.parametrize(
    "secret_key",
    ["9f2c71d04be85a36", "x" * 64, "0123456789abcdef" * 4, "change-me-to-a-long-random-string-01"],
)
def test_weak_secret_key_is_refused_without_being_printed(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(RuntimeError, match="SECRET_KEY: ") as error_info:
        load_production_settings()

    assert secret_key not in str(error_info.value)
