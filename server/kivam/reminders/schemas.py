from datetime import datetime
from uuid import UUID

from pydantic import Field

from kivam.core.schemas import ApiModel

# iOS keeps at most 64 scheduled notifications for an app.
MAX_LOCAL_REMINDER_COUNT = 50


class ReminderRead(ApiModel):
    id: UUID
    appointment_id: UUID
    send_at: datetime
    title: str
    body: str


class LocalRemindersUpdate(ApiModel):
    ids: list[UUID] = Field(max_length=MAX_LOCAL_REMINDER_COUNT)
