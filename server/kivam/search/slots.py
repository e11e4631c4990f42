from datetime import date, datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.availability.queries import build_schedule_parameters, parse_schedule
from kivam.availability.service import SCHEDULE_STATEMENT
from kivam.availability.slots import BOOKING_HORIZON, Schedule, generate_bookable_dates, generate_slots
from kivam.core.errors import NotFoundError
from kivam.models import ACTIVE_STATUSES, Appointment
from kivam.search.queries import IS_VISIBLE_TO_VIEWER
from kivam.search.schemas import SlotDay

VISIBLE_SCHEDULE_STATEMENT = SCHEDULE_STATEMENT.where(IS_VISIBLE_TO_VIEWER)


async def find_own_appointment_id(
    session: AsyncSession, *, appointment_id: UUID, dietitian_id: UUID, viewer_id: UUID
) -> UUID | None:
    statement = select(Appointment.id).where(
        Appointment.id == appointment_id,
        Appointment.dietitian_id == dietitian_id,
        or_(Appointment.client_id == viewer_id, Appointment.dietitian_id == viewer_id),
        col(Appointment.status).in_(ACTIVE_STATUSES),
    )
    return (await session.exec(statement)).first()


async def load_visible_schedule(
    session: AsyncSession, *, dietitian_id: UUID, viewer_id: UUID, ignored_appointment_id: UUID | None, now: datetime
) -> Schedule:
    own_appointment_id = ignored_appointment_id and await find_own_appointment_id(
        session, appointment_id=ignored_appointment_id, dietitian_id=dietitian_id, viewer_id=viewer_id
    )
    # An existing appointment can be moved after its dietitian has unpublished.
    statement = SCHEDULE_STATEMENT if own_appointment_id else VISIBLE_SCHEDULE_STATEMENT
    parameters = {
        "dietitian_id": dietitian_id,
        "viewer_id": viewer_id,
        **build_schedule_parameters(now, now + BOOKING_HORIZON, own_appointment_id),
    }
    schedule_json = (await session.exec(statement, params=parameters)).first()
    if schedule_json is None:
        raise NotFoundError("dietitian", dietitian_id)
    return parse_schedule(schedule_json)


def list_slot_days(schedule: Schedule, now: datetime) -> list[SlotDay]:
    slots_by_date: dict[date, list[datetime]] = {day: [] for day in generate_bookable_dates(now)}
    for start in generate_slots(schedule, now):
        slots_by_date[start.date()].append(start)
    return [SlotDay(date=day, slots=slots) for day, slots in slots_by_date.items()]
