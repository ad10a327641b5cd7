from datetime import date
from typing import Any

from flask import Blueprint, render_template, request, url_for
from flask_babel import format_decimal, get_locale, gettext
from flask_babel import lazy_gettext as _
from wtforms import (
    BooleanField,
    DateField,
    FieldList,
    Form,
    FormField,
    IntegerField,
    RadioField,
    SelectField,
    TextAreaField,
)

from shiftline.audit.models import AuditAction, AuditSubject
from shiftline.back_office.access import get_admin
from shiftline.back_office.auditing import get_audit_log
from shiftline.back_office.forms import AccountField, SchemaForm, build_choices
from shiftline.back_office.labels import FIELDS
from shiftline.back_office.pagination import paginate
from shiftline.back_office.parameters import (
    get_requested_month,
    get_today,
    parse_posted_values,
    parse_query,
)
from shiftline.back_office.responses import GET_AND_POST, PageResult, commit_and_redirect
from shiftline.back_office.shift_styles import list_shift_styles
from shiftline.core.date_ranges import DateRange
from shiftline.core.dates import get_month_range, list_dates
from shiftline.employees.service import build_employment_condition
from shiftline.overview.queries import get_next_week
from shiftline.personnel.directory import HistoryFilter, list_departments, select_employees
from shiftline.rostering import service
from shiftline.rostering.holidays import list_holidays
from shiftline.rostering.schemas import (
    MAX_ROTATION_STEP_COUNT,
    REST_DAY,
    Audience,
    PatternInput,
    PatternKind,
    RangeAssignment,
)
from shiftline.rostering.shifts import list_shifts

AUDIENCES = {
    Audience.EVERYONE: _("Everyone"),
    Audience.DEPARTMENT: _("A department"),
    Audience.TEAM: _("A supervisor and their team"),
    Audience.ACCOUNTS: _("Listed accounts"),
}
PATTERN_KINDS = {PatternKind.WEEKLY: _("Weekly"), PatternKind.ROTATION: _("Rotation")}

blueprint = Blueprint("roster", __name__, url_prefix="/roster")


class StepForm(Form):
    shift = SelectField()
    day_count = IntegerField(
        FIELDS["days"], default=2, render_kw={"min": 1, "max": 31, "required": True}
    )


class PatternForm(SchemaForm[PatternInput]):
    schema = PatternInput
    audience = RadioField(
        _("Apply to"), choices=build_choices(AUDIENCES), default=Audience.EVERYONE
    )
    department = SelectField(FIELDS["department"])
    supervisor_account = AccountField(FIELDS["supervisor_account"])
    accounts = TextAreaField(
        _("Accounts"),
        description=_("Paste a column from a spreadsheet, or separate them with commas."),
    )
    kind = RadioField(_("Repeat"), choices=build_choices(PATTERN_KINDS), default=PatternKind.WEEKLY)
    weekdays = FieldList(SelectField(), min_entries=7, max_entries=7)
    steps = FieldList(
        FormField(StepForm),
        min_entries=MAX_ROTATION_STEP_COUNT,
        max_entries=MAX_ROTATION_STEP_COUNT,
    )
    first_cycle_day = IntegerField(
        _("Start on day"),
        default=1,
        description=_("Give each crew another day of the same rotation to stagger them."),
    )
    first_date = DateField(FIELDS["first_date"])
    last_date = DateField(FIELDS["last_date"])
    skip_holidays = BooleanField(_("Make holidays rest days"), default=True)

    def __init__(self, **kwargs: Any) -> None:
        shifts = {str(shift.id): shift.name for shift in list_shifts()} | {REST_DAY: _("Rest day")}
        super().__init__(weekdays=[next(iter(shifts))] * 5 + [REST_DAY] * 2, **kwargs)
        self.department.choices = build_choices({name: name for name in list_departments()})
        for field in (self.department, self.supervisor_account, self.accounts):
            # Each is shown only for the audience that needs it.
            field.flags.optional = False
        for index, weekday in enumerate(self.weekdays):
            weekday.label.text = get_locale().days["format"]["wide"][index]
            weekday.choices = build_choices(shifts)
        for number, step in enumerate(self.steps, start=1):
            step.form.shift.label.text = gettext("Step %(number)s", number=number)
            step.form.shift.choices = build_choices({"": _("Choose a shift")} | shifts)


def suggest_pattern_dates() -> tuple[date, date]:
    """Return the requested month. The current month starts today and includes next week."""
    first_date, last_date = get_requested_month()
    today = get_today()
    if not first_date <= today <= last_date:
        return first_date, last_date
    _, next_sunday = get_next_week(today)
    _, month_end = get_month_range(f"{next_sunday:%Y-%m}")
    # Rostering past days would mark everyone absent on them.
    return today, month_end


def audit_and_redirect(change: service.RosterChange, dates: DateRange, url: str) -> PageResult:
    get_audit_log().record_action(
        AuditSubject.ROSTER,
        f"{dates.first_date} – {dates.last_date}",
        AuditAction.UPDATE,
        before={"days": change.before},
        after={"days": change.after, "people": change.accounts},
    )
    message = gettext(
        "The roster is saved. People: %(people)s. Days: %(days)s.",
        people=format_decimal(change.employee_count),
        days=format_decimal(change.day_count),
    )
    return commit_and_redirect(url, message)


@blueprint.get("")
def show_roster() -> str:
    first_date, last_date = get_requested_month()
    conditions = [
        parse_query(HistoryFilter).build_condition(),
        build_employment_condition(first_date, last_date),
    ]
    if request.args.get("unrostered"):
        conditions.append(service.build_unrostered_condition(*get_next_week(get_today())))
    page = paginate(select_employees(*conditions))
    employee_ids = [employee.id for employee in page]
    return render_template(
        "admin/roster/grid.html",
        page=page,
        dates=list_dates(first_date, last_date),
        today=get_today(),
        holidays={holiday.date: holiday.name for holiday in list_holidays(first_date, last_date)},
        styles={style.shift.id: style for style in list_shift_styles()},
        roster=service.load_roster(employee_ids, first_date, last_date),
        leave_dates=service.load_leave_dates(employee_ids, first_date, last_date),
        departments=list_departments(),
    )


@blueprint.post("")
def assign_range() -> PageResult:
    assignment = parse_posted_values(RangeAssignment)
    change = service.assign_range(get_admin().company, assignment)
    return audit_and_redirect(change, assignment, request.full_path)


@blueprint.route("/pattern", methods=GET_AND_POST)
def apply_pattern() -> PageResult:
    first_date, last_date = suggest_pattern_dates()
    department = request.args.get("department")
    form = PatternForm(
        first_date=first_date,
        last_date=last_date,
        department=department,
        audience=Audience.DEPARTMENT if department else Audience.EVERYONE,
    )
    if form.is_submitted():
        with form.show_errors():
            pattern = form.parse()
            change = service.apply_pattern(get_admin().company, pattern)
            department = pattern.department if pattern.audience is Audience.DEPARTMENT else None
            url = url_for(
                ".show_roster", month=f"{pattern.first_date:%Y-%m}", department=department
            )
            return audit_and_redirect(change, pattern, url)
    return render_template("admin/roster/pattern.html", form=form, has_shifts=bool(list_shifts()))
