import click
from apiflask import APIBlueprint
from flask import request

from shiftline.assistant import history, service
from shiftline.assistant.intents.cache import get_intent_model
from shiftline.assistant.intents.model import IntentModel
from shiftline.assistant.schemas import (
    AssistantMessagePage,
    AssistantQuestion,
    AssistantReply,
)
from shiftline.auth.routing import route
from shiftline.core.clock import get_current_time
from shiftline.core.config import get_settings
from shiftline.core.pagination import PageQuery
from shiftline.employees.models import Employee

blueprint = APIBlueprint("assistant", __name__, cli_group=None)


def get_model() -> IntentModel:
    return get_intent_model(get_settings().cache_directory)


@blueprint.before_request
def load_model() -> None:
    """Wait for training before the transaction starts, so that it holds no connection."""
    if request.method == "POST":
        get_model()


@blueprint.cli.command("train-assistant")
def train_assistant() -> None:
    """Train the intent model now, instead of on the first question."""
    click.echo(f"The intent model is ready, with {len(get_model().term_indexes)} terms.")


@route(blueprint, "POST", "/assistant", supports_idempotency_key=True)
def ask_question(actor: Employee, body: AssistantQuestion) -> AssistantReply:
    """Answer one sentence. This stores the two messages and writes nothing else."""
    return service.answer_question(actor, body, get_model(), get_current_time())


@route(blueprint, "GET", "/assistant/messages")
def list_messages(actor: Employee, query: PageQuery) -> AssistantMessagePage:
    """List the caller's messages, newest first."""
    return history.list_messages(actor, query)
