"""A dietitian's schedule as one JSON column, so that any SELECT of profiles can carry it without another query."""

from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, bindparam, cast, func, select
from sqlmodel import col

from kivam.availability.slots import Schedule
from kivam.models import ACTIVE_STATUSES, Appointment, Block, DietitianProfile, WorkingHours

# Longer than a slot plus its buffer. Appointments can then be selected by a range of their indexed `start`.
BUSY_WINDOW_MARGIN = timedelta(hours=2)

schedule_adapter = TypeAdapter(tuple[int, int, list[tuple[int, time, time]], list[tuple[datetime, datetime]]])


def build_row_array(*columns: SQLColumnExpression[Any], conditions: list[ColumnElement[bool]]) -> ColumnElement[Any]:
    return func.array(select(func.json_build_array(*columns)).where(*conditions).scalar_subquery())


working_ranges = build_row_array(
    col(WorkingHours.weekday),
    col(WorkingHours.start),
    col(WorkingHours.end),
    conditions=[col(WorkingHours.dietitian_id) == DietitianProfile.user_id],
)
appointment_intervals = build_row_array(
    col(Appointment.start),
    col(Appointment.end),
    conditions=[
        col(Appointment.dietitian_id) == DietitianProfile.user_id,
        col(Appointment.start).between(bindparam("window_start"), bindparam("window_end")),
        col(Appointment.status).in_(ACTIVE_STATUSES),
        col(Appointment.id).is_distinct_from(bindparam("ignored_appointment_id")),
    ],
)
block_intervals = build_row_array(
    col(Block.start),
    col(Block.end),
    conditions=[
        col(Block.dietitian_id) == DietitianProfile.user_id,
        col(Block.end) > bindparam("window_start"),
        col(Block.start) < bindparam("window_end"),
    ],
)

SCHEDULE_JSON = cast(
    func.json_build_array(
        col(DietitianProfile.slot_minutes),
        col(DietitianProfile.buffer_minutes),
        working_ranges,
        func.array_cat(appointment_intervals, block_intervals),
    ),
    Text,
).label("schedule_json")
"""Execute with `build_schedule_parameters`, and read the value with `parse_schedule`."""


def build_schedule_parameters(
    first_start: datetime, last_start: datetime, ignored_appointment_id: UUID | None = None
) -> dict[str, Any]:
    """Select the busy intervals that can affect a slot starting from `first_start` to `last_start`."""
    return {
        "window_start": first_start - BUSY_WINDOW_MARGIN,
        "window_end": last_start + BUSY_WINDOW_MARGIN,
        "ignored_appointment_id": ignored_appointment_id,
    }


def parse_schedule(schedule_json: str) -> Schedule:
    return Schedule(*schedule_adapter.validate_json(schedule_json))
