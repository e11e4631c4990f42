from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from kivam.models.base import Entity, build_enum_type


class ReminderKind(StrEnum):
    H24 = "h24"
    H1 = "h1"


class Reminder(Entity, table=True):
    __tablename__ = "reminders"
    __table_args__ = (Index(None, "send_at", postgresql_where=text("NOT sent")),)

    appointment_id: UUID = Field(foreign_key="appointments.id", index=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    kind: ReminderKind = Field(sa_type=build_enum_type(ReminderKind))
    send_at: datetime
    sent: bool = False
