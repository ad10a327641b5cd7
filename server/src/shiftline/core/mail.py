"""Plain-text mail over SMTP. Send only from a Celery task; `core.tasks.queue_mail` starts one."""

import logging
import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from shiftline.core.config import Settings, get_settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
FIRST_PERMANENT_REPLY_CODE = 500


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host: smtplib.SMTP
        if self.mail.use_ssl:
            host = smtplib.SMTP_SSL(
                self.mail.server,
                self.mail.port,
                timeout=SMTP_TIMEOUT_SECONDS,
                context=ssl.create_default_context(),
            )
        else:
            host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    password = settings.mail_password
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_encryption == "starttls",
        MAIL_USE_SSL=settings.mail_encryption == "tls",
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=password.get_secret_value() if password else None,
        MAIL_DEFAULT_SENDER=settings.mail_sender,
        MAIL_SUPPRESS_SEND=False,
    )
    Mail(app)


def is_mail_configured() -> bool:
    return get_settings().mail_server is not None


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Raise on a failure that a retry can overcome. An unknown `recipient` is only logged."""
    # A subject can hold a person's name, and a line break in it would start another header.
    message = Message(subject=" ".join(subject.split()), recipients=[recipient], body=body)
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        try:
            connection.send(message)
        except smtplib.SMTPRecipientsRefused as error:
            [(reply_code, _)] = error.recipients.values()
            if reply_code < FIRST_PERMANENT_REPLY_CODE:
                raise
            logger.error("The mail server refused recipient %s with %d", recipient, reply_code)
