"""Derives a route's validation, response and OpenAPI entry from the view's annotations."""

from collections.abc import Callable, Collection
from functools import wraps
from typing import Any, Literal, TypeVar, get_type_hints

from apiflask import APIBlueprint, EmptySchema, FileSchema
from apiflask.schema_adapters import registry
from flask import Response
from pydantic import BaseModel

from shiftline.core.api_spec import SECURITY_SCHEME, describe_errors
from shiftline.core.responses import build_json_response
from shiftline.core.transaction import transaction
from shiftline.core.validation import StrictPydanticAdapter

Method = Literal["GET", "POST", "PUT", "PATCH", "DELETE"]
View = Callable[..., BaseModel | Response | None]
ViewT = TypeVar("ViewT", bound=View)
Handler = Callable[..., Response]
# Runs before the input is read. It calls the handler with any further keyword arguments.
Guard = Callable[[Handler, dict[str, Any]], Response]

INPUT_LOCATIONS = {"body": "json", "query": "query", "form": "form_and_files"}

registry.register("pydantic", StrictPydanticAdapter)


def build_handler(blueprint: APIBlueprint, view: View, status: int) -> Handler:
    """Wrap `view` so that it receives validated input and returns a `Response`."""

    @wraps(view)
    def call_view(**arguments: Any) -> Response:
        result = view(**arguments)
        if result is None:
            return Response(status=204)
        return result if isinstance(result, Response) else build_json_response(result, status)

    annotations = get_type_hints(view)
    handler: Any = call_view
    if annotations["return"] is type(None):
        handler = blueprint.output(EmptySchema, 204)(handler)
    elif annotations["return"] is Response:
        handler = blueprint.output(FileSchema(), status, content_type="*/*")(handler)
    else:
        handler = blueprint.output(annotations["return"], status)(handler)
    for name, location in INPUT_LOCATIONS.items():
        if name in annotations:
            handler = blueprint.input(annotations[name], location, arg_name=name)(handler)
    return handler  # type: ignore[no-any-return]


def list_implied_errors(view: View, method: Method, path: str) -> set[int]:
    statuses = {503}
    if "<" in path:
        statuses.add(404)
    if INPUT_LOCATIONS.keys() & view.__annotations__.keys():
        statuses.add(422)
    if method != "GET":
        statuses |= {400, 413}
    return statuses


def public_route(
    blueprint: APIBlueprint,
    method: Method,
    path: str,
    *,
    status: int = 200,
    errors: Collection[int] = (),
    guard: Guard | None = None,
    autocommit: bool = False,
) -> Callable[[ViewT], ViewT]:
    """Register a view that runs in one transaction. Most routes use `auth.routing.route`.

    The view's `body`, `query` and `form` parameters receive their annotated schemas. It returns
    a schema, None for 204, or a `Response` for a file. `errors` documents further statuses.
    `autocommit` is passed to `transaction`.
    """

    def register_view(view: ViewT) -> ViewT:
        handler = build_handler(blueprint, view, status)

        @wraps(handler)
        def handle_request(**path_arguments: Any) -> Response:
            with transaction(autocommit=autocommit):
                return guard(handler, path_arguments) if guard else handler(**path_arguments)

        add_documentation = blueprint.doc(
            operation_id=f"{blueprint.name}_{view.__name__}",
            responses=describe_errors({*errors, *list_implied_errors(view, method, path)}),
            security=SECURITY_SCHEME if guard else None,
        )
        blueprint.add_url_rule(path, view_func=add_documentation(handle_request), methods=[method])
        return view

    return register_view
