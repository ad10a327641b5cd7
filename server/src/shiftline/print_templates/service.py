"""Manages the templates and logo of the company in scope. Each change reaches its phones live."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from werkzeug.datastructures import FileStorage

from shiftline.core.database import db
from shiftline.core.errors import ConflictError, InvalidFieldError, NotFoundError
from shiftline.core.events import queue_invalidation
from shiftline.core.scope import get_company_scope, get_record
from shiftline.print_templates.default_templates import load_default_templates
from shiftline.print_templates.logo import convert_logo
from shiftline.print_templates.models import PrintCatalog, PrintTemplate
from shiftline.print_templates.schemas import PrintTemplateInput
from shiftline.print_templates.validation import validate_template

MAX_TEMPLATE_COUNT = 30
MAX_NAME_LENGTH = 100


def list_templates() -> list[PrintTemplate]:
    query = select(PrintTemplate).where(~PrintTemplate.is_deleted)
    return list(db.session.scalars(query.order_by(PrintTemplate.created_version)))


def get_template(template_id: UUID) -> PrintTemplate:
    template = get_record(PrintTemplate, template_id)
    if template.is_deleted:
        raise NotFoundError("PrintTemplate", template_id)
    return template


def check_name_is_unique(name: str) -> None:
    if name in {template.name for template in list_templates()}:
        message = f"name {name!r} belongs to another template"
        raise InvalidFieldError("name", "templateNameTaken", message)


def create_template(template_input: PrintTemplateInput) -> PrintTemplate:
    validate_template(template_input)
    version = increment_version()
    check_name_is_unique(template_input.name)
    if len(list_templates()) >= MAX_TEMPLATE_COUNT:
        message = f"A company can have at most {MAX_TEMPLATE_COUNT} print templates"
        raise ConflictError("tooManyTemplates", message, {"limit": MAX_TEMPLATE_COUNT})
    template = PrintTemplate(**dict(template_input), version=version, created_version=version)
    db.session.add(template)
    db.session.flush()
    return template


def create_default_templates() -> None:
    for template_input in load_default_templates().values():
        create_template(template_input)


def update_template(template_id: UUID, template_input: PrintTemplateInput) -> PrintTemplate:
    template = get_template(template_id)
    validate_template(template_input)
    template.version = increment_version()
    # An unchanged name passes, because stored data may hold duplicates.
    if template_input.name != template.name:
        check_name_is_unique(template_input.name)
    for name, value in template_input:
        setattr(template, name, value)
    return template


def duplicate_template(template_id: UUID) -> PrintTemplate:
    copy = PrintTemplateInput.model_validate(get_template(template_id))
    used_names = {template.name for template in list_templates()}
    copy_count, number_suffix = 1, ""
    while append_suffix(copy.name, f" (copy{number_suffix})") in used_names:
        copy_count += 1
        number_suffix = f" {copy_count}"
    copy.name = append_suffix(copy.name, f" (copy{number_suffix})")
    if copy.name_zh_hant:
        copy.name_zh_hant = append_suffix(copy.name_zh_hant, f"（複本{number_suffix}）")
    return create_template(copy)


def append_suffix(name: str, suffix: str) -> str:
    return name[: MAX_NAME_LENGTH - len(suffix)] + suffix


def delete_template(template_id: UUID) -> None:
    template = get_template(template_id)
    template.version = increment_version()
    template.is_deleted = True


def get_logo_png() -> bytes | None:
    return db.session.scalar(select(PrintCatalog.logo_png))


def set_logo(upload: FileStorage) -> None:
    store_logo(convert_logo(upload))


def remove_logo() -> None:
    store_logo(None)


def store_logo(png: bytes | None) -> None:
    version = increment_version()
    db.session.execute(update(PrintCatalog).values(logo_png=png, logo_version=version))


def increment_version() -> int:
    """Lock the catalog until the commit, so that versions become visible in rising order."""
    company_id = get_company_scope()
    queue_invalidation(["printTemplates"], [company_id])
    statement = (
        insert(PrintCatalog)
        .values(company_id=company_id, version=1)
        .on_conflict_do_update(
            index_elements=[PrintCatalog.company_id], set_={"version": PrintCatalog.version + 1}
        )
        .returning(PrintCatalog.version)
    )
    return db.session.scalars(statement).one()
