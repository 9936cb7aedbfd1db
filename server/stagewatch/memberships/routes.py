from uuid import UUID

from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth.sessions import Caller
from stagewatch.events.schemas import MemberEvent
from stagewatch.memberships import schemas

blueprint = ApiBlueprint("memberships", __name__)


@blueprint.add_operation("GET", "/events/<uuid:event_id>/members", response=list[schemas.Member])
def list_members(caller: Caller, event_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "PATCH", "/events/<uuid:event_id>/members/<uuid:user_id>", response=schemas.Member
)
def update_member(
    caller: Caller, event_id: UUID, user_id: UUID, body: schemas.MemberUpdate
) -> None:
    raise NotImplementedError


@blueprint.add_operation("GET", "/events/<uuid:event_id>/invites", response=list[schemas.Invite])
def list_invites(caller: Caller, event_id: UUID) -> None:
    raise NotImplementedError


@blueprint.add_operation(
    "POST", "/events/<uuid:event_id>/invites", response=schemas.Invite, statuses=(201,)
)
def create_invite(caller: Caller, event_id: UUID, body: schemas.InviteCreate) -> None:
    raise NotImplementedError


@blueprint.add_operation("DELETE", "/invites/<code>", statuses=(204,))
def revoke_invite(caller: Caller, code: str) -> None:
    raise NotImplementedError


@blueprint.add_operation("POST", "/invites/redeem", response=MemberEvent)
def redeem_invite(caller: Caller, body: schemas.InviteRedemption) -> None:
    raise NotImplementedError
