from datetime import datetime
from itertools import islice
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.availability.queries import build_schedule_parameters, parse_schedule
from kivam.availability.slots import BOOKING_HORIZON, generate_slots
from kivam.core.errors import NotFoundError
from kivam.models import DietitianProfile, Review
from kivam.models.users import build_photo_url
from kivam.search.queries import (
    DIETITIANS_STATEMENT,
    IS_REQUESTED_DIETITIAN,
    IS_VISIBLE_TO_VIEWER,
    build_search_conditions,
    get_sort_order,
)
from kivam.search.schemas import DietitianPage, DietitianQuery, DietitianRead, DietitianSummary, StarCount

NEXT_SLOT_COUNT = 3
STAR_VALUES = (5, 4, 3, 2, 1)

PUBLIC_PROFILE_STATEMENT = DIETITIANS_STATEMENT.add_columns(
    col(DietitianProfile.bio),
    select(func.json_build_array(*(func.count().filter(col(Review.stars) == stars) for stars in STAR_VALUES)))
    .where(col(Review.dietitian_id) == DietitianProfile.user_id)
    .scalar_subquery()
    .label("review_counts"),
).where(IS_REQUESTED_DIETITIAN, IS_VISIBLE_TO_VIEWER)


def build_public_fields(row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    return {**row._asdict(), "photo_url": build_photo_url(row.photo_name)}


def list_next_slots(schedule_json: str, now: datetime) -> list[datetime]:
    return list(islice(generate_slots(parse_schedule(schedule_json), now), NEXT_SLOT_COUNT))


async def find_dietitians(session: AsyncSession, *, query: DietitianQuery, now: datetime) -> DietitianPage:
    conditions = build_search_conditions(query)
    order = get_sort_order(query)
    keyset = order.keyset
    # Paging the ids first keeps the user join and the schedule subqueries to one page of rows.
    page = keyset.select_page(select(col(DietitianProfile.user_id)).where(*conditions), query).correlate(None)
    statement = order.statement.where(col(DietitianProfile.user_id).in_(page))
    connection = await session.connection()
    result = await connection.execute(
        keyset.select_page(statement, query), build_schedule_parameters(now, now + BOOKING_HORIZON)
    )
    rows, next_cursor = keyset.split_page(result.all(), query, lambda row: (row.sort_value, row.rating_count, row.id))
    total_count = await connection.execute(select(func.count()).select_from(DietitianProfile).where(*conditions))
    return DietitianPage(
        items=[
            DietitianSummary(**build_public_fields(row), next_slots=list_next_slots(row.schedule_json, now))
            for row in rows
        ],
        next_cursor=next_cursor,
        total_count=total_count.scalar_one(),
    )


async def load_public_profile(
    session: AsyncSession, *, dietitian_id: UUID, viewer_id: UUID, now: datetime
) -> DietitianRead:
    parameters = {
        "dietitian_id": dietitian_id,
        "viewer_id": viewer_id,
        **build_schedule_parameters(now, now + BOOKING_HORIZON),
    }
    connection = await session.connection()
    row = (await connection.execute(PUBLIC_PROFILE_STATEMENT, parameters)).first()
    if row is None:
        raise NotFoundError("dietitian", dietitian_id)
    return DietitianRead(
        **build_public_fields(row),
        first_slot=next(generate_slots(parse_schedule(row.schedule_json), now), None),
        star_counts=[
            StarCount(stars=stars, count=count) for stars, count in zip(STAR_VALUES, row.review_counts, strict=True)
        ],
    )
