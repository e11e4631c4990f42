from datetime import datetime

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update

from kivam.core.context import AppContext
from kivam.core.jobs import Job
from kivam.models import Appointment, Notification, Reminder, Role, User
from kivam.notifications.service import SMS_FALLBACK_DELAY
from kivam.realtime.events import WorkQueue, WorkQueued
from kivam.realtime.service import publish_events
from kivam.reminders.service import LEAD_TIMES, NOTIFICATION_KINDS

BATCH_SIZE = 200

# The new notification refers to the user and the appointment. Skipping those that a request has locked means that
# the job never waits for a lock, so it cannot deadlock with a cancellation or an account deletion.
CLAIM_STATEMENT = (
    select(Reminder, Appointment.start, col(User.role) == Role.CLIENT)
    .join(Appointment, col(Appointment.id) == Reminder.appointment_id)
    .join(User, col(User.id) == Reminder.user_id)
    .where(~col(Reminder.sent), Reminder.send_at <= bindparam("now"))
    .order_by(col(Reminder.send_at))
    .limit(BATCH_SIZE)
    .with_for_update(key_share=True, skip_locked=True)
)
INSERT_STATEMENT = insert(Notification).on_conflict_do_nothing().execution_options(dml_strategy="raw")


def is_latest_due(reminder: Reminder, start: datetime, now: datetime) -> bool:
    """False once the next reminder is due too, or the appointment has started, as after downtime."""
    later_times = [start - lead_time for lead_time in LEAD_TIMES.values() if start - lead_time > reminder.send_at]
    return now < min(later_times, default=start)


def build_notification_row(reminder: Reminder, start: datetime, is_client: bool, now: datetime) -> dict[str, object]:
    needs_sms = is_client and reminder.local_session_id is None
    return {
        # The phone's local reminder has this id too, so it shows only one of them.
        "id": reminder.id,
        "user_id": reminder.user_id,
        "kind": NOTIFICATION_KINDS[reminder.kind],
        "appointment_id": reminder.appointment_id,
        "appointment_start": start,
        "created_at": now,
        "sms_due_at": now + SMS_FALLBACK_DELAY if needs_sms else None,
    }


async def send_due_reminders(context: AppContext) -> None:
    while True:
        now = context.adapters.clock.get_now()
        async with context.adapters.database.begin_transaction() as session:
            rows = (await session.exec(CLAIM_STATEMENT, params={"now": now})).all()
            if not rows:
                return
            reminder_ids = [reminder.id for reminder, _, _ in rows]
            await session.exec(update(Reminder).where(col(Reminder.id).in_(reminder_ids)).values(sent=True))
            notification_rows = [
                build_notification_row(reminder, start, is_client, now)
                for reminder, start, is_client in rows
                if is_latest_due(reminder, start, now)
            ]
            if notification_rows:
                await session.exec(INSERT_STATEMENT, params=notification_rows)
                await publish_events(session, [WorkQueued(queue=WorkQueue.PUSHES)])


JOBS = [Job(send_due_reminders, interval_seconds=10)]
