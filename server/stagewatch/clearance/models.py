from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from stagewatch.database import Base, UuidPrimaryKey, Versioned


class ClearanceState(StrEnum):
    REQUESTED = "requested"
    APPROVED = "approved"
    REJECTED = "rejected"
    RELEASED = "released"


class RejectionReason(StrEnum):
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    STAGE_CLOSED = "stage_closed"


class ClearanceRequestRow(UuidPrimaryKey, Versioned, Base):
    __tablename__ = "clearance_requests"
    __table_args__ = (
        Index(
            "uq_clearance_requests_active_stage_id",
            "stage_id",
            unique=True,
            postgresql_where=text("state IN ('requested', 'approved')"),
        ),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id"), index=True)
    state: Mapped[ClearanceState] = mapped_column(default=ClearanceState.REQUESTED)
    note: Mapped[str | None]
    decision_note: Mapped[str | None]
    requested_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    requested_at: Mapped[datetime]
    approved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    approved_at: Mapped[datetime | None]
    rejected_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    rejected_at: Mapped[datetime | None]
    rejection_reason: Mapped[RejectionReason | None]
    released_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    released_at: Mapped[datetime | None]


class ClearanceOverrideRow(UuidPrimaryKey, Base):
    __tablename__ = "clearance_overrides"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id"), index=True)
    reason: Mapped[str]
    incident_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
