from datetime import datetime
from uuid import UUID

from pydantic import Field

from kivam.core.schemas import ApiModel, PlainText
from kivam.models import TicketStatus


class TicketCreate(ApiModel):
    subject: PlainText = Field(min_length=1, max_length=120)
    message: PlainText = Field(min_length=1, max_length=5000)
    appointment_id: UUID | None = None
    """One of the caller's own appointments. The operator then sees its time and its other party."""


class TicketRead(ApiModel):
    id: UUID
    subject: str
    message: str
    appointment_id: UUID | None
    status: TicketStatus
    reply: str | None
    replied_at: datetime | None
    created_at: datetime
