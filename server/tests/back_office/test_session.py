import pytest

from shiftline.employees.models import Role
from tests.back_office.app_sign_in import request_token
from tests.back_office.browser import Browser, Page
from tests.support.builders import PASSWORD, create_employee

SIGN_IN_PATH = "/admin/sign-in"


def test_sign_in_returns_to_the_requested_page(app, admin):
    browser = Browser(app)
    sign_in_path = browser.get("/shifts").response.request.full_path

    assert browser.sign_in(admin, path=sign_in_path).path == "/admin/shifts"


@pytest.mark.parametrize("target", ["https://example.com/", "//example.com/admin/", "/health"])
def test_sign_in_does_not_redirect_out_of_the_back_office(app, admin, target):
    assert Browser(app).sign_in(admin, path=f"/sign-in?next={target}").path == "/admin/"


def test_wrong_password_is_refused(app, admin):
    assert Browser(app).sign_in(admin, "wrong").errors == ["Account or password incorrect"]


def test_non_administrator_cannot_sign_in(app, supervisor):
    page = Browser(app).sign_in(supervisor)

    assert page.errors == ["The back office is for administrators. Use the Shiftline app."]


def test_failures_in_the_app_also_lock_the_back_office(app, client, admin):
    for _ in range(5):
        request_token(client, admin.account, "wrong")

    assert "Too many failed attempts" in Browser(app).sign_in(admin).errors[0]


def test_cookie_is_restricted(browser):
    cookie = browser.client.get_cookie("shiftline_admin", path="/admin")

    assert (cookie.http_only, cookie.secure, cookie.same_site) == (True, True, "Lax")


def test_copy_of_the_cookie_stops_working_after_sign_out(browser):
    cookie = browser.client.get_cookie("shiftline_admin", path="/admin")
    browser.post("/sign-out")

    browser.client.set_cookie(cookie.key, cookie.value, path="/admin")

    assert browser.get("/").path == SIGN_IN_PATH


def test_session_expires_after_twelve_hours(browser, clock):
    clock.advance(hours=12)

    assert browser.get("/").path == SIGN_IN_PATH


def test_temporary_password_must_be_changed_first(app, company):
    browser = Browser(app)
    browser.sign_in(create_employee(company, Role.ADMIN, must_change_password=True))

    assert browser.get("/employees").path == "/admin/password"


def change_password(browser, confirmation="new secret"):
    return browser.submit(
        "/password", current_password=PASSWORD, new_password="new secret", confirmation=confirmation
    )


def test_password_change_keeps_this_browser_signed_in(browser):
    assert change_password(browser).path == "/admin/"


def test_password_change_signs_out_other_browsers(app, admin, browser):
    other_browser = Browser(app)
    other_browser.sign_in(admin)

    change_password(browser)

    assert other_browser.get("/").path == SIGN_IN_PATH


def test_password_change_needs_a_matching_confirmation(browser):
    assert change_password(browser, confirmation="typo").errors == ["The two passwords differ."]


def test_pages_have_a_content_security_policy(browser):
    policy = browser.get("/").response.headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'self';")


def test_language_follows_the_browser(client):
    page = Page(client.get(SIGN_IN_PATH, headers={"Accept-Language": "zh-TW,en;q=0.5"}))

    assert page.list_texts("h1") == ["登入"]


def test_language_can_be_switched(browser):
    page = browser.post("/language", {"language": "zh-Hant", "next": "/admin/shifts"})

    assert page.list_texts("h1") == ["班別"]
