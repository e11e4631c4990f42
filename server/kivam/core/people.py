"""How one user appears to another, and how a user is found by name."""

import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select, true

from kivam.core.schemas import ApiModel, PlainText

TITLE_PATTERN = re.compile(r"\b(uzm(an)?\.?\s*)?(dyt|diyetisyen)\b\.?", re.IGNORECASE)


def remove_title(text: str) -> str:
    """The app shows "Dyt." before a dietitian's name, so a title that was typed is not part of the name."""
    return TITLE_PATTERN.sub(" ", text)


def normalize_full_name(typed_name: str) -> str:
    full_name = " ".join(remove_title(typed_name).split())
    if not any(character.isalpha() for character in full_name):
        raise PydanticCustomError("string_too_short", "name has no letter")
    return full_name


FullName = Annotated[PlainText, Field(min_length=2, max_length=100), AfterValidator(normalize_full_name)]


class PersonRead(ApiModel):
    """Built from a `User` with `model_validate`."""

    id: UUID
    full_name: str
    """Empty for a deleted user."""
    photo_url: str | None
    is_deleted: bool


def build_name_filter(search_name: SQLColumnExpression[str | None], name_query: str) -> ColumnElement[bool]:
    """Match each word of `name_query` in any order, ignoring case and diacritics. No character is a wildcard."""
    # As a subquery, a word is folded once. A cached plan would otherwise fold it again for each row.
    folded_words = (select(func.fold_search_text(word)).scalar_subquery() for word in name_query.split())
    return and_(true(), *(func.strpos(search_name, word) > 0 for word in folded_words))
