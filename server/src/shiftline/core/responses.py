from flask import Response
from pydantic import BaseModel


def build_json_response(body: BaseModel, status: int = 200) -> Response:
    return Response(body.model_dump_json(), status, content_type="application/json")
