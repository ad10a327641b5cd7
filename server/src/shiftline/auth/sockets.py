from flask_socketio import ConnectionRefusedError, join_room
from sqlalchemy import exc

from shiftline.auth.sessions import authenticate_session
from shiftline.auth.tokens import decode_session_token
from shiftline.core.clock import get_current_time
from shiftline.core.errors import UnauthenticatedError
from shiftline.core.events import get_manager_room_name, get_room_name
from shiftline.core.transaction import transaction


def connect_socket(auth: object = None) -> None:
    """Accept a Socket.IO connection whose `auth` payload is `{token}`."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session_id = decode_session_token(token if isinstance(token, str) else "")
        # Joining before the check means that a concurrent revocation cannot miss this socket.
        join_room(get_room_name(session_id))
        with transaction():
            employee = authenticate_session(session_id, get_current_time())
            is_manager = employee.is_manager
    except UnauthenticatedError as error:
        raise ConnectionRefusedError(error.code) from None
    except (exc.OperationalError, exc.TimeoutError):
        # Without a reply, the client would wait indefinitely instead of retrying.
        raise ConnectionRefusedError("serviceUnavailable") from None
    join_room(get_room_name(employee.id))
    join_room(get_room_name(employee.company_id))
    if is_manager:
        join_room(get_manager_room_name(employee.company_id))
