"""Drives the back office as a browser without scripts would."""

import time
from io import BytesIO
from typing import Any

from bs4 import BeautifulSoup, Tag
from flask import Flask
from werkzeug.test import TestResponse

from shiftline.employees.models import Employee
from tests.support.builders import PASSWORD

POLL_INTERVAL_SECONDS = 0.02
POLL_TIMEOUT_SECONDS = 120


class Page:
    def __init__(self, response: TestResponse) -> None:
        self.response = response
        self.status = response.status_code
        self.path = response.request.path
        self.document = BeautifulSoup(response.text, "html.parser")

    def list_texts(self, selector: str) -> list[str]:
        return [" ".join(tag.get_text(" ").split()) for tag in self.document.select(selector)]

    @property
    def errors(self) -> list[str]:
        return self.list_texts(".field-error, [role=alert]")

    @property
    def rows(self) -> list[str]:
        return self.list_texts("tbody tr")


def read_form_values(form: Tag) -> dict[str, Any]:
    values: dict[str, Any] = {}
    for control in form.select("[name]:is(input, select, textarea)"):
        name = control["name"]
        if control.name == "select":
            option = control.select_one("[selected]") or control.option
            values[name] = option["value"] if option else ""
        elif control.name == "textarea":
            values[name] = control.text.lstrip("\r\n")
        elif control.get("type") in ("checkbox", "radio"):
            if control.has_attr("checked"):
                values.setdefault(name, []).append(control["value"])
        elif control.get("type") != "file":
            values[name] = control.get("value", "")
    return values


class Browser:
    """Paths are given without the /admin prefix."""

    def __init__(self, app: Flask) -> None:
        self.client = app.test_client()

    def get(self, path: str) -> Page:
        return Page(self.client.get(f"/admin{path.removeprefix('/admin')}", follow_redirects=True))

    def post(self, path: str, values: dict[str, Any] | None = None) -> Page:
        """Send `values` with a valid CSRF token."""
        token = self.get("/password").document.select_one("[name=csrf_token]")["value"]
        response = self.client.post(
            f"/admin{path.removeprefix('/admin')}",
            data=(values or {}) | {"csrf_token": token},
            headers={"Referer": "http://localhost/admin/audit"},
            follow_redirects=True,
        )
        return Page(response)

    def submit(self, path: str, **changes: Any) -> Page:
        """Submit the page's main form with its prefilled values and `changes`."""
        form = self.get(path).document.select_one("main form:is(.card, .stack)")
        return self.post(path, read_form_values(form) | changes)

    def sign_in(self, employee: Employee, password: str = PASSWORD, path: str = "/sign-in") -> Page:
        code = employee.company.code
        return self.submit(path, company_code=code, account=employee.account, password=password)

    def wait_until_finished(self, page: Page) -> Page:
        deadline = time.monotonic() + POLL_TIMEOUT_SECONDS
        while page.document.select_one("[data-poll]"):
            assert time.monotonic() < deadline, f"{page.path} is still in progress"
            time.sleep(POLL_INTERVAL_SECONDS)
            page = self.get(page.path)
        return page

    def preview_import(self, content: str | bytes) -> Page:
        data = content.encode() if isinstance(content, str) else content
        return self.post("/imports", {"file": (BytesIO(data), "staff.csv")})

    def apply_import(self, preview: Page) -> Page:
        return self.wait_until_finished(self.post(f"{preview.path}/apply"))

    def import_file(self, content: str | bytes) -> Page:
        return self.apply_import(self.preview_import(content))

    def download_export(self, first_date: str, last_date: str, export_format: str) -> bytes:
        page = self.submit(
            "/exports", first_date=first_date, last_date=last_date, format=export_format
        )
        with self.client.get(f"{self.wait_until_finished(page).path}/file") as response:
            assert response.status_code == 200
            return response.data
