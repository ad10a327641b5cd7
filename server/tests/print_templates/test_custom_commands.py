import pytest
from hypothesis import given
from hypothesis import strategies as st

from shiftline.print_templates.custom_commands import CommandSyntaxError, parse_custom_commands


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("afterJob: ESC LF NUL", b"\x1b\n\x00"),
        ("afterJob: 0 66 255", b"\x00B\xff"),
        ("afterJob: 0x1d 0xFF", b"\x1d\xff"),
        ('afterJob: "^H 10 #1"', b"^H 10 #1"),
        ("# Cut\n\nafterJob: GS # partial", b"\x1d"),
        ("afterJob: 1\r\nafterJob: 2", b"\x01\x02"),
        ('afterJob: "{customer}"', b"{customer}"),
    ],
)
def test_notation_gives_bytes(source: str, expected: bytes) -> None:
    assert parse_custom_commands(source)["afterJob"] == expected


def test_each_hook_keeps_its_own_bytes() -> None:
    commands = parse_custom_commands("beforeJob: 1\nafterPage: 2")

    assert commands == {
        "beforeJob": b"\x01",
        "beforePage": b"",
        "afterPage": b"\x02",
        "afterJob": b"",
    }


@pytest.mark.parametrize(
    ("line", "token"),
    [
        ("afterJob: 256", "256"),
        ("afterJob: ESCAPE", "ESCAPE"),
        ('afterJob: "open', '"open'),
        ('afterJob: "切"', '"切"'),
        ("onCut: 1", "onCut:"),
        ("afterJob 1", "afterJob"),
    ],
)
def test_syntax_error_names_the_line_and_token(line: str, token: str) -> None:
    with pytest.raises(CommandSyntaxError) as error:
        parse_custom_commands(f"beforeJob: ESC\n{line}")

    assert (error.value.line_number, error.value.token) == (2, token)


@given(st.binary(max_size=50))
def test_any_bytes_can_be_written(content: bytes) -> None:
    source = "beforeJob: " + " ".join(f"0x{byte:02X}" for byte in content)

    assert parse_custom_commands(source)["beforeJob"] == content
