from uuid import UUID

from sqlmodel import Field

from kivam.core.encryption import EncryptedText
from kivam.models.base import Entity


class Room(Entity, table=True):
    __tablename__ = "rooms"

    appointment_id: UUID = Field(foreign_key="appointments.id", index=True)
    host_url: str | None = Field(default=None, sa_type=EncryptedText)
    guest_url: str | None = Field(default=None, sa_type=EncryptedText)
