from uuid import UUID

from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth.sessions import Caller
from stagewatch.clearance import schemas

blueprint = ApiBlueprint("clearance", __name__)


@blueprint.add_operation("GET", "/events/<uuid:event_id>/clearance", response=schemas.Clearance)
def get_clearance(caller: Caller, event_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "POST", "/clearance", response=schemas.ClearanceRequest, statuses=(201, 200)
)
def request_clearance(caller: Caller, body: schemas.ClearanceRequestCreate) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "POST", "/clearance/<uuid:request_id>/decide", response=schemas.ClearanceRequest
)
def decide_clearance(caller: Caller, request_id: UUID, body: schemas.ClearanceDecision) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "POST", "/clearance/<uuid:request_id>/ack", response=schemas.ClearanceRequest
)
def acknowledge_release(caller: Caller, request_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "POST",
    "/stages/<uuid:stage_id>/clearance-override",
    response=schemas.ClearanceOverride,
    statuses=(201, 200),
)
def override_clearance_block(
    caller: Caller, stage_id: UUID, body: schemas.ClearanceOverrideCreate
) -> None:
    raise NotImplementedError
