import pytest

from tests.auth.calls import NEW_PASSWORD, change_password, post_login
from tests.support.builders import PASSWORD


def test_changed_password_signs_in(client, employee, employee_client):
    change_password(employee_client)

    assert post_login(client, employee, password=NEW_PASSWORD).status_code == 200


def test_password_change_revokes_every_session(employee, employee_client, sign_in):
    other_device = sign_in(employee)

    change_password(employee_client)

    statuses = [client.get("/me").status_code for client in (employee_client, other_device)]
    assert statuses == [401, 401]


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"currentPassword": "wrong"}, ("currentPassword", "currentPasswordIncorrect")),
        ({"newPassword": "1234567"}, ("newPassword", "stringTooShort")),
        ({"newPassword": PASSWORD}, ("newPassword", "passwordUnchanged")),
    ],
)
def test_invalid_password_change_is_refused(employee_client, overrides, expected_error):
    [error] = change_password(employee_client, **overrides).json["fields"]

    assert (error["field"], error["code"]) == expected_error


def test_temporary_password_blocks_other_calls(employee, employee_client):
    employee.must_change_password = True

    response = employee_client.get("/home/today")

    assert (response.status_code, response.json["code"]) == (403, "passwordChangeRequired")


def test_changing_a_temporary_password_returns_a_working_token(employee, employee_client, client):
    employee.must_change_password = True

    token = change_password(employee_client).json["token"]

    assert client.get("/apps", headers={"Authorization": f"Bearer {token}"}).status_code == 200
