from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from tests.support.network import LOOPBACK_ADDRESS

UNKNOWN_ADDRESS = "unknown@example.com"
STARTUP_TIMEOUT_SECONDS = 60


class Mailbox:
    """An aiosmtpd handler. It refuses the next `refusal_count` messages with a temporary error."""

    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.messages: list[EmailMessage] = []
        self.refusal_count = 0

    async def handle_RCPT(  # noqa: N802
        self, _server: object, _session: object, envelope: Envelope, address: str, _options: object
    ) -> str:
        if address == UNKNOWN_ADDRESS:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        if self.refusal_count > 0:
            self.refusal_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def start_smtp_server(mailbox: Mailbox, port: int) -> Controller:
    server = Controller(
        mailbox,
        hostname=LOOPBACK_ADDRESS,
        port=port,
        # Avoids a DNS lookup of this machine's name.
        server_hostname="localhost",
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
    )
    server.start()
    return server
