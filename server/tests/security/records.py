"""Records for the placeholders of a path or body, each created through the API on first use."""

from collections.abc import Callable
from datetime import timedelta
from io import BytesIO
from itertools import count
from typing import Any

from werkzeug.test import TestResponse

from tests.approvals.builders import build_overtime, submit_request
from tests.support.client import ApiClient
from tests.support.clock import parse_time
from tests.support.production import create_job, create_order

hour_offsets = count()


def upload_pdf(client: ApiClient) -> TestResponse:
    return client.post("/attachments", data={"file": (BytesIO(b"%PDF-1.7"), "note.pdf")})


def get_free_interval() -> tuple[str, str]:
    """Return an hour that overlaps none of the last 500 results."""
    start = parse_time("2026-06-02T00:00") + timedelta(hours=next(hour_offsets) % 500)
    return start.isoformat(), (start + timedelta(hours=1)).isoformat()


class Records(dict[str, str]):
    """The personal records belong to the employee of `owner_client`."""

    def __init__(self, owner_client: ApiClient, planner_client: ApiClient) -> None:
        self.owner_client = owner_client
        self.planner_client = planner_client
        self["start"], self["end"] = get_free_interval()

    def __missing__(self, name: str) -> str:
        creators: dict[str, Callable[[], dict[str, Any]]] = {
            "attachment_id": lambda: self.submit_request_with_attachment()["attachments"][0],
            "employee_id": lambda: self.owner_client.get("/me").json,
            "job_id": lambda: create_job(
                self.planner_client, {"id": self["order_id"]}, *get_free_interval()
            ),
            "message_id": lambda: self.owner_client.post("/assistant", json={"text": "help"}).json,
            "order_id": lambda: create_order(self.planner_client),
            "request_id": self.submit_request_with_attachment,
            "upload_id": lambda: upload_pdf(self.owner_client).json,
        }
        self[name] = creators[name]()["id"]
        return self[name]

    def submit_request_with_attachment(self) -> dict[str, Any]:
        attachment_ids = [upload_pdf(self.owner_client).json["id"]]
        body = build_overtime(*get_free_interval(), attachmentIds=attachment_ids)
        return submit_request(self.owner_client, body)

    def fill_placeholders(self, value: Any) -> Any:
        if isinstance(value, dict):
            return {key: self.fill_placeholders(item) for key, item in value.items()}
        if isinstance(value, list):
            return [self.fill_placeholders(item) for item in value]
        return value.format_map(self) if isinstance(value, str) else value
