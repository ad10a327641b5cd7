from contextvars import Context

from flask_socketio import SocketIOTestClient

from tests.support.client import ApiClient


def connect_socket(client: ApiClient) -> SocketIOTestClient:
    app = client.application
    return Context().run(app.extensions["socketio"].test_client, app, auth={"token": client.token})


def read_topics(socket: SocketIOTestClient) -> set[str]:
    """Return the topics that were invalidated since the last call."""
    return {topic for event in socket.get_received() for topic in event["args"][0]["topics"]}
