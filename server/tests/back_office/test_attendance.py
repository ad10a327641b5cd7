import pytest

from tests.attendance.builders import assign_shift, create_punch


def get_app_day(client, day):
    days = client.get(f"/attendance?month={day[:7]}").json["days"]
    return next(result for result in days if result["date"] == day)


def test_day_shows_a_punchs_source_and_coordinates(browser, employee, employee_client):
    body = {"kind": "in", "deviceTime": "2026-06-01T01:00:00Z", "lat": 24.78, "lng": 120.99}
    employee_client.post("/punches", json=body)

    page = browser.get(f"/attendance/{employee.id}/2026-06-01")

    assert page.rows[-1] == "In 09:00 App 24.78000, 120.99000 Void"


def test_added_punch_clears_the_anomaly_in_the_app(browser, employee, employee_client):
    assign_shift(employee, "2026-05-29", "22:00", "06:00")
    create_punch(employee, "in", "2026-05-29T21:55")

    browser.submit(f"/attendance/{employee.id}/2026-05-29", reason="Phone was flat")

    assert get_app_day(employee_client, "2026-05-29")["anomalies"] == []


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        ({"reason": ""}, "This is required."),
        ({"time": "2026-06-01T09:01"}, "This time is in the future."),
        ({"time": "2026-05-01T09:00"}, "This time is too far from the work date."),
    ],
)
def test_invalid_punch_is_refused(browser, employee, changes, message):
    page = browser.submit(f"/attendance/{employee.id}/2026-06-01", **{"reason": "Forgot"} | changes)

    assert page.errors == [message]


def test_repeated_submission_adds_no_second_punch(browser, employee):
    path = f"/attendance/{employee.id}/2026-05-29"
    values = {"kind": "in", "time": "2026-05-29T09:00", "reason": "Forgot"}
    browser.post(path, values)

    assert browser.post(path, values).errors == ["This punch is already recorded."]


def test_voided_punch_no_longer_counts(browser, employee, employee_client):
    punch = create_punch(employee, "in", "2026-05-29T09:00")

    browser.post(f"/attendance/punches/{punch.id}/void", {"reason": "Wrong person"})

    assert get_app_day(employee_client, "2026-05-29")["punches"] == []


def test_voided_punch_stays_listed_with_its_reason(browser, employee):
    punch = create_punch(employee, "in", "2026-05-29T09:00")

    browser.post(f"/attendance/punches/{punch.id}/void", {"reason": "Wrong person"})

    page = browser.get(f"/attendance/{employee.id}/2026-05-29")
    assert page.rows[-1] == "In 09:00 App – Voided Wrong person"


def test_voiding_needs_a_reason(browser, employee):
    punch = create_punch(employee, "in", "2026-05-29T09:00")

    page = browser.post(f"/attendance/punches/{punch.id}/void", {"reason": " "})

    assert (page.errors, punch.voided_at) == (["This is required."], None)


def test_day_list_can_show_only_those_who_are_in(browser, employee):
    create_punch(employee, "in", "2026-06-01T08:55")

    assert browser.get("/attendance?clocked_in=1").list_texts("tbody a") == [employee.display_name]


def test_clocked_in_list_shows_the_night_shift_of_the_previous_day(browser, employee):
    assign_shift(employee, "2026-05-31", "22:00", "10:00")
    create_punch(employee, "in", "2026-05-31T21:55")

    assert "21:55" in browser.get("/attendance?clocked_in=1").rows[0]
