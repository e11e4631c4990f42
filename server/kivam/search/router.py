from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kivam.appointments.transitions import CANCELLATION_NOTICE
from kivam.auth.dependencies import CurrentUser
from kivam.core.context import DatabaseSession, Now
from kivam.core.pagination import Page, PageQuery
from kivam.models import Specialty
from kivam.profiles.catalog import DISTRICTS_BY_CITY
from kivam.search import reviews, service, slots
from kivam.search.schemas import (
    CatalogRead,
    CityRead,
    DietitianPage,
    DietitianQuery,
    DietitianRead,
    PublicReview,
    SlotsRead,
)

router = APIRouter(tags=["search"])

CATALOG = CatalogRead(
    cities=[CityRead(name=name, districts=districts) for name, districts in DISTRICTS_BY_CITY.items()],
    specialties=list(Specialty),
)


@router.get("/catalog")
async def get_catalog() -> CatalogRead:
    return CATALOG


@router.get("/dietitians")
async def search_dietitians(
    query: Annotated[DietitianQuery, Query()], user: CurrentUser, session: DatabaseSession, now: Now
) -> DietitianPage:
    return await service.find_dietitians(session, query=query, now=now)


@router.get("/dietitians/{dietitian_id}")
async def get_dietitian(dietitian_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> DietitianRead:
    """An unpublished profile is visible only to its owner."""
    return await service.load_public_profile(session, dietitian_id=dietitian_id, viewer_id=user.id, now=now)


@router.get("/dietitians/{dietitian_id}/reviews")
async def list_dietitian_reviews(
    dietitian_id: UUID, query: Annotated[PageQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[PublicReview]:
    return await reviews.find_public_reviews(session, dietitian_id=dietitian_id, viewer_id=user.id, query=query)


@router.get("/dietitians/{dietitian_id}/slots")
async def list_dietitian_slots(
    dietitian_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    now: Now,
    ignored_appointment_id: Annotated[UUID | None, Query(alias="ignoredAppointmentId")] = None,
) -> SlotsRead:
    """`ignoredAppointmentId` frees the time of the caller's own appointment, for rescheduling it."""
    schedule = await slots.load_visible_schedule(
        session, dietitian_id=dietitian_id, viewer_id=user.id, ignored_appointment_id=ignored_appointment_id, now=now
    )
    return SlotsRead(
        days=slots.list_slot_days(schedule, now),
        slot_minutes=schedule.slot_minutes,
        cancel_notice_minutes=CANCELLATION_NOTICE // timedelta(minutes=1),
    )
