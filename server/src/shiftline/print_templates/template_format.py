"""The layout JSON of a print template. The app's TypeScript types are generated from these models.

Lengths are millimetres. Element coordinates are relative to the top-left corner of their band.
"""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MIN_PAPER_LENGTH_MM = 10
MAX_PAPER_WIDTH_MM = 420
MAX_PAGE_HEIGHT_MM = 1000
LINE_HEIGHT_RATIO = 1.3

Coordinate = Annotated[float, Field(ge=0, le=MAX_PAGE_HEIGHT_MM)]
Length = Annotated[float, Field(gt=0, le=MAX_PAGE_HEIGHT_MM)]
Thickness = Annotated[float, Field(ge=0.05, le=10)]
GrayLevel = Annotated[int, Field(ge=0, le=255, description="0 is black and 255 is white.")]
PlaceholderText = Annotated[
    str, Field(min_length=1, max_length=1000, description="Text with {field} placeholders.")
]
Alignment = Literal["left", "center", "right"]


class FormatModel(BaseModel):
    """Strict, because the app receives the JSON as it was written and coerces nothing."""

    model_config = ConfigDict(
        alias_generator=to_camel, extra="forbid", strict=True, allow_inf_nan=False
    )


class PositionedElement(FormatModel):
    x_mm: Coordinate
    y_mm: Coordinate
    width_mm: Length


class TextElement(PositionedElement):
    type: Literal["text"]
    text: PlaceholderText
    text_zh_hant: PlaceholderText | None = None
    font_size_pt: float = Field(ge=4, le=200)
    weight: Literal["regular", "bold"] = "regular"
    align: Alignment = "left"
    max_lines: int = Field(default=1, ge=1, le=100)
    gray: GrayLevel = 0


class LineElement(PositionedElement):
    """A horizontal line, dashed when dashMm is set."""

    type: Literal["line"]
    thickness_mm: Thickness
    dash_mm: float | None = Field(default=None, ge=0.5, le=50)
    gray: GrayLevel = 0


class RectangleElement(PositionedElement):
    """A filled rectangle or a vertical line. Without heightMm it extends to the band's bottom."""

    type: Literal["rectangle"]
    height_mm: Length | None = None
    gray: GrayLevel = 0


class FrameElement(PositionedElement):
    """An outline drawn inside its bounds. Without heightMm it extends to the band's bottom."""

    type: Literal["frame"]
    height_mm: Length | None = None
    thickness_mm: Thickness
    gray: GrayLevel = 0


class BarcodeElement(PositionedElement):
    """A Code 128 barcode."""

    type: Literal["barcode"]
    height_mm: Length
    value: PlaceholderText
    align: Alignment = "left"


class QrCodeElement(PositionedElement):
    """A QR code in a square whose side is widthMm."""

    type: Literal["qrCode"]
    value: PlaceholderText
    align: Alignment = "left"


class LogoElement(PositionedElement):
    """The company's logo, scaled to fit. It draws nothing when the company has none."""

    type: Literal["logo"]
    height_mm: Length
    align: Alignment = "left"


Element = (
    TextElement
    | LineElement
    | RectangleElement
    | FrameElement
    | BarcodeElement
    | QrCodeElement
    | LogoElement
)


class TemplateBand(FormatModel):
    """A strip between the side margins. It grows past heightMm to hold wrapped text."""

    height_mm: Coordinate
    padding_bottom_mm: Coordinate = Field(default=0, description="Space kept below the last line.")
    visible_if: str | None = Field(
        default=None, description='A field name, or "logo". The band is omitted when it is empty.'
    )
    elements: list[Annotated[Element, Field(discriminator="type")]] = Field(max_length=200)


class TemplateMargins(FormatModel):
    top_mm: Coordinate
    right_mm: Coordinate
    bottom_mm: Coordinate
    left_mm: Coordinate


Section = Annotated[list[TemplateBand], Field(max_length=40)]


class TemplateBody(FormatModel):
    format_version: Literal[1]
    margins: TemplateMargins
    frame_thickness_mm: float = Field(
        default=0, ge=0, le=10, description="Above 0, draws a frame just inside the margins."
    )
    header: Section = Field(description="At the top of every page.")
    detail_row: TemplateBand | None = Field(description="Once for each row; null prints no rows.")
    no_details: Section = Field(description="In place of the rows when there are none.")
    summary: Section = Field(description="Once, after the last row.")
    footer: Section = Field(description="At the bottom of every page.")
