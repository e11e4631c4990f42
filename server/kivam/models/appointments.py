from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, literal_column, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import Field

from kivam.core.encryption import EncryptedText
from kivam.models.base import Entity, build_enum_type
from kivam.models.profiles import Mode


class AppointmentStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    CANCELLED_BY_CLIENT = "cancelled_by_client"
    CANCELLED_BY_DIETITIAN = "cancelled_by_dietitian"
    COMPLETED = "completed"
    NO_SHOW = "no_show"


ACTIVE_STATUSES = (AppointmentStatus.PENDING, AppointmentStatus.CONFIRMED)
"""The statuses in which an appointment occupies its slot."""

CALENDAR_STATUSES = (*ACTIVE_STATUSES, AppointmentStatus.COMPLETED, AppointmentStatus.NO_SHOW)
"""Every status but declined and cancelled."""


class Appointment(Entity, table=True):
    __tablename__ = "appointments"
    __table_args__ = (
        # One user's rows are scattered over the table, so the indexes include what schedules and counts read.
        Index(None, "dietitian_id", "start", "id", postgresql_include=["end", "status"]),
        Index(None, "dietitian_id", "status", "start", "id", postgresql_include=["end", "response_deadline"]),
        # With `dietitian_id` as a key, the list of one client record reads none of the practice's indexes.
        Index(None, "client_id", "start", "id", "dietitian_id", postgresql_include=["end", "status"]),
        Index(None, "response_deadline", postgresql_where=text("status = 'pending'")),
        ExcludeConstraint(
            ("dietitian_id", "="),
            (literal_column('tstzrange(start, "end")'), "&&"),
            where=text("status IN ('pending', 'confirmed')"),
            name="ex_appointments_overlap",
        ),
    )

    client_id: UUID = Field(foreign_key="users.id")
    dietitian_id: UUID = Field(foreign_key="users.id")
    start: datetime
    end: datetime
    mode: Mode = Field(sa_type=build_enum_type(Mode))
    status: AppointmentStatus = Field(sa_type=build_enum_type(AppointmentStatus))
    price: int
    """In kuruş, as it was at booking time."""
    note: str | None = Field(default=None, sa_type=EncryptedText)
    cancel_reason: str | None = None
    response_deadline: datetime
    created_at: datetime
