"""The app's side of the protocol, over real HTTP and WebSocket connections."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import requests
import socketio

from shiftline.core.clock import get_system_time
from tests.interop.support.processes import WAIT_TIMEOUT_SECONDS

# The app's own timeout.
REQUEST_TIMEOUT_SECONDS = 15
LATITUDE, LONGITUDE = 24.781234, 121.004321
# A retry must have the same body as the first attempt.
DEVICE_TIME = "2026-06-01T09:00:00+08:00"


class LiveUpdates:
    """Records what a socket receives. It does not reconnect."""

    def __init__(self, client: socketio.Client) -> None:
        self.client = client
        self.topics: set[str] = set()
        self.disconnect_reason: str | None = None
        client.on("invalidate", lambda event: self.topics.update(event["topics"]))
        client.on("disconnect", self.record_disconnection)

    def record_disconnection(self, reason: str) -> None:
        self.disconnect_reason = reason


class Phone:
    def __init__(self, url: str, token: str = "", certificate_path: Path | None = None) -> None:
        self.url = url
        self.token = token
        self.verify = str(certificate_path) if certificate_path else True

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        """Each request opens a new connection."""
        headers = {"Authorization": f"Bearer {self.token}"} | options.pop("headers", {})
        options.setdefault("timeout", REQUEST_TIMEOUT_SECONDS)
        return requests.request(
            method, self.url + path, headers=headers, verify=self.verify, **options
        )

    def post_json(self, path: str, body: dict[str, Any], **options: Any) -> Any:
        response = self.send_request("POST", path, json=body, **options)
        response.raise_for_status()
        return response.json() if response.content else None

    def sign_in(self, company_code: str, account: str, password: str) -> None:
        body = {"companyCode": company_code, "account": account, "password": password}
        self.token = self.post_json("/auth/login", body)["token"]

    def record_punch(self, kind: str = "in", **options: Any) -> dict[str, Any]:
        body = {"kind": kind, "deviceTime": DEVICE_TIME, "lat": LATITUDE, "lng": LONGITUDE}
        return self.post_json("/punches", body, **options)

    def submit_overtime(self) -> dict[str, Any]:
        start = get_system_time() + timedelta(days=1)
        end = start + timedelta(hours=2)
        body = {"type": "overtime", "start": start.isoformat(), "end": end.isoformat()}
        return self.post_json("/requests", body)

    def connect_socket(self) -> LiveUpdates:
        options = {} if self.verify is True else {"sslopt": {"ca_certs": self.verify}}
        client = socketio.Client(
            reconnection=False, handle_sigint=False, websocket_extra_options=options
        )
        updates = LiveUpdates(client)
        client.connect(
            self.url,
            auth={"token": self.token},
            transports=["websocket"],
            wait_timeout=WAIT_TIMEOUT_SECONDS,
        )
        return updates
