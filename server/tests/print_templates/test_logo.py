from io import BytesIO

import pytest
from PIL import Image
from werkzeug.datastructures import FileStorage

from shiftline.core.errors import InvalidInputError
from shiftline.print_templates import service
from shiftline.print_templates.logo import MAX_LOGO_BYTES
from tests.print_templates.builders import build_logo_upload

pytestmark = pytest.mark.usefixtures("company_scope")


def open_stored_logo() -> Image.Image:
    return Image.open(BytesIO(service.get_logo_png()))


def test_large_logo_is_scaled_down() -> None:
    service.set_logo(build_logo_upload((2400, 600)))

    assert open_stored_logo().size == (600, 150)


def test_transparent_logo_is_flattened_onto_white() -> None:
    service.set_logo(build_logo_upload(color="#00000000"))

    assert open_stored_logo().convert("RGBA").getpixel((0, 0)) == (255, 255, 255, 255)


def test_nearly_white_background_becomes_white() -> None:
    service.set_logo(build_logo_upload(color="#fcfdfb"))

    assert open_stored_logo().convert("RGB").getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"<svg/>", "invalidLogo"),
        (build_logo_upload((400, 400)).read()[:100], "invalidLogo"),
        (bytes(MAX_LOGO_BYTES + 1), "logoTooLarge"),
    ],
    ids=["not an image", "truncated", "oversized"],
)
def test_unusable_logo_is_refused(content: bytes, code: str) -> None:
    with pytest.raises(InvalidInputError) as error:
        service.set_logo(FileStorage(BytesIO(content), "logo.png"))

    assert error.value.code == code
