from datetime import datetime, time
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from kivam.models.base import Entity


class WorkingHours(SQLModel, table=True):
    __tablename__ = "working_hours"

    dietitian_id: UUID = Field(foreign_key="dietitian_profiles.user_id", ondelete="CASCADE", primary_key=True)
    weekday: int = Field(primary_key=True)
    """1 is Monday and 7 is Sunday."""
    start: time = Field(primary_key=True)
    end: time


class Block(Entity, table=True):
    __tablename__ = "blocks"
    __table_args__ = (UniqueConstraint("dietitian_id", "end", "start"),)

    dietitian_id: UUID = Field(foreign_key="dietitian_profiles.user_id", ondelete="CASCADE")
    start: datetime
    end: datetime
    reason: str | None = None
