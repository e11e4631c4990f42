from datetime import datetime
from uuid import UUID

from pydantic import Field

from kivam.core.pagination import PageQuery
from kivam.core.schemas import ApiModel
from kivam.models import Locale, NotificationKind

MAX_UNDELIVERED_COUNT = 50


class NotificationQuery(PageQuery):
    locale: Locale | None = None
    """The user's stored locale by default."""


class NotificationRead(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    appointment_id: UUID | None
    program_id: UUID | None
    ticket_id: UUID | None
    created_at: datetime
    is_read: bool


class NotificationStatusRead(ApiModel):
    unread_count: int
    undelivered: list[NotificationRead]
    """Recent pushes that no phone has acknowledged. The app shows each one, then acknowledges it."""


class NotificationAcknowledgement(ApiModel):
    ids: list[UUID] = Field(max_length=MAX_UNDELIVERED_COUNT)


class NotificationReadUpdate(ApiModel):
    id: UUID | None = None
    """Without it, the whole inbox is marked."""
