"""Publishes changes inside the writing transaction. PostgreSQL delivers them at commit.

Each function publishes the row's current state, so the caller increments `version` first.
"""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select

from stagewatch.clearance.models import ClearanceOverrideRow, ClearanceRequestRow
from stagewatch.clearance.schemas import ClearanceOverride, ClearanceRequest
from stagewatch.database import db
from stagewatch.events.models import EventRow
from stagewatch.events.schemas import Event
from stagewatch.incidents.models import IncidentRow
from stagewatch.incidents.schemas import Incident
from stagewatch.incidents.visibility import IncidentScope, build_release_approved_clause
from stagewatch.live import messages
from stagewatch.live.notifications import CHANNEL, Broadcast, Disconnect
from stagewatch.memberships.roles import Role
from stagewatch.stages.models import StageRow
from stagewatch.stages.schemas import Stage

MAX_PAYLOAD_BYTES = 7999

NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))
SELECT_RELEASE_APPROVED = select(build_release_approved_clause(bindparam("stage_id", type_=Uuid)))


def publish_event(event: EventRow) -> None:
    publish_message(event.id, messages.EventMessage(data=Event.model_validate(event)))


def publish_stage(stage: StageRow) -> None:
    db.session.flush()
    publish_message(stage.event_id, messages.StageMessage(data=Stage.model_validate(stage)))


def publish_stage_removal(stage: StageRow) -> None:
    data = messages.RemovedRecord.model_validate(stage)
    publish_message(stage.event_id, messages.RemovalMessage(type="stage.removed", data=data))


def publish_clearance_request(request: ClearanceRequestRow) -> None:
    db.session.flush()
    data = ClearanceRequest.model_validate(request)
    publish_message(request.event_id, messages.ClearanceRequestMessage(data=data))


def publish_clearance_override(override: ClearanceOverrideRow) -> None:
    db.session.flush()
    data = ClearanceOverride.model_validate(override)
    publish_message(override.event_id, messages.ClearanceOverrideMessage(data=data))


def publish_incident_creation(incident: Incident, *, is_release_approved: bool) -> None:
    scope = IncidentScope(incident.stage_id, incident.reporter_id, None, is_release_approved)
    message = messages.IncidentMessage(type="incident.created", data=incident)
    publish_message(incident.event_id, message, included_scope=scope)


def publish_incident_update(incident: IncidentRow, previous_role: Role | None = None) -> None:
    """Publish an incident, and its removal to those who saw it only through `previous_role`."""
    is_release_approved = db.session.scalars(
        SELECT_RELEASE_APPROVED, {"stage_id": incident.stage_id}
    ).one()
    scope = IncidentScope(
        incident.stage_id, incident.reporter_id, incident.assigned_role, is_release_approved
    )
    message = messages.IncidentMessage(
        type="incident.updated", data=Incident.model_validate(incident)
    )
    publish_message(incident.event_id, message, included_scope=scope)
    if previous_role is not None:
        data = messages.RemovedRecord.model_validate(incident)
        publish_message(
            incident.event_id,
            messages.RemovalMessage(type="incident.removed", data=data),
            included_scope=replace(scope, assigned_role=previous_role),
            excluded_scope=scope,
        )


def publish_message(
    event_id: UUID,
    message: messages.LiveMessage,
    *,
    included_scope: IncidentScope | None = None,
    excluded_scope: IncidentScope | None = None,
) -> None:
    payload = Broadcast(
        event_id=event_id,
        text=message.model_dump_json(),
        included_scope=included_scope,
        excluded_scope=excluded_scope,
    ).model_dump_json()
    if len(payload.encode()) > MAX_PAYLOAD_BYTES:
        # Only an override of more than a hundred incidents is this large. Clients refetch it.
        publish_disconnect(Disconnect(code=messages.CloseCode.TRY_AGAIN, event_id=event_id))
    else:
        db.session.connection().execute(NOTIFY, {"payload": payload})


def publish_disconnect(disconnect: Disconnect) -> None:
    db.session.connection().execute(NOTIFY, {"payload": disconnect.model_dump_json()})
