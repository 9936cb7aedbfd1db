from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask import Response
from sqlalchemy import Row

from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth.sessions import Caller
from stagewatch.errors import ApiError, ErrorCode
from stagewatch.incidents import actions, photos, queries
from stagewatch.incidents.models import IncidentRow
from stagewatch.incidents.reporting import store_report
from stagewatch.incidents.schemas import (
    Incident,
    IncidentAssignment,
    IncidentCreate,
    IncidentDetail,
    PhotoUpload,
)
from stagewatch.memberships.access import load_authorized_row, require_membership
from stagewatch.memberships.roles import Role
from stagewatch.stages.access import load_stage

blueprint = ApiBlueprint("incidents", __name__)


@blueprint.add_operation("GET", "/events/<uuid:event_id>/incidents", response=list[Incident])
def list_event_incidents(caller: Caller, event_id: UUID) -> Sequence[Row[Any]]:
    """The incidents that the caller's role sees without opening a stage."""
    membership = require_membership(caller, event_id)
    return queries.list_visible_incidents(event_id=event_id, membership=membership)


@blueprint.add_operation("GET", "/stages/<uuid:stage_id>/incidents", response=list[Incident])
def list_stage_incidents(caller: Caller, stage_id: UUID) -> Sequence[Row[Any]]:
    load_stage(caller, stage_id)
    return queries.list_stage_incidents(stage_id=stage_id)


@blueprint.add_operation("POST", "/incidents", response=Incident, statuses=(201, 200))
def create_incident(caller: Caller, body: IncidentCreate) -> tuple[Incident, HTTPStatus]:
    """A repeated `clientId` returns 200 and the stored incident."""
    incident, is_created = store_report(caller=caller, report=body)
    return incident, HTTPStatus.CREATED if is_created else HTTPStatus.OK


@blueprint.add_operation("GET", "/incidents/<uuid:incident_id>", response=IncidentDetail)
def get_incident(caller: Caller, incident_id: UUID) -> IncidentDetail:
    incident, _ = load_authorized_row(caller, IncidentRow, incident_id)
    return queries.load_incident_detail(incident)


@blueprint.add_operation("POST", "/incidents/<uuid:incident_id>/mark-seen", response=Incident)
def mark_incident_seen(caller: Caller, incident_id: UUID) -> IncidentRow:
    return actions.mark_seen(caller=caller, incident_id=incident_id)


@blueprint.add_operation("POST", "/incidents/<uuid:incident_id>/ack", response=Incident)
def acknowledge_incident(caller: Caller, incident_id: UUID) -> IncidentRow:
    return actions.acknowledge_incident(caller=caller, incident_id=incident_id)


@blueprint.add_operation("POST", "/incidents/<uuid:incident_id>/assign", response=Incident)
def assign_incident(caller: Caller, incident_id: UUID, body: IncidentAssignment) -> IncidentRow:
    return actions.assign_incident(caller=caller, incident_id=incident_id, role=Role(body.role))


@blueprint.add_operation("POST", "/incidents/<uuid:incident_id>/resolve", response=Incident)
def resolve_incident(caller: Caller, incident_id: UUID) -> IncidentRow:
    return actions.resolve_incident(caller=caller, incident_id=incident_id)


@blueprint.add_operation("POST", "/incidents/<uuid:incident_id>/reopen", response=Incident)
def reopen_incident(caller: Caller, incident_id: UUID) -> IncidentRow:
    return actions.reopen_incident(caller=caller, incident_id=incident_id)


@blueprint.add_operation(
    "PUT",
    "/incidents/<uuid:incident_id>/photo",
    response=Incident,
    max_file_bytes=photos.MAX_PHOTO_BYTES,
)
def upload_incident_photo(caller: Caller, incident_id: UUID, form: PhotoUpload) -> IncidentRow:
    return actions.attach_photo(caller=caller, incident_id=incident_id, content=form.photo)


@blueprint.add_operation("GET", "/incidents/<uuid:incident_id>/photo", media_type="image/jpeg")
def get_incident_photo(caller: Caller, incident_id: UUID) -> Response:
    incident, _ = load_authorized_row(caller, IncidentRow, incident_id)
    if incident.photo_key is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Incident {incident_id} has no photo")
    return Response(photos.read_photo(incident.photo_key), mimetype="image/jpeg")
