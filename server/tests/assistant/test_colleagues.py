import pytest

from shiftline.employees.models import Company
from tests.approvals.builders import submit_request
from tests.assistant.conftest import AskQuestion
from tests.support.builders import create_employee
from tests.support.client import ApiClient


@pytest.mark.parametrize(
    "text",
    [
        "when does Grace work tomorrow",
        "I want to see Grace's shift",
        "how many vacation days does she have",
        "is my coworker on leave",
        "clock Grace in",
        "how long has Grace been here today",
        "王小明明天上什麼班",
        "幫我查小明的特休",
    ],
)
def test_question_about_a_colleague_is_declined(
    ask_question: AskQuestion, company: Company, text: str
) -> None:
    create_employee(company, display_name="王小明")

    reply = ask_question(text)

    assert "colleague" in reply["text"] or "同事" in reply["text"]


@pytest.mark.parametrize(
    "text", ["did Grace approve my leave", "need today off, she has a fever", "主管簽了我的假嗎"]
)
def test_own_question_may_mention_someone_else(ask_question: AskQuestion, text: str) -> None:
    assert ask_question(text)["intent"] != "showHelp"


@pytest.mark.parametrize("text", ["who isn't here yet", "誰還沒到"])
def test_supervisor_who_asks_about_the_team_is_offered_its_app(
    ask_question: AskQuestion, supervisor_client: ApiClient, text: str
) -> None:
    [choice] = ask_question(text, supervisor_client)["choices"]

    assert ask_question(choice["text"], supervisor_client)["action"]["app"]["route"] == "team"


def test_supervisor_does_not_get_the_request_status_of_a_team_member(
    ask_question: AskQuestion, employee_client: ApiClient, supervisor_client: ApiClient
) -> None:
    submit_request(employee_client)

    reply = ask_question("what is the status of the overtime request", supervisor_client)

    assert reply["text"] == "I found no request of yours that matches."
