from datetime import datetime, timedelta


def get_next_version(updated_at: datetime, now: datetime) -> datetime:
    """`updated_at` identifies a row's version, so it must grow even when this worker's clock is behind."""
    return max(now, updated_at + timedelta(milliseconds=1))
