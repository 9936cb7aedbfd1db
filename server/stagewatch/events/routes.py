from uuid import UUID

from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth.sessions import Caller
from stagewatch.events import schemas

blueprint = ApiBlueprint("events", __name__)


@blueprint.add_operation("GET", "/events", response=list[schemas.MemberEvent])
def list_events(caller: Caller) -> None:
    raise NotImplementedError


@blueprint.add_operation("POST", "/events", response=schemas.MemberEvent, statuses=(201,))
def create_event(caller: Caller, body: schemas.EventCreate) -> None:
    raise NotImplementedError


@blueprint.add_operation("PATCH", "/events/<uuid:event_id>", response=schemas.MemberEvent)
def update_event(caller: Caller, event_id: UUID, body: schemas.EventUpdate) -> None:
    raise NotImplementedError


@blueprint.add_operation("GET", "/timezones", response=list[str])
def list_timezones(caller: Caller) -> None:
    raise NotImplementedError
