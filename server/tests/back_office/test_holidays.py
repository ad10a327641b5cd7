from tests.attendance.builders import assign_shift


def test_holiday_appears_in_the_app(browser, employee_client):
    browser.submit("/holidays/new", name="Founding Day", date="2026-06-02")

    assert (
        employee_client.get("/attendance?month=2026-06").json["days"][1]["holiday"]
        == "Founding Day"
    )


def test_save_and_add_another_returns_to_the_form(browser):
    page = browser.submit("/holidays/new", name="Founding Day", date="2026-06-02", add_another="")

    assert (page.path, page.list_texts(".notice")) == (
        "/admin/holidays/new",
        ["“Founding Day” is saved."],
    )


def test_date_has_one_holiday(browser):
    browser.submit("/holidays/new", name="Founding Day", date="2026-06-02")

    page = browser.submit("/holidays/new", name="Sports Day", date="2026-06-02")

    assert page.errors == ["This date is already a holiday."]


def test_holiday_on_a_rostered_date_gets_a_warning(browser, employee):
    assign_shift(employee, "2026-06-02")

    page = browser.submit("/holidays/new", name="Founding Day", date="2026-06-02")

    assert page.list_texts(".notice")[0].startswith("People with a shift on this date: 1.")
