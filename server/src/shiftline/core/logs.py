"""Log output without passwords, tokens or coordinates."""

import logging
import re

LOG_FORMAT = "%(asctime)s [%(process)d] %(levelname)s %(name)s: %(message)s"

# In each pattern, the secret follows the first group.
SECRET_PATTERNS = [
    # Flask and gunicorn log the path of a failed request.
    re.compile(r"(/password-reset/)[\w-]+"),
    # PostgreSQL quotes the row that violates a constraint.
    re.compile(r"(Failing row contains ).*"),
    # Every JSON Web Token starts with these characters.
    re.compile(r"(eyJ)[\w-]+\.[\w-]+\.[\w-]*"),
]


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for pattern in SECRET_PATTERNS:
            text = pattern.sub(r"\1[redacted]", text)
        return text


def configure_logging() -> None:
    """Write warnings and errors to standard error. Gunicorn's log has its own handler."""
    logging.basicConfig()
    for handler in logging.getLogger().handlers + logging.getLogger("gunicorn.error").handlers:
        handler.setFormatter(RedactingFormatter(LOG_FORMAT))
