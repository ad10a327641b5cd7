from apiflask import APIBlueprint

from shiftline.auth.routing import route
from shiftline.employees.models import Employee
from shiftline.print_templates.schemas import PrintTemplateChanges, PrintTemplateQuery
from shiftline.print_templates.sync import list_changes

blueprint = APIBlueprint("print_templates", __name__)


@route(blueprint, "GET", "/print-templates")
def list_template_changes(actor: Employee, query: PrintTemplateQuery) -> PrintTemplateChanges:
    """Return the templates and logo that changed after version `since`, and the deleted IDs."""
    return list_changes(query.since)
