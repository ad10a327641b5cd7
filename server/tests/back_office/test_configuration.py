import pytest

from shiftline.apps.schemas import APP_ICONS
from shiftline.apps.service import create_built_in_apps
from shiftline.back_office.formatting import load_icons
from tests.support.sockets import connect_socket, read_topics

CANTEEN = {"title": "Canteen", "url": "https://canteen.example.com/", "icon": "coffee"}
RECORDS = [
    ("/apps", CANTEEN),
    ("/holidays", {"name": "Founding Day", "date": "2026-06-02"}),
    ("/lines", {"name": "Line A"}),
    ("/templates", {"name": "Packing list"}),
]


def list_edit_paths(browser, list_path):
    return [link["href"] for link in browser.get(list_path).document.select("tbody a.button")]


def list_app_titles(client):
    return [entry["title"] for entry in client.get("/apps").json["items"]]


@pytest.mark.parametrize(
    ("path", "values", "topic"),
    [
        ("/apps/new", CANTEEN, "apps"),
        ("/lines/new", {"name": "Line A"}, "schedule"),
        ("/leave-kinds/new", {"name": "Study leave"}, "requests"),
        ("/templates/new", {"name": "Packing list"}, "printTemplates"),
    ],
)
def test_change_reaches_signed_in_phones(browser, planner_client, path, values, topic):
    socket = connect_socket(planner_client)

    browser.submit(path, **values)

    assert topic in read_topics(socket)


def test_app_is_shown_only_to_its_roles(browser, employee_client, planner_client):
    browser.submit("/apps/new", **CANTEEN, roles=["planner"])

    assert [list_app_titles(planner_client), list_app_titles(employee_client)] == [["Canteen"], []]


@pytest.mark.parametrize("url", ["http://example.com", "javascript:void(0)", "example.com"])
def test_app_needs_an_https_address(browser, url):
    page = browser.submit("/apps/new", **CANTEEN | {"url": url})

    assert page.errors == ["Enter a full address that starts with https://."]


def test_every_app_icon_is_a_feather_icon():
    assert set(APP_ICONS) <= load_icons().keys()


def test_app_can_be_moved(browser, employee_client):
    for title in ("First", "Second"):
        browser.submit("/apps/new", **CANTEEN | {"title": title})

    browser.post(f"{list_edit_paths(browser, '/apps')[1]}/move", {"direction": "up"})

    assert list_app_titles(employee_client) == ["Second", "First"]


def test_every_built_in_app_can_be_hidden(browser, company, supervisor_client):
    create_built_in_apps(company)

    for path in list_edit_paths(browser, "/apps"):
        browser.submit(path, roles=[])

    assert list_app_titles(supervisor_client) == []


def test_built_in_app_is_listed_in_the_users_language(browser, company):
    create_built_in_apps(company)

    page = browser.post("/language", {"language": "zh-Hant", "next": "/admin/apps"})

    assert page.list_texts("tbody strong")[1] == "申請"


def test_built_in_app_cannot_be_deleted(browser, company):
    create_built_in_apps(company)

    page = browser.post(f"{list_edit_paths(browser, '/apps')[0]}/delete")

    assert page.errors[0].startswith("A built-in app cannot be deleted.")


@pytest.mark.parametrize(("list_path", "values"), RECORDS)
def test_record_can_be_deleted(browser, list_path, values):
    browser.submit(f"{list_path}/new", **values)
    [path] = list_edit_paths(browser, list_path)

    assert browser.post(f"{path}/delete").rows == []


@pytest.mark.parametrize(("list_path", "values"), RECORDS)
def test_repeated_submission_creates_one_record(browser, list_path, values):
    for _ in range(2):
        browser.submit(f"{list_path}/new", **values)

    assert len(browser.get(list_path).rows) == 1


def test_line_can_be_renamed(browser):
    browser.submit("/lines/new", name="Line A")

    page = browser.submit(list_edit_paths(browser, "/lines")[0], name="Press shop")

    assert page.list_texts("tbody strong") == ["Press shop"]


def test_leave_kind_can_be_deactivated(browser):
    browser.submit("/leave-kinds/new", name="Study leave", yearly_allowance_hours="7.5")

    page = browser.submit(list_edit_paths(browser, "/leave-kinds")[0], active="")

    assert page.rows == ["Study leave 7 h 30 min Deactivated Edit"]
