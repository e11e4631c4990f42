import jwt
import pytest

from dev.fakes.code_store import FIXED_CODE
from kivam.auth.jobs import delete_expired_rows
from kivam.models import UserSession, VerificationAction

NEW_PHONE_REQUEST = {"phone": "+905329999999", "action": "confirm_new_phone"}
"""A request that requires a `change_phone` verification."""


async def test_sign_out_revokes_the_session(client_api):
    await client_api.post("/auth/sign-out")

    assert (await client_api.get("/users/me")).status_code == 401


async def test_sign_out_keeps_other_sessions(client_api, sign_in, client):
    other_api = await sign_in(client)

    await other_api.post("/auth/sign-out")

    assert (await client_api.get("/users/me")).status_code == 200


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(-1, 200), (0, 401)])
async def test_session_lasts_90_days(client_api, clock, elapsed_seconds, expected_status):
    clock.advance_time(days=90, seconds=elapsed_seconds)

    assert (await client_api.get("/users/me")).status_code == expected_status


async def test_token_signed_with_another_key_is_refused(client_api):
    token = client_api.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    resigned_token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    response = await client_api.get("/users/me", headers={"Authorization": f"Bearer {resigned_token}"})

    assert response.status_code == 401


async def test_cleanup_deletes_expired_sessions(client_api, context, factory, clock):
    clock.advance_time(days=90)

    await delete_expired_rows(context)

    assert await factory.find_rows(UserSession) == []


async def test_cleanup_keeps_a_current_session(client_api, context, clock):
    clock.advance_time(days=89)

    await delete_expired_rows(context)

    assert (await client_api.get("/users/me")).status_code == 200


async def test_verifying_a_code_authorizes_its_action(client_api, client):
    body = {"phone": client.phone, "action": "change_phone"}
    await client_api.post("/auth/code", json=body)

    await client_api.post("/auth/verify", json=body | {"code": FIXED_CODE})

    assert (await client_api.post("/auth/code", json=NEW_PHONE_REQUEST)).status_code == 204


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 204), (600, 403)])
async def test_verification_lasts_10_minutes(sign_in, client, clock, elapsed_seconds, expected_status):
    verified_api = await sign_in(client, VerificationAction.CHANGE_PHONE)
    clock.advance_time(seconds=elapsed_seconds)

    assert (await verified_api.post("/auth/code", json=NEW_PHONE_REQUEST)).status_code == expected_status


async def test_verification_covers_only_its_own_action(sign_in, client):
    verified_api = await sign_in(client, VerificationAction.SIGN_IN, VerificationAction.DELETE_ACCOUNT)

    assert (await verified_api.post("/auth/code", json=NEW_PHONE_REQUEST)).status_code == 403


async def test_verification_covers_only_its_own_session(client_api, sign_in, client):
    await sign_in(client, VerificationAction.CHANGE_PHONE)

    assert (await client_api.post("/auth/code", json=NEW_PHONE_REQUEST)).status_code == 403
