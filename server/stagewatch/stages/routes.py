from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask import Response, request
from sqlalchemy import Row

from stagewatch.api.parsing import MEGABYTE
from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth.sessions import Caller
from stagewatch.memberships.access import require_membership
from stagewatch.memberships.roles import HQ_ONLY
from stagewatch.stages import schemas, service
from stagewatch.stages.access import load_stage
from stagewatch.stages.models import StageRow

MAX_GPX_BYTES = 20 * MEGABYTE

blueprint = ApiBlueprint("stages", __name__)


@blueprint.add_operation("GET", "/events/<uuid:event_id>/stages", response=list[schemas.Stage])
def list_stages(caller: Caller, event_id: UUID) -> Sequence[Row[Any]]:
    require_membership(caller, event_id)
    return service.list_stages(event_id)


@blueprint.add_operation(
    "POST", "/stages/preview", response=schemas.RoutePreview, max_file_bytes=MAX_GPX_BYTES
)
def preview_routes(caller: Caller, form: schemas.RoutePreviewUpload) -> schemas.RoutePreview:
    """Read the routes of a GPX file without storing anything."""
    require_membership(caller, form.event_id, HQ_ONLY)
    return schemas.RoutePreview.model_validate({"routes": service.read_routes(form.gpx)})


@blueprint.add_operation(
    "POST", "/stages", response=schemas.Stage, statuses=(201,), max_file_bytes=MAX_GPX_BYTES
)
def create_stage(caller: Caller, form: schemas.StageCreate) -> StageRow:
    require_membership(caller, form.event_id, HQ_ONLY)
    route_points = service.select_route(form)
    return service.create_stage(
        event_id=form.event_id, number=form.number, name=form.name, route_points=route_points
    )


@blueprint.add_operation("PATCH", "/stages/<uuid:stage_id>", response=schemas.Stage)
def update_stage(caller: Caller, stage_id: UUID, body: schemas.StageUpdate) -> StageRow:
    """Setting the status to closed also rejects the stage's active clearance request."""
    stage, _ = load_stage(caller, stage_id, HQ_ONLY, lock=True)
    service.update_stage(stage, body, user_id=caller.user_id)
    return stage


@blueprint.add_operation("DELETE", "/stages/<uuid:stage_id>", statuses=(204,))
def delete_stage(caller: Caller, stage_id: UUID) -> None:
    stage, _ = load_stage(caller, stage_id, HQ_ONLY, lock=True)
    service.delete_stage(stage)


@blueprint.add_operation("GET", "/stages/<uuid:stage_id>/route", response=schemas.StageRoute)
def get_stage_route(caller: Caller, stage_id: UUID) -> Response:
    """Supports If-None-Match. The ETag changes with routeVersion."""
    stage, _ = load_stage(caller, stage_id)
    if request.if_none_match.contains_weak(str(stage.route_version)):
        response = Response(status=HTTPStatus.NOT_MODIFIED)
    else:
        response = Response(
            service.load_route(stage).model_dump_json(), mimetype="application/json"
        )
    response.set_etag(str(stage.route_version), weak=True)
    response.headers["Cache-Control"] = "private, no-cache"
    return response


@blueprint.add_operation(
    "PUT", "/stages/<uuid:stage_id>/route", response=schemas.Stage, max_file_bytes=MAX_GPX_BYTES
)
def replace_stage_route(caller: Caller, stage_id: UUID, form: schemas.RouteUpload) -> StageRow:
    load_stage(caller, stage_id, HQ_ONLY)
    # Parsing can take seconds and reports wait for the stage lock, so it is taken afterwards.
    route_points = service.select_route(form)
    stage, _ = load_stage(caller, stage_id, HQ_ONLY, lock=True)
    service.replace_route(stage, route_points)
    return stage


@blueprint.add_operation(
    "POST", "/stages/<uuid:stage_id>/copy", response=schemas.Stage, statuses=(201,)
)
def copy_stage(caller: Caller, stage_id: UUID, body: schemas.StageCopy) -> StageRow:
    """Add another run: a new, closed stage with the same route."""
    stage, _ = load_stage(caller, stage_id, HQ_ONLY)
    return service.create_stage(
        event_id=stage.event_id, number=body.number, name=body.name, route_points=stage.route_points
    )
