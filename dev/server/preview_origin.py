"""Lets the browser preview, which runs on another loopback port, call the API."""

import re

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
