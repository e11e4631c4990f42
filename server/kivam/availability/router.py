from uuid import UUID

from fastapi import APIRouter

from kivam.auth.dependencies import CurrentDietitian
from kivam.availability.blocks import add_block, remove_block
from kivam.availability.conflicts import find_block_conflicts, find_hours_conflicts
from kivam.availability.schemas import BlockCreate, BlockCreated, WeeklyHours, WeeklyHoursPreview, WeeklyHoursSaved
from kivam.availability.working_hours import load_weekly_hours, preview_ranges, replace_weekly_hours
from kivam.core.context import DatabaseSession, Now

router = APIRouter(tags=["availability"])


@router.get("/working-hours")
async def get_working_hours(user: CurrentDietitian, session: DatabaseSession) -> WeeklyHours:
    return await load_weekly_hours(session, dietitian_id=user.id)


@router.put("/working-hours")
async def update_working_hours(
    hours: WeeklyHours, user: CurrentDietitian, session: DatabaseSession, now: Now
) -> WeeklyHoursSaved:
    await replace_weekly_hours(session, dietitian_id=user.id, hours=hours)
    conflicts = await find_hours_conflicts(session, dietitian_id=user.id, ranges=hours.ranges, now=now)
    return WeeklyHoursSaved(**dict(hours), conflicting_appointments=conflicts)


@router.post("/working-hours/preview")
async def preview_working_hours(hours: WeeklyHours, user: CurrentDietitian) -> WeeklyHoursPreview:
    """Return the slots or the error of each range, and store nothing."""
    return WeeklyHoursPreview(ranges=preview_ranges(hours))


@router.post("/blocks", status_code=201)
async def create_block(data: BlockCreate, user: CurrentDietitian, session: DatabaseSession, now: Now) -> BlockCreated:
    block = await add_block(session, dietitian_id=user.id, data=data, now=now)
    conflicts = await find_block_conflicts(session, dietitian_id=user.id, block=block, now=now)
    return BlockCreated(**dict(block), conflicting_appointments=conflicts)


@router.delete("/blocks/{block_id}", status_code=204)
async def delete_block(block_id: UUID, user: CurrentDietitian, session: DatabaseSession) -> None:
    await remove_block(session, dietitian_id=user.id, block_id=block_id)
