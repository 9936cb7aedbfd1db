from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stagewatch.database import Base, UuidPrimaryKey, Versioned


class EventRow(UuidPrimaryKey, Versioned, Base):
    __tablename__ = "events"

    name: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
    timezone: Mapped[str]
    alert_radius_m: Mapped[int]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
