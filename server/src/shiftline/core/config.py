from pathlib import Path

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    # Without Redis, tasks run inline and live updates reach only this process's sockets.
    redis_url: str | None = None
    upload_directory: Path = Path("uploads")


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
