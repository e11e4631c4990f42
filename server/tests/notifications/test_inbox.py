from base64 import urlsafe_b64encode
from unittest.mock import ANY
from uuid import uuid4

import pytest

from kivam.models import Locale, NotificationKind
from kivam.notifications.jobs import send_pending_pushes
from kivam.notifications.messages import render_notification
from tests.support.clock import INITIAL_NOW


async def list_items(user_api, **parameters):
    return (await user_api.get("/notifications", params=parameters)).json()["items"]


async def get_status(user_api):
    return (await user_api.get("/notifications/status")).json()


async def test_inbox_renders_the_text_in_the_requested_locale(confirm_booking, client_api):
    appointment = await confirm_booking()

    assert await list_items(client_api, locale="en") == [
        {
            "id": ANY,
            "kind": "appointment_confirmed",
            "title": "Appointment confirmed",
            "body": "Elif Aydın confirmed your appointment on 3 March at 10:00.",
            "appointmentId": str(appointment.id),
            "programId": None,
            "ticketId": None,
            "createdAt": "2027-03-01T04:00:00Z",
            "isRead": False,
        }
    ]


async def test_inbox_omits_other_users_notifications(confirm_booking, dietitian_api):
    await confirm_booking()

    assert await list_items(dietitian_api) == []


async def test_notification_keeps_its_time_after_a_reschedule(confirm_booking, change_booking, client, client_api):
    await change_booking(client, await confirm_booking(), "reschedule", start="2027-03-04T11:00:00+03:00")

    assert [item["body"] for item in await list_items(client_api)] == ["Elif Aydın, 3 Mart 10:00 randevunuzu onayladı."]


async def test_pages_list_the_newest_first(confirm_booking, client_api, clock):
    appointment_ids = []
    for day in (3, 4, 5):
        appointment_ids.insert(0, str((await confirm_booking(f"2027-03-0{day} 10:00")).id))
        clock.advance_time(minutes=1)

    first_page = (await client_api.get("/notifications?limit=2")).json()
    items = first_page["items"] + await list_items(client_api, cursor=first_page["nextCursor"])

    assert [item["appointmentId"] for item in items] == appointment_ids


async def test_marking_one_notification_leaves_the_others_unread(confirm_booking, client_api):
    await confirm_booking("2027-03-03 10:00")
    await confirm_booking("2027-03-04 10:00")
    first_item, _ = await list_items(client_api)

    await client_api.post("/notifications/read", json={"id": first_item["id"]})

    assert [item["isRead"] for item in await list_items(client_api)] == [True, False]


async def test_marking_all_clears_only_the_users_own_count(
    confirm_booking, change_booking, client, client_api, dietitian_api
):
    await change_booking(client, await confirm_booking(), "cancel")

    await client_api.post("/notifications/read", json={})

    assert [(await get_status(user_api))["unreadCount"] for user_api in (client_api, dietitian_api)] == [0, 1]


async def test_status_lists_a_push_as_undelivered(confirm_booking, context, client_api):
    await confirm_booking()

    await send_pending_pushes(context)

    assert await get_status(client_api) == {"unreadCount": 1, "undelivered": await list_items(client_api)}


async def test_acknowledged_push_stays_unread_but_is_delivered(confirm_booking, context, client_api):
    await confirm_booking()
    await send_pending_pushes(context)
    [item] = await list_items(client_api)

    await client_api.post("/notifications/acknowledge", json={"ids": [item["id"]]})

    assert await get_status(client_api) == {"unreadCount": 1, "undelivered": []}


async def test_push_older_than_the_sms_delay_is_not_shown_again(confirm_booking, context, client_api, clock):
    await confirm_booking()
    await send_pending_pushes(context)

    clock.advance_time(minutes=2)

    assert await get_status(client_api) == {"unreadCount": 1, "undelivered": []}


@pytest.mark.parametrize("kind", NotificationKind)
def test_every_kind_has_its_own_text_in_each_locale(kind):
    texts = {render_notification(kind, locale, other_party_name="Elif", start=INITIAL_NOW) for locale in Locale}

    assert len(texts) == len(Locale)


def test_deleted_user_is_named_as_such():
    text = render_notification(
        NotificationKind.APPOINTMENT_CANCELLED, Locale.EN, other_party_name="", start=INITIAL_NOW
    )

    assert text.body == "Deleted user cancelled the appointment on 1 March at 07:00."


async def test_cursor_with_an_out_of_range_time_returns_422(client_api):
    cursor = urlsafe_b64encode(f'["9999-12-31T23:59:59-23:00","{uuid4()}"]'.encode()).decode()

    response = await client_api.get("/notifications", params={"cursor": cursor})

    assert (response.status_code, response.json()["fields"]) == (422, {"cursor": "cursor_invalid"})
