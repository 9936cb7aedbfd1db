from uuid import UUID

from stagewatch.api.parsing import MEGABYTE
from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth.sessions import Caller
from stagewatch.stages import schemas

MAX_GPX_BYTES = 20 * MEGABYTE

blueprint = ApiBlueprint("stages", __name__)


@blueprint.add_operation("GET", "/events/<uuid:event_id>/stages", response=list[schemas.Stage])
def list_stages(caller: Caller, event_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "POST", "/stages/preview", response=schemas.RoutePreview, max_file_bytes=MAX_GPX_BYTES
)
def preview_routes(caller: Caller, form: schemas.RoutePreviewUpload) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "POST", "/stages", response=schemas.Stage, statuses=(201,), max_file_bytes=MAX_GPX_BYTES
)
def create_stage(caller: Caller, form: schemas.StageCreate) -> None:
    raise NotImplementedError


@blueprint.add_operation("PATCH", "/stages/<uuid:stage_id>", response=schemas.Stage)
def update_stage(caller: Caller, stage_id: UUID, body: schemas.StageUpdate) -> None:
    raise NotImplementedError


@blueprint.add_operation("DELETE", "/stages/<uuid:stage_id>", statuses=(204,))
def delete_stage(caller: Caller, stage_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation("GET", "/stages/<uuid:stage_id>/route", response=schemas.StageRoute)
def get_stage_route(caller: Caller, stage_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "PUT", "/stages/<uuid:stage_id>/route", response=schemas.Stage, max_file_bytes=MAX_GPX_BYTES
)
def replace_stage_route(caller: Caller, stage_id: UUID, form: schemas.RouteUpload) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "POST", "/stages/<uuid:stage_id>/copy", response=schemas.Stage, statuses=(201,)
)
def copy_stage(caller: Caller, stage_id: UUID, body: schemas.StageCopy) -> None:
    raise NotImplementedError
