from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.availability.queries import SCHEDULE_JSON, build_schedule_parameters, parse_schedule
from kivam.availability.slots import filter_free_slots, generate_candidate_slots
from kivam.core.clock import get_istanbul_date
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError, NotFoundError
from kivam.models import DietitianProfile

LOCK_PROFILE_STATEMENT = (
    select(DietitianProfile)
    .where(DietitianProfile.user_id == bindparam("dietitian_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
SCHEDULE_STATEMENT = select(SCHEDULE_JSON).where(DietitianProfile.user_id == bindparam("dietitian_id"))


async def lock_profile(session: AsyncSession, dietitian_id: UUID) -> DietitianProfile:
    """Serialize the writes to one dietitian's schedule until the transaction ends."""
    profile = (await session.exec(LOCK_PROFILE_STATEMENT, params={"dietitian_id": dietitian_id})).first()
    if profile is None:
        raise NotFoundError("dietitian", dietitian_id)
    return profile


async def check_slot(
    session: AsyncSession,
    *,
    profile: DietitianProfile,
    start: datetime,
    now: datetime,
    ignored_appointment_id: UUID | None = None,
) -> datetime:
    """Return the end of the free slot at `start`, or raise. `profile` must come from `lock_profile`."""
    parameters = {"dietitian_id": profile.user_id, **build_schedule_parameters(start, start, ignored_appointment_id)}
    schedule = parse_schedule((await session.exec(SCHEDULE_STATEMENT, params=parameters)).one())
    if start not in generate_candidate_slots(schedule, [get_istanbul_date(start)], now):
        raise ApiError(ErrorCode.SLOT_INVALID, f"start {start} is off the slot grid or outside the booking limits")
    if start not in filter_free_slots(schedule, [start]):
        raise ApiError(ErrorCode.SLOT_TAKEN, f"slot at start {start} overlaps an appointment or a block")
    return start + timedelta(minutes=schedule.slot_minutes)
