from fastapi import APIRouter

from kivam.auth.dependencies import CurrentPrincipal, CurrentUser
from kivam.core.context import DatabaseSession, Now
from kivam.models import Locale
from kivam.notifications.messages import render_local_reminder
from kivam.reminders import service
from kivam.reminders.schemas import LocalRemindersUpdate, ReminderRead

router = APIRouter(prefix="/reminders", tags=["reminders"])


@router.get("")
async def list_reminders(
    user: CurrentUser, session: DatabaseSession, now: Now, locale: Locale | None = None
) -> list[ReminderRead]:
    """The nearest reminders, for the phone to schedule as local notifications."""
    return [
        ReminderRead(
            id=reminder.id,
            appointment_id=reminder.appointment_id,
            send_at=reminder.send_at,
            **render_local_reminder(
                service.NOTIFICATION_KINDS[reminder.kind], locale or user.locale, start=start
            )._asdict(),
        )
        for reminder, start in await service.find_upcoming_reminders(session, user_id=user.id, now=now)
    ]


@router.put("/local", status_code=204)
async def replace_local_reminders(
    data: LocalRemindersUpdate, principal: CurrentPrincipal, session: DatabaseSession, now: Now
) -> None:
    """Report the reminders that this phone has scheduled. They do not fall back to SMS."""
    await service.replace_local_reminders(
        session, user_id=principal.user.id, session_id=principal.session_id, reminder_ids=data.ids, now=now
    )
