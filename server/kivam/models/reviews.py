from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kivam.models.base import Entity

REVIEW_EDIT_PERIOD = timedelta(days=7)


class Review(Entity, table=True):
    __tablename__ = "reviews"
    __table_args__ = (Index(None, "dietitian_id", "created_at", "id", postgresql_include=["stars"]),)

    appointment_id: UUID = Field(foreign_key="appointments.id", unique=True)
    client_id: UUID = Field(foreign_key="users.id", index=True)
    dietitian_id: UUID = Field(foreign_key="dietitian_profiles.user_id", ondelete="CASCADE")
    stars: int
    comment: str | None = None
    created_at: datetime

    @property
    def edit_deadline(self) -> datetime:
        return self.created_at + REVIEW_EDIT_PERIOD
