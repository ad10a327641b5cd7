"""Lets the browser preview, which runs on another loopback port, call the API and its socket."""

import re
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIEnvironment

from flask import Flask, Response, request

LOOPBACK_ORIGIN = re.compile(r"http://(localhost|127\.0\.0\.1)(:\d+)?")


def add_cors_headers(response: Response) -> Response:
    if request.origin and LOOPBACK_ORIGIN.fullmatch(request.origin):
        response.access_control_allow_origin = request.origin
        response.access_control_allow_methods = ["GET", "POST", "PUT", "PATCH", "DELETE"]
        response.access_control_allow_headers = request.access_control_request_headers or []
        response.access_control_expose_headers = ["X-Server-Time", "Content-Disposition"]
        response.access_control_max_age = 3600
    return response


def allow_preview_origin(app: Flask) -> None:
    app.after_request(add_cors_headers)
    wsgi_app = app.wsgi_app

    def remove_socket_origin(
        environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        """Socket.IO refuses another origin, and accepts a request that names none."""
        is_socket = environ["PATH_INFO"].startswith("/socket.io")
        if is_socket and LOOPBACK_ORIGIN.fullmatch(environ.get("HTTP_ORIGIN", "")):
            del environ["HTTP_ORIGIN"]
        return wsgi_app(environ, start_response)

    app.wsgi_app = remove_socket_origin
