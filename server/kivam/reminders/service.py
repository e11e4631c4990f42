from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, insert, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.models import Appointment, NotificationKind, Reminder, ReminderKind
from kivam.reminders.schemas import MAX_LOCAL_REMINDER_COUNT

LEAD_TIMES = {ReminderKind.H24: timedelta(hours=24), ReminderKind.H1: timedelta(hours=1)}
NOTIFICATION_KINDS = {ReminderKind.H24: NotificationKind.REMINDER_H24, ReminderKind.H1: NotificationKind.REMINDER_H1}

# With RETURNING, SQLAlchemy sends the rows in one INSERT instead of one each.
INSERT_STATEMENT = insert(Reminder).returning(col(Reminder.id)).execution_options(dml_strategy="raw")
DELETE_STATEMENT = (
    delete(Reminder)
    .where(col(Reminder.appointment_id) == bindparam("appointment_id"))
    .execution_options(synchronize_session=False)
)
UPCOMING_STATEMENT = (
    select(Reminder, Appointment.start)
    .join(Appointment)
    .where(Reminder.user_id == bindparam("user_id"), Reminder.send_at > bindparam("now"))
    .order_by(col(Reminder.send_at))
    .limit(MAX_LOCAL_REMINDER_COUNT)
)


async def schedule_reminders(session: AsyncSession, *, appointment: Appointment, now: datetime) -> None:
    rows = [
        {"appointment_id": appointment.id, "user_id": user_id, "kind": kind, "send_at": appointment.start - lead_time}
        for kind, lead_time in LEAD_TIMES.items()
        if appointment.start - lead_time >= now
        for user_id in (appointment.client_id, appointment.dietitian_id)
    ]
    if rows:
        await session.exec(INSERT_STATEMENT, params=rows)


async def remove_reminders(session: AsyncSession, *, appointment_id: UUID) -> None:
    await session.exec(DELETE_STATEMENT, params={"appointment_id": appointment_id})


async def find_upcoming_reminders(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> Sequence[tuple[Reminder, datetime]]:
    """Return the nearest reminders, each with its appointment's start."""
    return (await session.exec(UPCOMING_STATEMENT, params={"user_id": user_id, "now": now})).all()


async def replace_local_reminders(
    session: AsyncSession, *, user_id: UUID, session_id: UUID, reminder_ids: Sequence[UUID], now: datetime
) -> None:
    """Record that the phone of `session_id` has scheduled exactly `reminder_ids` among the future reminders."""
    statement = update(Reminder).where(col(Reminder.user_id) == user_id, col(Reminder.send_at) > now)
    is_listed = col(Reminder.id).in_(reminder_ids)
    is_recorded = col(Reminder.local_session_id).is_not_distinct_from(session_id)
    await session.exec(statement.where(is_recorded, ~is_listed).values(local_session_id=None))
    await session.exec(statement.where(~is_recorded, is_listed).values(local_session_id=session_id))
