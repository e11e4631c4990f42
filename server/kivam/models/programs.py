import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from kivam.core.encryption import EncryptedText
from kivam.models.base import Entity, build_enum_type


class ProgramStatus(StrEnum):
    DRAFT = "draft"
    ASSIGNED = "assigned"
    ARCHIVED = "archived"


class Program(Entity, table=True):
    __tablename__ = "programs"
    __table_args__ = (
        Index(None, "dietitian_id", "start_date", "id"),
        Index(None, "client_id", "start_date", "id"),
    )

    dietitian_id: UUID = Field(foreign_key="users.id")
    client_id: UUID = Field(foreign_key="users.id")
    title: str
    start_date: dt.date
    end_date: dt.date
    status: ProgramStatus = Field(sa_type=build_enum_type(ProgramStatus))
    updated_at: dt.datetime


class ProgramDay(Entity, table=True):
    """Only a day with meals has a row."""

    __tablename__ = "program_days"
    __table_args__ = (UniqueConstraint("program_id", "day_index"),)

    program_id: UUID = Field(foreign_key="programs.id", ondelete="CASCADE")
    day_index: int
    """Days after the program's `start_date`."""


class Meal(Entity, table=True):
    __tablename__ = "meals"

    day_id: UUID = Field(foreign_key="program_days.id", ondelete="CASCADE", index=True)
    order: int
    name: str
    time: dt.time
    items: str = Field(sa_type=EncryptedText)
