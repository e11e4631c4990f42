from datetime import datetime
from enum import StrEnum

from sqlalchemy import Column, Computed, String
from sqlmodel import Field

from kivam.models.base import Entity, build_enum_type


class Role(StrEnum):
    CLIENT = "client"
    DIETITIAN = "dietitian"


class Locale(StrEnum):
    TR = "tr"
    EN = "en"


NAME_TYPE = String(collation="tr-x-icu")


def build_search_column(name_column: str) -> Column[str]:
    return Column(String, Computed(f"fold_search_text({name_column})", persisted=True))


def build_photo_url(photo_name: str | None) -> str | None:
    return None if photo_name is None else f"/files/photos/{photo_name}"


class User(Entity, table=True):
    """A deleted user keeps the row, with no phone and an empty name, so that appointments still refer to it."""

    __tablename__ = "users"

    phone: str | None = Field(unique=True)
    role: Role = Field(sa_type=build_enum_type(Role))
    full_name: str = Field(sa_type=NAME_TYPE)
    photo_name: str | None = None
    locale: Locale = Field(default=Locale.TR, sa_type=build_enum_type(Locale))
    accepted_terms_at: datetime
    terms_version: str
    acknowledged_notice_at: datetime
    notice_version: str
    created_at: datetime
    deleted_at: datetime | None = None

    @property
    def photo_url(self) -> str | None:
        return build_photo_url(self.photo_name)

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None
