import pytest


@pytest.fixture
async def record(factory, client, dietitian):
    return await factory.make_record(client, dietitian)


@pytest.fixture
def record_path(record):
    return f"/records/{record.id}"
