import asyncio

import pytest

from kivam.auth.jobs import delete_expired_rows
from kivam.models import Locale, VerificationAction, VerificationCode

pytestmark = pytest.mark.usefixtures("code_store")

PHONE = "+905321234567"


async def request_code(api, phone=PHONE, **fields):
    return await api.post("/auth/code", json={"phone": phone, **fields})


async def request_codes(api, clock, *, request_count, interval_minutes, phone=PHONE):
    for _ in range(request_count):
        assert (await request_code(api, phone)).status_code == 204
        clock.advance_time(minutes=interval_minutes)


@pytest.mark.parametrize(
    "typed_phone",
    ["0532 123 45 67", "532 123 4567", "0 (532) 123-45-67", "905321234567", "+90 0532 123 45 67", "0090 532 123 45 67"],
)
async def test_code_goes_to_the_normalized_phone(api, adapters, typed_phone):
    await request_code(api, typed_phone)

    assert [sms.phone for sms in adapters.sms_sender.messages] == [PHONE]


@pytest.mark.parametrize(
    ("typed_phone", "expected_code"),
    [
        ("0232 123 45 67", "phone_not_mobile"),
        ("532 123", "phone_invalid"),
        ("+49 151 23456789", "phone_invalid"),
        ("", "phone_invalid"),
    ],
)
async def test_only_turkish_mobile_numbers_are_accepted(api, typed_phone, expected_code):
    response = await request_code(api, typed_phone)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_known_and_unknown_numbers_get_the_same_response(api, client):
    known_response = await request_code(api, client.phone)
    unknown_response = await request_code(api)

    assert (known_response.status_code, known_response.headers) == (204, unknown_response.headers)


async def test_sms_names_its_purpose_in_the_stored_locale(factory, sign_in, adapters):
    client = await factory.make_client(locale=Locale.EN)

    await request_code(await sign_in(client), client.phone, action="delete_account")

    assert [sms.text for sms in adapters.sms_sender.messages] == [
        "123456 is your Kıvam code to delete your account. Do not share it with anyone."
    ]


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_status", "expected_retry_after"), [(59, 429, "1"), (60, 204, "60")]
)
async def test_code_can_be_resent_after_60_seconds(api, clock, elapsed_seconds, expected_status, expected_retry_after):
    await request_code(api)
    clock.advance_time(seconds=elapsed_seconds)

    response = await request_code(api)

    assert (response.status_code, response.headers["Retry-After"]) == (expected_status, expected_retry_after)


async def test_resend_wait_is_per_action(client_api, client):
    await request_code(client_api, client.phone, action="cancel_appointment")

    assert (await request_code(client_api, client.phone, action="delete_account")).status_code == 204


async def test_concurrent_requests_send_one_sms(api, adapters):
    await asyncio.gather(*(request_code(api) for _ in range(20)))

    assert len(adapters.sms_sender.messages) == 1


async def test_eleventh_code_in_an_hour_is_rate_limited(api, clock):
    await request_codes(api, clock, request_count=10, interval_minutes=1)

    response = await request_code(api)

    assert (response.json()["code"], response.headers["Retry-After"]) == ("rate_limited", str(50 * 60))


async def test_thirty_first_code_in_a_day_is_rate_limited(api, clock):
    await request_codes(api, clock, request_count=30, interval_minutes=10)

    response = await request_code(api)

    assert (response.json()["code"], response.headers["Retry-After"]) == ("rate_limited", str(19 * 3600))


@pytest.mark.parametrize(("elapsed_seconds", "expected_code_count"), [(0, 1), (1, 0)])
@pytest.mark.parametrize("code_store", ["postgres"], indirect=True)
async def test_cleanup_keeps_a_code_for_the_day_that_the_limits_count(
    api, app, factory, clock, elapsed_seconds, expected_code_count
):
    await request_code(api)
    clock.advance_time(days=1, seconds=elapsed_seconds)

    await delete_expired_rows(app.state.context)

    assert len(await factory.find_rows(VerificationCode)) == expected_code_count


async def test_sign_in_limit_does_not_block_signed_in_actions(api, client_api, client, clock):
    await request_codes(api, clock, request_count=10, interval_minutes=1, phone=client.phone)

    assert (await request_code(client_api, client.phone, action="cancel_appointment")).status_code == 204


async def test_new_phone_codes_of_another_user_do_not_block_signed_in_actions(
    client_api, client, dietitian, sign_in, settings
):
    settings.codes_per_phone_per_hour = 1
    other_api = await sign_in(dietitian, VerificationAction.CHANGE_PHONE)
    (await request_code(other_api, client.phone, action="confirm_new_phone")).raise_for_status()

    assert (await request_code(client_api, client.phone, action="cancel_appointment")).status_code == 204


async def test_signed_in_actions_share_one_limit(client_api, client, settings):
    settings.codes_per_phone_per_hour = 1
    await request_code(client_api, client.phone, action="cancel_appointment")

    assert (await request_code(client_api, client.phone, action="delete_account")).json()["code"] == "rate_limited"


async def test_ip_limit_counts_all_phones(api, settings):
    settings.codes_per_ip_per_hour = 2

    responses = [await request_code(api, f"+90532123456{digit}") for digit in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


async def test_failed_sms_returns_503(api, adapters):
    adapters.sms_sender.is_available = False

    response = await request_code(api)

    assert (response.status_code, response.json()["code"]) == (503, "sms_unavailable")


async def test_failed_sms_starts_no_resend_wait(api, adapters):
    adapters.sms_sender.is_available = False
    await request_code(api)
    adapters.sms_sender.is_available = True

    assert (await request_code(api)).status_code == 204


async def test_no_database_connection_is_held_while_the_sms_is_sent(client_api, client, replace_adapters, database):
    connection_counts = []

    class ConnectionCountingSmsSender:
        async def send_sms(self, **message):
            connection_counts.append(database.engine.pool.checkedout())

    replace_adapters(sms_sender=ConnectionCountingSmsSender())

    await request_code(client_api, client.phone, action="delete_account")

    assert connection_counts == [0]


@pytest.mark.parametrize("code_store", ["postgres"], indirect=True)
async def test_stored_code_holds_neither_phone_nor_code(api, factory):
    await request_code(api)

    [stored_code] = await factory.find_rows(VerificationCode)
    assert "5321234567" not in stored_code.model_dump_json()
    assert "123456" not in stored_code.code_hash


async def test_signed_in_action_requires_a_token(api):
    assert (await request_code(api, action="delete_account")).status_code == 401


async def test_signed_in_action_refuses_another_phone(client_api):
    response = await request_code(client_api, action="delete_account")

    assert response.json()["fields"] == {"phone": "phone_mismatch"}


async def test_new_phone_code_requires_verifying_the_current_phone(client_api):
    response = await request_code(client_api, action="confirm_new_phone")

    assert response.json()["code"] == "verification_required"
