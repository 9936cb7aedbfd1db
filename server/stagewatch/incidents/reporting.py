"""Stores a report and publishes it.

This is the latency-critical path, so its statements are built once and load no ORM objects.
"""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import Row, bindparam, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from stagewatch.auth.sessions import Caller
from stagewatch.database import db, fetch_rows
from stagewatch.errors import ApiError, ErrorCode
from stagewatch.incidents.blocking import update_blocking_count
from stagewatch.incidents.models import (
    CRITICAL_SEVERITY,
    IncidentAction,
    IncidentHistoryRow,
    IncidentRow,
    IncidentStatus,
    IncidentType,
)
from stagewatch.incidents.position import determine_position
from stagewatch.incidents.schemas import Incident, IncidentCreate
from stagewatch.incidents.timestamps import clamp_device_time, derive_occurred_at
from stagewatch.incidents.visibility import build_release_approved_clause
from stagewatch.live.publisher import publish_incident_creation, publish_stage
from stagewatch.memberships.access import load_authorized_row
from stagewatch.memberships.models import MembershipRow
from stagewatch.stages.access import lock_stage
from stagewatch.stages.models import StageRow

MAX_REPORTS_PER_WINDOW = 120
REPORT_WINDOW = timedelta(minutes=1)
HAZARD_TYPES = {IncidentType.BLOCKAGE, IncidentType.DEBRIS}

RECENT_REPORT_COUNT = (
    select(func.count())
    .where(
        IncidentRow.reporter_id == bindparam("user_id"),
        IncidentRow.received_at > bindparam("window_start"),
    )
    .scalar_subquery()
)
SELECT_REPORT_CONTEXT = (
    select(
        StageRow.event_id,
        StageRow.route_version,
        MembershipRow.role,
        RECENT_REPORT_COUNT.label("recent_report_count"),
    )
    .join(MembershipRow, MembershipRow.event_id == StageRow.event_id)
    .where(
        StageRow.id == bindparam("stage_id"),
        StageRow.deleted_at.is_(None),
        MembershipRow.user_id == bindparam("user_id"),
        MembershipRow.active,
    )
)
SELECT_CONTEXT_WITH_STAGE_LOCK = SELECT_REPORT_CONTEXT.with_for_update(of=StageRow)
# FOR KEY SHARE waits for the stage lock, but not for other reports.
SELECT_CONTEXT_WITH_SHARED_LOCK = SELECT_REPORT_CONTEXT.with_for_update(
    read=True, key_share=True, of=StageRow
)
NEW_INCIDENT = (
    insert(IncidentRow)
    .values({column: bindparam(f"new_{column.name}") for column in IncidentRow.__table__.columns})
    .on_conflict_do_nothing()
    .returning(IncidentRow)
    .cte()
)
FIRST_HISTORY_ENTRY = {
    "id": func.gen_random_uuid(),
    "incident_id": NEW_INCIDENT.c.id,
    "incident_version": NEW_INCIDENT.c.version,
    "action": literal(IncidentAction.REPORTED.value),
    "actor_id": NEW_INCIDENT.c.reporter_id,
    "actor_role": NEW_INCIDENT.c.reporter_role,
    "occurred_at": NEW_INCIDENT.c.received_at,
}
NEW_HISTORY_ENTRY = (
    insert(IncidentHistoryRow)
    .from_select(list(FIRST_HISTORY_ENTRY), select(*FIRST_HISTORY_ENTRY.values()))
    .cte()
)
# Inserts both rows and returns whether the stage has an approved release request. For a repeated
# `client_id` it inserts nothing and returns no row.
INSERT_INCIDENT = (
    select(build_release_approved_clause(NEW_INCIDENT.c.stage_id))
    .select_from(NEW_INCIDENT)
    .add_cte(NEW_HISTORY_ENTRY)
)


def store_report(*, caller: Caller, report: IncidentCreate) -> tuple[Incident, bool]:
    """Return the incident, and false if the caller had already filed this `client_id`."""
    now = datetime.now(UTC)
    context = lock_report_context(caller, report, now)
    if context.recent_report_count < MAX_REPORTS_PER_WINDOW:
        incident = build_incident(caller, report, context, now)
        parameters = {f"new_{name}": value for name, value in incident}
        is_release_approved = db.session.connection().scalar(INSERT_INCIDENT, parameters)
        if is_release_approved is not None:
            publish_incident_creation(incident, is_release_approved=is_release_approved)
            if incident.is_clearance_blocking:
                update_blocking_count(db.session.get_one(StageRow, report.stage_id))
            return incident, True

    stored_row = db.session.scalar(
        select(IncidentRow).filter_by(reporter_id=caller.user_id, client_id=report.client_id)
    )
    if stored_row is None:
        message = f"Limit of {MAX_REPORTS_PER_WINDOW} incidents per {REPORT_WINDOW} reached"
        raise ApiError(ErrorCode.RATE_LIMITED, message)
    return Incident.model_validate(stored_row), False


def lock_report_context(caller: Caller, report: IncidentCreate, now: datetime) -> Row[Any]:
    """Authorise the report and lock its stage: exclusively if the stage will change."""
    parameters = {
        "stage_id": report.stage_id,
        "user_id": caller.user_id,
        "window_start": now - REPORT_WINDOW,
    }
    is_critical = report.severity == CRITICAL_SEVERITY
    statement = SELECT_CONTEXT_WITH_STAGE_LOCK if is_critical else SELECT_CONTEXT_WITH_SHARED_LOCK
    if rows := fetch_rows(statement, **parameters):
        return rows[0]

    # The stage is deleted or the report is unauthorised. A statement that waited for a deletion
    # keeps its shared lock, and two reports that both upgraded theirs would deadlock.
    db.session.rollback()
    load_authorized_row(caller, StageRow, report.stage_id)
    stage = lock_stage(report.stage_id)
    if stage.deleted_at is not None:
        restore_stage(stage)
    rows = fetch_rows(SELECT_REPORT_CONTEXT, **parameters)
    if not rows:
        raise ApiError(ErrorCode.NOT_MEMBER, "The caller's membership was revoked")
    return rows[0]


def restore_stage(stage: StageRow) -> None:
    """Undo a deletion, under the next free number if another stage took this one."""
    used_numbers = set(
        db.session.scalars(
            select(StageRow.number).filter_by(event_id=stage.event_id, deleted_at=None)
        )
    )
    while stage.number in used_numbers:
        stage.number += 1
    stage.deleted_at = None
    stage.version += 1
    publish_stage(stage)


def build_incident(
    caller: Caller, report: IncidentCreate, context: Row[Any], now: datetime
) -> Incident:
    is_critical = report.severity == CRITICAL_SEVERITY
    is_default_hazard = is_critical or report.type in HAZARD_TYPES
    return Incident(
        **determine_position(report, context.route_version)._asdict(),
        id=uuid4(),
        event_id=context.event_id,
        stage_id=report.stage_id,
        client_id=report.client_id,
        severity=report.severity,
        type=report.type,
        note=report.note,
        car_number=report.car_number,
        is_hazard=is_default_hazard if report.is_hazard is None else report.is_hazard,
        photo_key=None,
        reporter_id=caller.user_id,
        reporter_role=context.role,
        created_at=clamp_device_time(report.created_at),
        received_at=now,
        occurred_at=derive_occurred_at(
            created_at=report.created_at, sent_at=report.sent_at, received_at=now
        ),
        status=IncidentStatus.OPEN,
        assigned_role=None,
        seen_at=None,
        resolved_by=None,
        resolved_at=None,
        is_clearance_blocking=is_critical,
        version=1,
    )
