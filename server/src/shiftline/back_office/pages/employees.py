from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from uuid import UUID

from flask import Blueprint, flash, jsonify, render_template, url_for
from flask_babel import gettext
from flask_babel import lazy_gettext as _
from sqlalchemy.orm import selectinload
from wtforms import DataList, DateField, EmailField, SelectField, StringField

from shiftline.approvals.balances import list_leave_balances
from shiftline.audit.models import AuditAction, AuditSubject
from shiftline.auth import lockout
from shiftline.auth.sessions import revoke_employee_sessions
from shiftline.back_office.allowance_form import (
    build_allowance_form,
    describe_allowances,
    save_allowances,
)
from shiftline.back_office.auditing import get_audit_log
from shiftline.back_office.forms import AccountField, SchemaForm, build_choices
from shiftline.back_office.labels import FIELDS, ROLES
from shiftline.back_office.pagination import paginate
from shiftline.back_office.parameters import get_today, parse_posted_values, parse_query
from shiftline.back_office.responses import (
    GET_AND_POST,
    PageResult,
    commit_and_redirect,
    commit_save,
    render_form_page,
)
from shiftline.core.clock import get_current_time
from shiftline.core.database import db
from shiftline.core.schemas import Schema, ShortText
from shiftline.core.scope import get_record
from shiftline.core.transaction import commit_transaction
from shiftline.employee_import.service import remove_from_password_sheet
from shiftline.employees.models import Employee
from shiftline.personnel import service
from shiftline.personnel.directory import (
    EmployeeFilter,
    list_departments,
    resolve_employee,
    select_direct_reports,
    select_employees,
)
from shiftline.personnel.schemas import EmployeeInput, format_name_and_account
from shiftline.personnel.service import describe_employee

SUGGESTION_COUNT = 10

blueprint = Blueprint("employees", __name__, url_prefix="/employees")


class EmployeeForm(SchemaForm[EmployeeInput]):
    schema = EmployeeInput
    display_name = StringField(FIELDS["display_name"])
    account = StringField(FIELDS["account"], render_kw={"autocomplete": "off"})
    role = SelectField(FIELDS["role"], choices=build_choices(ROLES))
    supervisor_account = AccountField(FIELDS["supervisor_account"])
    employee_number = StringField(FIELDS["employee_number"])
    department = StringField(FIELDS["department"], datalist=DataList(list_departments))
    hire_date = DateField(FIELDS["hire_date"])
    end_date = DateField(
        FIELDS["end_date"],
        description=_("It ends their roster. To stop sign-in too, deactivate them."),
    )
    email = EmailField(FIELDS["email"], description=_("For notifications and password resets."))


class TeamTransfer(Schema):
    supervisor_account: ShortText


def get_employee_url(employee: Employee) -> str:
    return url_for(".edit_employee", employee_id=employee.id)


@contextmanager
def audit_update(employee: Employee) -> Iterator[None]:
    before = describe_employee(employee) | describe_allowances(employee)
    yield
    after = describe_employee(employee) | describe_allowances(employee)
    get_audit_log().record_change(
        AuditSubject.EMPLOYEE, format_name_and_account(employee), before, after
    )


def audit_action(employee: Employee, action: AuditAction) -> None:
    get_audit_log().record_action(AuditSubject.EMPLOYEE, format_name_and_account(employee), action)


def commit_and_show_password(employee: Employee, password: str) -> str:
    """A redirect would have to store the password, so the POST itself returns it."""
    commit_transaction()
    return render_template(
        "admin/employees/passwords.html",
        credentials=[(employee, password)],
        done_url=get_employee_url(employee),
    )


def flash_missing_slip_warning(employee: Employee) -> None:
    message = gettext(
        "%(name)s is no longer on the import’s password sheet. Reset their password to get a slip.",
        name=employee.display_name,
    )
    flash(message, "warning")


def render_employee(employee: Employee, form: EmployeeForm, allowance_form: object) -> str:
    return render_template(
        "admin/employees/edit.html",
        employee=employee,
        form=form,
        allowance_form=allowance_form,
        team=db.session.scalars(select_direct_reports(employee)).all(),
        nearest_employed_date=min(
            max(get_today(), employee.hire_date or date.min), employee.end_date or date.max
        ),
        balances=list_leave_balances(employee, get_today().year),
        lockout_end=lockout.get_lockout_end(
            employee.company.code, employee.account, get_current_time()
        ),
    )


@blueprint.get("")
def list_employees() -> str:
    statement = select_employees(parse_query(EmployeeFilter).build_condition())
    page = paginate(statement.options(selectinload(Employee.supervisor)))
    return render_template("admin/employees/list.html", page=page, departments=list_departments())


@blueprint.get("/suggestions")
def suggest_employees() -> PageResult:
    statement = select_employees(parse_query(EmployeeFilter).build_condition())
    employees = db.session.scalars(statement.limit(SUGGESTION_COUNT))
    return jsonify(
        [{"account": employee.account, "name": employee.display_name} for employee in employees]
    )


@blueprint.route("/new", methods=GET_AND_POST)
def create_employee() -> PageResult:
    form = EmployeeForm()
    if form.is_submitted():
        with form.show_errors():
            employee, password = service.create_employee(form.parse())
            name, after = format_name_and_account(employee), describe_employee(employee)
            get_audit_log().record_change(AuditSubject.EMPLOYEE, name, None, after)
            return commit_and_show_password(employee, password)
    return render_form_page(form, gettext("New employee"), url_for(".list_employees"))


@blueprint.route("/<uuid:employee_id>", methods=GET_AND_POST)
def edit_employee(employee_id: UUID) -> PageResult:
    employee = get_record(Employee, employee_id)
    form = EmployeeForm(data=describe_employee(employee))
    if form.is_submitted():
        with form.show_errors():
            previous_account = employee.account
            with audit_update(employee):
                service.update_employee(employee, form.parse(), get_current_time())
            if employee.account != previous_account and remove_from_password_sheet(
                previous_account
            ):
                flash_missing_slip_warning(employee)
            return commit_save(get_employee_url(employee), employee.display_name)
    return render_employee(employee, form, build_allowance_form(employee, formdata=None))


@blueprint.post("/<uuid:employee_id>/allowances")
def edit_allowances(employee_id: UUID) -> PageResult:
    employee = get_record(Employee, employee_id)
    allowance_form = build_allowance_form(employee)
    with allowance_form.show_errors():
        with audit_update(employee):
            save_allowances(employee, allowance_form)
        return commit_and_redirect(get_employee_url(employee), gettext("The allowances are saved."))
    form = EmployeeForm(formdata=None, data=describe_employee(employee))
    return render_employee(employee, form, allowance_form)


@blueprint.post("/<uuid:employee_id>/transfer-team")
def transfer_team(employee_id: UUID) -> PageResult:
    supervisor = get_record(Employee, employee_id)
    account = parse_posted_values(TeamTransfer).supervisor_account
    successor = resolve_employee(account, "supervisorAccount")
    for member in service.transfer_team(supervisor, successor, get_current_time()):
        before = {"supervisor_account": supervisor.account}
        after = {"supervisor_account": describe_employee(member)["supervisor_account"]}
        get_audit_log().record_change(
            AuditSubject.EMPLOYEE, format_name_and_account(member), before, after
        )
    message = gettext("The team now reports to %(name)s.", name=successor.display_name)
    return commit_and_redirect(get_employee_url(supervisor), message)


@blueprint.post("/<uuid:employee_id>/deactivate")
def deactivate_employee(employee_id: UUID) -> PageResult:
    employee = get_record(Employee, employee_id)
    with audit_update(employee):
        service.deactivate_employee(employee, get_current_time())
    message = gettext("%(name)s is deactivated and signed out.", name=employee.display_name)
    return commit_and_redirect(get_employee_url(employee), message)


@blueprint.post("/<uuid:employee_id>/reactivate")
def reactivate_employee(employee_id: UUID) -> PageResult:
    employee = get_record(Employee, employee_id)
    with audit_update(employee):
        service.reactivate_employee(employee)
    message = gettext("%(name)s can sign in again.", name=employee.display_name)
    return commit_and_redirect(get_employee_url(employee), message)


@blueprint.post("/<uuid:employee_id>/reset-password")
def reset_password(employee_id: UUID) -> PageResult:
    employee = get_record(Employee, employee_id)
    password = service.reset_password(employee)
    remove_from_password_sheet(employee.account)
    audit_action(employee, AuditAction.RESET_PASSWORD)
    return commit_and_show_password(employee, password)


@blueprint.post("/<uuid:employee_id>/sign-out")
def sign_out_employee(employee_id: UUID) -> PageResult:
    employee = get_record(Employee, employee_id)
    revoke_employee_sessions(employee.id)
    audit_action(employee, AuditAction.REVOKE_SESSIONS)
    message = gettext("%(name)s is signed out on every device.", name=employee.display_name)
    return commit_and_redirect(get_employee_url(employee), message)


@blueprint.post("/<uuid:employee_id>/clear-lockout")
def clear_lockout(employee_id: UUID) -> PageResult:
    employee = get_record(Employee, employee_id)
    lockout.clear_lockout(employee.company.code, employee.account)
    audit_action(employee, AuditAction.CLEAR_LOCKOUT)
    message = gettext("%(name)s can sign in again.", name=employee.display_name)
    return commit_and_redirect(get_employee_url(employee), message)
