from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from kivam.models.base import build_enum_type
from kivam.models.users import NAME_TYPE, build_search_column


class Mode(StrEnum):
    ONLINE = "online"
    IN_PERSON = "in_person"


class Specialty(StrEnum):
    WEIGHT_MANAGEMENT = "weight_management"
    WEIGHT_GAIN = "weight_gain"
    DIABETES = "diabetes"
    SPORTS_NUTRITION = "sports_nutrition"
    PREGNANCY = "pregnancy"
    PEDIATRIC = "pediatric"
    PCOS = "pcos"
    THYROID = "thyroid"
    DIGESTIVE_HEALTH = "digestive_health"
    HEART_HEALTH = "heart_health"
    KIDNEY_HEALTH = "kidney_health"
    ONCOLOGY = "oncology"
    BARIATRIC = "bariatric"
    EATING_DISORDERS = "eating_disorders"
    FOOD_ALLERGIES = "food_allergies"
    PLANT_BASED = "plant_based"


# A query and its index must share one expression without bound parameters. Alembic compares each with the
# form that PostgreSQL prints, line breaks included.
SORT_RATING_SQL = "COALESCE(rating_avg, 0::numeric)"
OFFERED_PRICE_SQL = {
    mode: f"\nCASE\n WHEN '{mode}'::text = ANY (modes::text[]) THEN price_{mode}\n ELSE NULL::integer\nEND"
    for mode in Mode
}
"""A profile keeps the price of a mode that it no longer offers."""
LOWEST_PRICE_SQL = f"LEAST({', '.join(OFFERED_PRICE_SQL.values())})"
SEARCH_COLUMNS = ["search_name", "city", "modes", "specialties", "rating_avg", "price_online", "price_in_person"]


def build_search_index(name: str, sort_expression: str) -> Index:
    """It includes every column that a filter or a sort reads, so that paging and counting read no bio."""
    return Index(
        f"ix_dietitian_profiles_{name}",
        text(f"({sort_expression})"),
        "rating_count",
        "user_id",
        postgresql_where=text("published"),
        postgresql_include=SEARCH_COLUMNS,
    )


class DietitianProfile(SQLModel, table=True):
    """Created empty at sign-up. Its row is also the lock of the dietitian's schedule."""

    __tablename__ = "dietitian_profiles"
    __table_args__ = (
        build_search_index("rating", SORT_RATING_SQL),
        build_search_index("lowest_price", LOWEST_PRICE_SQL),
        *(build_search_index(f"price_{mode}", expression) for mode, expression in OFFERED_PRICE_SQL.items()),
        Index(None, "city"),
    )

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    dietitian_name: str = Field(sa_type=NAME_TYPE)
    """A copy of the user's `full_name`, so that the search indexes cover the name filter."""
    search_name: str | None = Field(default=None, sa_column=build_search_column("dietitian_name"))
    bio: str = ""
    specialties: list[Specialty] = Field(default_factory=list, sa_type=ARRAY(build_enum_type(Specialty)))
    city: str | None = None
    district: str | None = None
    clinic_address: str | None = None
    license_no: str | None = None
    license_verified: bool = False
    modes: list[Mode] = Field(default_factory=list, sa_type=ARRAY(build_enum_type(Mode)))
    price_online: int | None = None
    price_in_person: int | None = None
    slot_minutes: int = 45
    buffer_minutes: int = 0
    published: bool = False
    rating_avg: Decimal | None = Field(default=None, max_digits=2, decimal_places=1)
    """None while the profile has too few reviews to show a rating."""
    rating_count: int = 0

    def get_price(self, mode: Mode) -> int | None:
        """Return the price in kuruş, or None when `mode` is not offered."""
        if mode not in self.modes:
            return None
        return self.price_online if mode is Mode.ONLINE else self.price_in_person
