from datetime import timedelta

from hypothesis import given
from hypothesis import strategies as st

from baari.slots.intervals import Interval, find_first_gap, find_overlap, split_interval
from tests.support.factories import parse_ist

MIDNIGHT = parse_ist("00:00")

durations = st.integers(5, 60).map(lambda minutes: timedelta(minutes=minutes))
instants = st.integers(0, 300).map(lambda minutes: MIDNIGHT + timedelta(minutes=minutes))
intervals = st.builds(lambda start, length: Interval(start, start + length), instants, durations)
disjoint_intervals = (
    st.lists(instants, unique=True)
    .map(sorted)
    .map(lambda bounds: [Interval(*pair) for pair in zip(bounds[::2], bounds[1::2], strict=False)])
)


def list_overlaps(candidate, occupied):
    return [
        interval
        for interval in occupied
        if interval.starts_at < candidate.ends_at and candidate.starts_at < interval.ends_at
    ]


@given(intervals, durations)
def test_split_leaves_a_remainder_shorter_than_one_slot(window, duration):
    parts = split_interval(window, duration)

    remainder = window.ends_at - (parts[-1].ends_at if parts else window.starts_at)

    assert timedelta(0) <= remainder < duration


@given(intervals, disjoint_intervals)
def test_find_overlap_agrees_with_a_linear_search(candidate, occupied):
    assert find_overlap(candidate, occupied) == next(iter(list_overlaps(candidate, occupied)), None)


@given(instants, durations, disjoint_intervals)
def test_first_gap_overlaps_nothing(earliest_start, duration, occupied):
    assert list_overlaps(find_first_gap(earliest_start, duration, occupied), occupied) == []
