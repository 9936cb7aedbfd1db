"""Authorisation: every row is reached through the caller's membership of the row's event."""

from collections.abc import Set
from dataclasses import dataclass
from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select

from stagewatch.auth.sessions import Caller
from stagewatch.database import db, fetch_rows
from stagewatch.errors import ApiError, ErrorCode
from stagewatch.memberships.models import MembershipRow
from stagewatch.memberships.roles import ALL_ROLES, Role

SELECT_ACTIVE_ROLE = select(MembershipRow.role).where(
    MembershipRow.event_id == bindparam("event_id"),
    MembershipRow.user_id == bindparam("user_id"),
    MembershipRow.active,
)


@dataclass(frozen=True)
class Membership:
    user_id: UUID
    role: Role


class EventScopedRow(Protocol):
    @property
    def event_id(self) -> UUID: ...


RowT = TypeVar("RowT", bound=EventScopedRow)


def require_membership(caller: Caller, event_id: UUID, roles: Set[Role] = ALL_ROLES) -> Membership:
    """Return the caller's active membership of `event_id`, which must have one of `roles`."""
    rows = fetch_rows(SELECT_ACTIVE_ROLE, event_id=event_id, user_id=caller.user_id)
    if not rows:
        raise ApiError(ErrorCode.NOT_MEMBER, f"The caller is not a member of event {event_id}")
    membership = Membership(caller.user_id, rows[0].role)
    if membership.role not in roles:
        message = f"Role {membership.role} is not one of: {', '.join(sorted(roles))}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return membership


def load_authorized_row(
    caller: Caller, model: type[RowT], primary_key: UUID | str, roles: Set[Role] = ALL_ROLES
) -> tuple[RowT, Membership]:
    """Return the row and the caller's membership of its event, which must have one of `roles`."""
    row = db.session.get(model, primary_key)
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No {model.__name__} has this identifier")
    return row, require_membership(caller, row.event_id, roles)
