"""What a status change sets off, in the same transaction."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.appointments.transitions import Transition
from kivam.ledger.income import record_session_income
from kivam.models import Appointment, AppointmentStatus, Mode, NotificationKind, Role
from kivam.notifications.service import create_notification
from kivam.realtime.service import publish_event
from kivam.records.service import mark_booking_confirmed
from kivam.reminders.service import remove_reminders, schedule_reminders
from kivam.rooms.service import JOINABLE_STATUSES, request_room, revoke_room


async def apply_transition(
    session: AsyncSession, *, appointment: Appointment, transition: Transition, actor_role: Role, now: datetime
) -> None:
    """`appointment` and its dietitian's profile must be locked."""
    was_confirmed = appointment.status is AppointmentStatus.CONFIRMED
    appointment.status = transition.target
    await session.flush()

    if transition.target is AppointmentStatus.CONFIRMED:
        await mark_booking_confirmed(session, dietitian_id=appointment.dietitian_id, client_id=appointment.client_id)
        await prepare_meeting(session, appointment=appointment, now=now)
    elif transition.target is AppointmentStatus.COMPLETED:
        await record_session_income(session, appointment=appointment)

    if was_confirmed:
        await remove_reminders(session, appointment_id=appointment.id)
        if appointment.mode is Mode.ONLINE and transition.target not in JOINABLE_STATUSES:
            await revoke_room(session, appointment_id=appointment.id, now=now)

    await announce_change(
        session, appointment=appointment, actor_role=actor_role, kind=transition.notification, now=now
    )


async def prepare_meeting(session: AsyncSession, *, appointment: Appointment, now: datetime) -> None:
    await schedule_reminders(session, appointment=appointment, now=now)
    await request_room(session, appointment=appointment, now=now)


async def announce_change(
    session: AsyncSession, *, appointment: Appointment, actor_role: Role, kind: NotificationKind | None, now: datetime
) -> None:
    """Refresh both parties' open screens, and send a notification of `kind` to the party who did not act."""
    if kind is not None:
        recipient_id = appointment.dietitian_id if actor_role is Role.CLIENT else appointment.client_id
        await create_notification(session, user_id=recipient_id, kind=kind, appointment_id=appointment.id, now=now)
    await publish_event(
        session,
        user_ids=[appointment.client_id, appointment.dietitian_id],
        resource="appointment",
        resource_id=appointment.id,
    )
