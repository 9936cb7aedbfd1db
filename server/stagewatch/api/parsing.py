"""Validation of the current request's query string and body."""

from collections.abc import Mapping
from typing import TypeVar

from flask import request
from pydantic import BaseModel, ValidationError

from stagewatch.errors import ApiError, ErrorCode

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = 64 * 1024
# Allowance for the boundaries and text fields beside the file in a multipart body.
MULTIPART_OVERHEAD_BYTES = 64 * 1024

ModelT = TypeVar("ModelT", bound=BaseModel)


def parse_query(model: type[ModelT]) -> ModelT:
    return validate_text_fields(model, request.args.to_dict())


def parse_json_body(model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(request.get_data(), strict=True)
    except ValidationError as error:
        raise convert_validation_error(error) from None


def parse_multipart_body(model: type[ModelT], max_file_bytes: int) -> ModelT:
    request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
    files = {name: file.read() for name, file in request.files.items()}
    if any(len(content) > max_file_bytes for content in files.values()):
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"The file exceeds {max_file_bytes} bytes")
    return validate_text_fields(model, request.form.to_dict() | files)


def validate_text_fields(model: type[ModelT], fields: Mapping[str, str | bytes]) -> ModelT:
    try:
        return model.model_validate(fields)
    except ValidationError as error:
        raise convert_validation_error(error) from None


def convert_validation_error(error: ValidationError) -> ApiError:
    details = error.errors(include_input=False)
    fields = {str(detail["loc"][0]): detail["msg"] for detail in details if detail["loc"]}
    if not fields:
        return ApiError(ErrorCode.MALFORMED_REQUEST, details[0]["msg"])
    return ApiError(ErrorCode.INVALID_INPUT, f"Invalid fields: {', '.join(fields)}", fields)
