from pathlib import Path
from typing import Literal, Self

from flask import current_app
from pydantic import Field, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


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

    @model_validator(mode="after")
    def check_mail_settings(self) -> Self:
        if self.mail_server and not (self.mail_sender and self.public_url):
            raise ValueError("MAIL_SERVER also needs MAIL_SENDER and PUBLIC_URL")
        return self


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
