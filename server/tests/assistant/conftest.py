"""The clock starts on Monday 2026-06-01 at 09:00."""

from collections.abc import Callable
from typing import Any

import pytest

from shiftline.approvals.leave_kinds import create_default_leave_kinds
from shiftline.apps.service import create_built_in_apps
from shiftline.assistant.intents.cache import get_intent_model
from shiftline.assistant.intents.model import IntentModel
from shiftline.core.config import Settings
from shiftline.core.database import db
from shiftline.core.scope import SCOPE_KEY, set_company_scope
from shiftline.employees.models import Company, Employee, Role
from tests.approvals.builders import assign_day_shifts
from tests.support.builders import create_employee
from tests.support.client import ApiClient

AskQuestion = Callable[..., dict[str, Any]]

ROSTERED_DATES = ["2026-05-28", "2026-05-29"] + [
    f"2026-06-{day:02}" for day in (1, 2, 3, 4, 5, 8, 9, 10, 11, 12)
]


@pytest.fixture(scope="session")
def model(settings: Settings) -> IntentModel:
    return get_intent_model(settings.cache_directory)


@pytest.fixture
def supervisor(company: Company) -> Employee:
    return create_employee(company, Role.SUPERVISOR, display_name="Grace Ho")


@pytest.fixture
def ask_question(company: Company, employee: Employee, employee_client: ApiClient) -> AskQuestion:
    """Ask as an employee who works 09:00 to 18:00 on weekdays."""
    set_company_scope(company.id)
    create_default_leave_kinds()
    create_built_in_apps(company)
    db.session.commit()
    del db.session.info[SCOPE_KEY]
    assign_day_shifts(employee, *ROSTERED_DATES)

    def post_question(
        text: str, client: ApiClient = employee_client, **extra: Any
    ) -> dict[str, Any]:
        response = client.post("/assistant", json={"text": text} | extra)
        assert response.status_code == 200, response.json
        return response.json

    return post_question
