from datetime import date

import pytest

from shiftline.attendance.models import Holiday
from shiftline.employees.models import Company, Employee
from tests.approvals.builders import (
    approve_request,
    build_shift_leave,
    reject_request,
    submit_request,
)
from tests.assistant.conftest import AskQuestion
from tests.attendance.builders import assign_shift, create_punch
from tests.support.builders import save_record
from tests.support.client import ApiClient
from tests.support.clock import FakeClock


@pytest.fixture
def holiday(company: Company) -> Holiday:
    return save_record(
        Holiday(company_id=company.id, date=date(2026, 6, 19), name="Dragon Boat Festival")
    )


def test_request_status_names_the_status_and_the_approver(
    ask_question: AskQuestion, employee_client: ApiClient
) -> None:
    submit_request(employee_client, build_shift_leave("2026-06-04"))

    reply = ask_question("where is my leave request")

    assert reply["text"] == "Your annual leave for Thu 4 Jun is pending with Grace Ho."


def test_request_status_links_to_the_request(
    ask_question: AskQuestion, employee_client: ApiClient
) -> None:
    request = submit_request(employee_client)

    [link] = ask_question("was my overtime approved")["links"]

    assert (link["target"], link["requestId"]) == ("request", request["id"])


def test_request_status_gives_the_reject_reason(
    ask_question: AskQuestion, employee_client: ApiClient, supervisor_client: ApiClient
) -> None:
    reject_request(supervisor_client, submit_request(employee_client), "Line A is idle")

    assert (
        "rejected by Grace Ho: “Line A is idle”"
        in ask_question("why was my request rejected")["text"]
    )


def test_request_status_is_narrowed_by_type(
    ask_question: AskQuestion, employee_client: ApiClient
) -> None:
    submit_request(employee_client, build_shift_leave("2026-06-04"))
    submit_request(employee_client)

    assert ask_question("is my overtime approved")["text"].count("Your ") == 1


def test_request_status_is_narrowed_by_date(
    ask_question: AskQuestion, employee_client: ApiClient
) -> None:
    thursday = submit_request(employee_client, build_shift_leave("2026-06-04"))
    submit_request(employee_client, build_shift_leave("2026-06-10"))

    links = ask_question("is my leave on Thursday approved")["links"]

    assert [link["requestId"] for link in links] == [thursday["id"]]


def test_request_status_in_the_past_tense_finds_a_future_request(
    ask_question: AskQuestion, employee_client: ApiClient
) -> None:
    request = submit_request(employee_client, build_shift_leave("2026-06-04"))

    [link] = ask_question("was my leave for Thursday approved")["links"]

    assert link["requestId"] == request["id"]


def test_request_status_without_requests_says_so(ask_question: AskQuestion) -> None:
    assert (
        ask_question("has my PTO been approved")["text"]
        == "I found no request of yours that matches."
    )


def test_leave_balance_gives_what_is_left_used_and_pending(
    ask_question: AskQuestion, employee_client: ApiClient, supervisor_client: ApiClient
) -> None:
    approved = submit_request(employee_client, build_shift_leave("2026-06-03", "2026-06-04"))
    approve_request(supervisor_client, approved)
    submit_request(employee_client, build_shift_leave("2026-06-08", leaveSpan="firstHalf"))

    assert ask_question("how many vacation days do I have")["text"] == (
        "Your leave in 2026:\nAnnual leave: 11 days 4 h left, 2 days used, 4 h pending"
    )


@pytest.mark.usefixtures("holiday")
def test_next_holiday_gives_its_name_date_and_distance(ask_question: AskQuestion) -> None:
    assert ask_question("when is the next holiday")["text"] == (
        "The next holiday is Dragon Boat Festival on Fri 19 Jun, in 18 days."
    )


@pytest.mark.usefixtures("holiday")
def test_next_holiday_warns_when_it_is_rostered(
    ask_question: AskQuestion, employee: Employee
) -> None:
    assign_shift(employee, "2026-06-19")

    assert ask_question("next holiday")["text"].endswith("You are rostered to work that day.")


@pytest.mark.parametrize("text", ["when is my next day off", "when is my next rest day"])
def test_next_day_off_is_the_next_rest_day(ask_question: AskQuestion, text: str) -> None:
    assert "without a shift is Sat 6 Jun" in ask_question(text)["text"]


def test_shift_lookup_gives_the_times_in_the_company_time_zone(ask_question: AskQuestion) -> None:
    reply = ask_question("my shift tomorrow")

    assert "Tue 2 Jun" in reply["text"]
    assert "09:00–18:00" in reply["text"]


def test_shift_lookup_lists_each_day_of_a_week(ask_question: AskQuestion) -> None:
    lines = ask_question("show my schedule for next week")["text"].splitlines()

    assert ["no shift" in line for line in lines] == [False] * 5 + [True] * 2


def test_today_is_the_night_shifts_date_after_midnight(
    ask_question: AskQuestion, employee: Employee, clock: FakeClock
) -> None:
    assign_shift(employee, "2026-06-06", "22:00", "06:00")
    clock.set("2026-06-07T01:00")

    assert "Sat 6 Jun" in ask_question("what's my shift today")["text"]


def test_unresolved_date_is_asked_for(ask_question: AskQuestion) -> None:
    assert "couldn’t tell which days" in ask_question("what is my shift on February 30")["text"]


def test_clock_status_gives_the_punch_time_and_lateness(
    ask_question: AskQuestion, employee: Employee, clock: FakeClock
) -> None:
    create_punch(employee, "in", "2026-06-01T09:07")
    clock.set("2026-06-01T10:07")

    assert ask_question("am I clocked in")["text"] == (
        "You clocked in at 09:07 today. That was 7 min late. "
        "You are still clocked in, with 1 h worked."
    )


def test_attendance_summary_names_each_anomaly_date(
    ask_question: AskQuestion, employee: Employee
) -> None:
    create_punch(employee, "in", "2026-05-28T09:30")
    create_punch(employee, "out", "2026-05-28T18:00")

    assert ask_question("was I late last week")["text"].splitlines() == [
        "Mon 25 May to Sun 31 May: you worked 1 day, 7 h 30 min in all.",
        "Late: 1 day (Thu 28 May)",
        "Missing punch: 1 day (Fri 29 May)",
    ]


def test_pending_approvals_gives_the_count(
    ask_question: AskQuestion, employee_client: ApiClient, supervisor_client: ApiClient
) -> None:
    submit_request(employee_client)

    assert (
        ask_question("anything to approve?", supervisor_client)["text"]
        == "You have 1 request to approve."
    )


def test_chinese_sentence_gets_a_chinese_reply(
    ask_question: AskQuestion, employee_client: ApiClient
) -> None:
    submit_request(employee_client)

    assert (
        ask_question("我的加班申請過了嗎")["text"]
        == "您6月1日（週一）的加班申請待簽核，簽核人是 Grace Ho。"
    )
