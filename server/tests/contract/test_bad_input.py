"""No input causes a 5xx or a response that the OpenAPI file does not declare."""

import json
from base64 import urlsafe_b64encode

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from tests.contract.routes import BOTH_ROLES, OPENAPI, ROUTES, call_route

EXAMPLE_COUNT = 6
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)

BROKEN_CURSORS = [
    urlsafe_b64encode(json.dumps([first_value, "3f0c8a54-7f3b-4d0e-9d55-1b2a3c4d5e6f"]).encode()).decode()
    for first_value in ("a\x00b", 10**30, 1e308, "9999-12-31T23:59:59-12:00", "0001-01-01", None)
]
BAD_TEXTS = [
    "",
    "a\x00b",
    "%_\\'\"",
    "9999-12-31",
    "9999-12-31T23:59:59-12:00",
    "0001-01-01T00:00:00+03:00",
    "2099-12-31",
    "2027-03-04T10:00:00",
    "9" * 40,
    "NaN",
]
BAD_JSON_VALUES = [*BAD_TEXTS, "\ud800", "x" * 20_000, -1, 2**63, 1e308, float("nan"), None, [], {}]


def get_operation(route_name):
    method, path = route_name.split()
    return SCHEMA[path][method]


def check_response(route_name, response):
    request = response.request
    request_body = request.read()
    assert response.status_code < 500, f"{request.url} {request_body[:300]} returned {response.status_code}"
    assert str(response.status_code) in get_operation(route_name).definition.raw["responses"] or response.is_error
    get_operation(route_name).validate_response(response)


def vary_fields(value):
    """Yield copies of a JSON value, each with one field replaced by one bad value."""
    yield from BAD_JSON_VALUES
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in vary_fields(item))
    elif isinstance(value, list):
        yield from ([variant] for variant in vary_fields(value[0]))


def generate_cases(route_name):
    cases = []
    operation = get_operation(route_name)
    for mode in GenerationMode:

        @settings(
            max_examples=EXAMPLE_COUNT,
            derandomize=True,
            deadline=None,
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        )
        @given(operation.as_strategy(generation_mode=mode))
        def collect_case(case):
            cases.append(case)

        collect_case()
    return cases


def list_query_names(route_name):
    parameters = get_operation(route_name).definition.raw.get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


BODY_ROUTES = [route_name for route_name, route in ROUTES.items() if route.body is not None]
QUERY_ROUTES = [route_name for route_name in ROUTES if list_query_names(route_name)]


@pytest.mark.parametrize("route_name", BODY_ROUTES + QUERY_ROUTES)
async def test_generated_requests_get_declared_responses(practice, route_name):
    for case in generate_cases(route_name):
        body = json.loads(json.dumps(case.body, default=str)) if route_name in BODY_ROUTES else None
        for role in BOTH_ROLES:
            response = await call_route(practice.apis[role], route_name, practice.ids, query=case.query, body=body)

            check_response(route_name, response)


@pytest.mark.parametrize("route_name", BODY_ROUTES)
async def test_bad_body_fields_get_declared_responses(practice, route_name):
    route = ROUTES[route_name]
    api = practice.apis["dietitian" if "dietitian" in route.roles else "client"]
    for body in vary_fields(route.body):
        check_response(route_name, await call_route(api, route_name, practice.ids, body=body))


@pytest.mark.parametrize("route_name", QUERY_ROUTES)
async def test_bad_query_parameters_get_declared_responses(practice, route_name):
    for name in list_query_names(route_name):
        for value in BAD_TEXTS + (BROKEN_CURSORS if name == "cursor" else []):
            query = ROUTES[route_name].query | {name: value}

            check_response(
                route_name, await call_route(practice.apis["dietitian"], route_name, practice.ids, query=query)
            )


@pytest.mark.parametrize("role", BOTH_ROLES)
@pytest.mark.parametrize("route_name", ROUTES)
async def test_valid_request_gets_a_declared_response(practice, route_name, role):
    check_response(route_name, await call_route(practice.apis[role], route_name, practice.ids))


@pytest.mark.parametrize("route_name", [route_name for route_name in ROUTES if "{" in route_name])
async def test_bad_path_parameters_get_declared_responses(practice, route_name):
    for value in ("%00", "%ED%A0%80", "9999-12", "2099-12", "2000-01", "x" * 2000):
        ids = dict.fromkeys(practice.ids, value)

        check_response(route_name, await call_route(practice.apis["dietitian"], route_name, ids))
