"""Live updates over Socket.IO. An event names what to refetch and carries no record."""

from collections.abc import Iterable
from functools import partial
from typing import Literal
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO

from shiftline.core.concurrency import is_gevent_active
from shiftline.core.config import Settings
from shiftline.core.socket_managers import create_client_manager
from shiftline.core.transaction import run_after_commit

Topic = Literal[
    "apps",
    "attendance",
    "notifications",
    "orders",
    "printTemplates",
    "profile",
    "requests",
    "schedule",
    "team",
    "today",
]

MAX_MESSAGE_BYTES = 4096


def init_events(app: Flask, settings: Settings) -> SocketIO:
    return SocketIO(
        app,
        async_mode="gevent" if is_gevent_active() else "threading",
        client_manager=create_client_manager(settings.redis_url),
        # Long polling would need sticky sessions between workers.
        transports=["websocket"],
        # Turns off the Origin check. React Native sends the server's own HTTPS origin, which
        # fails it behind a TLS proxy. A socket is authenticated by its token, never by a cookie.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )


def get_socketio() -> SocketIO:
    return current_app.extensions["socketio"]


def get_room_name(record_id: UUID) -> str:
    """A socket joins the rooms of its session, its employee and its company."""
    return str(record_id)


def get_manager_room_name(company_id: UUID) -> str:
    """A manager's socket also joins this room. The app reconnects when its role changes."""
    return f"{company_id}/managers"


def queue_room_invalidation(topics: Iterable[Topic], rooms: list[str]) -> None:
    # Socket.IO treats an empty recipient list as a broadcast.
    if rooms:
        payload = {"topics": list(topics)}
        run_after_commit(partial(get_socketio().emit, "invalidate", payload, to=rooms))


def queue_invalidation(topics: Iterable[Topic], recipient_ids: Iterable[UUID | None]) -> None:
    """After the commit, tell employees to refetch `topics`.

    `recipient_ids` holds employee IDs, or a company ID for everyone in it. None is skipped.
    """
    rooms = [get_room_name(recipient_id) for recipient_id in recipient_ids if recipient_id]
    queue_room_invalidation(topics, rooms)


def queue_disconnection(session_id: UUID) -> None:
    run_after_commit(partial(get_socketio().close_room, get_room_name(session_id)))
