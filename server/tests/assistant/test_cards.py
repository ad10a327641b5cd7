from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

import pytest

from shiftline.apps.models import AppEntry, AppKind
from shiftline.employees.models import Company, Employee
from tests.approvals.builders import (
    approve_request,
    build_shift_leave,
    submit_request,
    withdraw_request,
)
from tests.assistant.conftest import AskQuestion
from tests.attendance.builders import assign_shift, create_punch
from tests.support.builders import save_record
from tests.support.client import ApiClient
from tests.support.clock import TIMEZONE, FakeClock

Reply = dict[str, Any]


def format_interval(reply: Reply) -> str:
    draft = reply["action"]["draft"]
    times = [datetime.fromisoformat(draft[field]) for field in ("start", "end")]
    return " to ".join(f"{time.astimezone(ZoneInfo(TIMEZONE)):%m-%d %H:%M}" for time in times)


def build_confirmation(reply: Reply) -> dict[str, Any]:
    draft = {field: value for field, value in reply["action"]["draft"].items() if value is not None}
    return draft | {"assistantMessageId": reply["id"]}


def reload_message(client: ApiClient, reply: Reply) -> Reply:
    messages = client.get("/assistant/messages").json["items"]
    return next(message for message in messages if message["id"] == reply["id"])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("take tomorrow off", "06-02 09:00 to 06-02 18:00"),
        ("take tomorrow afternoon off", "06-02 14:00 to 06-02 18:00"),
        ("I need next Friday off", "06-12 09:00 to 06-12 18:00"),
        ("two days off starting Friday", "06-05 09:00 to 06-08 18:00"),
        ("leave tomorrow from 2 to 4:30", "06-02 14:00 to 06-02 16:30"),
        ("I need to leave two hours early on Thursday", "06-04 16:00 to 06-04 18:00"),
        ("need leave tomorrow, I'll come in at 11", "06-02 09:00 to 06-02 11:00"),
        ("off from tomorrow afternoon to Thursday", "06-02 14:00 to 06-04 18:00"),
        ("I'm sick", "06-01 09:00 to 06-01 18:00"),
        ("下週三上午請假", "06-10 09:00 to 06-10 14:00"),
        ("overtime tonight until 9", "06-01 18:00 to 06-01 21:00"),
        ("log 2 hours of overtime on Friday", "05-29 18:00 to 05-29 20:00"),
        ("request overtime on Saturday 8 to 12", "06-06 08:00 to 06-06 12:00"),
        ("overtime firday until 9", "06-05 18:00 to 06-05 21:00"),
        ("overtime tomorrow 8 to 10", "06-02 20:00 to 06-02 22:00"),
        ("one hour overtime before my shift tomorrow", "06-02 08:00 to 06-02 09:00"),
        ("明天加班兩個半小時", "06-02 18:00 to 06-02 20:30"),
        ("forgot to clock out on Friday", "05-29 18:00 to 05-29 18:00"),
        ("forgot to clock out on Thursday, I left at 7", "05-28 19:00 to 05-28 19:00"),
        ("I forgot to clock out", "05-29 18:00 to 05-29 18:00"),
        ("上週四忘記打上班卡", "05-28 09:00 to 05-28 09:00"),
    ],
)
def test_draft_is_resolved_against_the_shift(
    ask_question: AskQuestion, text: str, expected: str
) -> None:
    assert format_interval(ask_question(text)) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("forgot to clock out yesterday", "06-07 06:00 to 06-07 06:00"),
        ("forgot to clock out this morning at 6:10", "06-07 06:10 to 06-07 06:10"),
        ("I worked overtime yesterday until 8", "06-07 06:00 to 06-07 08:00"),
    ],
)
def test_draft_for_a_night_shift_ends_on_the_next_date(
    ask_question: AskQuestion, employee: Employee, clock: FakeClock, text: str, expected: str
) -> None:
    assign_shift(employee, "2026-06-06", "22:00", "06:00")
    clock.set("2026-06-07T15:00")

    assert format_interval(ask_question(text)) == expected


@pytest.mark.parametrize(
    ("now", "text", "expected_work_date"),
    [
        ("2026-06-07T07:00", "I need tonight off", "2026-06-07"),
        ("2026-06-07T07:00", "今晚請假", "2026-06-07"),
        ("2026-06-07T07:00", "I'm sick", "2026-06-07"),
        ("2026-06-07T07:00", "forgot to clock in last night", "2026-06-06"),
        ("2026-06-07T02:00", "overtime tonight for 2 hours", "2026-06-06"),
    ],
)
def test_night_changes_when_the_night_shift_has_ended(
    ask_question: AskQuestion,
    employee: Employee,
    clock: FakeClock,
    now: str,
    text: str,
    expected_work_date: str,
) -> None:
    assign_shift(employee, "2026-06-06", "22:00", "06:00")
    assign_shift(employee, "2026-06-07", "22:00", "06:00")
    clock.set(now)

    assert ask_question(text)["action"]["draft"]["workDate"] == expected_work_date


@pytest.mark.parametrize(
    ("text", "expected_fields"),
    [
        ("I need a day off", ["date"]),
        ("take every Friday off", ["date"]),
        ("I want some time off in August", ["date"]),
        ("I need some time off, back on Monday", ["date"]),
        ("我要請假，週一回來", ["date"]),
        ("half day off tomorrow", ["time"]),
        ("leave from Tuesday to Thursday 9 to 12", ["time"]),
        ("request marriage leave for Friday", ["leaveKind"]),
        ("request overtime tomorrow", ["time"]),
        ("forgot to clock out today", ["time"]),
    ],
)
def test_card_asks_for_what_is_unresolved(
    ask_question: AskQuestion, text: str, expected_fields: list[str]
) -> None:
    assert ask_question(text)["action"]["missingFields"] == expected_fields


def test_leave_on_a_rest_day_is_explained(ask_question: AskQuestion) -> None:
    assert "aren’t rostered to work then (Sat 6 Jun)" in ask_question("take Saturday off")["text"]


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        ("take Friday off", "Annual leave"),
        ("I have a fever, need today off", "Sick leave"),
        ("terrible headache, need today off", "Sick leave"),
        ("拉肚子，今天請假", "Sick leave"),
        ("明天請事假", "Personal leave"),
    ],
)
def test_leave_kind_comes_from_the_sentence(
    ask_question: AskQuestion, text: str, expected_kind: str
) -> None:
    assert ask_question(text)["action"]["draft"]["leaveKind"] == expected_kind


def test_reason_clause_becomes_the_reason(ask_question: AskQuestion) -> None:
    reply = ask_question("Take Friday off because I move to Tainan on Saturday.")

    assert reply["action"]["draft"]["reason"] == "I move to Tainan on Saturday"


@pytest.mark.parametrize(
    "text",
    ["take tomorrow afternoon off", "overtime today until 8", "forgot to clock out on Friday"],
)
def test_confirmed_card_keeps_its_request(
    ask_question: AskQuestion, employee_client: ApiClient, text: str
) -> None:
    reply = ask_question(text)

    request = submit_request(employee_client, build_confirmation(reply))

    assert reload_message(employee_client, reply)["request"]["id"] == request["id"]


def test_card_can_be_confirmed_only_once(
    ask_question: AskQuestion, employee_client: ApiClient
) -> None:
    body = build_confirmation(ask_question("take Friday off"))
    withdraw_request(employee_client, submit_request(employee_client, body))

    assert employee_client.post("/requests", json=body).json["code"] == "draftAlreadySubmitted"


def test_card_follows_the_decision(
    ask_question: AskQuestion, employee_client: ApiClient, supervisor_client: ApiClient
) -> None:
    reply = ask_question("take Friday off")

    approve_request(supervisor_client, submit_request(employee_client, build_confirmation(reply)))

    assert reload_message(employee_client, reply)["request"]["status"] == "approved"


def test_withdrawal_card_targets_the_named_request(
    ask_question: AskQuestion, employee_client: ApiClient
) -> None:
    thursday = submit_request(employee_client, build_shift_leave("2026-06-04"))
    submit_request(employee_client, build_shift_leave("2026-06-10"))

    assert ask_question("cancel my leave on Thursday")["action"]["requestId"] == thursday["id"]


def test_decided_request_is_not_offered_for_withdrawal(
    ask_question: AskQuestion, employee_client: ApiClient, supervisor_client: ApiClient
) -> None:
    approve_request(supervisor_client, submit_request(employee_client))

    assert ask_question("withdraw my overtime request")["action"] is None


@pytest.mark.parametrize(("text", "expected_kind"), [("clock me out", "out"), ("打卡", "in")])
def test_punch_card_has_the_named_or_suggested_kind(
    ask_question: AskQuestion, text: str, expected_kind: str
) -> None:
    assert ask_question(text)["action"] == {"type": "punch", "punchKind": expected_kind}


def test_punch_card_keeps_the_punch_that_followed_it(
    ask_question: AskQuestion, employee: Employee, employee_client: ApiClient
) -> None:
    reply = ask_question("clock me in")

    create_punch(employee, "in", "2026-06-01T09:01")

    assert reload_message(employee_client, reply)["punchedAt"] == "2026-06-01T01:01:00Z"


def test_distributed_app_is_found_by_its_title(ask_question: AskQuestion, company: Company) -> None:
    app = save_record(
        AppEntry(
            company_id=company.id,
            title="Forklift log",
            icon="truck",
            kind=AppKind.DISTRIBUTED,
            url="https://forklift.example",
            roles=["employee"],
            order=9,
        )
    )

    assert ask_question("open the forklift log")["action"]["app"]["id"] == str(app.id)


def test_app_of_another_role_is_not_offered(ask_question: AskQuestion) -> None:
    assert ask_question("open orders")["action"] is None
