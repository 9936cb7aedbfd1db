"""Error codes, and the exception that becomes an error response."""

from enum import StrEnum
from http import HTTPStatus

from pydantic import BaseModel, Field


class ErrorCode(StrEnum):
    MALFORMED_REQUEST = "malformed_request"
    UNAUTHENTICATED = "unauthenticated"
    INVALID_CODE = "invalid_code"
    NOT_MEMBER = "not_member"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    ALREADY_MEMBER = "already_member"
    LAST_HQ = "last_hq"
    STAGE_NUMBER_TAKEN = "stage_number_taken"
    STAGE_IN_USE = "stage_in_use"
    CLEARANCE_BLOCKED = "clearance_blocked"
    INVALID_STATE = "invalid_state"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INVALID_INPUT = "invalid_input"
    INVITE_INVALID = "invite_invalid"
    NO_TRACK_POINTS = "no_track_points"
    INVALID_PHOTO = "invalid_photo"
    SIGN_IN_LOCKED = "sign_in_locked"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    MAIL_UNAVAILABLE = "mail_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_CODE = {
    ErrorCode.MALFORMED_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_MEMBER: HTTPStatus.FORBIDDEN,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.ALREADY_MEMBER: HTTPStatus.CONFLICT,
    ErrorCode.LAST_HQ: HTTPStatus.CONFLICT,
    ErrorCode.STAGE_NUMBER_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.STAGE_IN_USE: HTTPStatus.CONFLICT,
    ErrorCode.CLEARANCE_BLOCKED: HTTPStatus.CONFLICT,
    ErrorCode.INVALID_STATE: HTTPStatus.CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INVALID_INPUT: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVITE_INVALID: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.NO_TRACK_POINTS: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_PHOTO: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.SIGN_IN_LOCKED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ErrorBody(BaseModel):
    code: ErrorCode
    message: str
    fields: dict[str, str] = Field(default_factory=dict)


class ApiError(Exception):
    """A refusal. The request's transaction is rolled back."""

    def __init__(self, code: ErrorCode, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.status = STATUS_BY_CODE[code]
        self.body = ErrorBody(code=code, message=message, fields=fields or {})

    def serialize_body(self) -> str:
        return self.body.model_dump_json(exclude_defaults=True)


class CountedApiError(ApiError):
    """A refusal whose transaction is committed, because it incremented a failure counter."""
