from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, func, text
from sqlmodel import Field, SQLModel

from kivam.models.base import build_enum_type


class NotificationKind(StrEnum):
    APPOINTMENT_REQUESTED = "appointment_requested"
    APPOINTMENT_CONFIRMED = "appointment_confirmed"
    APPOINTMENT_DECLINED = "appointment_declined"
    APPOINTMENT_EXPIRED = "appointment_expired"
    APPOINTMENT_CANCELLED = "appointment_cancelled"
    APPOINTMENT_RESCHEDULED = "appointment_rescheduled"
    FOLLOW_UP_BOOKED = "follow_up_booked"
    REMINDER_H24 = "reminder_h24"
    REMINDER_H1 = "reminder_h1"
    PROGRAM_ASSIGNED = "program_assigned"
    PROGRAM_UPDATED = "program_updated"
    TICKET_ANSWERED = "ticket_answered"


class Notification(SQLModel, table=True):
    """The server defaults let a database trigger insert one with only `user_id`, `kind` and the subject's id."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", "pushed_at", postgresql_where=text("read_at IS NULL")),
        Index("ix_notifications_unpushed", "created_at", postgresql_where=text("pushed_at IS NULL")),
        Index(None, "sms_due_at", postgresql_where=text("sms_due_at IS NOT NULL")),
        Index(None, "program_id", postgresql_where=text("program_id IS NOT NULL")),
        Index(None, "ticket_id", postgresql_where=text("ticket_id IS NOT NULL")),
    )

    id: UUID = Field(
        default_factory=uuid4, primary_key=True, sa_column_kwargs={"server_default": func.gen_random_uuid()}
    )
    user_id: UUID = Field(foreign_key="users.id")
    kind: NotificationKind = Field(sa_type=build_enum_type(NotificationKind))
    appointment_id: UUID | None = Field(default=None, foreign_key="appointments.id", index=True)
    appointment_start: datetime | None = None
    """The start at the time of the notification. Rescheduling changes the appointment's own."""
    program_id: UUID | None = Field(default=None, foreign_key="programs.id", ondelete="CASCADE")
    ticket_id: UUID | None = Field(default=None, foreign_key="support_tickets.id", ondelete="CASCADE")
    created_at: datetime = Field(sa_column_kwargs={"server_default": func.now()})
    pushed_at: datetime | None = None
    acknowledged_at: datetime | None = None
    read_at: datetime | None = None
    sms_due_at: datetime | None = None
    """The next attempt of the SMS fallback, or None when no SMS is needed."""
    sms_attempt_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
