from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import (
    ColumnElement,
    Integer,
    Numeric,
    Select,
    any_,
    bindparam,
    literal,
    literal_column,
    or_,
    select,
    true,
)
from sqlmodel import col

from kivam.availability.queries import SCHEDULE_JSON
from kivam.core.pagination import Keyset
from kivam.core.people import build_name_filter, remove_title
from kivam.models import DietitianProfile, Mode, User
from kivam.models.profiles import LOWEST_PRICE_SQL, OFFERED_PRICE_SQL, SORT_RATING_SQL
from kivam.search.schemas import DietitianQuery, DietitianSort

SortInteger = Annotated[int, Field(ge=0, lt=2**31)]
SortRating = Annotated[Decimal, Field(ge=0, le=5, decimal_places=1)]

OFFERED_PRICES = {mode: literal_column(expression, Integer) for mode, expression in OFFERED_PRICE_SQL.items()}
LOWEST_PRICE = literal_column(LOWEST_PRICE_SQL, Integer)
SORT_RATING = literal_column(SORT_RATING_SQL, Numeric(2, 1))

DIETITIANS_STATEMENT: Select[*tuple[Any, ...]] = select(
    col(DietitianProfile.user_id).label("id"),
    col(User.full_name),
    col(User.photo_name),
    col(DietitianProfile.city),
    col(DietitianProfile.district),
    col(DietitianProfile.specialties),
    col(DietitianProfile.license_verified),
    col(DietitianProfile.modes),
    OFFERED_PRICES[Mode.ONLINE].label("price_online"),
    OFFERED_PRICES[Mode.IN_PERSON].label("price_in_person"),
    col(DietitianProfile.slot_minutes),
    col(DietitianProfile.rating_avg),
    col(DietitianProfile.rating_count),
    SCHEDULE_JSON,
).join_from(DietitianProfile, User)

IS_VISIBLE_TO_VIEWER = or_(col(DietitianProfile.published), col(DietitianProfile.user_id) == bindparam("viewer_id"))
IS_REQUESTED_DIETITIAN = col(DietitianProfile.user_id) == bindparam("dietitian_id")


def build_search_conditions(query: DietitianQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [col(DietitianProfile.published) == true()]
    if query.city:
        conditions.append(col(DietitianProfile.city) == query.city)
    if query.mode:
        conditions.append(literal(query.mode.value) == any_(col(DietitianProfile.modes)))
    if query.specialty:
        conditions.append(literal(query.specialty.value) == any_(col(DietitianProfile.specialties)))
    if query.min_rating:
        conditions.append(col(DietitianProfile.rating_avg) >= Decimal(str(query.min_rating)))
    if name_query := remove_title(query.name_query or "").strip():
        conditions.append(build_name_filter(col(DietitianProfile.search_name), name_query))
    return conditions


class SortOrder:
    """Orders by `value`, then by review count and id."""

    def __init__(self, value: ColumnElement[Any], *, key_type: Any, is_descending: bool = False) -> None:
        tie_breakers = col(DietitianProfile.rating_count), col(DietitianProfile.user_id)
        self.keyset = Keyset(value, *tie_breakers, key_type=key_type, is_descending=is_descending)
        self.statement = DIETITIANS_STATEMENT.add_columns(value.label("sort_value"))


RATING_ORDER = SortOrder(SORT_RATING, key_type=tuple[SortRating, SortInteger, UUID], is_descending=True)
PRICE_ORDERS = {
    mode: SortOrder(price, key_type=tuple[SortInteger, SortInteger, UUID])
    for mode, price in [(None, LOWEST_PRICE), *OFFERED_PRICES.items()]
}


def get_sort_order(query: DietitianQuery) -> SortOrder:
    return RATING_ORDER if query.sort is DietitianSort.RATING else PRICE_ORDERS[query.mode]
