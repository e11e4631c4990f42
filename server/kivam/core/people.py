"""How one user appears to another, and how a user is found by name."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from sqlalchemy import ColumnElement, and_, func, true

from kivam.core.schemas import ApiModel, PlainText
from kivam.models import User


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


FullName = Annotated[PlainText, Field(min_length=2, max_length=100), AfterValidator(collapse_whitespace)]


class PersonRead(ApiModel):
    """Built from a `User` with `model_validate`."""

    id: UUID
    full_name: str
    """Empty for a deleted user."""
    photo_url: str | None
    is_deleted: bool


def build_name_filter(name_query: str) -> ColumnElement[bool]:
    """Match each word of `name_query` in any order, ignoring case and diacritics. No character is a wildcard."""
    return and_(
        true(), *(func.strpos(User.search_name, func.fold_search_text(word)) > 0 for word in name_query.split())
    )
