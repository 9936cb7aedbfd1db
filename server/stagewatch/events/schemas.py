from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from stagewatch.api.schemas import Name, Schema
from stagewatch.events.timezones import validate_timezone_name
from stagewatch.memberships.roles import Role

TimezoneName = Annotated[str, Field(max_length=64), AfterValidator(validate_timezone_name)]
AlertRadiusM = Annotated[int, Field(ge=50, le=2000)]


class EventCreate(Schema):
    name: Name
    start_date: date
    end_date: date
    timezone: TimezoneName
    alert_radius_m: AlertRadiusM = 300


class EventUpdate(Schema):
    """An omitted or null field is unchanged."""

    name: Name | None = None
    start_date: date | None = None
    end_date: date | None = None
    timezone: TimezoneName | None = None
    alert_radius_m: AlertRadiusM | None = None


class Event(Schema):
    id: UUID
    name: str
    start_date: date
    end_date: date
    timezone: str
    alert_radius_m: int
    version: int


class MemberEvent(Event):
    role: Role
    stage_count: int
