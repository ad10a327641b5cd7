import pytest

from shiftline.core.errors import ConflictError, InvalidInputError, NotFoundError
from shiftline.print_templates import service
from tests.print_templates.builders import build_template_input

pytestmark = pytest.mark.usefixtures("company_scope")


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


def test_second_duplicate_gets_a_numbered_name() -> None:
    original = service.create_template(build_template_input(name_zh_hant="工單"))
    service.duplicate_template(original.id)

    copy = service.duplicate_template(original.id)

    assert (copy.name, copy.name_zh_hant) == ("Ticket (copy 2)", "工單（複本 2）")


def test_duplicate_name_stays_within_the_limit() -> None:
    original = service.create_template(build_template_input(name="n" * 100))

    assert len(service.duplicate_template(original.id).name) == 100


def test_deleted_template_is_not_found() -> None:
    template = service.create_template(build_template_input())
    service.delete_template(template.id)

    with pytest.raises(NotFoundError):
        service.get_template(template.id)


def test_template_count_is_limited() -> None:
    for index in range(service.MAX_TEMPLATE_COUNT):
        service.create_template(build_template_input(name=f"Ticket {index}"))

    with pytest.raises(ConflictError, match="at most 30"):
        service.create_template(build_template_input())
