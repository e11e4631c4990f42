from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from kivam.core.encryption import EncryptedText
from kivam.models.base import Entity


class Room(Entity, table=True):
    """The row exists until the room is deleted from the video server, where its random `id` is the name."""

    __tablename__ = "rooms"
    __table_args__ = (Index(None, "appointment_id", unique=True, postgresql_where=text("NOT is_revoked")),)

    appointment_id: UUID = Field(foreign_key="appointments.id")
    host_url: str | None = Field(default=None, sa_type=EncryptedText)
    guest_url: str | None = Field(default=None, sa_type=EncryptedText)
    is_revoked: bool = False
    due_at: datetime = Field(index=True)
    """When the job next creates or deletes the room. During an attempt, it is the end of the lease."""
    attempt_count: int = 0
