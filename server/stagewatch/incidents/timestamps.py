"""Server times derived from a device clock that may be wrong."""

from datetime import UTC, datetime, timedelta

# A longer interval between tap and upload means that the device clock was set in between.
MAX_UPLOAD_DELAY = timedelta(days=30)

MIN_DEVICE_TIME = datetime(1000, 1, 1, tzinfo=UTC)
MAX_DEVICE_TIME = datetime(9999, 1, 1, tzinfo=UTC)


def derive_occurred_at(
    *, created_at: datetime, sent_at: datetime | None, received_at: datetime
) -> datetime:
    """Subtract the time that the report spent on the device, so that a clock offset cancels."""
    if sent_at is None:
        return received_at
    delay = sent_at - created_at
    return received_at - delay if timedelta(0) < delay <= MAX_UPLOAD_DELAY else received_at


def clamp_device_time(time: datetime) -> datetime:
    """Return `time` in UTC, inside the range that both Python and PostgreSQL represent."""
    return min(max(time, MIN_DEVICE_TIME), MAX_DEVICE_TIME).astimezone(UTC)
