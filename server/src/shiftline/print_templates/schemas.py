from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    Field,
    GetJsonSchemaHandler,
    GetPydanticSchema,
    StringConstraints,
)
from pydantic_core import CoreSchema

from shiftline.core.schemas import NoNul, Schema, ShortText
from shiftline.print_templates.models import DocumentType, PrintTarget
from shiftline.print_templates.template_format import (
    MAX_PAGE_HEIGHT_MM,
    MAX_PAPER_WIDTH_MM,
    MIN_PAPER_LENGTH_MM,
    TemplateBody,
)

MAX_VERSION = 2**31 - 1


def describe_body_json(schema: CoreSchema, handler: GetJsonSchemaHandler) -> dict[str, Any]:
    """Publish `TemplateBody` as the string's content, so that the app's types include it."""
    content_schema = handler(TemplateBody.__pydantic_core_schema__)
    return {
        "type": "string",
        "contentMediaType": "application/json",
        "contentSchema": content_schema,
    }


class PrintTemplateInput(Schema):
    name: ShortText
    name_zh_hant: ShortText | None = None
    document_type: DocumentType
    target: PrintTarget
    paper_width_mm: float = Field(ge=MIN_PAPER_LENGTH_MM, le=MAX_PAPER_WIDTH_MM)
    paper_height_mm: float | None = Field(ge=MIN_PAPER_LENGTH_MM, le=MAX_PAGE_HEIGHT_MM)
    body: Annotated[str, StringConstraints(max_length=50_000), NoNul]
    detail_rows_per_page: int = Field(ge=1, le=500)
    bw_threshold: int = Field(ge=0, le=255)
    shrink_to_fit: bool
    custom_commands: Annotated[str, StringConstraints(max_length=4000), NoNul] | None = None


class CommandBytes(Schema):
    before_job: list[int]
    before_page: list[int]
    after_page: list[int]
    after_job: list[int]


class PrintTemplateResponse(Schema):
    id: UUID
    company_id: UUID
    name: str
    name_zh_hant: str | None
    document_type: DocumentType
    target: PrintTarget
    paper_width_mm: float
    paper_height_mm: float | None
    body: Annotated[str, GetPydanticSchema(get_pydantic_json_schema=describe_body_json)]
    detail_rows_per_page: int
    bw_threshold: int
    shrink_to_fit: bool
    custom_commands: str | None
    command_bytes: CommandBytes = Field(description="customCommands, parsed.")
    version: int
    created_version: int


class PrintLogo(Schema):
    width_px: int
    height_px: int
    png_base64: str


class PrintTemplateQuery(Schema):
    since: int = Field(default=0, ge=0, le=MAX_VERSION)


class PrintTemplateChanges(Schema):
    version: int = Field(description="The next call's `since`.")
    is_complete: bool = Field(
        description="True when this replaces the cache instead of updating it."
    )
    items: list[PrintTemplateResponse]
    deleted_ids: list[UUID]
    is_logo_changed: bool
    logo: PrintLogo | None = Field(description="Null when the logo is unchanged or removed.")
