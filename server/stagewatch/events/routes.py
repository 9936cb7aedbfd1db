from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth.sessions import Caller
from stagewatch.events import service
from stagewatch.events.schemas import EventCreate, EventUpdate, MemberEvent
from stagewatch.events.timezones import list_timezone_names
from stagewatch.memberships.access import require_membership
from stagewatch.memberships.roles import HQ_ONLY

blueprint = ApiBlueprint("events", __name__)


@blueprint.add_operation("GET", "/events", response=list[MemberEvent])
def list_events(caller: Caller) -> Sequence[Row[Any]]:
    return service.list_member_events(user_id=caller.user_id)


@blueprint.add_operation("POST", "/events", response=MemberEvent, statuses=(201,))
def create_event(caller: Caller, body: EventCreate) -> Row[Any]:
    event = service.create_event(user_id=caller.user_id, fields=body)
    return service.get_member_event(user_id=caller.user_id, event_id=event.id)


@blueprint.add_operation("PATCH", "/events/<uuid:event_id>", response=MemberEvent)
def update_event(caller: Caller, event_id: UUID, body: EventUpdate) -> Row[Any]:
    require_membership(caller, event_id, HQ_ONLY)
    service.update_event(event_id=event_id, changes=body)
    return service.get_member_event(user_id=caller.user_id, event_id=event_id)


@blueprint.add_operation("GET", "/timezones", response=list[str])
def list_timezones(caller: Caller) -> list[str]:
    return list_timezone_names()
