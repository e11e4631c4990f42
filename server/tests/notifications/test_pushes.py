import asyncio

from kivam.models import NotificationKind
from kivam.notifications import jobs
from kivam.notifications.jobs import send_pending_pushes
from kivam.notifications.service import create_notification


async def create_notifications(session, user, now, notification_count):
    for _ in range(notification_count):
        await create_notification(session, user_id=user.id, kind=NotificationKind.PROGRAM_UPDATED, now=now)


async def test_two_workers_push_a_notification_once(confirm_booking, context, client):
    appointment = await confirm_booking()

    await asyncio.gather(send_pending_pushes(context), send_pending_pushes(context))

    messages = context.adapters.push_sender.messages
    assert [(message.user_id, message.kind, message.appointment_id) for message in messages] == [
        (client.id, "appointment_confirmed", appointment.id)
    ]


async def test_rolled_back_notification_is_not_pushed(context, database, client, clock):
    async with database.begin_transaction() as session:
        await create_notifications(session, client, clock.now, 1)
        await send_pending_pushes(context)
        await session.rollback()

    await send_pending_pushes(context)

    assert context.adapters.push_sender.messages == []


async def test_failing_batch_does_not_stop_the_next(context, database, client, clock, monkeypatch):
    batch_sizes = []

    async def fail_to_send(messages):
        batch_sizes.append(len(messages))
        raise RuntimeError("unexpected failure")

    monkeypatch.setattr(context.adapters.push_sender, "send_pushes", fail_to_send)
    async with database.begin_transaction() as session:
        await create_notifications(session, client, clock.now, jobs.PUSH_BATCH_SIZE + 1)

    await send_pending_pushes(context)

    assert batch_sizes == [jobs.PUSH_BATCH_SIZE, 1]
