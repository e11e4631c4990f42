from datetime import datetime, timedelta

from sqlmodel import col, or_, select

from dev.seed.state import SeedState
from kivam.core.clock import combine_in_istanbul
from kivam.models import (
    Appointment,
    AppointmentStatus,
    Notification,
    NotificationKind,
    Program,
    ProgramStatus,
    SupportTicket,
    User,
)
from kivam.reminders.service import LEAD_TIMES, NOTIFICATION_KINDS, schedule_reminders
from kivam.rooms.service import JOIN_GRACE_PERIOD, request_room

INBOX_APPOINTMENT_COUNT = 12
UNREAD_COUNT = 3
RESPONSE_DELAY = timedelta(minutes=25)
CLIENT_KINDS = {
    AppointmentStatus.CONFIRMED: NotificationKind.APPOINTMENT_CONFIRMED,
    AppointmentStatus.COMPLETED: NotificationKind.APPOINTMENT_CONFIRMED,
    AppointmentStatus.DECLINED: NotificationKind.APPOINTMENT_DECLINED,
    AppointmentStatus.CANCELLED_BY_DIETITIAN: NotificationKind.APPOINTMENT_CANCELLED,
}


async def seed_notifications(state: SeedState) -> None:
    appointments = await state.session.exec(
        select(Appointment).where(
            Appointment.status == AppointmentStatus.CONFIRMED, Appointment.end > state.now - JOIN_GRACE_PERIOD
        )
    )
    for appointment in appointments.all():
        await schedule_reminders(state.session, appointment=appointment, now=state.now)
        await request_room(state.session, appointment=appointment, now=state.now)
    for user in (state.demo_client, state.demo_dietitian):
        notifications = await build_appointment_notifications(state, user) + await build_other_notifications(
            state, user
        )
        past_notifications = [notification for notification in notifications if notification.created_at <= state.now]
        past_notifications.sort(key=lambda notification: notification.created_at, reverse=True)
        for index, notification in enumerate(past_notifications):
            notification.pushed_at = notification.acknowledged_at = notification.created_at
            notification.read_at = None if index < UNREAD_COUNT else notification.created_at
        state.session.add_all(past_notifications)


def list_appointment_events(appointment: Appointment, user: User) -> list[tuple[NotificationKind, datetime]]:
    events = []
    if user.id == appointment.dietitian_id:
        events.append((NotificationKind.APPOINTMENT_REQUESTED, appointment.created_at))
    elif appointment.status in CLIENT_KINDS:
        events.append((CLIENT_KINDS[appointment.status], appointment.created_at + RESPONSE_DELAY))
    if appointment.status == AppointmentStatus.CONFIRMED:
        reminders = [
            (NOTIFICATION_KINDS[kind], appointment.start - lead_time) for kind, lead_time in LEAD_TIMES.items()
        ]
        events += [(kind, send_at) for kind, send_at in reminders if send_at > appointment.created_at + RESPONSE_DELAY]
    return events


async def build_appointment_notifications(state: SeedState, user: User) -> list[Notification]:
    appointments = await state.session.exec(
        select(Appointment)
        .where(or_(Appointment.client_id == user.id, Appointment.dietitian_id == user.id))
        .order_by(col(Appointment.created_at).desc())
        .limit(INBOX_APPOINTMENT_COUNT)
    )
    return [
        Notification(
            user_id=user.id,
            kind=kind,
            appointment_id=appointment.id,
            appointment_start=appointment.start,
            created_at=created_at,
        )
        for appointment in appointments
        for kind, created_at in list_appointment_events(appointment, user)
    ]


async def build_other_notifications(state: SeedState, user: User) -> list[Notification]:
    programs = await state.session.exec(
        select(Program.id, col(Program.start_date)).where(
            Program.client_id == user.id, Program.status == ProgramStatus.ASSIGNED
        )
    )
    tickets = await state.session.exec(select(SupportTicket).where(SupportTicket.user_id == user.id))
    return [
        Notification(
            user_id=user.id,
            kind=NotificationKind.PROGRAM_ASSIGNED,
            program_id=program_id,
            created_at=combine_in_istanbul(start_date) - timedelta(hours=6),
        )
        for program_id, start_date in programs
    ] + [
        Notification(
            user_id=user.id, kind=NotificationKind.TICKET_ANSWERED, ticket_id=ticket.id, created_at=ticket.replied_at
        )
        for ticket in tickets
        if ticket.replied_at is not None
    ]
