from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kivam.models.base import Entity, build_enum_type


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class SupportTicket(Entity, table=True):
    __tablename__ = "support_tickets"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: UUID = Field(foreign_key="users.id")
    appointment_id: UUID | None = Field(default=None, foreign_key="appointments.id")
    subject: str
    message: str
    status: TicketStatus = Field(default=TicketStatus.OPEN, sa_type=build_enum_type(TicketStatus))
    reply: str | None = None
    created_at: datetime
