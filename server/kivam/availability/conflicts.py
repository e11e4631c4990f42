from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, time
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.availability.queries import BUSY_WINDOW_MARGIN
from kivam.availability.schemas import BlockRead, ConflictingAppointment, WorkingRange
from kivam.core.clock import ISTANBUL
from kivam.core.people import PersonRead
from kivam.models import ACTIVE_STATUSES, Appointment, User

RangesByWeekday = defaultdict[int, list[tuple[time, time]]]


class BookedTime(NamedTuple):
    id: UUID
    start: datetime
    end: datetime


async def find_block_conflicts(
    session: AsyncSession, *, dietitian_id: UUID, block: BlockRead, now: datetime
) -> list[ConflictingAppointment]:
    booked_times = await find_booked_times(
        session, col(Appointment.start) < block.end, dietitian_id=dietitian_id, ending_after=max(block.start, now)
    )
    return await build_conflicts(session, booked_times)


async def find_hours_conflicts(
    session: AsyncSession, *, dietitian_id: UUID, ranges: Sequence[WorkingRange], now: datetime
) -> list[ConflictingAppointment]:
    booked_times = await find_booked_times(session, dietitian_id=dietitian_id, ending_after=now)
    open_ranges = merge_adjacent_ranges(ranges)
    return await build_conflicts(session, [booked for booked in booked_times if not is_covered(booked, open_ranges)])


async def find_booked_times(
    session: AsyncSession, *conditions: ColumnElement[bool], dietitian_id: UUID, ending_after: datetime
) -> list[BookedTime]:
    statement = (
        select(Appointment.id, Appointment.start, Appointment.end)
        .where(
            Appointment.dietitian_id == dietitian_id,
            col(Appointment.status).in_(ACTIVE_STATUSES),
            Appointment.start > ending_after - BUSY_WINDOW_MARGIN,
            Appointment.end > ending_after,
            *conditions,
        )
        .order_by(col(Appointment.start))
    )
    return [BookedTime(*row) for row in await session.exec(statement)]


def merge_adjacent_ranges(ranges: Sequence[WorkingRange]) -> RangesByWeekday:
    """`ranges` must not overlap."""
    merged_ranges: RangesByWeekday = defaultdict(list)
    for entry in sorted(ranges, key=lambda entry: entry.start):
        day_ranges = merged_ranges[entry.weekday]
        is_adjacent = day_ranges and day_ranges[-1][1] == entry.start
        day_ranges.append((day_ranges.pop()[0] if is_adjacent else entry.start, entry.end))
    return merged_ranges


def is_covered(booked: BookedTime, open_ranges: RangesByWeekday) -> bool:
    """An appointment never crosses midnight, because no working range does."""
    start, end = booked.start.astimezone(ISTANBUL), booked.end.astimezone(ISTANBUL)
    return any(opens <= start.time() and end.time() <= closes for opens, closes in open_ranges[start.isoweekday()])


async def build_conflicts(session: AsyncSession, booked_times: Sequence[BookedTime]) -> list[ConflictingAppointment]:
    if not booked_times:
        return []
    rows = await session.exec(
        select(Appointment.id, User)
        .join(User, col(User.id) == Appointment.client_id)
        .where(col(Appointment.id).in_([booked.id for booked in booked_times]))
    )
    clients = {appointment_id: PersonRead.model_validate(client) for appointment_id, client in rows}
    return [
        ConflictingAppointment(id=booked.id, start=booked.start, end=booked.end, client=clients[booked.id])
        for booked in booked_times
    ]
