"""The writes that occupy a slot: a request, a follow-up and a reschedule."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.appointments.effects import announce_change, apply_transition, prepare_meeting
from kivam.appointments.locks import lock_appointment, lock_client
from kivam.appointments.schemas import AppointmentCreate, FollowUpCreate
from kivam.appointments.transitions import AppointmentAction, compute_response_deadline, require_transition
from kivam.auth.sessions import Principal
from kivam.auth.verifications import require_verification
from kivam.availability.service import check_slot, lock_profile
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError, NotFoundError
from kivam.models import (
    ACTIVE_STATUSES,
    Appointment,
    AppointmentStatus,
    ClientRecord,
    DietitianProfile,
    NotificationKind,
    Role,
    VerificationAction,
)
from kivam.records.service import ensure_record

MAX_PENDING_COUNT = 5

INSERT_STATEMENT = (
    insert(Appointment)
    .on_conflict_do_nothing(index_elements=["id"])
    .returning(col(Appointment.id))
    .execution_options(dml_strategy="raw")
)
OTHER_BOOKINGS_STATEMENT = select(Appointment.start, Appointment.end, Appointment.status).where(
    Appointment.client_id == bindparam("client_id"),
    Appointment.start > bindparam("now"),
    col(Appointment.status).in_(ACTIVE_STATUSES),
    Appointment.id != bindparam("appointment_id"),
)


async def request_appointment(
    session: AsyncSession, *, client_id: UUID, data: AppointmentCreate, now: datetime
) -> None:
    await lock_client(session, client_id)
    if await is_repeated_booking(session, client_id=client_id, data=data):
        return
    profile = await lock_profile(session, data.dietitian_id)
    if not profile.published:
        raise NotFoundError("dietitian", data.dietitian_id)
    appointment = await insert_appointment(
        session, profile=profile, client_id=client_id, data=data, status=AppointmentStatus.PENDING, now=now
    )
    await ensure_record(session, dietitian_id=data.dietitian_id, client_id=client_id)
    await announce_change(
        session, appointment=appointment, actor_role=Role.CLIENT, kind=NotificationKind.APPOINTMENT_REQUESTED, now=now
    )


async def book_follow_up(
    session: AsyncSession, *, dietitian_id: UUID, record_id: UUID, follow_up: FollowUpCreate, now: datetime
) -> None:
    record = await session.get(ClientRecord, record_id)
    if record is None or record.dietitian_id != dietitian_id:
        raise NotFoundError("record", record_id)
    if not record.has_confirmed_booking:
        raise ApiError(ErrorCode.FOLLOW_UP_NOT_ALLOWED, f"record {record_id} has never had a confirmed request")
    data = AppointmentCreate(dietitian_id=dietitian_id, **follow_up.model_dump())
    await lock_client(session, record.client_id)
    if await is_repeated_booking(session, client_id=record.client_id, data=data):
        return
    profile = await lock_profile(session, dietitian_id)
    appointment = await insert_appointment(
        session, profile=profile, client_id=record.client_id, data=data, status=AppointmentStatus.CONFIRMED, now=now
    )
    await prepare_meeting(session, appointment=appointment, now=now)
    await announce_change(
        session, appointment=appointment, actor_role=Role.DIETITIAN, kind=NotificationKind.FOLLOW_UP_BOOKED, now=now
    )


async def move_appointment(
    session: AsyncSession, *, principal: Principal, appointment_id: UUID, start: datetime, now: datetime
) -> None:
    """A move to the current start changes nothing, so that a retry is safe. The price stays as it was booked."""
    await lock_client(session, principal.user.id)
    profile, appointment = await lock_appointment(session, user=principal.user, appointment_id=appointment_id)
    if appointment.start == start and appointment.status in ACTIVE_STATUSES:
        return
    transition = require_transition(appointment, role=Role.CLIENT, action=AppointmentAction.RESCHEDULE, now=now)
    end = await check_slot(session, profile=profile, start=start, now=now, ignored_appointment_id=appointment.id)
    moved_fields = {"start": start, "end": end, "response_deadline": compute_response_deadline(start=start, now=now)}
    moved_appointment = Appointment.model_validate(appointment, update={**moved_fields, "status": transition.target})
    await check_client_limits(session, appointment=moved_appointment, now=now)
    await require_verification(session, principal=principal, action=VerificationAction.CANCEL_APPOINTMENT, now=now)
    appointment.sqlmodel_update(moved_fields)
    await apply_transition(session, appointment=appointment, transition=transition, actor_role=Role.CLIENT, now=now)


async def is_repeated_booking(session: AsyncSession, *, client_id: UUID, data: AppointmentCreate) -> bool:
    existing = await session.get(Appointment, data.id)
    if existing is None:
        return False
    stored_request = (existing.client_id, existing.dietitian_id, existing.start, existing.mode, existing.note)
    if stored_request != (client_id, data.dietitian_id, data.start, data.mode, data.note):
        raise build_id_conflict(data.id)
    return True


async def insert_appointment(
    session: AsyncSession,
    *,
    profile: DietitianProfile,
    client_id: UUID,
    data: AppointmentCreate,
    status: AppointmentStatus,
    now: datetime,
) -> Appointment:
    """The client and `profile` must be locked."""
    price = profile.get_price(data.mode)
    if price is None:
        raise ApiError(ErrorCode.MODE_NOT_OFFERED, f"dietitian {profile.user_id} does not offer mode {data.mode}")
    appointment = Appointment(
        **data.model_dump(by_alias=False),
        client_id=client_id,
        end=await check_slot(session, profile=profile, start=data.start, now=now),
        status=status,
        price=price,
        response_deadline=compute_response_deadline(start=data.start, now=now),
        created_at=now,
    )
    await check_client_limits(session, appointment=appointment, now=now)
    # The locks don't cover another client who books the same id with another dietitian at this moment.
    if (await session.exec(INSERT_STATEMENT, params=appointment.model_dump())).first() is None:
        raise build_id_conflict(data.id)
    return appointment


async def check_client_limits(session: AsyncSession, *, appointment: Appointment, now: datetime) -> None:
    parameters = {"client_id": appointment.client_id, "appointment_id": appointment.id, "now": now}
    other_bookings = (await session.exec(OTHER_BOOKINGS_STATEMENT, params=parameters)).all()
    if any(start < appointment.end and appointment.start < end for start, end, _ in other_bookings):
        raise ApiError(ErrorCode.CLIENT_OVERLAP, f"start {appointment.start} overlaps another booking of the client")
    pending_count = sum(status is AppointmentStatus.PENDING for _, _, status in other_bookings)
    if appointment.status is AppointmentStatus.PENDING and pending_count >= MAX_PENDING_COUNT:
        raise ApiError(ErrorCode.TOO_MANY_PENDING, f"the client already has {MAX_PENDING_COUNT} pending requests")


def build_id_conflict(appointment_id: UUID) -> ApiError:
    return ApiError(ErrorCode.ID_CONFLICT, f"id {appointment_id} belongs to a different booking")
