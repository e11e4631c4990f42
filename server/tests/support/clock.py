from datetime import UTC, datetime, timedelta

from kivam.core.clock import ISTANBUL


def parse_istanbul(text):
    """Parse an Istanbul wall-clock time, such as "2027-03-01 09:00"."""
    return datetime.fromisoformat(text).replace(tzinfo=ISTANBUL)


INITIAL_NOW = parse_istanbul("2027-03-01 07:00")
"""A Monday."""


class FrozenClock:
    def __init__(self):
        self.now = INITIAL_NOW

    def get_now(self):
        return self.now.astimezone(UTC)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
