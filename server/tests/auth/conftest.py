import pytest

from kivam.adapters.code_store import PostgresCodeStore


@pytest.fixture(params=["postgres", "in_memory"])
def code_store(request, replace_adapters, adapters, database):
    """Run each test against the real store and against its stand-in."""
    store = PostgresCodeStore(database) if request.param == "postgres" else adapters.code_store
    replace_adapters(code_store=store)
    return store
