from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from kivam.models.base import Entity, build_enum_type


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class SupportTicket(Entity, table=True):
    """The operator writes `reply` and `status` in SQL, so the database validates them and a trigger notifies."""

    __tablename__ = "support_tickets"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "created_at", postgresql_where=text("status = 'open'")),
        CheckConstraint("status IN ('open', 'answered', 'closed')", name="status_known"),
        CheckConstraint("btrim(reply) <> ''", name="reply_not_blank"),
        CheckConstraint("status <> 'answered' OR reply IS NOT NULL", name="answered_has_reply"),
    )

    user_id: UUID = Field(foreign_key="users.id")
    appointment_id: UUID | None = Field(default=None, foreign_key="appointments.id")
    subject: str
    message: str
    status: TicketStatus = Field(default=TicketStatus.OPEN, sa_type=build_enum_type(TicketStatus))
    reply: str | None = None
    replied_at: datetime | None = None
    created_at: datetime
