import socket

import pytest
from pydantic import ValidationError

from shiftline.core import mail
from shiftline.core.config import Settings
from tests.support.network import LOOPBACK_ADDRESS


def test_silent_mail_server_times_out(app, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.05)
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as silent_server:
        monkeypatch.setattr(app.extensions["mail"], "port", silent_server.getsockname()[1])

        with pytest.raises(OSError, match="timed out"):
            mail.send_mail("wei@example.com", "Subject", "Body")


def test_starttls_does_not_fall_back_to_plain_text(app, mailbox, monkeypatch):
    monkeypatch.setattr(app.extensions["mail"], "use_tls", True)

    with pytest.raises(OSError, match="STARTTLS"):
        mail.send_mail("wei@example.com", "Subject", "Body")


def test_mail_server_needs_a_sender_and_a_public_url(settings):
    with pytest.raises(ValidationError, match="MAIL_SENDER and PUBLIC_URL"):
        Settings(**settings.model_dump() | {"public_url": None})
