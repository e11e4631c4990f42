"""Appointments as one user sees them."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from kivam.appointments.schemas import AppointmentPeriod, AppointmentQuery, AppointmentRead
from kivam.appointments.views import build_appointment_read
from kivam.core.errors import NotFoundError
from kivam.core.pagination import Keyset, Page
from kivam.core.schemas import Timestamp
from kivam.models import ACTIVE_STATUSES, Appointment, ClientRecord, DietitianProfile, Review, Role, User
from kivam.records.queries import IS_RECORD_APPOINTMENT, select_record_client_id
from kivam.rooms.service import IS_ROOM_READY

AppointmentSelect = Select[*tuple[Any, ...]]

# Turns a condition on `end` into a range of `start`, which the indexes cover.
MAX_APPOINTMENT_LENGTH = timedelta(hours=2)

PARTY_COLUMNS = {Role.CLIENT: col(Appointment.client_id), Role.DIETITIAN: col(Appointment.dietitian_id)}
EARLIEST_FIRST = Keyset(col(Appointment.start), col(Appointment.id), key_type=tuple[Timestamp, UUID])
LATEST_FIRST = Keyset(col(Appointment.start), col(Appointment.id), key_type=tuple[Timestamp, UUID], is_descending=True)

# LATERAL with a LIMIT reads one record for each appointment. A plain join's cached plan reads all of the practice's.
PAIR_RECORD = (
    select(ClientRecord.id, ClientRecord.has_confirmed_booking)
    .where(IS_RECORD_APPOINTMENT)
    .correlate(Appointment)
    .limit(1)
    .lateral()
)


def build_base_statement(role: Role) -> AppointmentSelect:
    """Select the rows that `build_appointment_read` takes, for the user in the parameter `viewer_id`."""
    other_party_id = PARTY_COLUMNS[Role.DIETITIAN if role is Role.CLIENT else Role.CLIENT]
    columns: list[Any] = [
        Appointment,
        other_party_id.label("other_party_id"),
        User.full_name,
        User.photo_name,
        col(User.deleted_at).is_not(None).label("is_other_party_deleted"),
        DietitianProfile.city,
        DietitianProfile.district,
        DietitianProfile.clinic_address,
        DietitianProfile.published,
        PAIR_RECORD.c.id.label("record_id"),
        PAIR_RECORD.c.has_confirmed_booking,
        IS_ROOM_READY.label("is_room_ready"),
        *([Review] if role is Role.CLIENT else []),
    ]
    statement: AppointmentSelect = (
        Select(*columns)
        .select_from(Appointment)
        .join(User, col(User.id) == other_party_id)
        .outerjoin(DietitianProfile, col(DietitianProfile.user_id) == Appointment.dietitian_id)
        .outerjoin(PAIR_RECORD, true())
        .where(PARTY_COLUMNS[role] == bindparam("viewer_id"))
    )
    if role is Role.DIETITIAN:
        return statement
    return statement.outerjoin(Review, col(Review.appointment_id) == Appointment.id)


BASE_STATEMENTS = {role: build_base_statement(role) for role in Role}
DETAIL_STATEMENTS = {
    role: statement.where(col(Appointment.id) == bindparam("appointment_id"))
    for role, statement in BASE_STATEMENTS.items()
}


def build_ends_after_filter(instant: datetime) -> ColumnElement[bool]:
    return and_(col(Appointment.end) > instant, col(Appointment.start) > instant - MAX_APPOINTMENT_LENGTH)


def build_upcoming_filter(now: datetime) -> ColumnElement[bool]:
    return and_(col(Appointment.status).in_(ACTIVE_STATUSES), build_ends_after_filter(now))


async def find_appointments(
    session: AsyncSession, statement: AppointmentSelect, *, viewer: User, now: datetime, **parameters: object
) -> list[AppointmentRead]:
    """Run a `statement` derived from `BASE_STATEMENTS[viewer.role]`, with `parameters` for its own bindparams."""
    rows: Iterable[Any] = await session.exec(statement, params={"viewer_id": viewer.id, **parameters})
    return [build_appointment_read(row, viewer=viewer, now=now) for row in rows]


async def read_appointment(
    session: AsyncSession, *, viewer: User, appointment_id: UUID, now: datetime
) -> AppointmentRead:
    appointments = await find_appointments(
        session, DETAIL_STATEMENTS[viewer.role], viewer=viewer, now=now, appointment_id=appointment_id
    )
    if not appointments:
        raise NotFoundError("appointment", appointment_id)
    return appointments[0]


async def read_appointment_page(
    session: AsyncSession, *, viewer: User, query: AppointmentQuery, now: datetime
) -> Page[AppointmentRead]:
    statement = BASE_STATEMENTS[viewer.role]
    is_upcoming = query.period is AppointmentPeriod.UPCOMING
    if query.period is not None:
        statement = statement.where(build_upcoming_filter(now) if is_upcoming else ~build_upcoming_filter(now))
    if query.status is not None:
        statement = statement.where(col(Appointment.status) == query.status)
    if query.record_id is not None:
        is_record_client = col(Appointment.client_id) == select_record_client_id(query.record_id)
        statement = statement.where(is_record_client, PAIR_RECORD.c.id == query.record_id)
    keyset = EARLIEST_FIRST if is_upcoming else LATEST_FIRST
    appointments = await find_appointments(session, keyset.select_page(statement, query), viewer=viewer, now=now)
    items, next_cursor = keyset.split_page(appointments, query, lambda item: (item.start, item.id))
    return Page(items=list(items), next_cursor=next_cursor)
