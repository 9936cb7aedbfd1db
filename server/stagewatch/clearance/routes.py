from collections.abc import Mapping
from http import HTTPStatus
from uuid import UUID

from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth.sessions import Caller
from stagewatch.clearance import schemas, service
from stagewatch.clearance.models import ClearanceOverrideRow, ClearanceRequestRow
from stagewatch.database import db
from stagewatch.memberships.access import load_authorized_row, require_membership
from stagewatch.memberships.roles import Role
from stagewatch.stages.access import load_stage, lock_stage
from stagewatch.stages.models import StageRow

blueprint = ApiBlueprint("clearance", __name__)


@blueprint.add_operation("GET", "/events/<uuid:event_id>/clearance", response=schemas.Clearance)
def get_clearance(caller: Caller, event_id: UUID) -> Mapping[str, object]:
    require_membership(caller, event_id)
    return service.get_clearance(event_id)


@blueprint.add_operation(
    "POST", "/clearance", response=schemas.ClearanceRequest, statuses=(201, 200)
)
def request_clearance(
    caller: Caller, body: schemas.ClearanceRequestCreate
) -> tuple[ClearanceRequestRow, HTTPStatus]:
    """Returns 200 and the stage's active request if it already has one."""
    stage, _ = load_stage(caller, body.stage_id, {Role.RACB}, lock=True)
    if request := service.find_active_request(stage):
        return request, HTTPStatus.OK
    return service.create_request(stage, user_id=caller.user_id, note=body.note), HTTPStatus.CREATED


@blueprint.add_operation(
    "POST", "/clearance/<uuid:request_id>/decide", response=schemas.ClearanceRequest
)
def decide_clearance(
    caller: Caller, request_id: UUID, body: schemas.ClearanceDecision
) -> ClearanceRequestRow:
    """Rejecting an approved request withdraws the approval."""
    stage, request = _lock_request(caller, request_id, Role.HQ)
    if body.approved:
        service.approve_request(stage, request, user_id=caller.user_id, note=body.note)
    else:
        service.reject_request(request, user_id=caller.user_id, note=body.note)
    return request


@blueprint.add_operation(
    "POST", "/clearance/<uuid:request_id>/ack", response=schemas.ClearanceRequest
)
def acknowledge_release(caller: Caller, request_id: UUID) -> ClearanceRequestRow:
    """The only operation that sets a stage's status to cleared."""
    stage, request = _lock_request(caller, request_id, Role.ZERO)
    service.acknowledge_release(stage, request, user_id=caller.user_id)
    return request


@blueprint.add_operation(
    "POST",
    "/stages/<uuid:stage_id>/clearance-override",
    response=schemas.ClearanceOverride,
    statuses=(201, 200),
)
def override_clearance_block(
    caller: Caller, stage_id: UUID, body: schemas.ClearanceOverrideCreate
) -> tuple[ClearanceOverrideRow, HTTPStatus]:
    """Covers the incidents that block the stage now, not one filed or reopened later."""
    stage, _ = load_stage(caller, stage_id, {Role.HQ}, lock=True)
    if not stage.blocking_incident_count:
        return service.get_repeated_override(stage, body.reason), HTTPStatus.OK
    return service.create_override(stage, body, user_id=caller.user_id), HTTPStatus.CREATED


def _lock_request(
    caller: Caller, request_id: UUID, role: Role
) -> tuple[StageRow, ClearanceRequestRow]:
    request, _ = load_authorized_row(caller, ClearanceRequestRow, request_id, {role})
    stage = lock_stage(request.stage_id)
    db.session.refresh(request)
    return stage, request
