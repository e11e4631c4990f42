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
    __table_args__ = (
        Index(None, "send_at", postgresql_where=text("NOT sent")),
        Index(None, "user_id", "send_at"),
        Index(None, "local_session_id", postgresql_where=text("local_session_id IS NOT NULL")),
    )

    appointment_id: UUID = Field(foreign_key="appointments.id", index=True)
    user_id: UUID = Field(foreign_key="users.id")
    kind: ReminderKind = Field(sa_type=build_enum_type(ReminderKind))
    send_at: datetime
    sent: bool = False
    local_session_id: UUID | None = Field(default=None, foreign_key="user_sessions.id", ondelete="SET NULL")
    """The session whose phone has scheduled this reminder as a local notification."""
