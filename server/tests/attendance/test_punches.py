from datetime import date

import pytest
from sqlalchemy import func, select

from shiftline.attendance.models import Punch
from shiftline.attendance.rules.records import PunchKind, PunchSource
from shiftline.attendance.service import add_punch, void_punch
from shiftline.core.database import db
from shiftline.core.errors import ConflictError, InvalidFieldError
from tests.attendance.builders import create_punch
from tests.support.builders import create_employee
from tests.support.client import run_concurrently
from tests.support.clock import parse_time
from tests.support.sockets import connect_socket, read_topics

BODY = {"kind": "in", "deviceTime": "2026-06-01T08:30:00+08:00", "lat": None, "lng": None}


def send_punch(client, headers=None, **overrides):
    return client.post("/punches", json=BODY | overrides, headers=headers)


def count_punches():
    return db.session.scalar(select(func.count(Punch.id)))


def test_server_sets_the_punch_time(employee_client, clock):
    response = send_punch(employee_client)

    assert (response.status_code, parse_time(response.json["serverTime"])) == (201, clock())


def test_location_is_stored(employee_client):
    response = send_punch(employee_client, lat=24.78, lng=121)

    punch = db.session.get(Punch, response.json["id"])
    assert (punch.lat, punch.lng) == (24.78, 121)


def test_phone_with_a_reset_clock_can_punch(employee_client):
    assert send_punch(employee_client, deviceTime="1970-01-01T00:00:00Z").status_code == 201


def test_repeat_within_a_minute_is_rejected_with_the_first_time(employee_client, clock):
    first = send_punch(employee_client)
    clock.advance(seconds=59)

    response = send_punch(employee_client)

    assert (response.status_code, response.json["code"]) == (409, "duplicatePunch")
    assert response.json["params"]["serverTime"] == first.json["serverTime"]


def test_repeat_after_a_minute_is_accepted(employee_client, clock):
    send_punch(employee_client)
    clock.advance(seconds=60)

    assert send_punch(employee_client).status_code == 201


def test_other_kind_is_accepted_within_a_minute(employee_client):
    send_punch(employee_client)

    assert send_punch(employee_client, kind="out").status_code == 201


def test_20_simultaneous_clock_ins_store_one_punch(employee_client):
    statuses = run_concurrently(20, lambda _: send_punch(employee_client).status_code)

    assert (sorted(statuses), count_punches()) == ([201] + [409] * 19, 1)


def test_clock_in_uses_at_most_8_statements(employee_client, statements):
    send_punch(employee_client, {"Idempotency-Key": "first", "Accept-Language": "zh-Hant"})

    assert len(statements) <= 8


def test_punch_reaches_the_supervisor_live(employee_client, supervisor_client):
    socket = connect_socket(supervisor_client)

    send_punch(employee_client)

    assert {"today", "team"} <= read_topics(socket)


def test_punch_does_not_reach_a_colleague(employee_client, company, supervisor, sign_in):
    socket = connect_socket(sign_in(create_employee(company, supervisor=supervisor)))

    send_punch(employee_client)

    assert read_topics(socket) == set()


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"kind": "lunch"}, "kind"),
        ({"kind": "in\x00"}, "kind"),
        ({"kind": None}, "kind"),
        ({"deviceTime": "yesterday"}, "deviceTime"),
        ({"deviceTime": "2026-06-01T09:00:00"}, "deviceTime"),
        ({"deviceTime": "0001-01-01T00:00:00+14:00"}, "deviceTime"),
        ({"deviceTime": "9999-12-31T23:59:59-12:00"}, "deviceTime"),
        ({"deviceTime": 1780275600}, "deviceTime"),
        ({"lat": 90.1, "lng": 0}, "lat"),
        ({"lat": 0, "lng": -180.1}, "lng"),
        ({"lat": "24.7", "lng": 0}, "lat"),
        ({"lat": True, "lng": 0}, "lat"),
        ({"lat": float("nan"), "lng": 0}, "lat"),
        ({"lat": 10**400, "lng": 0}, "lat"),
        ({"lat": 24.7}, "lng"),
    ],
)
def test_invalid_field_is_named(employee_client, overrides, expected_field):
    response = send_punch(employee_client, **overrides)

    assert response.status_code == 422
    assert [error["field"] for error in response.json["fields"]] == [expected_field]


def test_voided_punch_is_left_out_of_attendance(admin, employee, employee_client, clock):
    punch = create_punch(employee, "in", "2026-06-01T08:55")

    void_punch(admin, punch.id, "Wrong person", clock())

    assert employee_client.get("/home/today").json["day"]["punches"] == []


def test_punch_cannot_be_voided_twice(admin, employee, clock):
    punch = create_punch(employee, "in", "2026-06-01T08:55")
    void_punch(admin, punch.id, "Wrong person", clock())

    with pytest.raises(ConflictError):
        void_punch(admin, punch.id, "Wrong person", clock())


@pytest.mark.parametrize(
    ("time", "expected_code"),
    [("2026-06-01T09:01", "punchInFuture"), ("2026-05-20T09:00", "punchOutsideWorkDate")],
)
def test_added_punch_time_is_checked(employee, clock, time, expected_code):
    with pytest.raises(InvalidFieldError) as error:
        add_punch(
            employee,
            kind=PunchKind.IN,
            time=parse_time(time),
            work_date=date(2026, 6, 1),
            source=PunchSource.ADMIN,
            reason="Phone at home",
            now=clock(),
        )

    assert error.value.code == expected_code
