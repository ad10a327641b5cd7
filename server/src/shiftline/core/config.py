from pathlib import Path
from typing import Literal, Self

from flask import current_app
from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_WORDS = ("changeme", "change-me", "change_me", "example", "insecure", "password")


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    # False lets the back office work over plain HTTP, which only development should use.
    session_cookie_secure: bool = True
    # Without Redis, tasks run inline and live updates reach only this process's sockets.
    redis_url: str | None = None
    upload_directory: Path = Path("uploads")
    # Holds the assistant's trained model, which is rebuilt when it is missing.
    cache_directory: Path = Path(".cache")
    # Without a mail server, no mail is sent and "Forgot password" refers to the administrator.
    mail_server: str | None = None
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_encryption: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str | None = None
    # The address in mailed links. A request's Host header cannot be trusted for them.
    public_url: HttpUrl | None = None
    # The number of proxies whose X-Forwarded-For and X-Forwarded-Proto headers are trusted.
    trusted_proxy_count: int = Field(default=0, ge=0)
    # Each worker applies these limits: the first two per IP address, and the last per employee.
    sign_ins_per_minute: int = Field(default=1000, ge=1)
    password_resets_per_minute: int = Field(default=100, ge=1)
    employee_calls_per_minute: int = Field(default=1200, ge=1)

    @model_validator(mode="after")
    def check_mail_settings(self) -> Self:
        if self.mail_server and not (self.mail_sender and self.public_url):
            raise ValueError("MAIL_SERVER also needs MAIL_SENDER and PUBLIC_URL")
        return self


class ProductionSettings(Settings):
    """Also requires what development can omit."""

    redis_url: str = Field(pattern=r"^rediss?://")
    upload_directory: Path

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, secret_key: SecretStr) -> SecretStr:
        text = secret_key.get_secret_value()
        is_repetition = text in (text + text)[1:-1]
        is_placeholder = any(word in text.lower() for word in PLACEHOLDER_WORDS)
        if is_repetition or is_placeholder or len(set(text)) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("the key is guessable; generate one with `openssl rand -hex 32`")
        return secret_key


def load_production_settings() -> ProductionSettings:
    """Read the environment, or raise an error with one line for each invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [
            f"{''.join(map(str, details['loc'])).upper() or 'Settings'}: {details['msg']}"
            for details in error.errors()
        ]
        raise RuntimeError("\n".join(["The settings are invalid.", *lines])) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
