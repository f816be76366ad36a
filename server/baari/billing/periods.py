"""Accounting periods, in Indian Standard Time."""

from calendar import monthrange
from datetime import date, datetime, timedelta
from enum import StrEnum

from baari.core.clock import get_day_bounds, to_ist_date

FINANCIAL_YEAR_START_MONTH = 4

# The half-open interval [start, end).
Bounds = tuple[datetime, datetime]


class Period(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


def get_period_bounds(period: Period, ist_date: date) -> Bounds:
    """Return the bounds of the day, Monday-to-Sunday week or month that contains `ist_date`."""
    match period:
        case Period.DAY:
            first_date, day_count = ist_date, 1
        case Period.WEEK:
            first_date, day_count = ist_date - timedelta(days=ist_date.weekday()), 7
        case Period.MONTH:
            first_date = ist_date.replace(day=1)
            _, day_count = monthrange(ist_date.year, ist_date.month)
    start, _ = get_day_bounds(first_date)
    return start, start + timedelta(days=day_count)


def get_financial_year(instant: datetime) -> int:
    """Return the calendar year of the last 1 April on or before `instant`."""
    ist_date = to_ist_date(instant)
    return ist_date.year if ist_date.month >= FINANCIAL_YEAR_START_MONTH else ist_date.year - 1
