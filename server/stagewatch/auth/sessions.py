"""Session tokens: a signed JWT that names a row of the sessions table."""

import functools
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, exists, select

from stagewatch.auth.models import SessionRow
from stagewatch.database import db
from stagewatch.dependencies import get_dependencies
from stagewatch.errors import ApiError, ErrorCode

SESSION_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"

SELECT_SESSION_EXISTS = select(exists().where(SessionRow.id == bindparam("session_id")))


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID
    expires_at: datetime


def get_secret_key() -> str:
    return get_dependencies().settings.secret_key.get_secret_value()


def create_session_token(user_id: UUID) -> str:
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    session = SessionRow(id=uuid4(), user_id=user_id, expires_at=expires_at)
    db.session.add(session)
    claims = {"sub": str(user_id), "jti": str(session.id), "exp": expires_at}
    return jwt.encode(claims, get_secret_key(), TOKEN_ALGORITHM)


def decode_caller(authorization_header: str | None) -> Caller:
    """Verify the token's signature and expiry, but not that its session still exists."""
    scheme, _, token = (authorization_header or "").partition(" ")
    if scheme.lower() != "bearer":
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token")
    caller = verify_token(token, get_secret_key())
    if caller.expires_at <= datetime.now(UTC):
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The token is expired")
    return caller


@functools.lru_cache(maxsize=4096)
def verify_token(token: str, secret_key: str) -> Caller:
    """Decoding costs as much as a query, so valid tokens are cached and may since have expired."""
    try:
        claims = jwt.decode(
            token, secret_key, [TOKEN_ALGORITHM], options={"require": ["sub", "jti", "exp"]}
        )
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The token is invalid or expired") from None
    return Caller(
        user_id=UUID(claims["sub"]),
        session_id=UUID(claims["jti"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


def check_session(caller: Caller) -> None:
    if not db.session.connection().scalar(SELECT_SESSION_EXISTS, {"session_id": caller.session_id}):
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The token's session was signed out")


def authenticate_caller(authorization_header: str | None) -> Caller:
    caller = decode_caller(authorization_header)
    check_session(caller)
    return caller
