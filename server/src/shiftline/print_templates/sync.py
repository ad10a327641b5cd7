"""Reports what changed since the version that a phone has cached."""

from sqlalchemy import select

from shiftline.core.database import db
from shiftline.print_templates.custom_commands import parse_custom_commands
from shiftline.print_templates.logo import build_logo_response
from shiftline.print_templates.models import PrintCatalog, PrintTemplate
from shiftline.print_templates.schemas import PrintTemplateChanges, PrintTemplateResponse
from shiftline.print_templates.service import get_logo_png


def list_changes(since: int) -> PrintTemplateChanges:
    # The version is read first: a change that commits meanwhile is then sent twice, not missed.
    catalog = db.session.execute(select(PrintCatalog.version, PrintCatalog.logo_version)).first()
    version, logo_version = catalog or (0, 0)
    if since > version:
        # The phone is ahead of a database that was restored from a backup.
        since = 0
    templates = db.session.scalars(
        select(PrintTemplate)
        .where(PrintTemplate.version > since)
        .order_by(PrintTemplate.created_version)
    ).all()
    is_logo_changed = logo_version > since
    logo_png = get_logo_png() if is_logo_changed else None
    return PrintTemplateChanges(
        version=version,
        is_complete=since == 0,
        items=[build_response(template) for template in templates if not template.is_deleted],
        deleted_ids=[template.id for template in templates if template.is_deleted],
        is_logo_changed=is_logo_changed,
        logo=build_logo_response(logo_png) if logo_png else None,
    )


def build_response(template: PrintTemplate) -> PrintTemplateResponse:
    commands = parse_custom_commands(template.custom_commands)
    command_bytes = {hook: list(content) for hook, content in commands.items()}
    return PrintTemplateResponse.model_validate(vars(template) | {"command_bytes": command_bytes})
