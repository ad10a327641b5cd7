import pytest

from tests.back_office.browser import Browser
from tests.support.builders import PASSWORD

RESET_BODY = {"companyCode": "NORTH", "account": "nobody"}


@pytest.fixture(autouse=True)
def limits_of_one_call(settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_ins_per_minute", 1)
    monkeypatch.setattr(settings, "password_resets_per_minute", 1)
    monkeypatch.setattr(settings, "employee_calls_per_minute", 1)


def post_login(client, employee, address="192.0.2.1", **options):
    body = {"companyCode": "NORTH", "account": employee.account, "password": PASSWORD}
    return client.post("/auth/login", json=body, environ_base={"REMOTE_ADDR": address}, **options)


def test_sign_ins_are_limited_per_address(client, employee):
    addresses = ["192.0.2.1", "192.0.2.1", "192.0.2.2"]

    statuses = [post_login(client, employee, address).status_code for address in addresses]

    assert statuses == [200, 429, 200]


def test_forwarded_address_is_ignored_by_default(client, employee):
    post_login(client, employee)

    response = post_login(client, employee, headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.json["code"] == "tooManyRequests"


def test_back_office_sign_ins_are_limited(app, admin):
    Browser(app).sign_in(admin)

    assert Browser(app).sign_in(admin).status == 429


def test_password_resets_are_limited(client):
    statuses = [client.post("/auth/password-reset", json=RESET_BODY).status_code for _ in range(2)]

    assert statuses == [204, 429]


def test_call_over_the_limit_has_a_retry_after_header(employee_client, clock):
    clock.advance(seconds=20)
    employee_client.get("/me")

    response = employee_client.get("/me")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "40")


def test_colleague_on_the_same_address_is_not_limited(employee_client, supervisor_client):
    employee_client.get("/me")

    assert supervisor_client.get("/me").status_code == 200


def test_employee_limit_resets_each_minute(employee_client, clock):
    employee_client.get("/me")

    clock.advance(minutes=1)

    assert employee_client.get("/me").status_code == 200
