from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stagewatch.database import Base, UuidPrimaryKey, Versioned
from stagewatch.memberships.roles import Role

CRITICAL_SEVERITY = 3


class IncidentType(StrEnum):
    CRASH = "crash"
    MEDICAL = "medical"
    BLOCKAGE = "blockage"
    DEBRIS = "debris"
    SPECTATOR = "spectator"
    OTHER = "other"


class IncidentStatus(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class IncidentAction(StrEnum):
    REPORTED = "reported"
    SEEN = "seen"
    ASSIGNED = "assigned"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"
    REOPENED = "reopened"
    PHOTO_ADDED = "photo_added"


class IncidentRow(UuidPrimaryKey, Versioned, Base):
    __tablename__ = "incidents"
    __table_args__ = (
        UniqueConstraint("reporter_id", "client_id"),
        Index(None, "reporter_id", "received_at"),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id"), index=True)
    client_id: Mapped[UUID]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    heading: Mapped[float | None]
    distance_from_start_m: Mapped[int | None]
    is_distance_typed: Mapped[bool]
    is_low_accuracy: Mapped[bool]
    is_off_route: Mapped[bool]
    severity: Mapped[int]
    type: Mapped[IncidentType]
    note: Mapped[str | None]
    car_number: Mapped[str | None]
    is_hazard: Mapped[bool]
    photo_key: Mapped[str | None]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reporter_role: Mapped[Role]
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]
    occurred_at: Mapped[datetime]
    status: Mapped[IncidentStatus] = mapped_column(default=IncidentStatus.OPEN)
    assigned_role: Mapped[Role | None]
    seen_at: Mapped[datetime | None]
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolved_at: Mapped[datetime | None]
    # True for an unresolved Critical incident that no override covers.
    is_clearance_blocking: Mapped[bool]


class IncidentHistoryRow(UuidPrimaryKey, Base):
    """Append-only."""

    __tablename__ = "incident_history"
    __table_args__ = (UniqueConstraint("incident_id", "incident_version"),)

    incident_id: Mapped[UUID] = mapped_column(ForeignKey("incidents.id"))
    # The version that the action produced. It orders the entries independently of any clock.
    incident_version: Mapped[int]
    action: Mapped[IncidentAction]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_role: Mapped[Role]
    assigned_role: Mapped[Role | None]
    occurred_at: Mapped[datetime]
