"""Single-use invite codes."""

import re
import secrets
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from stagewatch.database import db
from stagewatch.errors import ApiError, CountedApiError, ErrorCode
from stagewatch.events.service import lock_event
from stagewatch.memberships.models import InviteRow, MembershipRow
from stagewatch.memberships.roles import Role
from stagewatch.rate_limits import RateLimit

# Omits 0, O, 1, I and L, which look alike.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6
MAX_LIFETIME = timedelta(days=366)

FAILURES_PER_USER = RateLimit("invite_failures_per_user", max_count=10)
FAILURES_PER_ADDRESS = RateLimit("invite_failures_per_address", max_count=100)


def list_invites(*, event_id: UUID) -> Sequence[InviteRow]:
    statement = select(InviteRow).filter_by(event_id=event_id).order_by(InviteRow.created_at.desc())
    return db.session.scalars(statement).all()


def create_invite(*, event_id: UUID, role: Role, expires_at: datetime) -> InviteRow:
    now = datetime.now(UTC)
    if not now < expires_at <= now + MAX_LIFETIME:
        message = f"expiresAt must be in the next {MAX_LIFETIME.days} days"
        raise ApiError(ErrorCode.INVALID_INPUT, message, {"expiresAt": message})
    statement = (
        insert(InviteRow)
        .values(event_id=event_id, role=role, created_at=now, expires_at=expires_at.astimezone(UTC))
        .on_conflict_do_nothing()
        .returning(InviteRow)
    )
    invite = None
    while invite is None:
        invite = db.session.scalar(statement.values(code=generate_code()))
    return invite


def revoke_invite(*, user_id: UUID, code: str) -> None:
    invite = lock_invite(code)
    membership = invite and db.session.get(MembershipRow, (invite.event_id, user_id))
    # Any answer but not_found would let a caller test codes without the limits on redemption.
    if not (invite and membership and membership.active and membership.role is Role.HQ):
        raise ApiError(ErrorCode.NOT_FOUND, "No event with the caller as HQ has this invite")
    if invite.used_by is not None:
        raise ApiError(ErrorCode.INVALID_STATE, "The invite was already redeemed")
    invite.revoked = True


def redeem_invite(*, user_id: UUID, code: str, client_address: str) -> MembershipRow:
    counters = [
        FAILURES_PER_USER.lock_counter(str(user_id)),
        FAILURES_PER_ADDRESS.lock_counter(client_address),
    ]
    invite = lock_invite(code)
    if invite is None or not is_redeemable(invite):
        for counter in counters:
            counter.count += 1
        raise CountedApiError(ErrorCode.INVITE_INVALID, "code is unknown, expired, used or revoked")

    lock_event(invite.event_id)
    membership = db.session.get(MembershipRow, (invite.event_id, user_id))
    if membership is not None and membership.active:
        raise ApiError(ErrorCode.ALREADY_MEMBER, "The caller is already a member of this event")
    invite.used_by = user_id
    return db.session.merge(
        MembershipRow(event_id=invite.event_id, user_id=user_id, role=invite.role, active=True)
    )


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def lock_invite(typed_code: str) -> InviteRow | None:
    code = re.sub(r"[^0-9A-Z]", "", typed_code.upper())
    return db.session.get(InviteRow, code, with_for_update=True)


def is_redeemable(invite: InviteRow) -> bool:
    return invite.used_by is None and not invite.revoked and datetime.now(UTC) < invite.expires_at
