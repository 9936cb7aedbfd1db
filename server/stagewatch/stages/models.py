from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, exists, or_, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from stagewatch.clearance.models import ClearanceOverrideRow, ClearanceRequestRow
from stagewatch.database import Base, UuidPrimaryKey, Versioned
from stagewatch.incidents.models import IncidentRow
from stagewatch.stages.geometry import RoutePoint

STAGE_NUMBER_INDEX = "uq_stages_event_id_number"


class StageStatus(StrEnum):
    CLOSED = "closed"
    LIVE = "live"
    CLEARED = "cleared"


class StageRow(UuidPrimaryKey, Versioned, Base):
    __tablename__ = "stages"
    __table_args__ = (
        Index(
            STAGE_NUMBER_INDEX,
            "event_id",
            "number",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    number: Mapped[int]
    name: Mapped[str]
    length_m: Mapped[int]
    route_points: Mapped[list[RoutePoint]] = mapped_column(JSONB, deferred=True)
    route_version: Mapped[int] = mapped_column(default=1)
    status: Mapped[StageStatus] = mapped_column(default=StageStatus.CLOSED)
    blocking_incident_count: Mapped[int] = mapped_column(default=0)
    deleted_at: Mapped[datetime | None]

    @declared_attr
    @classmethod
    def has_history(cls) -> Mapped[bool]:
        return column_property(
            or_(
                exists().where(IncidentRow.stage_id == cls.id),
                exists().where(ClearanceRequestRow.stage_id == cls.id),
                exists().where(ClearanceOverrideRow.stage_id == cls.id),
            )
        )
