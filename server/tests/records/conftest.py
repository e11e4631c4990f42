import pytest


@pytest.fixture
def record_path(record):
    return f"/records/{record.id}"
