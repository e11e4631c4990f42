from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kivam.core.people import PersonRead
from kivam.core.schemas import ApiModel, EmptyAsNone, PlainText, TimeOfDay, Timestamp

MAX_WORKING_RANGE_COUNT = 70

RangeError = Literal["range_reversed", "range_overlap"]


class WorkingRange(ApiModel):
    weekday: int = Field(ge=1, le=7)
    """1 is Monday and 7 is Sunday."""
    start: TimeOfDay
    end: TimeOfDay


class WeeklyHours(ApiModel):
    slot_minutes: Literal[30, 45, 60]
    buffer_minutes: int = Field(ge=0, le=30)
    ranges: list[WorkingRange] = Field(max_length=MAX_WORKING_RANGE_COUNT)


class RangePreview(WorkingRange):
    error: RangeError | None
    slots: list[TimeOfDay]
    """The slot starts of the range in a week without appointments or blocks. Empty when `error` is set."""


class WeeklyHoursPreview(ApiModel):
    ranges: list[RangePreview]


class BlockCreate(ApiModel):
    start: Timestamp
    end: Timestamp
    reason: Annotated[PlainText, Field(max_length=200), EmptyAsNone] | None = None


class BlockRead(ApiModel):
    id: UUID
    start: datetime
    end: datetime
    reason: str | None


class ConflictingAppointment(ApiModel):
    """An upcoming appointment in time that was just closed. It is kept until the dietitian cancels it."""

    id: UUID
    start: datetime
    end: datetime
    client: PersonRead


class BlockCreated(BlockRead):
    conflicting_appointments: list[ConflictingAppointment]


class WeeklyHoursSaved(WeeklyHours):
    conflicting_appointments: list[ConflictingAppointment]
