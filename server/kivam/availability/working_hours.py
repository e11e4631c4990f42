from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.availability import slots
from kivam.availability.schemas import RangeError, RangePreview, WeeklyHours, WorkingRange
from kivam.availability.service import lock_profile
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.models import DietitianProfile, WorkingHours

WEEKLY_HOURS_STATEMENT = (
    select(DietitianProfile.slot_minutes, DietitianProfile.buffer_minutes, WorkingHours)
    .outerjoin(WorkingHours)
    .where(DietitianProfile.user_id == bindparam("dietitian_id"))
    .order_by(col(WorkingHours.weekday), col(WorkingHours.start))
)


async def load_weekly_hours(session: AsyncSession, *, dietitian_id: UUID) -> WeeklyHours:
    rows = (await session.exec(WEEKLY_HOURS_STATEMENT, params={"dietitian_id": dietitian_id})).all()
    slot_minutes, buffer_minutes, _ = rows[0]
    ranges = [working_range for _, _, working_range in rows if working_range is not None]
    return WeeklyHours.model_validate(
        {"slot_minutes": slot_minutes, "buffer_minutes": buffer_minutes, "ranges": ranges}
    )


async def replace_weekly_hours(session: AsyncSession, *, dietitian_id: UUID, hours: WeeklyHours) -> None:
    check_ranges(hours.ranges)
    profile = await lock_profile(session, dietitian_id)
    profile.slot_minutes = hours.slot_minutes
    profile.buffer_minutes = hours.buffer_minutes
    await session.exec(delete(WorkingHours).where(col(WorkingHours.dietitian_id) == dietitian_id))
    if hours.ranges:
        rows = [
            {"dietitian_id": dietitian_id, **working_range.model_dump(by_alias=False)} for working_range in hours.ranges
        ]
        await session.exec(insert(WorkingHours), params=rows)


def preview_ranges(hours: WeeklyHours) -> list[RangePreview]:
    previews = []
    for working_range, error in zip(hours.ranges, find_range_errors(hours.ranges), strict=True):
        fields = working_range.model_dump()
        schedule = slots.Schedule(hours.slot_minutes, hours.buffer_minutes, [slots.WorkingRange(**fields)])
        # The grid depends only on the weekday, so any week will do.
        starts = slots.generate_day_grid(schedule, date.fromisocalendar(2000, 1, working_range.weekday))
        previews.append(RangePreview(**fields, error=error, slots=[] if error else [start.time() for start in starts]))
    return previews


def check_ranges(ranges: Sequence[WorkingRange]) -> None:
    fields: dict[str, str] = {
        f"ranges.{index}": error for index, error in enumerate(find_range_errors(ranges)) if error
    }
    if fields:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"{', '.join(fields)}: start must be before end, and the ranges of a weekday must not overlap",
            fields=fields,
        )


def find_range_errors(ranges: Sequence[WorkingRange]) -> list[RangeError | None]:
    """Return one entry for each of `ranges`. Both ranges of an overlapping pair get the error."""
    forward_ranges = [working_range for working_range in ranges if working_range.start < working_range.end]

    def find_error(candidate: WorkingRange) -> RangeError | None:
        if candidate.start >= candidate.end:
            return "range_reversed"
        has_overlap = any(
            other is not candidate
            and other.weekday == candidate.weekday
            and other.start < candidate.end
            and candidate.start < other.end
            for other in forward_ranges
        )
        return "range_overlap" if has_overlap else None

    return [find_error(working_range) for working_range in ranges]
