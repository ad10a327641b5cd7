"""Request bodies and the calls that send them. The clock starts on Monday 2026-06-01 at 09:00."""

from typing import Any

from werkzeug.test import TestResponse

from shiftline.approvals.models import LeaveKind
from shiftline.employees.models import Company, Employee
from tests.attendance.builders import assign_shift
from tests.support.builders import save_record
from tests.support.client import ApiClient
from tests.support.clock import parse_time

Body = dict[str, Any]

DAY_MINUTES = 480


def create_annual_leave(company: Company) -> LeaveKind:
    return save_record(
        LeaveKind(
            company_id=company.id,
            name="Annual leave",
            yearly_allowance_minutes=10 * DAY_MINUTES,
            sort_order=1,
        )
    )


def assign_day_shifts(employee: Employee, *days: str) -> None:
    """09:00 to 18:00 with a break from 12:00 to 13:00: 8 paid hours."""
    for day in days:
        assign_shift(employee, day, break_times=("12:00", "13:00"))


def format_time(local_time: str) -> str:
    return parse_time(local_time).isoformat().replace("+00:00", "Z")


def build_overtime(
    start: str = "2026-06-01T18:00", end: str = "2026-06-01T21:00", **extra: Any
) -> Body:
    return {"type": "overtime", "start": format_time(start), "end": format_time(end)} | extra


def build_missed_punch(kind: str = "out", time: str = "2026-05-29T18:00", **extra: Any) -> Body:
    return {"type": "missedPunch", "punchKind": kind, "start": format_time(time)} | extra


def build_shift_leave(first_date: str, last_date: str | None = None, **extra: Any) -> Body:
    return {
        "type": "leave",
        "leaveKind": "Annual leave",
        "leaveSpan": "wholeShifts",
        "workDate": first_date,
        "lastWorkDate": last_date or first_date,
    } | extra


def build_exact_leave(start: str, end: str) -> Body:
    return build_overtime(start, end, type="leave", leaveKind="Annual leave")


def submit_request(client: ApiClient, body: Body | None = None) -> Body:
    response = client.post("/requests", json=body or build_overtime())
    assert response.status_code == 201, response.json
    return response.json


def get_request(client: ApiClient, request: Body) -> Body:
    return client.get(f"/requests/{request['id']}").json


def approve_request(client: ApiClient, request: Body) -> TestResponse:
    return client.post(f"/requests/{request['id']}/decision", json={"status": "approved"})


def reject_request(
    client: ApiClient, request: Body, reason: str | None = "Too busy"
) -> TestResponse:
    body = {"status": "rejected", "rejectReason": reason}
    return client.post(f"/requests/{request['id']}/decision", json=body)


def withdraw_request(client: ApiClient, request: Body) -> TestResponse:
    return client.post(f"/requests/{request['id']}/withdraw")


def get_field_error(response: TestResponse) -> tuple[str, str]:
    assert response.status_code == 422, response.json
    [error] = response.json["fields"]
    return error["field"], error["code"]


def get_day(client: ApiClient, day: str) -> Body:
    days = client.get("/attendance", query_string={"month": day[:7]}).json["days"]
    return next(result for result in days if result["date"] == day)


def get_balance(client: ApiClient, year: int = 2026) -> Body:
    return client.get("/leave-balances", query_string={"year": year}).json["items"][0]


def get_interval(record: Body) -> tuple[str, str]:
    return record["start"], record["end"]
