from datetime import datetime, timedelta

from sqlalchemy import and_, bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.appointments.queries import BASE_STATEMENTS, find_appointments
from kivam.core.clock import combine_in_istanbul, get_istanbul_date
from kivam.core.months import format_month
from kivam.ledger.totals import compute_month_totals
from kivam.models import ACTIVE_STATUSES, CALENDAR_STATUSES, Appointment, AppointmentStatus, Role, User
from kivam.reports.schemas import DashboardRead

AWAITING_OUTCOME_LIMIT = 3

IS_CONFIRMED = col(Appointment.status) == AppointmentStatus.CONFIRMED
HAS_ENDED = col(Appointment.end) <= bindparam("current_time")
IS_OPEN_REQUEST = and_(
    col(Appointment.status) == AppointmentStatus.PENDING,
    col(Appointment.response_deadline) >= bindparam("current_time"),
)

EARLIEST_FIRST = BASE_STATEMENTS[Role.DIETITIAN].order_by(col(Appointment.start))
TODAY_STATEMENT = EARLIEST_FIRST.where(
    col(Appointment.status).in_(CALENDAR_STATUSES),
    col(Appointment.start) >= bindparam("day_start"),
    col(Appointment.start) < bindparam("day_end"),
)
NEXT_STATEMENT = EARLIEST_FIRST.where(IS_CONFIRMED, ~HAS_ENDED).limit(1)
AWAITING_OUTCOME_STATEMENT = EARLIEST_FIRST.where(IS_CONFIRMED, HAS_ENDED).limit(AWAITING_OUTCOME_LIMIT)
COUNTS_STATEMENT = select(func.count().filter(IS_OPEN_REQUEST), func.count().filter(IS_CONFIRMED, HAS_ENDED)).where(
    Appointment.dietitian_id == bindparam("viewer_id"), col(Appointment.status).in_(ACTIVE_STATUSES)
)


async def build_dashboard(session: AsyncSession, *, dietitian: User, now: datetime) -> DashboardRead:
    today = get_istanbul_date(now)
    day_start = combine_in_istanbul(today)
    today_appointments = await find_appointments(
        session, TODAY_STATEMENT, viewer=dietitian, now=now, day_start=day_start, day_end=day_start + timedelta(days=1)
    )
    next_appointments = await find_appointments(session, NEXT_STATEMENT, viewer=dietitian, now=now, current_time=now)
    awaiting_outcome = await find_appointments(
        session, AWAITING_OUTCOME_STATEMENT, viewer=dietitian, now=now, current_time=now
    )
    counts = await session.exec(COUNTS_STATEMENT, params={"viewer_id": dietitian.id, "current_time": now})
    pending_count, awaiting_outcome_count = counts.one()
    [totals] = await compute_month_totals(session, dietitian_id=dietitian.id, last_month=format_month(today))
    return DashboardRead(
        today=today_appointments,
        next_appointment=next_appointments[0] if next_appointments else None,
        awaiting_outcome=awaiting_outcome,
        awaiting_outcome_count=awaiting_outcome_count,
        pending_count=pending_count,
        month_income=totals.income,
    )
