"""Gives every failure the same response body."""

import logging
import traceback
from http import HTTPStatus

import sqlalchemy.exc
from flask import Flask, Response, request
from werkzeug.exceptions import HTTPException

from stagewatch.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODE_BY_WERKZEUG_STATUS: dict[int | None, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(sqlalchemy.exc.OperationalError, handle_database_error)
    app.register_error_handler(sqlalchemy.exc.TimeoutError, handle_database_error)
    app.register_error_handler(Exception, handle_unexpected_error)


def handle_api_error(error: ApiError) -> Response:
    return Response(error.serialize_body(), status=error.status, mimetype="application/json")


def handle_http_error(error: HTTPException) -> Response:
    code = CODE_BY_WERKZEUG_STATUS.get(error.code, ErrorCode.MALFORMED_REQUEST)
    return handle_api_error(ApiError(code, error.description or error.name))


def handle_database_error(error: sqlalchemy.exc.SQLAlchemyError) -> Response:
    logger.error("Database unavailable: %s", describe_error(error))
    return handle_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable"))


def handle_unexpected_error(error: Exception) -> Response:
    # Flask's own handler would log the path, which can contain an invite code.
    logger.error(
        "%s %s failed: %s\n%s",
        request.method,
        request.url_rule,
        describe_error(error),
        "".join(traceback.format_tb(error.__traceback__)),
    )
    return handle_api_error(ApiError(ErrorCode.INTERNAL_ERROR, "Unexpected server error"))


def describe_error(error: Exception) -> str:
    """Return the type and first line. The rest of a database or validation error quotes input."""
    first_line = str(error).partition("\n")[0]
    return f"{type(error).__name__}: {first_line}"
