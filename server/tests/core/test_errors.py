import pytest
from sqlalchemy import create_engine

from shiftline.core.database import db
from tests.support.clock import parse_time

ERROR_KEYS = {"code", "message", "fields", "params"}


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b'"text"', b"\xff\xfe", b'{"account": "\\ud800"}', b"[" * 5000],
)
def test_malformed_body_gets_the_shared_error_shape(client, body):
    response = client.post("/auth/login", data=body, content_type="application/json")

    assert response.status_code in (400, 422)
    assert response.json.keys() == ERROR_KEYS


def test_oversized_body_is_refused(client):
    response = client.post("/auth/login", data=b" " * (1024 * 1024 + 1))

    assert (response.status_code, response.json.keys()) == (413, ERROR_KEYS)


def test_unknown_path_is_not_found(client):
    assert client.get("/nothing").json["code"] == "notFound"


def test_wrong_method_lists_the_allowed_ones(client):
    response = client.get("/punches")

    assert (response.json["code"], "POST" in response.allow) == ("methodNotAllowed", True)


def test_field_error_names_the_field_value_and_limit(employee_client):
    body = {"kind": "in", "deviceTime": "2026-06-01T09:00:00Z", "lat": 91, "lng": 0}

    assert employee_client.post("/punches", json=body).json["fields"] == [
        {
            "field": "lat",
            "code": "lessThanEqual",
            "message": "lat: Input should be less than or equal to 90 (received 91)",
            "params": {"le": 90},
        }
    ]


def test_error_response_carries_the_server_time(client, clock):
    assert parse_time(client.get("/me").headers["X-Server-Time"]) == clock()


def test_unreachable_database_is_service_unavailable(client, monkeypatch, tmp_path):
    # The socket directory is empty, so no server answers.
    engine = create_engine(f"postgresql+psycopg:///missing?host={tmp_path}")
    monkeypatch.setitem(db.engines, None, engine)

    response = client.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "serviceUnavailable")
