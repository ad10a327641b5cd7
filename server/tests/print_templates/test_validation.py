from pathlib import Path
from typing import Any

import pytest
from pydantic import ValidationError

from shiftline.core.errors import InvalidInputError
from shiftline.print_templates.default_templates import load_default_templates
from shiftline.print_templates.layout_checks import find_layout_errors
from shiftline.print_templates.template_format import TemplateBody
from shiftline.print_templates.validation import validate_template
from tests.print_templates.builders import build_band, build_body, build_template_input, build_text

ELEMENT_PATH = "body.header.0.elements.0"


def get_errors(**changes: Any) -> list[tuple[str, str]]:
    with pytest.raises(InvalidInputError) as error:
        validate_template(build_template_input(**changes))
    return [(entry.field, entry.code) for entry in error.value.fields]


@pytest.mark.parametrize("key", load_default_templates())
def test_default_template_has_no_errors(key: str) -> None:
    template = load_default_templates()[key]

    body = TemplateBody.model_validate_json(template.body)

    assert list(find_layout_errors(body, template)) == []


@pytest.mark.parametrize(
    ("element", "path_suffix", "code"),
    [
        (build_text(fontSizePt=1), ".fontSizePt", "greaterThanEqual"),
        (build_text(fontSizePt="10"), ".fontSizePt", "floatType"),
        (build_text(colour="red"), ".colour", "extraForbidden"),
        (build_text(type="circle"), "", "unionTagInvalid"),
        (build_text(text="{custmer}"), ".text", "unknownField"),
        (build_text(textZhHant="{custmer}"), ".textZhHant", "unknownField"),
        (build_text(text="{row.line}"), ".text", "unknownField"),
        (build_text(xMm=1), ".widthMm", "elementTooWide"),
        (
            {"type": "qrCode", "xMm": 0, "yMm": 0, "widthMm": 20, "value": "{link}"},
            ".yMm",
            "elementTooLow",
        ),
    ],
)
def test_element_error_has_its_path(element: dict[str, Any], path_suffix: str, code: str) -> None:
    body = build_body(header=[build_band(element)])

    assert get_errors(body=body) == [(ELEMENT_PATH + path_suffix, code)]


def test_malformed_json_is_refused() -> None:
    assert get_errors(body="{") == [("body", "jsonInvalid")]


def test_unknown_visibility_field_is_refused() -> None:
    body = build_body(footer=[build_band(visibleIf="reason")])

    assert get_errors(body=body) == [("body.footer.0.visibleIf", "unknownField")]


def test_margins_that_fill_the_paper_are_refused() -> None:
    assert get_errors(paper_width_mm=10) == [("body.margins", "marginsTooWide")]


def test_text_that_could_wrap_past_the_page_is_refused() -> None:
    body = build_body(header=[build_band(build_text(maxLines=20))])

    assert get_errors(body=body, paper_height_mm=60) == [("body.header", "pageTooShort")]


def test_a4_target_needs_a_paper_height() -> None:
    assert get_errors(target="a4") == [("paperHeightMm", "paperHeightRequired")]


def test_invalid_custom_commands_are_refused() -> None:
    assert get_errors(custom_commands="afterJob: 256") == [("customCommands", "invalidCommand")]


@pytest.mark.parametrize(
    "changes",
    [
        {"paper_width_mm": 421},
        {"paper_height_mm": 1001},
        {"bw_threshold": 256},
        {"detail_rows_per_page": 0},
    ],
)
def test_setting_past_its_limit_is_refused(changes: dict[str, int]) -> None:
    with pytest.raises(ValidationError, match=next(iter(changes))):
        build_template_input(**changes)


def test_documented_example_has_no_errors() -> None:
    page = (Path(__file__).parents[3] / "docs" / "templates.md").read_text("utf-8")
    example = page.split("```json")[1].split("```")[0]

    body = TemplateBody.model_validate_json(example)

    assert list(find_layout_errors(body, build_template_input())) == []
