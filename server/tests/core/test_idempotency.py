from tests.support.client import run_concurrently


def send_punch(client, key="key-1", kind="in"):
    body = {"kind": kind, "deviceTime": "2026-06-01T09:00:00Z"}
    return client.post("/punches", json=body, headers={"Idempotency-Key": key})


def test_repeat_returns_the_first_response(employee_client, clock):
    first = send_punch(employee_client)
    clock.advance(minutes=5)

    second = send_punch(employee_client)

    assert (second.status_code, second.json) == (201, first.json)


def test_simultaneous_repeats_return_one_record(employee_client):
    ids = run_concurrently(10, lambda _: send_punch(employee_client).json["id"])

    assert len(set(ids)) == 1


def test_key_with_another_body_is_refused(employee_client):
    send_punch(employee_client)

    assert send_punch(employee_client, kind="out").json["code"] == "idempotencyKeyReused"


def test_failed_request_does_not_consume_its_key(employee_client):
    send_punch(employee_client, kind="lunch")

    assert send_punch(employee_client).status_code == 201


def test_key_is_private_to_an_employee(employee_client, planner_client):
    assert send_punch(employee_client).json["id"] != send_punch(planner_client).json["id"]


def test_overlong_key_is_refused(employee_client):
    assert send_punch(employee_client, key="k" * 101).status_code == 422
