"""Stands in for a mail server: accepts SMTP on loopback, prints each message and keeps it."""

import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope
from apiflask import APIBlueprint

from shiftline.core.routing import public_route
from shiftline.core.schemas import Schema

blueprint = APIBlueprint("dev_mail", __name__, url_prefix="/dev", enable_openapi=False)


class ReceivedMail(Schema):
    recipient: str
    subject: str
    body: str


class Inbox(Schema):
    items: list[ReceivedMail]


inbox = Inbox(items=[])


class InboxHandler:
    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        mail = ReceivedMail(
            recipient=message["To"], subject=message["Subject"], body=message.get_content()
        )
        inbox.items.append(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)
        return "250 OK"


def start_mail_server(host: str) -> int:
    """Return the port, which the system chooses."""
    with socket.create_server((host, 0)) as probe:
        port = probe.getsockname()[1]
    Controller(InboxHandler(), hostname=host, port=port, server_hostname="localhost").start()
    return port


@public_route(blueprint, "GET", "/mail")
def list_mail() -> Inbox:
    return inbox
