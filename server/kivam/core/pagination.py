from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, tuple_

from kivam.core.errors import InvalidFieldError
from kivam.core.schemas import ApiModel

Item = TypeVar("Item")
Row = TypeVar("Row")
Statement = TypeVar("Statement", bound=Select[*tuple[Any, ...]])


class PageQuery(ApiModel):
    """Query parameters of a list. Subclass it to add filters, and declare it as `Annotated[..., Query()]`."""

    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=20, ge=1, le=100)


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class Keyset:
    """A sort order over `columns`, whose values together are unique. `key_type` is the tuple of their types."""

    def __init__(self, *columns: SQLColumnExpression[Any], key_type: Any, is_descending: bool = False) -> None:
        self._columns = columns
        self._key_adapter = TypeAdapter(key_type)
        self._is_descending = is_descending

    def select_page(self, statement: Statement, query: PageQuery) -> Statement:
        """Select one row more than `query.limit`, which tells `split_page` whether another page follows."""
        if query.cursor is not None:
            row_key, cursor_key = tuple_(*self._columns), self._decode_cursor(query.cursor)
            statement = statement.where(row_key < cursor_key if self._is_descending else row_key > cursor_key)
        ordering = (column.desc() if self._is_descending else column.asc() for column in self._columns)
        return statement.order_by(*ordering).limit(query.limit + 1)

    def split_page(
        self, rows: Sequence[Row], query: PageQuery, get_key: Callable[[Row], tuple[Any, ...]]
    ) -> tuple[Sequence[Row], str | None]:
        """Return the rows of this page and the cursor of the next one."""
        if len(rows) <= query.limit:
            return rows, None
        page_rows = rows[: query.limit]
        return page_rows, urlsafe_b64encode(self._key_adapter.dump_json(get_key(page_rows[-1]))).decode()

    def _decode_cursor(self, cursor: str) -> Any:
        try:
            return self._key_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldError("cursor", "cursor_invalid", "cursor was not issued by this list") from error
