"""Routes for the preview's controls and the end-to-end tests. The shipped server has none."""

from datetime import datetime

from apiflask import APIBlueprint
from flask import current_app

from scenario import Scenario, ScenarioResponse, create_scenario
from shiftline.core.clock import get_current_time
from shiftline.core.routing import public_route
from shiftline.core.schemas import Schema, Timestamp

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


class ClockBody(Schema):
    now: Timestamp | None


class ClockResponse(Schema):
    now: datetime
    is_adjusted: bool


@public_route(blueprint, "GET", "/clock")
def get_clock() -> ClockResponse:
    is_adjusted = bool(current_app.extensions["clock"].offset)
    return ClockResponse(now=get_current_time(), is_adjusted=is_adjusted)


@public_route(blueprint, "PUT", "/clock")
def set_clock(body: ClockBody) -> ClockResponse:
    current_app.extensions["clock"].set(body.now)
    return get_clock()


@public_route(blueprint, "POST", "/companies", status=201)
def create_company(body: Scenario) -> ScenarioResponse:
    return create_scenario(body)
