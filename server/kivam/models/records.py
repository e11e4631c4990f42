import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, func
from sqlmodel import Field

from kivam.core.encryption import EncryptedText
from kivam.models.base import Entity
from kivam.models.users import NAME_TYPE, User, build_search_column


class ClientRecord(Entity, table=True):
    __tablename__ = "client_records"
    __table_args__ = (
        # Without `id`, the planner would look up one pair by scanning the practice in the index below.
        Index(None, "dietitian_id", "client_id", unique=True, postgresql_include=["id"]),
        Index(None, "dietitian_id", "client_name", "id", postgresql_include=["client_id", "client_search_name"]),
    )

    dietitian_id: UUID = Field(foreign_key="users.id")
    client_id: UUID = Field(foreign_key="users.id", index=True)
    client_name: str = Field(sa_type=NAME_TYPE)
    """A copy of the client's `full_name`, so that one index sorts and searches a practice's clients."""
    client_search_name: str | None = Field(default=None, sa_column=build_search_column("client_name"))
    has_confirmed_booking: bool = False
    """Set once the dietitian confirms a request. It reveals the client's phone and allows follow-up bookings."""
    birth_year: int | None = None
    height_cm: int | None = None
    goal: str | None = Field(default=None, sa_type=EncryptedText)

    def get_visible_phone(self, client: User) -> str | None:
        return client.phone if self.has_confirmed_booking else None


class Measurement(Entity, table=True):
    __tablename__ = "measurements"
    __table_args__ = (Index(None, "record_id", "date"),)

    record_id: UUID = Field(foreign_key="client_records.id", ondelete="CASCADE")
    date: dt.date
    weight_kg: Decimal | None = Field(default=None, max_digits=5, decimal_places=2)
    waist_cm: Decimal | None = Field(default=None, max_digits=5, decimal_places=2)
    created_at: dt.datetime = Field(default=None, sa_column_kwargs={"server_default": func.now()})
    """Orders the measurements of one date."""


class Note(Entity, table=True):
    __tablename__ = "notes"
    __table_args__ = (Index(None, "record_id", "created_at", "id"),)

    record_id: UUID = Field(foreign_key="client_records.id", ondelete="CASCADE")
    body: str = Field(sa_type=EncryptedText)
    created_at: dt.datetime
    updated_at: dt.datetime
