"""Writes the OpenAPI document: `python -m shiftline.openapi OUTPUT_PATH`. Needs no database."""

import json
import secrets
import sys
from pathlib import Path

from pydantic import SecretStr

from shiftline.app import create_app
from shiftline.core.config import Settings


def render_openapi_document() -> str:
    settings = Settings(
        database_url="postgresql:///unused",
        secret_key=SecretStr(secrets.token_hex()),
        redis_url=None,
    )
    app = create_app(settings)
    with app.app_context():
        return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(render_openapi_document(), encoding="utf-8")
