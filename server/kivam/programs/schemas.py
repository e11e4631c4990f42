from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from kivam.core.pagination import PageQuery
from kivam.core.people import PersonRead
from kivam.core.schemas import ApiModel, CalendarDate, PlainText, TimeOfDay, Timestamp
from kivam.models import Locale, ProgramStatus

MAX_DAY_COUNT = 90


class ProgramMeal(ApiModel):
    name: PlainText = Field(min_length=1, max_length=60)
    time: TimeOfDay
    items: PlainText = Field(max_length=1000)


class ProgramDayContent(ApiModel):
    day_index: int = Field(ge=0, lt=MAX_DAY_COUNT)
    """Days after `startDate`."""
    meals: list[ProgramMeal] = Field(max_length=12)
    """In display order."""


class ProgramUpdate(ApiModel):
    record_id: UUID
    title: PlainText = Field(min_length=1, max_length=100)
    start_date: CalendarDate
    end_date: CalendarDate
    status: Literal[ProgramStatus.DRAFT, ProgramStatus.ASSIGNED]
    days: list[ProgramDayContent] = Field(max_length=MAX_DAY_COUNT)
    """Replaces the program's days. A day that is left out has no meals."""
    base_updated_at: Timestamp | None = None
    """The `updatedAt` of the version that was edited. Null overwrites any stored version."""


class ProgramListQuery(PageQuery):
    record_id: UUID | None = None


class ProgramSummary(ApiModel):
    id: UUID
    title: str
    start_date: date
    end_date: date
    day_count: int
    """Counts both end dates."""
    status: ProgramStatus
    client: PersonRead
    dietitian: PersonRead
    record_id: UUID | None
    """Null for the client."""
    updated_at: datetime


class ProgramRead(ProgramSummary):
    client_locale: Locale
    pdf_exported_at: datetime | None
    """When the stored PDF was uploaded. Null for the client."""
    days: list[ProgramDayContent]
    """Every day in order, also those without meals."""
