import secrets
from datetime import timedelta

import jwt
import pytest

from shiftline.core.clock import get_system_time


@pytest.fixture
def claims(employee_client):
    return jwt.decode(employee_client.token, options={"verify_signature": False})


def get_profile_status(client, claims, key):
    token = jwt.encode(claims, key)
    return client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code


def test_token_with_another_signature_is_refused_after_the_real_one_was_used(
    client, employee_client, claims
):
    employee_client.get("/me")

    assert get_profile_status(client, claims, secrets.token_hex()) == 401


def test_token_from_a_server_whose_clock_is_ahead_is_accepted(app, client, claims):
    # PyJWT compares these claims with the system clock.
    issue_time = get_system_time() + timedelta(minutes=10)
    later_claims = claims | {"iat": issue_time, "nbf": issue_time}

    assert get_profile_status(client, later_claims, app.secret_key) == 200
