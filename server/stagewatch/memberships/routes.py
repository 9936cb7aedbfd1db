from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth.sessions import Caller
from stagewatch.events.schemas import MemberEvent
from stagewatch.events.service import get_member_event
from stagewatch.memberships import invites, service
from stagewatch.memberships.access import require_membership
from stagewatch.memberships.models import InviteRow
from stagewatch.memberships.roles import HQ_ONLY
from stagewatch.memberships.schemas import (
    Invite,
    InviteCreate,
    InviteRedemption,
    Member,
    MemberUpdate,
)
from stagewatch.rate_limits import get_client_address

blueprint = ApiBlueprint("memberships", __name__)


@blueprint.add_operation("GET", "/events/<uuid:event_id>/members", response=list[Member])
def list_members(caller: Caller, event_id: UUID) -> Sequence[Row[Any]]:
    require_membership(caller, event_id, HQ_ONLY)
    return service.list_members(event_id=event_id)


@blueprint.add_operation("PATCH", "/events/<uuid:event_id>/members/<uuid:user_id>", response=Member)
def update_member(caller: Caller, event_id: UUID, user_id: UUID, body: MemberUpdate) -> Row[Any]:
    service.update_member(caller=caller, event_id=event_id, user_id=user_id, changes=body)
    return service.get_member(event_id=event_id, user_id=user_id)


@blueprint.add_operation("GET", "/events/<uuid:event_id>/invites", response=list[Invite])
def list_invites(caller: Caller, event_id: UUID) -> Sequence[InviteRow]:
    require_membership(caller, event_id, HQ_ONLY)
    return invites.list_invites(event_id=event_id)


@blueprint.add_operation(
    "POST", "/events/<uuid:event_id>/invites", response=Invite, statuses=(201,)
)
def create_invite(caller: Caller, event_id: UUID, body: InviteCreate) -> InviteRow:
    require_membership(caller, event_id, HQ_ONLY)
    return invites.create_invite(event_id=event_id, role=body.role, expires_at=body.expires_at)


@blueprint.add_operation("DELETE", "/invites/<code>", statuses=(204,))
def revoke_invite(caller: Caller, code: str) -> None:
    invites.revoke_invite(user_id=caller.user_id, code=code)


@blueprint.add_operation("POST", "/invites/redeem", response=MemberEvent)
def redeem_invite(caller: Caller, body: InviteRedemption) -> Row[Any]:
    membership = invites.redeem_invite(
        user_id=caller.user_id, code=body.code, client_address=get_client_address()
    )
    return get_member_event(user_id=caller.user_id, event_id=membership.event_id)
