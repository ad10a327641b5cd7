"""Schemathesis sends valid and invalid input, generated from openapi.json, to every operation."""

from contextvars import Context
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from shiftline.core.database import db
from shiftline.employees.models import Role
from tests.security.records import Records
from tests.support.builders import create_employee

EXAMPLE_COUNT = 25
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")


@pytest.fixture
def employee(company, supervisor):
    """An administrator with a team and an approver, so that no operation stops at a role check."""
    caller = create_employee(company, Role.ADMIN, supervisor=supervisor)
    create_employee(company, supervisor=caller)
    return caller


@pytest.fixture
def records(employee_client):
    return Records(employee_client, employee_client)


@schema.parametrize()
@settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
def test_response_is_documented(case, app, employee_client, records):
    # A generated ID would always get 404, and the body would never reach the service.
    for name in case.path_parameters or {}:
        case.path_parameters[name] = records[name]
    if isinstance(case.body, dict) and "orderId" in case.body:
        case.body |= {"orderId": records["order_id"], "line": "Line A"}
    db.session.commit()
    headers = {"Authorization": f"Bearer {employee_client.token}"}

    response = Context().run(case.call, app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
