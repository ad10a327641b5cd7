from werkzeug.test import TestResponse

from shiftline.employees.models import Employee
from tests.support.builders import PASSWORD
from tests.support.client import ApiClient

NEW_PASSWORD = "a different password"


def post_login(client: ApiClient, employee: Employee, **overrides: object) -> TestResponse:
    body = {"companyCode": "NORTH", "account": employee.account, "password": PASSWORD}
    return client.post("/auth/login", json=body | overrides)


def change_password(client: ApiClient, **overrides: object) -> TestResponse:
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password", json=body | overrides)
