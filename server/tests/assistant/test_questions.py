import random

import pytest
from sqlalchemy import func, select

from shiftline.approvals.models import EmployeeRequest
from shiftline.assistant.intents.labels import Intent, read_training_sentences
from shiftline.assistant.service import HANDLERS
from shiftline.attendance.models import Punch
from shiftline.core.database import db
from tests.approvals.builders import get_field_error, submit_request
from tests.assistant.conftest import AskQuestion
from tests.assistant.date_fragments import DATE_FRAGMENTS
from tests.support.client import ApiClient


@pytest.mark.parametrize("intent", HANDLERS)
def test_no_intent_writes_a_request_or_a_punch(
    ask_question: AskQuestion, employee_client: ApiClient, statements: list[str], intent: Intent
) -> None:
    submit_request(employee_client)
    texts = [sentence.text for sentence in read_training_sentences() if sentence.intent is intent]
    statements.clear()

    for text in texts[::8]:
        ask_question(text, intent=intent)

    writes = {" ".join(sql.split()[:3]) for sql in statements if not sql.startswith("SELECT")}
    assert writes == {"INSERT INTO assistant_messages"}
    assert db.session.scalar(select(func.count(EmployeeRequest.id))) == 1
    assert db.session.scalar(select(func.count(Punch.id))) == 0


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [("", "stringTooShort"), ("  ", "stringTooShort"), ("a" * 501, "stringTooLong")],
)
def test_text_outside_the_length_limits_is_refused(
    employee_client: ApiClient, text: str, expected_code: str
) -> None:
    response = employee_client.post("/assistant", json={"text": text})

    assert get_field_error(response) == ("text", expected_code)


@pytest.mark.parametrize("text", ["😀🎉", "qzx vbnk 12", "{0.__class__} %s", "9" * 500])
def test_meaningless_text_gets_help_with_examples(ask_question: AskQuestion, text: str) -> None:
    reply = ask_question(text)

    assert reply["intent"] == "showHelp"
    assert len(reply["choices"]) == 4


@pytest.mark.parametrize("intent", HANDLERS)
def test_any_sequence_of_date_words_gets_a_reply(ask_question: AskQuestion, intent: Intent) -> None:
    generator = random.Random(intent.value)
    texts = [
        " ".join(generator.choices(DATE_FRAGMENTS, k=generator.randint(1, 5))) for _ in range(15)
    ]

    assert all(ask_question(text, intent=intent)["text"] for text in texts)


@pytest.mark.parametrize("text", ["help", "幫助"])
def test_each_help_example_is_understood(ask_question: AskQuestion, text: str) -> None:
    intents = [ask_question(choice["text"])["intent"] for choice in ask_question(text)["choices"]]

    assert intents == ["requestStatus", "leaveBalance", "draftLeave", "draftMissedPunch"]


@pytest.mark.parametrize("text", ["leave", "time off", "休假"])
def test_ambiguous_text_gets_choices(ask_question: AskQuestion, text: str) -> None:
    reply = ask_question(text)

    assert reply["intent"] == "clarifyIntent"
    assert {choice["intent"] for choice in reply["choices"]} == {
        "draftLeave",
        "leaveBalance",
        "requestStatus",
    }


def test_chosen_intent_replaces_classification(ask_question: AskQuestion) -> None:
    assert ask_question("take Friday off", intent="shiftLookup")["intent"] == "shiftLookup"
