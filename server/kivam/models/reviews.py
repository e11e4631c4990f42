from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kivam.models.base import Entity


class Review(Entity, table=True):
    __tablename__ = "reviews"
    __table_args__ = (Index(None, "dietitian_id", "created_at", "id"),)

    appointment_id: UUID = Field(foreign_key="appointments.id", unique=True)
    client_id: UUID = Field(foreign_key="users.id", index=True)
    dietitian_id: UUID = Field(foreign_key="dietitian_profiles.user_id", ondelete="CASCADE")
    stars: int
    comment: str | None = None
    created_at: datetime
