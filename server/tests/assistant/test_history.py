from tests.assistant.conftest import AskQuestion
from tests.support.client import ApiClient


def list_texts(client: ApiClient, **query: object) -> list[str]:
    page = client.get("/assistant/messages", query_string=query).json
    return [message["text"] for message in page["items"]]


def test_history_lists_the_reply_before_its_question(
    ask_question: AskQuestion, employee_client: ApiClient
) -> None:
    reply = ask_question("hello")

    assert list_texts(employee_client) == [reply["text"], "hello"]


def test_history_continues_at_the_cursor(
    ask_question: AskQuestion, employee_client: ApiClient
) -> None:
    first_reply = ask_question("hello")
    ask_question("leave balance")
    cursor = employee_client.get("/assistant/messages?limit=2").json["nextCursor"]

    assert list_texts(employee_client, cursor=cursor) == [first_reply["text"], "hello"]


def test_history_is_private(ask_question: AskQuestion, supervisor_client: ApiClient) -> None:
    ask_question("hello")

    assert list_texts(supervisor_client) == []


def test_retry_with_the_same_key_stores_the_question_once(employee_client: ApiClient) -> None:
    for _ in range(2):
        employee_client.post("/assistant", json={"text": "hello"}, headers={"Idempotency-Key": "1"})

    assert list_texts(employee_client).count("hello") == 1
