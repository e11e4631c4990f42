from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, insert, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.models import Appointment, Notification, NotificationKind
from kivam.realtime.events import WorkQueue
from kivam.realtime.service import build_work_signal, publish_event

SMS_FALLBACK_DELAY = timedelta(minutes=2)

CREATE_STATEMENT = (
    insert(Notification)
    .values(
        appointment_id=bindparam("subject_id"),
        appointment_start=select(Appointment.start).where(Appointment.id == bindparam("subject_id")).scalar_subquery(),
    )
    .returning(build_work_signal(WorkQueue.PUSHES))
    .execution_options(dml_strategy="raw")
)


async def create_notification(
    session: AsyncSession,
    *,
    user_id: UUID,
    kind: NotificationKind,
    now: datetime,
    appointment_id: UUID | None = None,
    program_id: UUID | None = None,
) -> None:
    """It is pushed after the commit. Only a notification about an appointment falls back to SMS."""
    await session.exec(
        CREATE_STATEMENT,
        params={
            "user_id": user_id,
            "kind": kind,
            "subject_id": appointment_id,
            "program_id": program_id,
            "created_at": now,
            "sms_due_at": None if appointment_id is None else now + SMS_FALLBACK_DELAY,
        },
    )


async def acknowledge_notifications(
    session: AsyncSession, *, user_id: UUID, notification_ids: Sequence[UUID], now: datetime
) -> None:
    await session.exec(
        update(Notification)
        .where(col(Notification.user_id) == user_id, col(Notification.id).in_(notification_ids))
        .values(acknowledged_at=now, sms_due_at=None)
    )


async def mark_notifications_read(
    session: AsyncSession, *, user_id: UUID, notification_id: UUID | None, now: datetime
) -> None:
    """Mark all of the user's notifications when `notification_id` is None."""
    statement = (
        update(Notification)
        .where(col(Notification.user_id) == user_id, col(Notification.read_at).is_(None))
        .values(read_at=now, sms_due_at=None)
    )
    if notification_id is not None:
        statement = statement.where(col(Notification.id) == notification_id)
    if (await session.exec(statement)).rowcount > 0:
        await publish_event(session, user_ids=[user_id], resource="notification", resource_id=notification_id)
