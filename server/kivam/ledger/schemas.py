from typing import Annotated
from uuid import UUID

from pydantic import Field

from kivam.core.months import Month
from kivam.core.pagination import Page, PageQuery
from kivam.core.people import PersonRead
from kivam.core.schemas import ApiModel, CalendarDate, EmptyAsNone, PlainText
from kivam.models import LedgerCategory, LedgerEntryType

MAX_AMOUNT_KURUS = 10_000_000 * 100


class LedgerQuery(PageQuery):
    month: Month


class LedgerEntryWrite(ApiModel):
    type: LedgerEntryType
    amount: int = Field(ge=0, le=MAX_AMOUNT_KURUS)
    """In kuruş."""
    date: CalendarDate
    category: LedgerCategory
    memo: Annotated[PlainText, Field(max_length=500), EmptyAsNone] | None = None


class LedgerEntryRead(ApiModel):
    id: UUID
    type: LedgerEntryType
    amount: int
    date: CalendarDate
    category: LedgerCategory
    memo: str | None
    appointment_id: UUID | None
    client: PersonRead | None
    """The client of the linked appointment."""


class MonthTotals(ApiModel):
    month: str
    income: int
    expense: int
    net: int


class LedgerPage(Page[LedgerEntryRead]):
    totals: MonthTotals
