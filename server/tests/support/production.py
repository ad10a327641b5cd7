"""Builders and API calls for the order and schedule tests."""

from typing import Any

from werkzeug.test import TestResponse

from shiftline.employees.models import Company
from shiftline.orders.models import ProductionLine
from tests.support.builders import save_record
from tests.support.client import ApiClient
from tests.support.clock import parse_time

Json = dict[str, Any]

ORDER_BODY = {
    "customer": "Harbor Fittings",
    "product": "Hinge bracket",
    "qty": 100,
    "dueDate": "2026-06-10",
}


def create_lines(company: Company, *names: str) -> list[ProductionLine]:
    return [
        save_record(ProductionLine(company_id=company.id, name=name, position=index))
        for index, name in enumerate(names)
    ]


def format_time(text: str) -> str:
    """Return the API's form of a local time. A bare HH:mm is on the fake clock's first day."""
    local_text = text if "T" in text else f"2026-06-01T{text}"
    return parse_time(local_text).isoformat().replace("+00:00", "Z")


def create_order(client: ApiClient, **overrides: Any) -> Json:
    response = client.post("/orders", json=ORDER_BODY | overrides)
    assert response.status_code == 201, response.json
    return response.json


def get_order(client: ApiClient, order: Json) -> Json:
    return client.get(f"/orders/{order['id']}").json


def patch_order(client: ApiClient, order: Json, **body: Any) -> TestResponse:
    return client.patch(f"/orders/{order['id']}", json=body)


def post_batch(client: ApiClient, order: Json, qty: object) -> TestResponse:
    return client.post(f"/orders/{order['id']}/progress", json={"qty": qty})


def cancel_order(client: ApiClient, order: Json) -> TestResponse:
    return client.post(f"/orders/{order['id']}/cancel")


def post_job(
    client: ApiClient, order: Json, start: str, end: str, **overrides: Any
) -> TestResponse:
    body = {
        "orderId": order["id"],
        "line": "Line A",
        "start": format_time(start),
        "end": format_time(end),
        "qty": 10,
    }
    return client.post("/schedule-jobs", json=body | overrides)


def create_job(client: ApiClient, order: Json, start: str, end: str, **overrides: Any) -> Json:
    response = post_job(client, order, start, end, **overrides)
    assert response.status_code == 201, response.json
    return response.json


def patch_job(client: ApiClient, job: Json, **body: Any) -> TestResponse:
    return client.patch(f"/schedule-jobs/{job['id']}", json=body)


def move_job(client: ApiClient, job: Json, start: str, end: str, **body: Any) -> TestResponse:
    return patch_job(client, job, start=format_time(start), end=format_time(end), **body)


def finish_job(client: ApiClient, job: Json, **body: Any) -> TestResponse:
    patch_job(client, job, status="running")
    return patch_job(client, job, status="finished", **body)


def get_field_error(response: TestResponse) -> tuple[int, str, str]:
    """Return the status, and the field and code of the first field error."""
    field_error = response.json["fields"][0]
    return response.status_code, field_error["field"], field_error["code"]
