from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kivam.core.pagination import Page, PageQuery
from kivam.core.schemas import ApiModel, PlainText
from kivam.models import Mode, Specialty


class CityRead(ApiModel):
    name: str
    districts: list[str]


class CatalogRead(ApiModel):
    cities: list[CityRead]
    specialties: list[Specialty]


class DietitianSort(StrEnum):
    RATING = "rating"
    PRICE = "price"


class DietitianQuery(PageQuery):
    city: Annotated[PlainText, Field(max_length=50)] | None = None
    mode: Mode | None = None
    specialty: Specialty | None = None
    min_rating: float | None = Field(default=None, ge=1, le=5)
    name_query: Annotated[PlainText, Field(max_length=100)] | None = None
    sort: DietitianSort = DietitianSort.RATING
    """Highest rating first, or lowest price first. The price is that of `mode` when it is given."""


class PublicDietitian(ApiModel):
    """What any signed-in user may see. The phone, license number and clinic address stay private."""

    id: UUID
    full_name: str
    photo_url: str | None
    city: str | None
    district: str | None
    specialties: list[Specialty]
    license_verified: bool
    modes: list[Mode]
    price_online: int | None
    """In kuruş, or null when the mode is not offered."""
    price_in_person: int | None
    slot_minutes: int
    rating_avg: float | None
    """Null while the profile has too few reviews to show a rating."""
    rating_count: int


class DietitianSummary(PublicDietitian):
    next_slots: list[datetime]


class DietitianPage(Page[DietitianSummary]):
    total_count: int


class StarCount(ApiModel):
    stars: int
    count: int


class DietitianRead(PublicDietitian):
    bio: str
    first_slot: datetime | None
    star_counts: list[StarCount]
    """From 5 stars down to 1."""


class PublicReview(ApiModel):
    id: UUID
    author_name: str | None
    """Such as "Deniz Y.", or null for a deleted user."""
    stars: int
    comment: str | None
    created_at: datetime


class SlotDay(ApiModel):
    date: date
    slots: list[datetime]


class SlotsRead(ApiModel):
    days: list[SlotDay]
    """Every Istanbul date from today to the last bookable one, including those without a free slot."""
    slot_minutes: int
    cancel_notice_minutes: int
    """A client can cancel until this long before a slot's start."""
