import pytest

from dev.fakes.code_store import FIXED_CODE
from kivam.core.locks import lock_active_user
from kivam.models import Reminder, User, VerificationAction
from kivam.notifications.service import create_notification
from kivam.reminders.service import remove_reminders
from tests.support.locks import start_blocked_request
from tests.users.phone_verification import verify_phone

NEW_PHONE = "+905329998877"


@pytest.fixture
async def verified_api(sign_in, client):
    """A session that has verified the current number, then `NEW_PHONE`."""
    api = await sign_in(client)
    await verify_phone(api, client.phone, "change_phone")
    await verify_phone(api, NEW_PHONE, "confirm_new_phone")
    return api


async def change_phone(api, phone=NEW_PHONE):
    return await api.put("/users/me/phone", json={"phone": phone})


@pytest.mark.parametrize("typed_phone", [NEW_PHONE, "0 (532) 999-88-77"])
async def test_both_verifications_allow_the_change(verified_api, typed_phone):
    await change_phone(verified_api, typed_phone)

    assert (await verified_api.get("/users/me")).json()["phone"] == NEW_PHONE


@pytest.mark.parametrize(
    ("actions", "expected_fields"),
    [
        ([], None),
        ([VerificationAction.CONFIRM_NEW_PHONE], None),
        ([VerificationAction.CHANGE_PHONE], {"phone": "verification_required"}),
    ],
)
async def test_error_identifies_the_missing_verification(sign_in, client, actions, expected_fields):
    error = (await change_phone(await sign_in(client, *actions), client.phone)).json()

    assert (error["code"], error.get("fields")) == ("verification_required", expected_fields)


async def test_verification_covers_only_its_own_number(verified_api):
    assert (await change_phone(verified_api, "+905321112233")).json()["code"] == "verification_required"


async def test_verifications_expire(verified_api, clock):
    clock.advance_time(minutes=10)

    assert (await change_phone(verified_api)).json()["code"] == "verification_required"


async def test_number_of_another_account_is_refused(verified_api, factory):
    await factory.make_client("Can Demir", phone=NEW_PHONE)

    response = await change_phone(verified_api)

    assert (response.status_code, response.json()["code"]) == (409, "phone_taken")


async def test_change_revokes_only_the_users_other_sessions(verified_api, client_api, dietitian_api):
    await change_phone(verified_api)

    statuses = [(await api.get("/users/me")).status_code for api in (verified_api, client_api, dietitian_api)]
    assert statuses == [200, 401, 200]


async def test_retried_change_succeeds(verified_api):
    await change_phone(verified_api)

    assert (await change_phone(verified_api)).status_code == 200


async def test_new_number_signs_in_to_the_same_account(verified_api, api, client):
    await change_phone(verified_api)

    assert (await verify_phone(api, NEW_PHONE, "sign_in"))["user"]["id"] == str(client.id)


async def test_old_number_has_no_account(verified_api, api, client):
    await change_phone(verified_api)

    assert (await verify_phone(api, client.phone, "sign_in"))["user"] is None


async def test_sign_in_with_the_old_number_during_the_change_gets_no_session(api, database, client):
    await api.post("/auth/code", json={"phone": client.phone})
    request = api.post("/auth/verify", json={"phone": client.phone, "code": FIXED_CODE})

    async with database.begin_transaction() as session:
        user = await session.get(User, client.id)
        await lock_active_user(session, user)
        verification = await start_blocked_request(session, request)
        user.phone = NEW_PHONE

    assert (await verification).json()["user"] is None


async def test_change_does_not_deadlock_with_a_cancellation(
    verified_api, client_api, factory, database, client, dietitian, clock
):
    appointment = await factory.make_appointment(client, dietitian)
    reminder = await factory.save_row(
        Reminder(appointment_id=appointment.id, user_id=client.id, kind="h1", send_at=appointment.start)
    )
    await client_api.put("/reminders/local", json={"ids": [str(reminder.id)]})

    async with database.begin_transaction() as session:
        await remove_reminders(session, appointment_id=appointment.id)
        change = await start_blocked_request(session, change_phone(verified_api))
        await create_notification(
            session, user_id=client.id, kind="appointment_cancelled", appointment_id=appointment.id, now=clock.now
        )

    assert (await change).status_code == 200


async def test_repeated_verification_replaces_the_new_number(verified_api):
    await verify_phone(verified_api, "+905321112233", "confirm_new_phone")

    assert (await change_phone(verified_api, "+905321112233")).status_code == 200


async def test_expired_verifications_can_be_renewed(verified_api, client, clock):
    clock.advance_time(minutes=10)

    await verify_phone(verified_api, client.phone, "change_phone")
    await verify_phone(verified_api, NEW_PHONE, "confirm_new_phone")

    assert (await change_phone(verified_api)).status_code == 200
