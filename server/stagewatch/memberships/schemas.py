from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from stagewatch.api.schemas import Schema
from stagewatch.memberships.roles import Role


class MemberUpdate(Schema):
    """An omitted or null field is unchanged."""

    role: Role | None = None
    active: bool | None = None


class InviteCreate(Schema):
    role: Role
    expires_at: AwareDatetime = Field(description="In the future, and at most 366 days ahead.")


class InviteRedemption(Schema):
    code: Annotated[str, Field(max_length=64, description="Case, spaces and dashes are ignored.")]


class Member(Schema):
    user_id: UUID
    display_name: str | None
    email: str
    role: Role
    active: bool


class Invite(Schema):
    code: str
    event_id: UUID
    role: Role
    expires_at: datetime
    used_by: UUID | None
    revoked: bool
