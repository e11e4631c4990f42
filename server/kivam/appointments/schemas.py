from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from kivam.appointments.transitions import ActionWindow, AppointmentAction
from kivam.core.pagination import PageQuery
from kivam.core.people import PersonRead
from kivam.core.schemas import ApiModel, EmptyAsNone, PlainText, Timestamp
from kivam.models import AppointmentStatus, Mode

ShortText = Annotated[PlainText, Field(max_length=500), EmptyAsNone]


class FollowUpCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    """Chosen by the caller, so that a retry returns the same appointment."""
    start: Timestamp
    mode: Mode


class AppointmentCreate(FollowUpCreate):
    dietitian_id: UUID
    note: ShortText | None = None


class ConfirmRequest(ApiModel):
    start: Timestamp | None = None
    """The start that the dietitian saw. When the client has moved the request since, it is not confirmed."""


class CancelRequest(ApiModel):
    reason: ShortText | None = None
    """Required from a dietitian."""


class RescheduleRequest(ApiModel):
    start: Timestamp


class AppointmentPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class AppointmentQuery(PageQuery):
    period: AppointmentPeriod | None = None
    """`upcoming` is pending or confirmed and not yet ended, earliest first. Other lists are latest first."""
    status: AppointmentStatus | None = None
    record_id: UUID | None = None


class AppointmentReviewRead(ApiModel):
    stars: int
    comment: str | None
    edit_deadline: datetime


class AppointmentRead(ApiModel):
    id: UUID
    start: datetime
    end: datetime
    mode: Mode
    status: AppointmentStatus
    price: int
    """In kuruş, as it was at booking time."""
    note: str | None
    cancel_reason: str | None
    client: PersonRead
    dietitian: PersonRead
    city: str | None
    district: str | None
    clinic_address: str | None
    """In person only. A client sees it while the status is confirmed or completed."""
    record_id: UUID | None
    """Null for a client."""
    response_deadline: datetime
    cancel_deadline: datetime
    """The last instant at which the client may cancel or reschedule."""
    join_opens_at: datetime | None
    """Null unless the appointment is online, and confirmed or completed."""
    join_closes_at: datetime | None
    is_room_ready: bool
    review: AppointmentReviewRead | None
    """Null for a dietitian."""
    allowed_actions: list[AppointmentAction]
    """What the viewer may do at the time of the response."""
    action_windows: list[ActionWindow]
    """What the viewer may do in this status, and when."""
