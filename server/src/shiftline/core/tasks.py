from celery import shared_task

from shiftline.core.background import queue_task
from shiftline.core.mail import is_mail_configured, send_mail


@shared_task
def deliver_mail(recipient: str, subject: str, body: str) -> None:
    send_mail(recipient, subject, body)


def queue_mail(recipient: str | None, subject: str, body: str) -> None:
    """Send after the commit. Does nothing without a `recipient` or a mail server."""
    if recipient and is_mail_configured():
        queue_task(deliver_mail, recipient, subject, body)
