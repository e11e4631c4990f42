import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kivam.models.base import Entity, build_enum_type


class LedgerEntryType(StrEnum):
    INCOME = "income"
    EXPENSE = "expense"


class LedgerCategory(StrEnum):
    SESSION = "session"
    PACKAGE = "package"
    CONSULTING = "consulting"
    RENT = "rent"
    UTILITIES = "utilities"
    EQUIPMENT = "equipment"
    MARKETING = "marketing"
    TRAINING = "training"
    TAX = "tax"
    OTHER = "other"


class LedgerEntry(Entity, table=True):
    __tablename__ = "ledger_entries"
    __table_args__ = (Index(None, "dietitian_id", "date", "id", postgresql_include=["type", "amount"]),)

    dietitian_id: UUID = Field(foreign_key="users.id")
    type: LedgerEntryType = Field(sa_type=build_enum_type(LedgerEntryType))
    amount: int
    """In kuruş."""
    date: dt.date
    category: LedgerCategory = Field(sa_type=build_enum_type(LedgerCategory))
    appointment_id: UUID | None = Field(default=None, foreign_key="appointments.id", unique=True)
    memo: str | None = None
