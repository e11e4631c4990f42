import pytest

from tests.support.history import PROFILE_FIELDS, create_history


@pytest.fixture
async def dietitian(factory):
    return await factory.make_dietitian(**PROFILE_FIELDS)


@pytest.fixture
async def history(factory, adapters, client, dietitian):
    await create_history(factory, adapters.file_storage, client, dietitian)


@pytest.fixture(params=["client", "dietitian"])
def user(request, client, dietitian):
    return {"client": client, "dietitian": dietitian}[request.param]


@pytest.fixture
def other_party(user, client, dietitian):
    return dietitian if user is client else client
