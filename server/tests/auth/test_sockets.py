from tests.support.sockets import connect_socket


def test_socket_with_a_valid_token_connects(employee_client):
    assert connect_socket(employee_client).is_connected()


def test_socket_handshake_accepts_an_https_origin_behind_a_proxy(client):
    # No protocol version is sent, so the first refusal after the Origin check names the version.
    response = client.get(
        "/socket.io/?transport=websocket", headers={"Origin": "https://localhost"}
    )

    assert "unsupported version" in response.text


def test_socket_with_a_revoked_token_is_refused(employee_client):
    employee_client.post("/auth/logout")

    assert not connect_socket(employee_client).is_connected()


def test_sign_out_disconnects_the_socket(employee_client):
    socket = connect_socket(employee_client)

    employee_client.post("/auth/logout")

    assert not socket.is_connected()
