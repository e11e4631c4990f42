"""The status changes that keep an appointment's time."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.appointments.effects import apply_transition
from kivam.appointments.locks import lock_appointment, lock_client
from kivam.appointments.queries import PARTY_COLUMNS, read_appointment
from kivam.appointments.schemas import AppointmentRead
from kivam.appointments.transitions import TRANSITIONS, AppointmentAction, require_transition
from kivam.auth.sessions import Principal
from kivam.auth.verifications import require_verification
from kivam.availability.service import lock_profile
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError, InvalidFieldError
from kivam.models import (
    ACTIVE_STATUSES,
    Appointment,
    AppointmentStatus,
    DietitianProfile,
    Role,
    User,
    VerificationAction,
)


async def change_status(
    session: AsyncSession,
    *,
    user: User,
    appointment_id: UUID,
    action: AppointmentAction,
    now: datetime,
    expected_start: datetime | None = None,
) -> AppointmentRead:
    _, appointment = await lock_appointment(session, user=user, appointment_id=appointment_id)
    transition = require_transition(appointment, role=user.role, action=action, now=now)
    if expected_start not in (None, appointment.start):
        raise ApiError(ErrorCode.INVALID_TRANSITION, f"start is {appointment.start}, not {expected_start}")
    await apply_transition(session, appointment=appointment, transition=transition, actor_role=user.role, now=now)
    return await read_appointment(session, viewer=user, appointment_id=appointment_id, now=now)


async def cancel_booking(
    session: AsyncSession, *, principal: Principal, appointment_id: UUID, reason: str | None, now: datetime
) -> None:
    """The verification is checked last, so that no code is requested for a cancellation that would be refused."""
    user = principal.user
    _, appointment = await lock_appointment(session, user=user, appointment_id=appointment_id)
    transition = require_transition(appointment, role=user.role, action=AppointmentAction.CANCEL, now=now)
    if user.role is Role.DIETITIAN and reason is None:
        raise InvalidFieldError("reason", "missing", "reason is required when a dietitian cancels")
    await require_verification(session, principal=principal, action=VerificationAction.CANCEL_APPOINTMENT, now=now)
    appointment.cancel_reason = reason
    await apply_transition(session, appointment=appointment, transition=transition, actor_role=user.role, now=now)


async def cancel_future_appointments(session: AsyncSession, *, user: User, now: datetime) -> None:
    """Cancel regardless of the deadline. Call it before any other write of an account deletion: it takes the locks."""
    is_future_booking = (
        PARTY_COLUMNS[user.role] == user.id,
        col(Appointment.status).in_(ACTIVE_STATUSES),
        # Auto-decline can't run once a party is deleted, so a request that is overdue counts too.
        or_(Appointment.start > now, Appointment.status == AppointmentStatus.PENDING),
    )
    if user.role is Role.CLIENT:
        await lock_client(session, user.id)
        await session.exec(
            select(DietitianProfile.user_id)
            .where(col(DietitianProfile.user_id).in_(select(Appointment.dietitian_id).where(*is_future_booking)))
            .order_by(col(DietitianProfile.user_id))
            .with_for_update(key_share=True)
        )
    else:
        await lock_profile(session, user.id)

    transition = TRANSITIONS[user.role][AppointmentAction.CANCEL]
    appointments = await session.exec(select(Appointment).where(*is_future_booking).with_for_update(key_share=True))
    for appointment in appointments.all():
        await apply_transition(session, appointment=appointment, transition=transition, actor_role=user.role, now=now)
