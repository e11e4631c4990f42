from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.availability.queries import BUSY_WINDOW_MARGIN
from kivam.availability.schemas import BlockRead, ConflictingAppointment, WorkingRange
from kivam.core.clock import combine_in_istanbul, get_istanbul_date
from kivam.core.people import PersonRead
from kivam.models import ACTIVE_STATUSES, Appointment, User


async def find_block_conflicts(
    session: AsyncSession, *, dietitian_id: UUID, block: BlockRead, now: datetime
) -> list[ConflictingAppointment]:
    rows = await find_active_appointments(
        session, col(Appointment.start) < block.end, dietitian_id=dietitian_id, ending_after=max(block.start, now)
    )
    return [build_conflict(appointment, client) for appointment, client in rows]


async def find_hours_conflicts(
    session: AsyncSession, *, dietitian_id: UUID, ranges: Sequence[WorkingRange], now: datetime
) -> list[ConflictingAppointment]:
    rows = await find_active_appointments(session, dietitian_id=dietitian_id, ending_after=now)
    return [build_conflict(appointment, client) for appointment, client in rows if not is_covered(appointment, ranges)]


async def find_active_appointments(
    session: AsyncSession, *conditions: ColumnElement[bool], dietitian_id: UUID, ending_after: datetime
) -> Sequence[tuple[Appointment, User]]:
    statement = (
        select(Appointment, User)
        .join(User, col(User.id) == Appointment.client_id)
        .where(
            Appointment.dietitian_id == dietitian_id,
            col(Appointment.status).in_(ACTIVE_STATUSES),
            Appointment.start > ending_after - BUSY_WINDOW_MARGIN,
            Appointment.end > ending_after,
            *conditions,
        )
        .order_by(col(Appointment.start))
    )
    return (await session.exec(statement)).all()


def is_covered(appointment: Appointment, ranges: Sequence[WorkingRange]) -> bool:
    """Adjacent ranges count as one."""
    day = get_istanbul_date(appointment.start)
    covered_until = appointment.start
    for start, end in sorted((entry.start, entry.end) for entry in ranges if entry.weekday == day.isoweekday()):
        if combine_in_istanbul(day, start) <= covered_until:
            covered_until = max(covered_until, combine_in_istanbul(day, end))
    return appointment.end <= covered_until


def build_conflict(appointment: Appointment, client: User) -> ConflictingAppointment:
    return ConflictingAppointment(
        id=appointment.id,
        start=appointment.start,
        end=appointment.end,
        client=PersonRead.model_validate(client),
    )
