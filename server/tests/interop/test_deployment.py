import re
import shutil
from collections.abc import Iterator

import psycopg
import pytest
import requests
from bs4 import BeautifulSoup

from shiftline.auth.tasks import delete_expired_records
from shiftline.core.database import Base
from shiftline.core.uploads import MAX_UPLOAD_BYTES
from tests.interop.support.installation import Installation
from tests.interop.support.phone import Phone
from tests.interop.support.processes import Service, wait_until
from tests.interop.support.services import RedisService
from tests.support.builders import PASSWORD

DATABASE_NAME = "deployment"
LARGEST_PDF = b"%PDF-".ljust(MAX_UPLOAD_BYTES, b"x")


@pytest.fixture(scope="module")
def installation(tmp_path_factory, postgres) -> Iterator[Installation]:
    directory = tmp_path_factory.mktemp("installation")
    with RedisService(directory) as redis:
        installation = Installation(directory, postgres.recreate_database(DATABASE_NAME), redis.url)
        installation.install_wheel()
        installation.run_section("Migrate")
        with installation.create_nginx():
            yield installation
    shutil.rmtree(directory / "venv")


@pytest.fixture(scope="module")
def installed_gunicorn(installation) -> Iterator[Service]:
    with installation.create_gunicorn() as service:
        yield service


@pytest.fixture(scope="module")
def phone(installation, installed_gunicorn) -> Phone:
    """The first administrator's phone, which reaches the server through nginx."""
    output = installation.run_section("First company")
    [temporary_password] = re.findall(r"Temporary password: (\S+)", output)
    phone = installation.create_phone()
    phone.sign_in("ACME", "admin", temporary_password)
    body = {"currentPassword": temporary_password, "newPassword": PASSWORD}
    phone.token = phone.post_json("/auth/password", body)["token"]
    return phone


def read_tables(database_url: str) -> dict[str, list[tuple[str]]]:
    with psycopg.connect(database_url) as connection:
        return {
            name: sorted(connection.execute(f'SELECT entry::text FROM "{name}" entry'))
            for name in Base.metadata.tables
        }


def test_first_punch_shows_on_today(phone):
    punch = phone.record_punch()

    today = phone.send_request("GET", "/home/today").json()

    assert today["lastPunch"]["serverTime"] == punch["serverTime"]


def test_live_update_passes_through_the_proxy(phone):
    updates = phone.connect_socket()

    phone.post_json(
        "/orders", {"customer": "Harbor", "product": "Hinge", "qty": 1, "dueDate": "2030-01-01"}
    )

    assert "orders" in wait_until(lambda: updates.topics)


def test_forwarded_scheme_of_the_proxy_is_trusted(phone):
    response = phone.send_request("GET", "/admin", allow_redirects=False)

    assert response.headers["Location"] == f"{phone.url}/admin/"


def test_migrated_database_matches_the_models(installation):
    assert installation.run_script("flask db check && echo matches").endswith("matches\n")


def test_wheel_has_the_static_files_of_the_sign_in_page(phone):
    page = BeautifulSoup(phone.send_request("GET", "/admin/sign-in").text, "html.parser")

    paths = [tag.get("href") or tag["src"] for tag in page.select("link[href], script[src]")]

    assert {phone.send_request("GET", path).status_code for path in paths} == {200}


def test_wheel_has_the_chinese_translation(phone):
    response = phone.send_request("GET", "/admin/sign-in", headers={"Accept-Language": "zh-TW"})

    assert "登入" in response.text


def test_wheel_has_the_assistant_data(phone):
    reply = phone.post_json("/assistant", {"text": "where is my leave request"})

    assert reply["intent"] == "requestStatus"


def test_proxy_does_not_log_a_reset_link(phone, installation):
    response = phone.send_request("GET", "/password-reset/expired-token")

    assert response.status_code == 410
    assert "expired-token" not in (installation.directory / "access.log").read_text()


def test_administrator_signs_in_to_the_back_office_through_the_proxy(phone):
    url = f"{phone.url}/admin/sign-in"
    with requests.Session() as browser:
        page = BeautifulSoup(browser.get(url, verify=phone.verify).text, "html.parser")
        form = {"company_code": "ACME", "account": "admin", "password": PASSWORD}
        form["csrf_token"] = page.select_one("[name=csrf_token]")["value"]

        response = browser.post(url, form, headers={"Referer": url}, verify=phone.verify)

    assert (response.status_code, response.url) == (200, f"{phone.url}/admin/")


def test_celery_runs_a_stored_task(installation):
    with psycopg.connect(installation.database_url, autocommit=True) as connection:
        connection.execute(
            "INSERT INTO queued_tasks (id, name, args, created_at, due_at)"
            " VALUES (gen_random_uuid(), %s, '[]', now(), now())",
            [delete_expired_records.name],
        )

        with installation.create_celery():
            assert wait_until(lambda: connection.execute("SELECT FROM queued_tasks").rowcount == 0)


def test_restore_recovers_every_row_and_upload(phone, installation, installed_gunicorn, postgres):
    files = {"file": ("note.pdf", LARGEST_PDF)}
    attachment = phone.send_request("POST", "/attachments", files=files).json()
    expected_tables = read_tables(installation.database_url)
    installation.run_section("Back up")
    installed_gunicorn.stop()
    postgres.recreate_database(DATABASE_NAME)
    shutil.rmtree(installation.directory / "uploads")

    installation.run_section("Restore")
    installed_gunicorn.start()

    assert read_tables(installation.database_url) == expected_tables
    assert phone.send_request("GET", f"/attachments/{attachment['id']}").content == LARGEST_PDF
