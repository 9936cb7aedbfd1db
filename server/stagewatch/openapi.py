"""Builds the OpenAPI document. `python -m stagewatch.openapi` prints it."""

import inspect
import json
import re
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaMode, JsonSchemaValue

from stagewatch.api.routing import Operation
from stagewatch.app import list_operations
from stagewatch.errors import ErrorBody
from stagewatch.live.messages import LiveMessage

JsonObject = dict[str, Any]
SchemaKey = tuple[str, JsonSchemaMode]

PATH_PARAMETER_PATTERN = re.compile(r"<(?:(?P<converter>\w+):)?(?P<name>\w+)>")
ERROR_KEY: SchemaKey = ("ErrorBody", "serialization")
LIVE_MESSAGE_KEY: SchemaKey = ("LiveMessage", "serialization")


class SchemaGenerator(GenerateJsonSchema):
    def field_title_should_be_set(self, schema: object) -> bool:
        return False

    def default_schema(self, schema: Mapping[str, Any]) -> JsonSchemaValue:
        # openapi-typescript makes a property with a `default` required, also in a request body.
        return self.generate_inner(schema["schema"])


def build_document() -> JsonObject:
    operations = list_operations()
    schemas, definitions = TypeAdapter.json_schemas(
        [(name, mode, adapter) for (name, mode), adapter in collect_adapters(operations).items()],
        ref_template="#/components/schemas/{model}",
        schema_generator=SchemaGenerator,
    )
    paths: dict[str, JsonObject] = {}
    for operation in operations:
        path = PATH_PARAMETER_PATTERN.sub(
            lambda match: f"{{{to_camel(match['name'])}}}", operation.rule
        )
        paths.setdefault(path, {})[operation.method.lower()] = build_operation(operation, schemas)
    return {
        "openapi": "3.1.0",
        "info": {"title": "Stagewatch API", "version": "1.0.0"},
        "paths": paths,
        "components": {
            "schemas": definitions["$defs"] | {"LiveMessage": schemas[LIVE_MESSAGE_KEY]},
            "securitySchemes": {"bearer": {"type": "http", "scheme": "bearer"}},
        },
    }


def collect_adapters(operations: list[Operation]) -> dict[SchemaKey, TypeAdapter[Any]]:
    adapters: dict[SchemaKey, TypeAdapter[Any]] = {
        ERROR_KEY: TypeAdapter(ErrorBody),
        LIVE_MESSAGE_KEY: TypeAdapter(LiveMessage),
    }
    for operation in operations:
        if request_model := operation.body_model or operation.form_model:
            adapters[operation.view.__name__, "validation"] = TypeAdapter(request_model)
        if operation.response_adapter:
            adapters[operation.view.__name__, "serialization"] = operation.response_adapter
    return adapters


def build_operation(operation: Operation, schemas: Mapping[SchemaKey, JsonObject]) -> JsonObject:
    name = operation.view.__name__
    result: JsonObject = {"operationId": to_camel(name)}
    if description := inspect.getdoc(operation.view):
        result["description"] = description
    result["security"] = [] if operation.is_public else [{"bearer": []}]
    result["parameters"] = [
        build_path_parameter(match) for match in PATH_PARAMETER_PATTERN.finditer(operation.rule)
    ] + build_query_parameters(operation)
    if request_schema := schemas.get((name, "validation")):
        media_type = "multipart/form-data" if operation.form_model else "application/json"
        content = {media_type: {"schema": request_schema}}
        result["requestBody"] = {"required": True, "content": content}
    result["responses"] = {
        str(status): build_response(operation, HTTPStatus(status), schemas)
        for status in operation.statuses
    }
    error_content = {"application/json": {"schema": schemas[ERROR_KEY]}}
    result["responses"]["default"] = {"description": "Error", "content": error_content}
    return result


def build_path_parameter(match: re.Match[str]) -> JsonObject:
    schema = {"type": "string"} | ({"format": "uuid"} if match["converter"] == "uuid" else {})
    return {"name": to_camel(match["name"]), "in": "path", "required": True, "schema": schema}


def build_query_parameters(operation: Operation) -> list[JsonObject]:
    if operation.query_model is None:
        return []
    schema = operation.query_model.model_json_schema(schema_generator=SchemaGenerator)
    return [
        {
            "name": name,
            "in": "query",
            "required": name in schema.get("required", ()),
            "schema": field,
        }
        for name, field in schema["properties"].items()
    ]


def build_response(
    operation: Operation, status: HTTPStatus, schemas: Mapping[SchemaKey, JsonObject]
) -> JsonObject:
    response: JsonObject = {"description": status.phrase}
    if operation.media_type:
        binary_schema = {"type": "string", "format": "binary"}
        response["content"] = {operation.media_type: {"schema": binary_schema}}
    elif operation.response_adapter:
        schema = schemas[operation.view.__name__, "serialization"]
        response["content"] = {"application/json": {"schema": schema}}
    return response


if __name__ == "__main__":
    print(json.dumps(build_document(), indent=2))
