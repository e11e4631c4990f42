"""Slot arithmetic, without I/O. Every interval is half-open."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import date, datetime, time, timedelta
from typing import NamedTuple

from kivam.core.clock import combine_in_istanbul, get_istanbul_date

MIN_BOOKING_NOTICE = timedelta(hours=2)
BOOKING_HORIZON = timedelta(days=30)


class WorkingRange(NamedTuple):
    weekday: int
    """1 is Monday and 7 is Sunday."""
    start: time
    end: time


class Schedule(NamedTuple):
    slot_minutes: int
    buffer_minutes: int
    working_ranges: Sequence[tuple[int, time, time]]
    """Each has the fields of `WorkingRange`. Plain tuples are allowed because they parse several times faster."""
    busy_intervals: Sequence[tuple[datetime, datetime]] = ()


def generate_bookable_dates(now: datetime) -> Iterator[date]:
    today = get_istanbul_date(now)
    return (today + timedelta(days=offset) for offset in range(BOOKING_HORIZON.days + 1))


def generate_day_grid(schedule: Schedule, day: date) -> Iterator[datetime]:
    """Yield the slot starts of `day` in order, regardless of busy intervals and booking limits."""
    slot_length = timedelta(minutes=schedule.slot_minutes)
    step = slot_length + timedelta(minutes=schedule.buffer_minutes)
    weekday = day.isoweekday()
    day_ranges = [(start, end) for range_weekday, start, end in schedule.working_ranges if range_weekday == weekday]
    for range_start, range_end in sorted(day_ranges):
        start = combine_in_istanbul(day, range_start)
        last_start = combine_in_istanbul(day, range_end) - slot_length
        while start <= last_start:
            yield start
            start += step


def generate_candidate_slots(schedule: Schedule, dates: Iterable[date], now: datetime) -> Iterator[datetime]:
    """Yield the grid starts of `dates` that lie within the booking limits, both of which are inclusive."""
    earliest_start, latest_start = now + MIN_BOOKING_NOTICE, now + BOOKING_HORIZON
    for day in dates:
        yield from (start for start in generate_day_grid(schedule, day) if earliest_start <= start <= latest_start)


def filter_free_slots(schedule: Schedule, starts: Iterable[datetime]) -> Iterator[datetime]:
    """Drop the slots that overlap a busy interval or its buffer. `starts` must be in ascending order."""
    buffer = timedelta(minutes=schedule.buffer_minutes)
    buffered_length = timedelta(minutes=schedule.slot_minutes) + buffer
    intervals = iter(sorted(schedule.busy_intervals))
    busy_start, busy_end = next(intervals, (None, None))
    for start in starts:
        while busy_end is not None and busy_end + buffer <= start:
            busy_start, busy_end = next(intervals, (None, None))
        if busy_start is None or start + buffered_length <= busy_start:
            yield start


def generate_slots(schedule: Schedule, now: datetime) -> Iterator[datetime]:
    """Yield every bookable start in order. The iterator is lazy, so taking the first few is cheap."""
    return filter_free_slots(schedule, generate_candidate_slots(schedule, generate_bookable_dates(now), now))
