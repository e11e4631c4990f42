from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from kivam.models.base import build_enum_type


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


class DietitianProfile(SQLModel, table=True):
    """Created empty at sign-up. Its row is also the lock of the dietitian's schedule."""

    __tablename__ = "dietitian_profiles"
    __table_args__ = (
        # In search's default order, and with every column that it filters or sorts by, so that no bio is read.
        Index(
            "ix_dietitian_profiles_search",
            text("COALESCE(rating_avg, 0::numeric)"),
            "rating_count",
            "user_id",
            postgresql_include=["city", "modes", "specialties", "rating_avg", "price_online", "price_in_person"],
            postgresql_where=text("published"),
        ),
        Index(None, "city"),
    )

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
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
