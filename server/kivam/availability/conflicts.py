from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.availability.queries import BUSY_WINDOW_MARGIN
from kivam.availability.schemas import BlockRead, ConflictingAppointment, WorkingRange
from kivam.core.clock import combine_in_istanbul, get_istanbul_date
from kivam.core.people import PersonRead
from kivam.models import ACTIVE_STATUSES, Appointment, User


class BookedTime(NamedTuple):
    id: UUID
    start: datetime
    end: datetime
    client_id: UUID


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
    return await build_conflicts(session, [booked for booked in booked_times if not is_covered(booked, ranges)])


async def find_booked_times(
    session: AsyncSession, *conditions: ColumnElement[bool], dietitian_id: UUID, ending_after: datetime
) -> list[BookedTime]:
    statement = (
        select(Appointment.id, Appointment.start, Appointment.end, Appointment.client_id)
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


def is_covered(appointment: BookedTime, ranges: Sequence[WorkingRange]) -> bool:
    """Adjacent ranges count as one."""
    day = get_istanbul_date(appointment.start)
    covered_until = appointment.start
    for start, end in sorted((entry.start, entry.end) for entry in ranges if entry.weekday == day.isoweekday()):
        if combine_in_istanbul(day, start) <= covered_until:
            covered_until = max(covered_until, combine_in_istanbul(day, end))
    return appointment.end <= covered_until


async def build_conflicts(session: AsyncSession, booked_times: Sequence[BookedTime]) -> list[ConflictingAppointment]:
    if not booked_times:
        return []
    clients = await session.exec(select(User).where(col(User.id).in_({booked.client_id for booked in booked_times})))
    clients_by_id = {client.id: PersonRead.model_validate(client) for client in clients}
    return [
        ConflictingAppointment(id=booked.id, start=booked.start, end=booked.end, client=clients_by_id[booked.client_id])
        for booked in booked_times
    ]
