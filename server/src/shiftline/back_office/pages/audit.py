from flask import Blueprint, render_template

from shiftline.audit import service
from shiftline.audit.models import AuditSubject
from shiftline.back_office.parameters import parse_query
from shiftline.core.pagination import PageQuery
from shiftline.core.schemas import SearchText

blueprint = Blueprint("audit", __name__, url_prefix="/audit")


class AuditQuery(PageQuery):
    subject: AuditSubject | None = None
    search: SearchText = ""


@blueprint.get("")
def list_entries() -> str:
    query = parse_query(AuditQuery)
    page = service.list_entries(query.subject, query.search, query)
    return render_template("admin/audit.html", page=page)
