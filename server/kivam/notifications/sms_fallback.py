"""Sends by SMS what no phone acknowledged in time."""

import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy.orm import aliased
from sqlmodel import col, select, update

from kivam.core.context import AppContext
from kivam.core.encryption import defer_encrypted_columns
from kivam.models import Appointment, AppointmentStatus, Notification, NotificationKind, User
from kivam.notifications.inbox import OTHER_PARTY_ID
from kivam.notifications.messages import render_notification

BATCH_SIZE = 10
MAX_ATTEMPT_COUNT = 8
# Longer than the SMTP timeout, so that the first retry time also serves as the lease.
INITIAL_RETRY_DELAY = timedelta(seconds=30)

ANNOUNCED_STATUSES = {
    NotificationKind.APPOINTMENT_REQUESTED: AppointmentStatus.PENDING,
    NotificationKind.APPOINTMENT_RESCHEDULED: AppointmentStatus.PENDING,
    NotificationKind.APPOINTMENT_CONFIRMED: AppointmentStatus.CONFIRMED,
    NotificationKind.FOLLOW_UP_BOOKED: AppointmentStatus.CONFIRMED,
    NotificationKind.REMINDER_H24: AppointmentStatus.CONFIRMED,
    NotificationKind.REMINDER_H1: AppointmentStatus.CONFIRMED,
}
"""The other kinds announce a final status, which nothing outdates."""

logger = structlog.get_logger()


@dataclass(frozen=True)
class PendingSms:
    notification_id: UUID
    phone: str
    text: str


def is_outdated(notification: Notification, appointment: Appointment, now: datetime) -> bool:
    return notification.kind in ANNOUNCED_STATUSES and (
        appointment.status != ANNOUNCED_STATUSES[notification.kind]
        or appointment.start != notification.appointment_start
        or appointment.start <= now
    )


async def claim_due_sms(context: AppContext) -> list[PendingSms] | None:
    """Lease one batch, without the outdated notifications. Return None when nothing is due."""
    now = context.adapters.clock.get_now()
    recipient_alias = aliased(User)
    statement = (
        select(Notification, Appointment, recipient_alias, User.full_name)
        .join(Appointment, col(Appointment.id) == Notification.appointment_id)
        .join(recipient_alias, col(recipient_alias.id) == Notification.user_id)
        .join(User, col(User.id) == OTHER_PARTY_ID)
        .where(col(Notification.sms_due_at) <= now)
        .order_by(col(Notification.sms_due_at))
        .limit(BATCH_SIZE)
        .with_for_update(of=Notification, skip_locked=True)
        .options(*defer_encrypted_columns(Appointment))
    )
    messages = []
    async with context.adapters.database.begin_transaction() as session:
        rows = (await session.exec(statement)).all()
        for notification, appointment, recipient, other_party_name in rows:
            notification.sms_due_at = None
            if recipient.phone is None or is_outdated(notification, appointment, now):
                continue
            notification.sms_attempt_count += 1
            if notification.sms_attempt_count < MAX_ATTEMPT_COUNT:
                notification.sms_due_at = now + INITIAL_RETRY_DELAY * 2 ** (notification.sms_attempt_count - 1)
            text = render_notification(
                notification.kind, recipient.locale, other_party_name=other_party_name, start=appointment.start
            )
            messages.append(PendingSms(notification.id, recipient.phone, f"Kıvam: {text.body}"))
    return messages if rows else None


async def deliver_sms(context: AppContext, message: PendingSms) -> None:
    try:
        await context.adapters.sms_sender.send_sms(phone=message.phone, text=message.text)
        async with context.adapters.database.begin_transaction() as session:
            await session.exec(
                update(Notification).where(col(Notification.id) == message.notification_id).values(sms_due_at=None)
            )
    except Exception:
        logger.exception("sms_fallback_failed", notification_id=str(message.notification_id))


async def send_sms_fallbacks(context: AppContext) -> None:
    while (messages := await claim_due_sms(context)) is not None:
        await asyncio.gather(*(deliver_sms(context, message) for message in messages))
