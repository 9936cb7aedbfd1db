from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select

from stagewatch.database import db, fetch_rows
from stagewatch.errors import ApiError, ErrorCode
from stagewatch.events.models import EventRow
from stagewatch.events.schemas import EventCreate, EventUpdate
from stagewatch.live.publisher import publish_event
from stagewatch.memberships.models import MembershipRow
from stagewatch.memberships.roles import Role
from stagewatch.stages.models import StageRow

STAGE_COUNT = (
    select(func.count())
    .where(StageRow.event_id == EventRow.id, StageRow.deleted_at.is_(None))
    .scalar_subquery()
)
SELECT_MEMBER_EVENTS = (
    select(EventRow.__table__, MembershipRow.role, STAGE_COUNT.label("stage_count"))
    .join_from(EventRow, MembershipRow)
    .where(MembershipRow.user_id == bindparam("user_id"), MembershipRow.active)
    .order_by(EventRow.start_date, EventRow.name, EventRow.id)
)


def list_member_events(*, user_id: UUID) -> Sequence[Row[Any]]:
    return fetch_rows(SELECT_MEMBER_EVENTS, user_id=user_id)


def get_member_event(*, user_id: UUID, event_id: UUID) -> Row[Any]:
    statement = SELECT_MEMBER_EVENTS.where(EventRow.id == event_id)
    return db.session.execute(statement, {"user_id": user_id}).one()


def lock_event(event_id: UUID) -> EventRow:
    """Take the lock that serialises changes to an event and its memberships.

    It is FOR NO KEY UPDATE, so it does not delay the insertion of an incident.
    """
    return db.session.get_one(
        EventRow, event_id, with_for_update={"key_share": True}, populate_existing=True
    )


def create_event(*, user_id: UUID, fields: EventCreate) -> EventRow:
    event = EventRow(**dict(fields), created_by=user_id)
    check_date_order(event)
    db.session.add(event)
    db.session.flush()
    db.session.add(MembershipRow(event_id=event.id, user_id=user_id, role=Role.HQ))
    return event


def update_event(*, event_id: UUID, changes: EventUpdate) -> None:
    event = lock_event(event_id)
    for name, value in changes.model_dump(by_alias=False, exclude_none=True).items():
        setattr(event, name, value)
    check_date_order(event)
    if db.session.is_modified(event):
        event.version += 1
        publish_event(event)


def check_date_order(event: EventRow) -> None:
    if event.end_date < event.start_date:
        message = f"endDate {event.end_date} is before startDate {event.start_date}"
        raise ApiError(ErrorCode.INVALID_INPUT, message, {"endDate": message})
