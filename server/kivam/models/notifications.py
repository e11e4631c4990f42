from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kivam.models.base import Entity, build_enum_type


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


class Notification(Entity, table=True):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: UUID = Field(foreign_key="users.id")
    kind: NotificationKind = Field(sa_type=build_enum_type(NotificationKind))
    appointment_id: UUID | None = Field(default=None, foreign_key="appointments.id", index=True)
    program_id: UUID | None = Field(default=None, foreign_key="programs.id", ondelete="CASCADE", index=True)
    ticket_id: UUID | None = Field(default=None, foreign_key="support_tickets.id", ondelete="CASCADE", index=True)
    created_at: datetime
    read_at: datetime | None = None
