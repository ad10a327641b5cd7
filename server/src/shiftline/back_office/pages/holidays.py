from datetime import date
from uuid import UUID

from flask import Blueprint, flash, render_template, url_for
from flask_babel import format_decimal, gettext
from pydantic import Field
from wtforms import DateField, StringField

from shiftline.attendance.models import Holiday
from shiftline.audit.models import AuditSubject
from shiftline.back_office.access import get_admin
from shiftline.back_office.auditing import get_audit_log, take_snapshot
from shiftline.back_office.forms import SchemaForm
from shiftline.back_office.labels import FIELDS
from shiftline.back_office.parameters import get_today, parse_query
from shiftline.back_office.responses import (
    GET_AND_POST,
    PageResult,
    commit_deletion,
    commit_save,
    render_form_page,
)
from shiftline.core.schemas import MAX_YEAR, MIN_YEAR, Schema
from shiftline.core.scope import get_record
from shiftline.rostering import holidays
from shiftline.rostering.schemas import HolidayInput

blueprint = Blueprint("holidays", __name__, url_prefix="/holidays")


class YearQuery(Schema):
    year: int | None = Field(default=None, ge=MIN_YEAR, le=MAX_YEAR)


class HolidayForm(SchemaForm[HolidayInput]):
    schema = HolidayInput
    name = StringField(FIELDS["name"])
    date = DateField(FIELDS["date"])


def flash_roster_warning(day: date) -> None:
    if count := holidays.count_rostered_employees(day):
        message = gettext(
            "People with a shift on this date: %(count)s. "
            "To give them the day off, change the roster.",
            count=format_decimal(count),
        )
        flash(message, "warning")


@blueprint.get("")
def list_holidays() -> str:
    year = parse_query(YearQuery).year or get_today().year
    records = holidays.list_holidays(date(year, 1, 1), date(year, 12, 31))
    return render_template("admin/configuration/holidays.html", year=year, holidays=records)


@blueprint.route("/new", methods=GET_AND_POST)
@blueprint.route("/<uuid:holiday_id>", methods=GET_AND_POST)
def edit_holiday(holiday_id: UUID | None = None) -> PageResult:
    holiday = get_record(Holiday, holiday_id) if holiday_id else None
    form = HolidayForm(obj=holiday)
    if form.is_submitted():
        with form.show_errors():
            before, values = take_snapshot(holiday, HolidayInput.model_fields), form.parse()
            holidays.save_holiday(get_admin().company, holiday, values)
            get_audit_log().record_change(AuditSubject.HOLIDAY, values.name, before, dict(values))
            flash_roster_warning(values.date)
            return commit_save(url_for(".list_holidays", year=values.date.year), values.name)
    title = holiday.name if holiday else gettext("New holiday")
    delete_url = url_for(".delete_holiday", holiday_id=holiday.id) if holiday else None
    list_url = url_for(".list_holidays", year=holiday.date.year if holiday else None)
    return render_form_page(form, title, list_url, delete_url, can_add_another=holiday is None)


@blueprint.post("/<uuid:holiday_id>/delete")
def delete_holiday(holiday_id: UUID) -> PageResult:
    holiday = get_record(Holiday, holiday_id)
    holidays.delete_holiday(get_admin().company, holiday)
    before = take_snapshot(holiday, HolidayInput.model_fields)
    get_audit_log().record_change(AuditSubject.HOLIDAY, holiday.name, before, None)
    return commit_deletion(url_for(".list_holidays", year=holiday.date.year), holiday.name)
