"""The release of a stage: RACB requests, HQ approves, the 0 car acknowledges.

Every change requires the stage lock, so no step passes a Critical incident that committed before
it. A step whose effect already holds changes nothing, which makes a retry safe.
"""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select

from stagewatch.clearance.models import (
    ClearanceOverrideRow,
    ClearanceRequestRow,
    ClearanceState,
    RejectionReason,
)
from stagewatch.clearance.schemas import ClearanceOverrideCreate
from stagewatch.database import db, fetch_rows
from stagewatch.errors import ApiError, ErrorCode
from stagewatch.incidents.blocking import override_blocking_incidents
from stagewatch.live.publisher import (
    publish_clearance_override,
    publish_clearance_request,
    publish_stage,
)
from stagewatch.stages.models import StageRow, StageStatus

ACTIVE_STATES = (ClearanceState.REQUESTED, ClearanceState.APPROVED)

SELECT_EVENT_REQUESTS = (
    select(ClearanceRequestRow.__table__)
    .where(ClearanceRequestRow.event_id == bindparam("event_id"))
    .order_by(ClearanceRequestRow.requested_at, ClearanceRequestRow.id)
)
SELECT_EVENT_OVERRIDES = (
    select(ClearanceOverrideRow.__table__)
    .where(ClearanceOverrideRow.event_id == bindparam("event_id"))
    .order_by(ClearanceOverrideRow.created_at, ClearanceOverrideRow.id)
)


def get_clearance(event_id: UUID) -> dict[str, Sequence[Row[Any]]]:
    requests = fetch_rows(SELECT_EVENT_REQUESTS, event_id=event_id)
    overrides = fetch_rows(SELECT_EVENT_OVERRIDES, event_id=event_id)
    return {"requests": requests, "overrides": overrides}


def find_active_request(stage: StageRow) -> ClearanceRequestRow | None:
    return db.session.scalar(
        select(ClearanceRequestRow).where(
            ClearanceRequestRow.stage_id == stage.id, ClearanceRequestRow.state.in_(ACTIVE_STATES)
        )
    )


def create_request(stage: StageRow, *, user_id: UUID, note: str | None) -> ClearanceRequestRow:
    if stage.status == StageStatus.CLEARED:
        raise ApiError(ErrorCode.INVALID_STATE, f"Stage {stage.id} is already cleared")
    _require_unblocked(stage)
    request = ClearanceRequestRow(
        event_id=stage.event_id,
        stage_id=stage.id,
        note=note,
        requested_by=user_id,
        requested_at=datetime.now(UTC),
    )
    db.session.add(request)
    publish_clearance_request(request)
    return request


def approve_request(
    stage: StageRow, request: ClearanceRequestRow, *, user_id: UUID, note: str | None
) -> None:
    if request.state == ClearanceState.APPROVED or _is_release_in_effect(stage, request):
        return
    _require_state(request, ClearanceState.REQUESTED)
    _require_unblocked(stage)
    request.approved_by = user_id
    request.approved_at = datetime.now(UTC)
    request.decision_note = note
    _set_state(request, ClearanceState.APPROVED)


def reject_request(request: ClearanceRequestRow, *, user_id: UUID, note: str | None) -> None:
    """Reject a pending request, or withdraw an approval."""
    if request.state == ClearanceState.REJECTED:
        return
    _require_state(request, *ACTIVE_STATES)
    is_withdrawal = request.state == ClearanceState.APPROVED
    reason = RejectionReason.WITHDRAWN if is_withdrawal else RejectionReason.REJECTED
    _set_rejected(request, reason, user_id=user_id, note=note)


def reject_request_on_close(stage: StageRow, *, user_id: UUID) -> None:
    if request := find_active_request(stage):
        _set_rejected(request, RejectionReason.STAGE_CLOSED, user_id=user_id, note=None)


def acknowledge_release(stage: StageRow, request: ClearanceRequestRow, *, user_id: UUID) -> None:
    if _is_release_in_effect(stage, request):
        return
    _require_state(request, ClearanceState.APPROVED)
    _require_unblocked(stage)
    request.released_by = user_id
    request.released_at = datetime.now(UTC)
    _set_state(request, ClearanceState.RELEASED)
    stage.status = StageStatus.CLEARED
    stage.version += 1
    publish_stage(stage)


def create_override(
    stage: StageRow, body: ClearanceOverrideCreate, *, user_id: UUID
) -> ClearanceOverrideRow:
    incident_ids = override_blocking_incidents(stage)
    if body.incident_ids is not None and not body.incident_ids.issuperset(incident_ids):
        message = f"Stage {stage.id} has a blocking incident that incidentIds does not list"
        raise ApiError(ErrorCode.CLEARANCE_BLOCKED, message)
    override = ClearanceOverrideRow(
        event_id=stage.event_id,
        stage_id=stage.id,
        reason=body.reason,
        incident_ids=incident_ids,
        created_by=user_id,
        created_at=datetime.now(UTC),
    )
    db.session.add(override)
    publish_clearance_override(override)
    return override


def get_repeated_override(stage: StageRow, reason: str) -> ClearanceOverrideRow:
    """Return the override that a retry repeats, for a stage that nothing blocks."""
    override = db.session.scalar(
        select(ClearanceOverrideRow)
        .where(ClearanceOverrideRow.stage_id == stage.id, ClearanceOverrideRow.reason == reason)
        .order_by(ClearanceOverrideRow.created_at.desc())
    )
    if override is None:
        raise ApiError(ErrorCode.INVALID_STATE, f"Stage {stage.id} has no blocking incident")
    return override


def _is_release_in_effect(stage: StageRow, request: ClearanceRequestRow) -> bool:
    """A released request stays in the history after HQ changes the stage's status."""
    return request.state == ClearanceState.RELEASED and stage.status == StageStatus.CLEARED


def _require_state(request: ClearanceRequestRow, *states: ClearanceState) -> None:
    if request.state not in states:
        message = f"Request {request.id} is {request.state}, expected {' or '.join(states)}"
        raise ApiError(ErrorCode.INVALID_STATE, message)


def _require_unblocked(stage: StageRow) -> None:
    if stage.blocking_incident_count:
        message = f"Stage {stage.id} has blockingIncidentCount {stage.blocking_incident_count}"
        raise ApiError(ErrorCode.CLEARANCE_BLOCKED, message)


def _set_rejected(
    request: ClearanceRequestRow, reason: RejectionReason, *, user_id: UUID, note: str | None
) -> None:
    request.rejected_by = user_id
    request.rejected_at = datetime.now(UTC)
    request.rejection_reason = reason
    # Always replaced: an approval's note would otherwise read as the reason for the rejection.
    request.decision_note = note
    _set_state(request, ClearanceState.REJECTED)


def _set_state(request: ClearanceRequestRow, state: ClearanceState) -> None:
    request.state = state
    request.version += 1
    publish_clearance_request(request)
