from datetime import datetime

import psycopg
import pytest

from kivam.models import Notification, NotificationKind, SupportTicket
from kivam.realtime.events import CHANNEL, ResourceChanged, WorkQueue, WorkQueued, event_adapter

REPLY = "Ayarlar'dan kamera iznini açın."


async def test_open_list_shows_the_linked_appointment(run_documented_sql, factory, ticket, client, dietitian):
    ticket.appointment_id = (await factory.make_appointment(client, dietitian, start="2027-03-01 13:00")).id
    await factory.save_row(ticket)

    assert run_documented_sql("List open tickets").fetchall() == [
        {
            "id": ticket.id,
            "created_at": datetime.fromisoformat("2027-03-01 07:00"),
            "full_name": "Deniz Yılmaz",
            "phone": client.phone,
            "locale": "tr",
            "subject": "Kamera",
            "message": "Kameram açılmıyor.",
            "appointment_start": datetime.fromisoformat("2027-03-01 13:00"),
            "appointment_status": "confirmed",
            "other_party_name": "Elif Aydın",
            "other_party_phone": dietitian.phone,
        }
    ]


async def test_reply_marks_the_ticket_answered(run_documented_sql, client_api, ticket):
    run_documented_sql("Answer a ticket", ticket_id=ticket.id, reply=REPLY)

    body = (await client_api.get(f"/tickets/{ticket.id}")).json()
    assert (body["status"], body["reply"], body["repliedAt"] is not None) == ("answered", REPLY, True)


@pytest.mark.parametrize(("replies", "expected_count"), [([REPLY], 1), ([REPLY, REPLY], 1), ([REPLY, "Düzeltme"], 2)])
async def test_each_changed_reply_notifies_the_author(run_documented_sql, factory, ticket, replies, expected_count):
    for reply in replies:
        run_documented_sql("Answer a ticket", ticket_id=ticket.id, reply=reply)

    assert [(row.user_id, row.kind, row.ticket_id) for row in await factory.find_rows(Notification)] == [
        (ticket.user_id, NotificationKind.TICKET_ANSWERED, ticket.id)
    ] * expected_count


async def test_reply_publishes_realtime_events(run_documented_sql, operator_connection, ticket):
    events = []
    operator_connection.add_notify_handler(lambda notify: events.append(event_adapter.validate_json(notify.payload)))
    operator_connection.execute(f"LISTEN {CHANNEL}")

    run_documented_sql("Answer a ticket", ticket_id=ticket.id, reply=REPLY)

    assert events == [
        WorkQueued(queue=WorkQueue.PUSHES),
        ResourceChanged(user_ids=[ticket.user_id], resource="ticket", resource_id=ticket.id),
    ]


async def test_closing_sends_no_notification(run_documented_sql, factory, ticket):
    run_documented_sql("Close a ticket", ticket_id=ticket.id)

    [closed_ticket] = await factory.find_rows(SupportTicket)
    assert (closed_ticket.status, await factory.find_rows(Notification)) == ("closed", [])


async def test_one_statement_answers_and_closes(operator_connection, factory, ticket):
    operator_connection.execute("UPDATE support_tickets SET reply = 'Çözüldü.', status = 'closed'")

    [closed_ticket] = await factory.find_rows(SupportTicket)
    assert (closed_ticket.status, len(await factory.find_rows(Notification))) == ("closed", 1)


@pytest.mark.parametrize("assignment", ["reply = ' '", "status = 'Closed'", "status = 'answered'"])
async def test_invalid_update_is_refused(operator_connection, ticket, assignment):
    with pytest.raises(psycopg.errors.CheckViolation):
        operator_connection.execute(f"UPDATE support_tickets SET {assignment}")
