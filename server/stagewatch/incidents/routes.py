from uuid import UUID

from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth.sessions import Caller
from stagewatch.incidents import schemas

blueprint = ApiBlueprint("incidents", __name__)


@blueprint.add_operation(
    "GET", "/events/<uuid:event_id>/incidents", response=list[schemas.Incident]
)
def list_event_incidents(caller: Caller, event_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "GET", "/stages/<uuid:stage_id>/incidents", response=list[schemas.Incident]
)
def list_stage_incidents(caller: Caller, stage_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation("POST", "/incidents", response=schemas.Incident, statuses=(201, 200))
def create_incident(caller: Caller, body: schemas.IncidentCreate) -> None:
    raise NotImplementedError


@blueprint.add_operation("GET", "/incidents/<uuid:incident_id>", response=schemas.IncidentDetail)
def get_incident(caller: Caller, incident_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "POST", "/incidents/<uuid:incident_id>/mark-seen", response=schemas.Incident
)
def mark_incident_seen(caller: Caller, incident_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation("POST", "/incidents/<uuid:incident_id>/ack", response=schemas.Incident)
def acknowledge_incident(caller: Caller, incident_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation("POST", "/incidents/<uuid:incident_id>/assign", response=schemas.Incident)
def assign_incident(caller: Caller, incident_id: UUID, body: schemas.IncidentAssignment) -> None:
    raise NotImplementedError


@blueprint.add_operation("POST", "/incidents/<uuid:incident_id>/resolve", response=schemas.Incident)
def resolve_incident(caller: Caller, incident_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation("POST", "/incidents/<uuid:incident_id>/reopen", response=schemas.Incident)
def reopen_incident(caller: Caller, incident_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation("PUT", "/incidents/<uuid:incident_id>/photo", response=schemas.Incident)
def upload_incident_photo(caller: Caller, incident_id: UUID, form: schemas.PhotoUpload) -> None:
    raise NotImplementedError


@blueprint.add_operation("GET", "/incidents/<uuid:incident_id>/photo", media_type="image/jpeg")
def get_incident_photo(caller: Caller, incident_id: UUID) -> None:
    raise NotImplementedError
