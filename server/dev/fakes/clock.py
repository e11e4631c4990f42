from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at the speed of the system clock, from the time that was last set."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_now(self, now: datetime) -> None:
        self.offset = now - datetime.now(UTC)
