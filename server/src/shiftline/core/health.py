from datetime import datetime
from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from shiftline.core.clock import get_current_time
from shiftline.core.database import db
from shiftline.core.routing import public_route
from shiftline.core.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class HealthResponse(Schema):
    status: Literal["ok"]
    server_time: datetime


@public_route(blueprint, "GET", "/health")
def get_health() -> HealthResponse:
    """Report whether the server can reach its database."""
    db.session.execute(select(1))
    return HealthResponse(status="ok", server_time=get_current_time())
