import re

import pytest

from kivam.models import VerificationAction
from tests.contract.routes import BOTH_ROLES, PUBLIC, ROUTE_NAMES, ROUTES, call_route

PRIVATE_RESOURCE_PATTERN = re.compile(r"\{(?!dietitian_id)\w+_id\}|^GET /files/reports")


def list_expected_statuses(route_name, caller):
    """`caller` is "anonymous", or a user of that role who has nothing to do with the practice.

    Return None when the caller may use the route.
    """
    roles = ROUTES[route_name].roles
    names_private_resource = PRIVATE_RESOURCE_PATTERN.search(route_name)
    if roles == PUBLIC:
        return None
    if caller == "anonymous" or roles == ("new_number",):
        return {401}
    if caller not in roles:
        return {403, 404} if names_private_resource else {403}
    return {404} if names_private_resource else None


CASES = [
    (route_name, caller)
    for route_name in ROUTE_NAMES
    for caller in ("anonymous", *BOTH_ROLES)
    if route_name not in ROUTES or list_expected_statuses(route_name, caller)
]


@pytest.fixture
def create_caller(api, factory, sign_in):
    async def create_api(caller):
        if caller == "anonymous":
            return api
        make_user = factory.make_client if caller == "client" else factory.make_dietitian
        return await sign_in(await make_user(), *VerificationAction)

    return create_api


@pytest.mark.parametrize(("route_name", "caller"), CASES)
async def test_route_enforces_its_access_rule(practice, create_caller, route_name, caller):
    assert route_name in ROUTES, f"{route_name} has no access rule in tests/contract/routes.py"

    response = await call_route(await create_caller(caller), route_name, practice.ids)

    assert response.status_code in list_expected_statuses(route_name, caller)


@pytest.mark.parametrize("route_name", list(filter(PRIVATE_RESOURCE_PATTERN.search, ROUTES)))
async def test_owner_reaches_the_resource_that_others_cannot(practice, route_name):
    response = await call_route(practice.apis[ROUTES[route_name].roles[0]], route_name, practice.ids)

    assert response.status_code in {200, 201, 204, 409}
