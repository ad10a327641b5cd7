import socket

LOOPBACK_ADDRESS = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return listener.getsockname()[1]
