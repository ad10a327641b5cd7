"""Checks a parsed template body against its document type and paper."""

import re
from collections.abc import Iterator
from typing import Any

from shiftline.core.errors import FieldError
from shiftline.print_templates.document_fields import DOCUMENT_FIELDS
from shiftline.print_templates.schemas import PrintTemplateInput
from shiftline.print_templates.template_format import (
    LINE_HEIGHT_RATIO,
    MAX_PAGE_HEIGHT_MM,
    BarcodeElement,
    Element,
    LineElement,
    QrCodeElement,
    TemplateBand,
    TemplateBody,
    TextElement,
)

MM_PER_POINT = 25.4 / 72
TOLERANCE_MM = 0.01
PLACEHOLDER_PATTERN = re.compile(r"\{([\w.]+)\}", re.ASCII)


def build_template_error(path: str, code: str, message: str, **params: Any) -> FieldError:
    return FieldError(field=path, code=code, message=f"{path}: {message}", params=params)


def find_layout_errors(body: TemplateBody, template: PrintTemplateInput) -> Iterator[FieldError]:
    document_fields = DOCUMENT_FIELDS[template.document_type]
    field_names = {field.name for field in document_fields.fields}
    row_field_names = field_names | {f"row.{field.name}" for field in document_fields.row_fields}
    content_width_mm = template.paper_width_mm - body.margins.left_mm - body.margins.right_mm
    if content_width_mm <= 0:
        message = f"The side margins fill paperWidthMm ({template.paper_width_mm:g})"
        yield build_template_error("body.margins", "marginsTooWide", message)
        return

    for path, band in list_bands(body):
        known_names = row_field_names if band is body.detail_row else field_names
        yield from find_unknown_fields(path, band, known_names)
        for index, element in enumerate(band.elements):
            element_path = f"{path}.elements.{index}"
            yield from find_overflow(element_path, element, band, content_width_mm)
    yield from find_page_overflow(body, template.paper_height_mm or MAX_PAGE_HEIGHT_MM)


def list_bands(body: TemplateBody) -> Iterator[tuple[str, TemplateBand]]:
    sections = {
        "header": body.header,
        "noDetails": body.no_details,
        "summary": body.summary,
        "footer": body.footer,
    }
    for section_name, bands in sections.items():
        for index, band in enumerate(bands):
            yield f"body.{section_name}.{index}", band
    if body.detail_row:
        yield "body.detailRow", body.detail_row


def find_unknown_fields(
    path: str, band: TemplateBand, known_names: set[str]
) -> Iterator[FieldError]:
    references = [
        (f"{path}.elements.{index}.{property_name}", name)
        for index, element in enumerate(band.elements)
        for property_name, text in get_placeholder_texts(element).items()
        for name in PLACEHOLDER_PATTERN.findall(text)
    ]
    if band.visible_if is not None and band.visible_if != "logo":
        references.append((f"{path}.visibleIf", band.visible_if))
    for reference_path, name in references:
        if name not in known_names:
            message = f"{name!r} is not a field that is available here"
            yield build_template_error(reference_path, "unknownField", message, name=name)


def get_placeholder_texts(element: Element) -> dict[str, str]:
    if isinstance(element, TextElement):
        return {"text": element.text, "textZhHant": element.text_zh_hant or ""}
    if isinstance(element, BarcodeElement | QrCodeElement):
        return {"value": element.value}
    return {}


def find_overflow(
    path: str, element: Element, band: TemplateBand, content_width_mm: float
) -> Iterator[FieldError]:
    right_mm = element.x_mm + element.width_mm
    if right_mm > content_width_mm + TOLERANCE_MM:
        message = f"xMm + widthMm is {right_mm:g}, but the margins leave {content_width_mm:g}"
        yield build_template_error(
            f"{path}.widthMm", "elementTooWide", message, limit=content_width_mm
        )
    bottom_mm = element.y_mm + get_fixed_height(element)
    if bottom_mm > band.height_mm + TOLERANCE_MM:
        message = f"The element ends at {bottom_mm:g}, below heightMm ({band.height_mm:g})"
        yield build_template_error(f"{path}.yMm", "elementTooLow", message, limit=band.height_mm)


def get_fixed_height(element: Element) -> float:
    """Return the height that the band must provide. Text extends the band; a line may end it."""
    if isinstance(element, TextElement | LineElement):
        return 0
    if isinstance(element, QrCodeElement):
        return element.width_mm
    return element.height_mm or 0


def calculate_max_height(band: TemplateBand) -> float:
    """Return the band's height when every text uses all of its maxLines."""
    text_heights_mm = [
        element.y_mm
        + element.max_lines * element.font_size_pt * MM_PER_POINT * LINE_HEIGHT_RATIO
        + band.padding_bottom_mm
        for element in band.elements
        if isinstance(element, TextElement)
    ]
    return max([band.height_mm, *text_heights_mm])


def find_page_overflow(body: TemplateBody, page_height_mm: float) -> Iterator[FieldError]:
    """Every page holds the header, the footer and at least one other band, whatever the data."""
    detail_bands = [*body.no_details, *body.summary, *filter(None, [body.detail_row])]
    required_height_mm = (
        body.margins.top_mm
        + body.margins.bottom_mm
        + sum(calculate_max_height(band) for band in [*body.header, *body.footer])
        + max((calculate_max_height(band) for band in detail_bands), default=0)
    )
    if required_height_mm > page_height_mm + TOLERANCE_MM:
        message = (
            f"The margins, header, footer and tallest other band need {required_height_mm:.1f} mm"
            f" with every text at maxLines, but the page is {page_height_mm:g} mm"
        )
        yield build_template_error("body.header", "pageTooShort", message, limit=page_height_mm)
