import csv
from collections.abc import Iterator
from contextlib import contextmanager
from io import StringIO
from typing import BinaryIO

import click
from flask.cli import with_appcontext

from shiftline.audit.models import AuditSubject
from shiftline.audit.service import AuditLog
from shiftline.back_office import labels
from shiftline.back_office.error_messages import translate_error
from shiftline.back_office.parameters import parse_values
from shiftline.companies.schemas import CompanyInput
from shiftline.companies.service import provision_company
from shiftline.core.clock import get_current_time
from shiftline.core.errors import DomainError
from shiftline.core.scope import set_company_scope
from shiftline.core.transaction import transaction
from shiftline.core.uploads import MAX_UPLOAD_BYTES
from shiftline.employee_import import importer
from shiftline.employee_import.parser import parse_file
from shiftline.employee_import.planning import ImportPlan, plan_import
from shiftline.employee_import.schemas import Outcome, ParsedFile, RowError
from shiftline.employee_import.table import UnreadableFileError
from shiftline.employees.models import Language, Role
from shiftline.employees.service import find_company
from shiftline.personnel.schemas import EmployeeFields, EmployeeInput, format_name_and_account
from shiftline.personnel.service import create_employee, describe_employee
from shiftline.personnel.temporary_passwords import derive_temporary_password, generate_salt


@contextmanager
def run_command() -> Iterator[None]:
    """Run the block in a transaction, and report a `DomainError` without a traceback."""
    try:
        with transaction():
            yield
    except UnreadableFileError as error:
        raise click.ClickException(translate_error(error.code, error.params)) from None
    except DomainError as error:
        raise click.ClickException(error.message) from None


@click.command("create-company")
@click.option("--code", required=True, help="What employees type as the company code.")
@click.option("--name", required=True)
@click.option("--timezone", required=True, help="An IANA name, such as Asia/Taipei.")
@click.option("--admin-account", required=True)
@click.option("--admin-name", required=True)
@click.option(
    "--language",
    type=click.Choice([language.value for language in Language]),
    default=Language.ENGLISH.value,
    help="The language of the default leave kinds.",
)
@click.option(
    "--standard-day-hours",
    type=float,
    default=8,
    help="How many hours of leave make one day.",
)
@with_appcontext
def create_company(
    code: str,
    name: str,
    timezone: str,
    admin_account: str,
    admin_name: str,
    language: str,
    standard_day_hours: float,
) -> None:
    """Create a company with its defaults and its first administrator."""
    with run_command():
        admin_input = parse_values(
            EmployeeInput,
            {"account": admin_account, "display_name": admin_name, "role": Role.ADMIN},
        )
        company_input = parse_values(
            CompanyInput,
            {"name": name, "timezone": timezone, "standard_day_hours": standard_day_hours},
        )
        company = provision_company(
            code, company_input.name, company_input.timezone, Language(language)
        )
        company.standard_day_minutes = company_input.standard_day_minutes
        admin, password = create_employee(admin_input)
        AuditLog(actor_id=None, now=get_current_time()).record_change(
            AuditSubject.EMPLOYEE, format_name_and_account(admin), None, describe_employee(admin)
        )
    click.echo(f"Created {company.name}. Sign in at /admin and choose a new password.")
    click.echo(f"Company code: {company.code}")
    click.echo(f"Account: {admin.account}")
    click.echo(f"Temporary password: {password}")


@click.command("import-employees")
@click.option("--company", "company_code", required=True, metavar="CODE")
@click.option("--dry-run", is_flag=True, help="Check the file and store nothing.")
@click.argument("file", type=click.File("rb"))
@with_appcontext
def import_employees(company_code: str, dry_run: bool, file: BinaryIO) -> None:
    """Create and update employees from a CSV or XLSX file, and print its rows as read."""
    salt = generate_salt()
    with run_command():
        company = find_company(company_code)
        if company is None:
            raise click.BadParameter(
                f"no company has the code {company_code!r}", param_hint="--company"
            )
        set_company_scope(company.id)
        parsed = parse_file(file.read(MAX_UPLOAD_BYTES + 1))
        if dry_run:
            plan = plan_import(parsed, importer.load_stored_employees())
        else:
            audit_log = AuditLog(actor_id=None, now=get_current_time())
            plan = importer.import_employees(parsed, salt, audit_log, print_progress)
    if plan.errors:
        lines = [
            f"nothing was stored. Errors: {len(plan.errors)}",
            *map(describe_error, plan.errors),
        ]
        raise click.ClickException("\n".join(lines))
    print_rows(parsed, plan, None if dry_run else salt)


def print_progress(hashed_count: int) -> None:
    click.echo(f"Passwords hashed: {hashed_count}\r", err=True, nl=False)


def describe_error(error: RowError) -> str:
    column = f", {labels.FIELDS[error.field]}" if error.field else ""
    value = f" {error.value!r}" if error.value else ""
    return f"Row {error.row_number}{column}{value}: {translate_error(error.code, error.params)}"


def print_rows(parsed: ParsedFile, plan: ImportPlan, salt: str | None) -> None:
    """Print tab-separated values. With `salt`, a new employee's row has their password."""
    names = list(EmployeeFields.model_fields)
    output = StringIO()
    writer = csv.writer(output, delimiter="\t", lineterminator="\n")
    writer.writerow([*(labels.FIELDS[name] for name in names), "Result", "Temporary password"])
    for row, planned_row in zip(parsed.rows, plan.rows, strict=True):
        password = None
        if salt and planned_row.outcome is Outcome.CREATE:
            password = derive_temporary_password(salt, row.fields.account)
        writer.writerow(
            [*(getattr(row.fields, name) for name in names), planned_row.outcome, password]
        )
    # As bytes, because an encoding error here would lose the passwords of a stored import.
    click.echo(output.getvalue().encode(), nl=False)
    if parsed.ignored_columns:
        click.echo(f"Ignored columns: {', '.join(parsed.ignored_columns)}", err=True)
