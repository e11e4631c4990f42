"""No list runs a query for each of its items."""

from datetime import timedelta
from itertools import count

import pytest

from kivam.ledger.income import build_session_income
from kivam.models import (
    Block,
    Measurement,
    Note,
    Notification,
    NotificationKind,
    Program,
    ProgramStatus,
    Reminder,
    ReminderKind,
    Review,
    SupportTicket,
)

LIST_PATHS = [
    "/appointments",
    "/calendar?weekStart=2027-03-01",
    "/dashboard",
    "/dietitians",
    "/dietitians/{dietitian_id}/reviews",
    "/ledger-entries?month=2027-03",
    "/notifications",
    "/notifications/status",
    "/programs",
    "/records",
    "/records/{record_id}",
    "/records/{record_id}/notes",
    "/reminders",
    "/tickets",
    "/users/me/export",
]


@pytest.fixture
async def record(factory, client, dietitian):
    return await factory.make_record(client, dietitian)


@pytest.fixture
def add_list_items(factory, dietitian, record, clock):
    """Add one item to every list. Each item refers to a new user, whom no earlier query has loaded."""
    hour_offsets = count(2)

    async def add_items():
        now, today, start = clock.now, clock.now.date(), clock.now + timedelta(hours=next(hour_offsets))
        await factory.make_dietitian()
        client = await factory.make_client()
        appointment = await factory.make_appointment(client, dietitian, start)
        parties = {"dietitian_id": dietitian.id, "client_id": client.id}
        subject = {"user_id": dietitian.id, "appointment_id": appointment.id}
        kind = NotificationKind.APPOINTMENT_REQUESTED
        for row in [
            Block(dietitian_id=dietitian.id, start=start, end=appointment.end),
            build_session_income(appointment),
            Measurement(record_id=record.id, date=today, weight_kg=70),
            Note(record_id=record.id, body="Not", created_at=now, updated_at=now),
            Notification(**subject, kind=kind, appointment_start=start, created_at=now, pushed_at=now),
            Program(**parties, title="P", start_date=today, end_date=today, status=ProgramStatus.DRAFT, updated_at=now),
            Reminder(**subject, kind=ReminderKind.H1, send_at=start - timedelta(hours=1)),
            Review(**parties, appointment_id=appointment.id, stars=5, created_at=now),
            SupportTicket(**subject, subject="Konu", message="Mesaj", created_at=now),
        ]:
            await factory.save_row(row)

    return add_items


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_query_count_is_independent_of_the_list_length(
    path, add_list_items, dietitian_api, dietitian, record, executed_statements
):
    async def measure_request():
        executed_statements.clear()
        response = await dietitian_api.get(path.format(dietitian_id=dietitian.id, record_id=record.id))
        return len(executed_statements), response.raise_for_status().text.count('"id"')

    await add_list_items()
    short_query_count, short_item_count = await measure_request()
    for _ in range(3):
        await add_list_items()

    long_query_count, long_item_count = await measure_request()

    assert long_item_count > short_item_count
    assert long_query_count == short_query_count
