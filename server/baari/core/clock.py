"""The only source of the current time, and conversions to Indian Standard Time."""

from datetime import UTC, date, datetime, time, timedelta, timezone

# India has one fixed offset and no daylight saving time.
IST = timezone(timedelta(hours=5, minutes=30), "IST")


def get_now() -> datetime:
    return datetime.now(UTC)


def to_ist_date(instant: datetime) -> date:
    return instant.astimezone(IST).date()


def get_today() -> date:
    return to_ist_date(get_now())


def get_day_bounds(ist_date: date) -> tuple[datetime, datetime]:
    """Return the half-open interval [start, end) of `ist_date`."""
    start = datetime.combine(ist_date, time.min, IST)
    return start, start + timedelta(days=1)
