"""Changes to a stored incident. An action whose effect already holds changes nothing."""

from collections.abc import Set
from datetime import UTC, datetime
from uuid import UUID

from stagewatch.auth.sessions import Caller
from stagewatch.database import db
from stagewatch.errors import ApiError, ErrorCode
from stagewatch.incidents import photos
from stagewatch.incidents.blocking import update_blocking_count
from stagewatch.incidents.models import (
    CRITICAL_SEVERITY,
    IncidentAction,
    IncidentHistoryRow,
    IncidentRow,
    IncidentStatus,
)
from stagewatch.live.publisher import publish_incident_update
from stagewatch.memberships.access import Membership, load_authorized_row
from stagewatch.memberships.roles import ALL_ROLES, CONTROL_ROLES, HQ_ONLY, RESPONDER_ROLES, Role
from stagewatch.stages.access import lock_stage
from stagewatch.stages.models import StageRow


def mark_seen(*, caller: Caller, incident_id: UUID) -> IncidentRow:
    incident, actor = lock_incident(caller, incident_id, CONTROL_ROLES)
    if incident.seen_at is None:
        incident.seen_at = datetime.now(UTC)
        record_action(incident, actor, IncidentAction.SEEN)
    return incident


def assign_incident(*, caller: Caller, incident_id: UUID, role: Role) -> IncidentRow:
    incident, actor = lock_incident(caller, incident_id, HQ_ONLY)
    previous_role = incident.assigned_role
    if previous_role is role:
        return incident
    if incident.status is IncidentStatus.RESOLVED:
        raise ApiError(ErrorCode.INVALID_STATE, "A resolved incident cannot be assigned")
    incident.assigned_role = role
    incident.status = IncidentStatus.OPEN
    incident.seen_at = incident.seen_at or datetime.now(UTC)
    record_action(incident, actor, IncidentAction.ASSIGNED, previous_role)
    return incident


def acknowledge_incident(*, caller: Caller, incident_id: UUID) -> IncidentRow:
    incident, actor = lock_incident(caller, incident_id, RESPONDER_ROLES)
    if incident.assigned_role not in (None, actor.role):
        raise ApiError(ErrorCode.FORBIDDEN, f"The incident is assigned to {incident.assigned_role}")
    if incident.status is IncidentStatus.OPEN:
        incident.status = IncidentStatus.ACKNOWLEDGED
        record_action(incident, actor, IncidentAction.ACKNOWLEDGED)
    return incident


def resolve_incident(*, caller: Caller, incident_id: UUID) -> IncidentRow:
    incident, actor = lock_incident(caller, incident_id, HQ_ONLY)
    if incident.status is not IncidentStatus.RESOLVED:
        incident.status = IncidentStatus.RESOLVED
        incident.resolved_by = actor.user_id
        incident.resolved_at = datetime.now(UTC)
        incident.seen_at = incident.seen_at or incident.resolved_at
        incident.is_clearance_blocking = False
        record_action(incident, actor, IncidentAction.RESOLVED)
        update_blocking_count(db.session.get_one(StageRow, incident.stage_id))
    return incident


def reopen_incident(*, caller: Caller, incident_id: UUID) -> IncidentRow:
    incident, actor = lock_incident(caller, incident_id, HQ_ONLY)
    if incident.status is IncidentStatus.RESOLVED:
        incident.status = IncidentStatus.OPEN
        incident.resolved_by = None
        incident.resolved_at = None
        incident.is_clearance_blocking = incident.severity == CRITICAL_SEVERITY
        record_action(incident, actor, IncidentAction.REOPENED)
        update_blocking_count(db.session.get_one(StageRow, incident.stage_id))
    return incident


def attach_photo(*, caller: Caller, incident_id: UUID, content: bytes) -> IncidentRow:
    """Store the incident's only photo. Uploading the same `content` again changes nothing."""
    incident, _ = load_authorized_row(caller, IncidentRow, incident_id)
    if incident.reporter_id != caller.user_id:
        raise ApiError(ErrorCode.FORBIDDEN, "Only the reporter can add a photo")
    photo_key = photos.derive_photo_key(incident_id, content)
    if incident.photo_key is None:
        # Decoding is slow, so it precedes the stage lock.
        photos.write_photo(photo_key, photos.convert_to_jpeg(content))

    incident, actor = lock_incident(caller, incident_id, ALL_ROLES)
    if incident.photo_key is None:
        incident.photo_key = photo_key
        record_action(incident, actor, IncidentAction.PHOTO_ADDED)
    elif incident.photo_key != photo_key:
        raise ApiError(ErrorCode.INVALID_STATE, "The incident already has a different photo")
    return incident


def lock_incident(
    caller: Caller, incident_id: UUID, roles: Set[Role]
) -> tuple[IncidentRow, Membership]:
    """Authorise the caller, take the stage lock, and return the incident's current state."""
    incident, membership = load_authorized_row(caller, IncidentRow, incident_id, roles)
    lock_stage(incident.stage_id)
    db.session.refresh(incident)
    return incident, membership


def record_action(
    incident: IncidentRow,
    actor: Membership,
    action: IncidentAction,
    previous_role: Role | None = None,
) -> None:
    incident.version += 1
    db.session.add(
        IncidentHistoryRow(
            incident_id=incident.id,
            incident_version=incident.version,
            action=action,
            actor_id=actor.user_id,
            actor_role=actor.role,
            assigned_role=incident.assigned_role if action is IncidentAction.ASSIGNED else None,
            occurred_at=datetime.now(UTC),
        )
    )
    publish_incident_update(incident, previous_role)
