"""Arithmetic on half-open time intervals."""

from bisect import bisect_right
from collections.abc import Sequence
from datetime import datetime, timedelta
from operator import attrgetter
from typing import NamedTuple

from baari.core.clock import IST
from baari.slots.schemas import BulkSlotRequest


class Interval(NamedTuple):
    starts_at: datetime
    ends_at: datetime


def list_windows(request: BulkSlotRequest) -> list[Interval]:
    """Return the interval from `start_time` to `end_time` on each selected date."""
    day_count = (request.end_date - request.start_date).days + 1
    dates = (request.start_date + timedelta(days=offset) for offset in range(day_count))
    return [
        Interval(
            datetime.combine(date, request.start_time, IST),
            datetime.combine(date, request.end_time, IST),
        )
        for date in dates
        if date.isoweekday() in request.weekdays
    ]


def split_interval(window: Interval, duration: timedelta) -> list[Interval]:
    """Divide `window` from its start, dropping a remainder shorter than `duration`."""
    return [
        Interval(window.starts_at + index * duration, window.starts_at + (index + 1) * duration)
        for index in range((window.ends_at - window.starts_at) // duration)
    ]


def find_overlap(candidate: Interval, occupied: Sequence[Interval]) -> Interval | None:
    """Return the first interval that overlaps `candidate`. `occupied` is sorted and disjoint."""
    index = bisect_right(occupied, candidate.starts_at, key=attrgetter("ends_at"))
    if index < len(occupied) and occupied[index].starts_at < candidate.ends_at:
        return occupied[index]
    return None


def find_first_gap(
    earliest_start: datetime, duration: timedelta, occupied: Sequence[Interval]
) -> Interval:
    """Return the earliest interval of `duration` that overlaps nothing in `occupied`."""
    candidate = Interval(earliest_start, earliest_start + duration)
    while overlap := find_overlap(candidate, occupied):
        candidate = Interval(overlap.ends_at, overlap.ends_at + duration)
    return candidate
