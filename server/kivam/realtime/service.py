"""PostgreSQL delivers an event when its transaction commits, and never after a rollback."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, bindparam
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.realtime.events import CHANNEL, Event, Resource, ResourceChanged, WorkQueue, WorkQueued

PUBLISH_STATEMENT = select(func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text)))))


async def publish_events(session: AsyncSession, events: Iterable[Event]) -> None:
    await session.exec(PUBLISH_STATEMENT, params={"payloads": [event.model_dump_json() for event in events]})


async def publish_event(
    session: AsyncSession, *, user_ids: Iterable[UUID], resource: Resource, resource_id: UUID | None
) -> None:
    event = ResourceChanged(user_ids=list(user_ids), resource=resource, resource_id=resource_id)
    await publish_events(session, [event])


def build_work_signal(queue: WorkQueue) -> ColumnElement[None]:
    """An expression for the RETURNING clause of the statement that queues the work, which saves a round trip."""
    return func.pg_notify(CHANNEL, WorkQueued(queue=queue).model_dump_json())
