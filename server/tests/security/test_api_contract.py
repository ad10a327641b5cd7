"""Schemathesis sends valid and invalid input, generated from openapi.json, to every operation."""

from contextvars import Context
from datetime import UTC, datetime
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from shiftline.core.database import db
from shiftline.core.schemas import MAX_YEAR, MIN_YEAR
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

REFERENCES = {"orderId": "{order_id}", "line": "Line A", "leaveKind": "Annual leave"}
# The fields that a request needs depend on its type, which the OpenAPI file does not express.
REQUEST_DEFAULTS = {"start": "{start}", "end": "{end}", "leaveKind": "", "punchKind": "in"}

# Most arbitrary dates are outside the accepted years, so add some near the test clock and limits.
TIMES = st.one_of(
    st.datetimes(datetime(2026, 5, 31), datetime(2026, 6, 2), timezones=st.just(UTC)),  # noqa: DTZ001
    st.sampled_from([datetime(MIN_YEAR, 1, 1, tzinfo=UTC), datetime(MAX_YEAR, 12, 31, tzinfo=UTC)]),
    st.datetimes(timezones=st.just(UTC)),
)
schemathesis.openapi.format("date-time", TIMES.map(datetime.isoformat))
schemathesis.openapi.format("date", TIMES.map(lambda time: time.date().isoformat()))

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")


@pytest.fixture
def employee(company, supervisor):
    """An administrator with an approver, so that no operation stops at a role check."""
    return create_employee(company, Role.ADMIN, supervisor=supervisor)


@pytest.fixture
def records(request, sign_in, company, employee, employee_client):
    """The caller's own records, or a direct report's for the route that decides a request."""
    report_client = sign_in(create_employee(company, supervisor=employee))
    is_decision = "/decision" in request.node.name
    return Records(report_client if is_decision else employee_client, employee_client)


def refer_to_existing_records(case: schemathesis.Case, records: Records) -> None:
    """A generated ID or name would be refused before the rest of the input reaches a service."""
    for name in case.path_parameters or {}:
        case.path_parameters[name] = records[name]
    if case.path == "/requests" and isinstance(case.body, dict):
        case.body = records.fill_placeholders(REQUEST_DEFAULTS) | case.body
    for values in (case.body, case.query):
        if isinstance(values, dict):
            for name in values.keys() & REFERENCES.keys():
                values[name] = records.fill_placeholders(REFERENCES[name])


@schema.parametrize()
@settings(max_examples=EXAMPLE_COUNT, derandomize=True, suppress_health_check=list(HealthCheck))
def test_response_is_documented(case, app, employee_client, records):
    refer_to_existing_records(case, records)
    db.session.commit()
    headers = {"Authorization": f"Bearer {employee_client.token}"}

    response = Context().run(case.call, app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
