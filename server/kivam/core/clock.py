from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import Protocol

# Turkey has kept UTC+3 all year since 2016. The app uses the same fixed offset.
ISTANBUL = timezone(timedelta(hours=3))


class Clock(Protocol):
    def get_now(self) -> datetime: ...


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_istanbul_date(instant: datetime) -> date:
    return instant.astimezone(ISTANBUL).date()


def combine_in_istanbul(day: date, time_of_day: time = time.min) -> datetime:
    return datetime.combine(day, time_of_day, ISTANBUL)
