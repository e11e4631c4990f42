from datetime import date, datetime, timedelta

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.appointments.queries import BASE_STATEMENTS, find_appointments
from kivam.appointments.schemas import AppointmentRead
from kivam.availability.schemas import BlockRead, WorkingRange
from kivam.availability.working_hours import load_weekly_hours
from kivam.core.clock import combine_in_istanbul
from kivam.core.schemas import ApiModel
from kivam.models import CALENDAR_STATUSES, Appointment, Block, Role, User

APPOINTMENTS_STATEMENT = (
    BASE_STATEMENTS[Role.DIETITIAN]
    .where(
        col(Appointment.start) >= bindparam("range_start"),
        col(Appointment.start) < bindparam("range_end"),
        col(Appointment.status).in_(CALENDAR_STATUSES),
    )
    .order_by(col(Appointment.start))
)
BLOCKS_STATEMENT = (
    select(Block)
    .where(
        Block.dietitian_id == bindparam("dietitian_id"),
        Block.end > bindparam("range_start"),
        Block.start < bindparam("range_end"),
    )
    .order_by(col(Block.start))
)


class CalendarWeekRead(ApiModel):
    appointments: list[AppointmentRead]
    """Without declined and cancelled ones, whose slots are free again."""
    blocks: list[BlockRead]
    working_ranges: list[WorkingRange]


async def read_calendar_week(
    session: AsyncSession, *, dietitian: User, week_start: date, now: datetime
) -> CalendarWeekRead:
    range_start = combine_in_istanbul(week_start)
    bounds = {"range_start": range_start, "range_end": range_start + timedelta(weeks=1)}
    blocks = await session.exec(BLOCKS_STATEMENT, params={"dietitian_id": dietitian.id, **bounds})
    return CalendarWeekRead(
        blocks=[BlockRead.model_validate(block) for block in blocks],
        appointments=await find_appointments(session, APPOINTMENTS_STATEMENT, viewer=dietitian, now=now, **bounds),
        working_ranges=(await load_weekly_hours(session, dietitian_id=dietitian.id)).ranges,
    )
