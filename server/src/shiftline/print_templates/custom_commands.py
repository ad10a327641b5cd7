"""Parses a template's custom printer commands into bytes.

Each line is `<hook>: <token> ...`, for example `afterPage: GS "V" 66 0x00`. The notation has no
placeholders, so document text cannot become a command.
"""

import re
from dataclasses import dataclass

HOOKS = ("beforeJob", "beforePage", "afterPage", "afterJob")

CONTROL_NAMES = (
    "NUL SOH STX ETX EOT ENQ ACK BEL BS HT LF VT FF CR SO SI "
    "DLE DC1 DC2 DC3 DC4 NAK SYN ETB CAN EM SUB ESC FS GS RS US SP"
)
CONTROL_CODES = {name: code for code, name in enumerate(CONTROL_NAMES.split())}
TOKEN_PATTERN = re.compile(r'"[^"]*"|#.*|\S+')


@dataclass
class CommandSyntaxError(ValueError):
    line_number: int
    token: str
    expected: str

    def __str__(self) -> str:
        return f"Line {self.line_number}: expected {self.expected}, got {self.token!r}."


def parse_custom_commands(source: str | None) -> dict[str, bytes]:
    """Return the bytes of every hook. Lines that name the same hook are concatenated."""
    commands = dict.fromkeys(HOOKS, b"")
    for line_number, line in enumerate((source or "").splitlines(), start=1):
        tokens = [token for token in TOKEN_PATTERN.findall(line) if not token.startswith("#")]
        if not tokens:
            continue
        label, *arguments = tokens
        hook = label.removesuffix(":")
        if hook not in HOOKS or not label.endswith(":"):
            expected = " or ".join(f"'{name}:'" for name in HOOKS)
            raise CommandSyntaxError(line_number, label, expected)
        commands[hook] += b"".join(parse_token(token, line_number) for token in arguments)
    return commands


def parse_token(token: str, line_number: int) -> bytes:
    if token in CONTROL_CODES:
        return bytes([CONTROL_CODES[token]])
    if re.fullmatch(r'"[ !#-~]*"', token):
        return token[1:-1].encode("ascii")
    if re.fullmatch(r"0x[0-9A-Fa-f]{2}", token):
        return bytes([int(token, 16)])
    if re.fullmatch(r"[0-9]{1,3}", token) and int(token) <= 255:
        return bytes([int(token)])
    expected = "a control name (ESC), a byte (0 to 255, or 0x1B) or quoted ASCII text"
    raise CommandSyntaxError(line_number, token, expected)
