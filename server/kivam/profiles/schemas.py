from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from kivam.core.people import FullName
from kivam.core.schemas import ApiModel, EmptyAsNone, PlainText
from kivam.models import Mode, Specialty

MAX_PRICE_KURUS = 100_000 * 100

RequiredField = Literal[
    "bio", "specialties", "licenseNo", "city", "district", "modes", "priceOnline", "priceInPerson", "clinicAddress"
]


def remove_duplicates(values: list[object]) -> list[object]:
    return list(dict.fromkeys(values))


Deduplicated = AfterValidator(remove_duplicates)
Price = Annotated[int, Field(ge=0, le=MAX_PRICE_KURUS)]
LocationName = Annotated[PlainText, Field(max_length=50), EmptyAsNone]


class ProfileUpdate(ApiModel):
    """Replaces the profile. Any field may be empty until the profile is published. Prices are in kuruş."""

    full_name: FullName | None = None
    """Null keeps the current name."""
    bio: Annotated[PlainText, Field(max_length=1000)] = ""
    specialties: Annotated[list[Specialty], Deduplicated] = Field(default=[], max_length=len(Specialty))
    city: LocationName | None = None
    district: LocationName | None = None
    clinic_address: Annotated[PlainText, Field(max_length=300), EmptyAsNone] | None = None
    license_no: Annotated[PlainText, Field(max_length=50), EmptyAsNone] | None = None
    modes: Annotated[list[Mode], Deduplicated] = Field(default=[], max_length=len(Mode))
    price_online: Price | None = None
    price_in_person: Price | None = None


class PublishRequirement(ApiModel):
    field: RequiredField
    mode: Mode | None
    """The field is required only when this mode is offered. Null means always."""


class ProfileRead(ApiModel):
    full_name: str
    bio: str
    specialties: list[Specialty]
    city: str | None
    district: str | None
    clinic_address: str | None
    license_no: str | None
    license_verified: bool
    modes: list[Mode]
    price_online: int | None
    price_in_person: int | None
    published: bool
    has_working_hours: bool
    missing_fields: list[RequiredField]
    publish_requirements: list[PublishRequirement]
    """The rule behind `missingFields`, for a checklist that follows unsaved edits."""


class PublishedUpdate(ApiModel):
    published: bool
