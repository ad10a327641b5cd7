from io import BytesIO

import pytest
from PIL import Image
from werkzeug.datastructures import FileStorage

from shiftline.core.errors import ConflictError, InvalidInputError, NotFoundError
from shiftline.print_templates import service
from shiftline.print_templates.logo import MAX_LOGO_BYTES
from tests.print_templates.builders import build_logo_upload, build_template_input

pytestmark = pytest.mark.usefixtures("company_scope")


def open_stored_logo() -> Image.Image:
    return Image.open(BytesIO(service.get_logo_png()))


def test_defaults_cover_every_document_and_paper() -> None:
    service.create_default_templates()

    papers = [(item.document_type, item.paper_width_mm) for item in service.list_templates()]
    assert papers == [
        *[("order", width_mm) for width_mm in (210, 80, 58, 241.3, 100)],
        *[("request", width_mm) for width_mm in (210, 80)],
        *[("attendance", width_mm) for width_mm in (210, 241.3)],
    ]


def test_invalid_update_changes_nothing() -> None:
    template = service.create_template(build_template_input())

    with pytest.raises(InvalidInputError):
        service.update_template(template.id, build_template_input(name="Broken", body="{"))

    assert (template.name, template.version) == ("Ticket", 1)


def test_duplicate_has_the_same_body_under_a_new_name() -> None:
    original = service.create_template(build_template_input())

    copy = service.duplicate_template(original.id)

    assert (copy.name, copy.body) == ("Ticket (copy)", original.body)


def test_duplicate_name_stays_within_the_limit() -> None:
    original = service.create_template(build_template_input(name="n" * 100))

    assert len(service.duplicate_template(original.id).name) == 100


def test_deleted_template_is_not_found() -> None:
    template = service.create_template(build_template_input())
    service.delete_template(template.id)

    with pytest.raises(NotFoundError):
        service.get_template(template.id)


def test_template_count_is_limited() -> None:
    for _ in range(service.MAX_TEMPLATE_COUNT):
        service.create_template(build_template_input())

    with pytest.raises(ConflictError, match="at most 30"):
        service.create_template(build_template_input())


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
