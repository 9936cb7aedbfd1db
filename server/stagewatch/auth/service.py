"""Sign-in with a one-time code."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from stagewatch.auth.models import SessionRow, SignInCodeRow, UserRow
from stagewatch.auth.sessions import Caller, get_secret_key
from stagewatch.database import db
from stagewatch.errors import ApiError, CountedApiError, ErrorCode
from stagewatch.live.messages import CloseCode
from stagewatch.live.notifications import Disconnect
from stagewatch.live.publisher import publish_disconnect
from stagewatch.rate_limits import RateLimit, RateLimitCounterRow

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)
EXPIRED_ROW_RETENTION = timedelta(days=1)

CODES_PER_EMAIL = RateLimit("sign_in_codes_per_email", max_count=5)
CODES_PER_ADDRESS = RateLimit("sign_in_codes_per_address", max_count=300)


def create_sign_in_code(*, email: str, client_address: str) -> str:
    """Replace the code of `email` and return the new one. The failure count is kept."""
    now = datetime.now(UTC)
    row = db.session.scalars(
        insert(SignInCodeRow)
        .values(email=email, expires_at=now)
        .on_conflict_do_update(index_elements=["email"], set_={"email": email})
        .returning(SignInCodeRow)
    ).one()
    check_lockout(row, now)
    CODES_PER_EMAIL.lock_counter(email).count += 1
    CODES_PER_ADDRESS.lock_counter(client_address).count += 1
    code = f"{secrets.randbelow(1_000_000):06}"
    row.code_hash = hash_code(email, code)
    row.expires_at = now + CODE_LIFETIME
    return code


def consume_sign_in_code(*, email: str, code: str) -> UserRow:
    """Return the user of `email`, created on first sign-in, if `code` is its current code."""
    now = datetime.now(UTC)
    invalid_code_error = CountedApiError(ErrorCode.INVALID_CODE, "code is wrong or expired")
    row = db.session.get(SignInCodeRow, email, with_for_update=True)
    if row is None:
        raise invalid_code_error
    check_lockout(row, now)
    is_match = hmac.compare_digest(row.code_hash or "", hash_code(email, code))
    if not is_match or row.expires_at <= now:
        record_failure(row, now)
        raise invalid_code_error

    db.session.delete(row)
    CODES_PER_EMAIL.reset_counter(email)
    user = db.session.scalar(select(UserRow).filter_by(email=email))
    if user is None:
        user = UserRow(email=email, created_at=now)
        db.session.add(user)
        db.session.flush()
    return user


def delete_session(caller: Caller) -> None:
    db.session.execute(delete(SessionRow).filter_by(id=caller.session_id))
    publish_disconnect(Disconnect(code=CloseCode.UNAUTHENTICATED, session_id=caller.session_id))


def delete_expired_rows() -> None:
    """Bound the tables that unauthenticated requests add to, without waiting for any lock."""
    cutoff = datetime.now(UTC) - EXPIRED_ROW_RETENTION
    for model in (SignInCodeRow, SessionRow, RateLimitCounterRow):
        primary_key = model.__mapper__.primary_key
        expired_keys = (
            select(*primary_key).where(model.expires_at < cutoff).with_for_update(skip_locked=True)
        )
        db.session.execute(delete(model).where(tuple_(*primary_key).in_(expired_keys)))


def hash_code(email: str, code: str) -> str:
    return hmac.digest(get_secret_key().encode(), f"{email}:{code}".encode(), "sha256").hex()


def check_lockout(row: SignInCodeRow, now: datetime) -> None:
    if row.locked_until is not None and now < row.locked_until:
        message = f"email is locked until {row.locked_until.isoformat()}"
        raise ApiError(ErrorCode.SIGN_IN_LOCKED, message)


def record_failure(row: SignInCodeRow, now: datetime) -> None:
    row.failure_count += 1
    if row.failure_count >= MAX_FAILURE_COUNT:
        row.failure_count = 0
        row.code_hash = None
        row.expires_at = now
        row.locked_until = now + LOCKOUT_DURATION
