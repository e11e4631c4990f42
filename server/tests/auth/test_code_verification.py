import asyncio
from collections import Counter

import pytest

from dev.fakes.code_store import FIXED_CODE
from kivam.auth.jobs import delete_expired_rows

pytestmark = pytest.mark.usefixtures("code_store")

WRONG_CODE = "000000"


@pytest.fixture
async def verify_code(api, client):
    """Request a sign-in code for `client`, and return a function that submits a code."""
    await api.post("/auth/code", json={"phone": client.phone})
    return lambda code: api.post("/auth/verify", json={"phone": client.phone, "code": code})


async def test_correct_code_signs_the_user_in(verify_code, api, client):
    token = (await verify_code(FIXED_CODE)).json()["token"]

    response = await api.get("/users/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(client.id)


async def test_wrong_codes_count_down_the_attempts(verify_code):
    responses = [await verify_code(WRONG_CODE) for _ in range(5)]

    assert [response.json()["attemptsLeft"] for response in responses] == [4, 3, 2, 1, 0]


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 429)])
async def test_code_allows_five_attempts(verify_code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        await verify_code(WRONG_CODE)

    assert (await verify_code(FIXED_CODE)).status_code == expected_status


async def test_20_concurrent_wrong_codes_use_five_attempts(verify_code):
    responses = await asyncio.gather(*(verify_code(WRONG_CODE) for _ in range(20)))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"code_incorrect": 5, "code_attempts_exceeded": 15}


async def test_code_is_single_use_under_concurrency(verify_code):
    responses = await asyncio.gather(*(verify_code(FIXED_CODE) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(299, 200), (300, 422)])
async def test_code_expires_after_five_minutes(verify_code, clock, elapsed_seconds, expected_status):
    clock.advance_time(seconds=elapsed_seconds)

    assert (await verify_code(FIXED_CODE)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(verify_code, api, client, clock, replace_adapters):
    clock.advance_time(seconds=60)
    replace_adapters(generate_code=lambda: "654321")
    await api.post("/auth/code", json={"phone": client.phone})

    assert (await verify_code(FIXED_CODE)).json()["code"] == "code_incorrect"


async def test_code_does_not_verify_another_action(verify_code, client_api, client):
    body = {"phone": client.phone, "code": FIXED_CODE, "action": "delete_account"}

    assert (await client_api.post("/auth/verify", json=body)).json()["code"] == "code_expired"


async def test_cleanup_keeps_a_current_code(verify_code, app):
    await delete_expired_rows(app.state.context)

    assert (await verify_code(FIXED_CODE)).status_code == 200
