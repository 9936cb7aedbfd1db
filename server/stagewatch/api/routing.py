"""The blueprint class of every JSON endpoint."""

import functools
from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, TypeVar, get_type_hints

from flask import Blueprint, Response, request
from pydantic import BaseModel, TypeAdapter

from stagewatch.api.parsing import parse_json_body, parse_multipart_body, parse_query
from stagewatch.auth.sessions import authenticate_caller
from stagewatch.database import db
from stagewatch.errors import CountedApiError

ViewT = TypeVar("ViewT", bound=Callable[..., object])


@dataclass(frozen=True)
class Operation:
    """What an endpoint accepts and returns. It drives both dispatch and the OpenAPI document."""

    method: str
    rule: str
    view: Callable[..., object]
    query_model: type[BaseModel] | None
    body_model: type[BaseModel] | None
    form_model: type[BaseModel] | None
    max_file_bytes: int
    response_adapter: TypeAdapter[Any] | None
    media_type: str | None
    statuses: tuple[int, ...]
    is_public: bool


class ApiBlueprint(Blueprint):
    def __init__(self, name: str, import_name: str) -> None:
        super().__init__(name, import_name)
        self.operations: list[Operation] = []

    def add_operation(
        self,
        method: str,
        rule: str,
        *,
        response: object = None,
        media_type: str | None = None,
        statuses: tuple[int, ...] = (HTTPStatus.OK,),
        max_file_bytes: int = 0,
        is_public: bool = False,
    ) -> Callable[[ViewT], ViewT]:
        """Register a view that runs in one transaction.

        The view receives the path parameters, `caller` unless `is_public`, and a validated
        `query`, `body` (JSON) or `form` (multipart) if it has a parameter of that name. It returns
        a value that is serialised as the `response` type with the first of `statuses`, a
        `(value, status)` tuple, or a Flask response. `media_type` documents a binary response.
        """

        def register_view(view: ViewT) -> ViewT:
            parameter_types = get_type_hints(view)
            operation = Operation(
                method=method,
                rule=rule,
                view=view,
                query_model=parameter_types.get("query"),
                body_model=parameter_types.get("body"),
                form_model=parameter_types.get("form"),
                max_file_bytes=max_file_bytes,
                response_adapter=None if response is None else TypeAdapter(response),
                media_type=media_type,
                statuses=statuses,
                is_public=is_public,
            )
            self.operations.append(operation)
            dispatch = functools.partial(dispatch_operation, operation)
            self.add_url_rule(rule, view.__name__, dispatch, methods=[method])
            return view

        return register_view


def dispatch_operation(operation: Operation, **arguments: object) -> Response:
    if not operation.is_public:
        arguments["caller"] = authenticate_caller(request.headers.get("Authorization"))
    if operation.query_model:
        arguments["query"] = parse_query(operation.query_model)
    if operation.body_model:
        arguments["body"] = parse_json_body(operation.body_model)
    if operation.form_model:
        arguments["form"] = parse_multipart_body(operation.form_model, operation.max_file_bytes)
    try:
        result = operation.view(**arguments)
    except CountedApiError:
        db.session.commit()
        raise
    db.session.flush()
    response = create_response(operation, result)
    db.session.commit()
    return response


def create_response(operation: Operation, result: object) -> Response:
    if isinstance(result, Response):
        return result
    value, status = result if isinstance(result, tuple) else (result, operation.statuses[0])
    adapter = operation.response_adapter
    if adapter is None:
        return Response(status=status)
    # Looking up camelCase aliases first would raise an AttributeError for each field of each row.
    content = adapter.dump_json(adapter.validate_python(value, by_alias=False, by_name=True))
    return Response(content, status=status, mimetype="application/json")
