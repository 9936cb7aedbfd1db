from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, exists, select

from stagewatch.auth.models import UserRow
from stagewatch.auth.sessions import Caller
from stagewatch.database import db, fetch_rows
from stagewatch.errors import ApiError, ErrorCode
from stagewatch.events.service import lock_event
from stagewatch.live.messages import CloseCode
from stagewatch.live.notifications import Disconnect
from stagewatch.live.publisher import publish_disconnect
from stagewatch.memberships.access import require_membership
from stagewatch.memberships.models import MembershipRow
from stagewatch.memberships.roles import HQ_ONLY, Role
from stagewatch.memberships.schemas import MemberUpdate

SELECT_MEMBERS = (
    select(MembershipRow.__table__, UserRow.display_name, UserRow.email)
    .join_from(MembershipRow, UserRow)
    .where(MembershipRow.event_id == bindparam("event_id"))
    .order_by(UserRow.display_name, UserRow.email)
)


def list_members(*, event_id: UUID) -> Sequence[Row[Any]]:
    return fetch_rows(SELECT_MEMBERS, event_id=event_id)


def get_member(*, event_id: UUID, user_id: UUID) -> Row[Any]:
    statement = SELECT_MEMBERS.where(UserRow.id == user_id)
    return db.session.execute(statement, {"event_id": event_id}).one()


def update_member(*, caller: Caller, event_id: UUID, user_id: UUID, changes: MemberUpdate) -> None:
    require_membership(caller, event_id, HQ_ONLY)
    lock_event(event_id)
    # Another HQ may have demoted the caller while this transaction waited for the lock.
    require_membership(caller, event_id, HQ_ONLY)

    membership = db.session.get(MembershipRow, (event_id, user_id))
    if membership is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {user_id} has no membership of this event")
    if changes.role is not None:
        membership.role = changes.role
    if changes.active is not None:
        membership.active = changes.active
    if not db.session.is_modified(membership):
        return
    if not has_active_hq(event_id):
        raise ApiError(ErrorCode.LAST_HQ, "An event must keep one active HQ member")
    code = CloseCode.ROLE_CHANGED if membership.active else CloseCode.NOT_MEMBER
    publish_disconnect(Disconnect(code=code, event_id=event_id, user_id=user_id))


def has_active_hq(event_id: UUID) -> bool:
    clause = exists().where(
        MembershipRow.event_id == event_id, MembershipRow.role == Role.HQ, MembershipRow.active
    )
    return db.session.scalars(select(clause)).one()
