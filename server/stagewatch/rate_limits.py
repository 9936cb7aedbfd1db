"""Fixed-window counters in PostgreSQL, shared by all server processes."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from flask import request
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from stagewatch.database import Base, db
from stagewatch.errors import ApiError, ErrorCode

WINDOW = timedelta(minutes=15)


class RateLimitCounterRow(Base):
    __tablename__ = "rate_limit_counters"

    name: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int

    def lock_counter(self, subject: str) -> RateLimitCounterRow:
        """Lock and return the counter of `subject`; raise `rate_limited` if it is at the limit."""
        now = datetime.now(UTC)
        counter = db.session.scalars(
            insert(RateLimitCounterRow)
            .values(name=self.name, subject=subject, count=0, expires_at=now)
            .on_conflict_do_update(index_elements=["name", "subject"], set_={"name": self.name})
            .returning(RateLimitCounterRow)
        ).one()
        if counter.expires_at <= now:
            counter.count = 0
            counter.expires_at = now + WINDOW
        if counter.count >= self.max_count:
            message = f"Limit {self.name} of {self.max_count} per {WINDOW} reached"
            raise ApiError(ErrorCode.RATE_LIMITED, message)
        return counter

    def reset_counter(self, subject: str) -> None:
        db.session.execute(delete(RateLimitCounterRow).filter_by(name=self.name, subject=subject))

    def decrement_counter(self, subject: str) -> None:
        db.session.execute(
            update(RateLimitCounterRow)
            .filter_by(name=self.name, subject=subject)
            .values(count=RateLimitCounterRow.count - 1)
        )


def get_client_address() -> str:
    """Return the peer's address, or the one that a trusted proxy forwarded."""
    return request.remote_addr or "unknown"
