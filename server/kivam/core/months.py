from datetime import date
from typing import Annotated

from pydantic import Field

Month = Annotated[str, Field(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
"""An Istanbul calendar month, such as "2027-03"."""


def format_month(day: date) -> str:
    return f"{day:%Y-%m}"


def get_month_start(month: str, offset: int = 0) -> date:
    """Return the first day of the month that is `offset` months after `month`."""
    year, month_number = map(int, month.split("-"))
    year_offset, month_index = divmod(month_number - 1 + offset, 12)
    return date(year + year_offset, month_index + 1, 1)
