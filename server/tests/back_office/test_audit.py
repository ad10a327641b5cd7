from sqlalchemy import select

from shiftline.audit.models import AuditEntry
from shiftline.core.database import db
from tests.attendance.builders import assign_shift, create_punch


def list_changes():
    entries = db.session.scalars(select(AuditEntry).order_by(AuditEntry.sequence_number))
    return [(entry.action, entry.before, entry.after) for entry in entries]


def test_page_shows_who_when_before_and_after(browser, admin, employee):
    browser.submit(f"/employees/{employee.id}", role="planner")

    assert browser.get("/audit").rows == [
        f"1 Jun 2026 09:00 {admin.display_name} {employee.display_name} ({employee.account}) "
        "Employee Changed Role Employee Planner"
    ]


def test_save_without_a_change_is_not_recorded(browser, employee):
    browser.submit(f"/employees/{employee.id}")

    assert list_changes() == []


def test_refused_change_is_not_recorded(browser, admin):
    browser.submit(f"/employees/{admin.id}", role="employee")

    assert list_changes() == []


def test_password_reset_records_no_secret(browser, employee):
    browser.post(f"/employees/{employee.id}/reset-password")

    assert list_changes() == [("resetPassword", {}, {})]


def test_import_records_each_changed_employee(browser, employee):
    browser.import_file(f"Account,Department\n{employee.account},Paint")

    assert list_changes() == [("update", {"department": None}, {"department": "Paint"})]


def test_roster_change_records_what_it_replaced(browser, employee):
    assign_shift(employee, "2026-06-02", name="Day")
    values = {"employee_ids": employee.id, "shift": "rest", "first_date": "2026-06-02"}

    browser.post("/roster", values | {"last_date": "2026-06-03"})

    assert "Days Day 1 Rest day 2" in browser.get("/audit").rows[0]


def test_added_punch_records_its_reason(browser, employee):
    browser.submit(f"/attendance/{employee.id}/2026-06-01", reason="Forgot")

    after = {"kind": "in", "time": "2026-06-01 09:00", "reason": "Forgot", "date": "2026-06-01"}
    assert list_changes() == [("create", {}, after)]


def test_voided_punch_records_its_reason(browser, employee):
    punch = create_punch(employee, "in", "2026-06-01T08:55")

    browser.post(f"/attendance/punches/{punch.id}/void", {"reason": "Wrong person"})

    before = {"kind": "in", "time": "2026-06-01 08:55"}
    assert list_changes() == [("void", before, {"void_reason": "Wrong person"})]


def test_older_entries_are_on_the_next_page(browser):
    rows = [f"person{index},Person" for index in range(31)]
    browser.import_file("\n".join(["Account,Name", *rows]))

    older_path = browser.get("/audit").document.select_one(".card-footer a")["href"]

    assert browser.get(older_path).list_texts("tbody strong") == ["Person (person0)"]
