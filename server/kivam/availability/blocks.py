from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.availability.schemas import BlockCreate, BlockRead
from kivam.availability.service import lock_profile
from kivam.core.errors import InvalidFieldError, NotFoundError
from kivam.models import Block

MAX_BLOCK_LENGTH = timedelta(days=366)


async def add_block(session: AsyncSession, *, dietitian_id: UUID, data: BlockCreate, now: datetime) -> BlockRead:
    """Adding the same interval again only replaces its reason, so that a retry creates no duplicate."""
    check_block_interval(data, now)
    await lock_profile(session, dietitian_id)
    result = await session.exec(
        insert(Block)
        .values(id=uuid4(), dietitian_id=dietitian_id, start=data.start, end=data.end, reason=data.reason)
        .on_conflict_do_update(index_elements=["dietitian_id", "end", "start"], set_={"reason": data.reason})
        .returning(col(Block.id))
    )
    return BlockRead(id=result.scalar_one(), start=data.start, end=data.end, reason=data.reason)


async def remove_block(session: AsyncSession, *, dietitian_id: UUID, block_id: UUID) -> None:
    await lock_profile(session, dietitian_id)
    result = await session.exec(delete(Block).where(col(Block.id) == block_id, col(Block.dietitian_id) == dietitian_id))
    if result.rowcount == 0:
        raise NotFoundError("block", block_id)


def check_block_interval(data: BlockCreate, now: datetime) -> None:
    if data.end <= data.start:
        raise InvalidFieldError("end", "range_reversed", f"end {data.end} is not after start {data.start}")
    if data.end <= now:
        raise InvalidFieldError("end", "block_in_past", f"end {data.end} is not after the current time {now}")
    if data.end - data.start > MAX_BLOCK_LENGTH:
        raise InvalidFieldError("end", "block_too_long", f"end is more than {MAX_BLOCK_LENGTH.days} days after start")
