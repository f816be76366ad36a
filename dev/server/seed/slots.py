"""Regular hours from six weeks ago to three weeks ahead, and a session around the present."""

from calendar import SUNDAY
from collections.abc import Iterator
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from baari.core.clock import get_day_bounds, get_now, get_today
from baari.core.database import db
from baari.slots.models import Slot
from dev.server.seed.clinic import MENON_ID, RAO_ID, SHAIKH_ID

HISTORY_DAY_COUNT = 42
FUTURE_DAY_COUNT = 21
SLOT_DURATION = timedelta(minutes=15)
CURRENT_SESSION_RADIUS = timedelta(hours=2, minutes=30)

# Half-open ranges of IST hours. On Sunday only the first applies.
SESSION_HOURS = {
    RAO_ID: (range(9, 13), range(17, 20)),
    MENON_ID: (range(10, 13), range(18, 20)),
    SHAIKH_ID: (range(9, 12), range(17, 19)),
}


def generate_slot_starts(doctor_id: UUID, day: date) -> Iterator[datetime]:
    sessions = SESSION_HOURS[doctor_id][: 1 if day.weekday() == SUNDAY else None]
    now, is_today = get_now(), day == get_today()
    starts_at, day_end = get_day_bounds(day)
    while starts_at < day_end:
        is_current = is_today and abs(starts_at - now) <= CURRENT_SESSION_RADIUS
        if is_current or any(starts_at.hour in hours for hours in sessions):
            yield starts_at
        starts_at += SLOT_DURATION


def publish_slots() -> None:
    rows = [
        {"doctor_id": doctor_id, "starts_at": starts_at, "ends_at": starts_at + SLOT_DURATION}
        for doctor_id in SESSION_HOURS
        for offset in range(-HISTORY_DAY_COUNT, FUTURE_DAY_COUNT + 1)
        for starts_at in generate_slot_starts(doctor_id, get_today() + timedelta(days=offset))
    ]
    db.session.execute(insert(Slot).on_conflict_do_nothing(), rows)
