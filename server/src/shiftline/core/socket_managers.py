"""Socket.IO client managers, which hold the rooms and pass events between processes."""

import json
import logging
import time
from collections.abc import Iterator
from functools import partial
from typing import Any

from redis import Redis, RedisError
from socketio import Manager, PubSubManager

from shiftline.core.redis_writer import REDIS_TIMEOUT_OPTIONS, RETRY_INTERVAL_SECONDS, RedisWriter

logger = logging.getLogger(__name__)

HEALTH_CHECK_INTERVAL_SECONDS = 10


class DisconnectingManager(Manager):  # type: ignore[misc]
    """Disconnects the members of a room when it is closed.

    `close_room` reaches every worker, whereas `disconnect` needs the socket's ID, which only
    the worker that holds the socket knows.
    """

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)


class RecoveringRedisManager(PubSubManager, DisconnectingManager):  # type: ignore[misc]
    """Socket.IO's own `RedisManager` blocks the publisher and loses events during an outage."""

    name = "redis"

    def __init__(self, redis_url: str) -> None:
        super().__init__()
        self.redis = Redis.from_url(
            redis_url, health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS, **REDIS_TIMEOUT_OPTIONS
        )
        self.writer = RedisWriter("live updates")

    def _publish(self, data: dict[str, Any]) -> None:
        self.writer.submit(partial(self.redis.publish, self.channel, json.dumps(data)))

    def _listen(self) -> Iterator[bytes]:
        has_missed_events = False
        while True:
            try:
                for message in self.receive_messages():
                    if message["type"] == "message":
                        yield message["data"]
                    elif message["type"] == "subscribe" and has_missed_events:
                        self.close_transports()
                    # redis-py can also resubscribe by itself, without raising an error.
                    has_missed_events = True
            except RedisError as error:
                logger.warning("Cannot receive live updates from Redis: %s", error)
                has_missed_events = True
                time.sleep(RETRY_INTERVAL_SECONDS)

    def receive_messages(self) -> Iterator[dict[str, Any]]:
        with self.redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            while True:
                if message := subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    yield message

    def close_transports(self) -> None:
        """Make every client reconnect, which checks its session and makes it refetch."""
        for _, transport_id in list(self.get_participants("/", room=None)):
            self.server.start_background_task(self.server.eio.disconnect, transport_id)


def create_client_manager(redis_url: str | None) -> Manager:
    return DisconnectingManager() if redis_url is None else RecoveringRedisManager(redis_url)
