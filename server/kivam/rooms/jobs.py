"""Creates and deletes rooms on the video server. Each attempt commits a lease first, and holds no connection."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, and_, bindparam
from sqlalchemy.orm import aliased
from sqlmodel import col, delete, select, update

from kivam.adapters.video import OPERATION_TIMEOUT_SECONDS, RoomRequest
from kivam.core.context import AppContext
from kivam.core.encryption import defer_encrypted_columns
from kivam.core.jobs import Job
from kivam.models import Appointment, Room, User
from kivam.realtime.service import publish_event
from kivam.rooms.service import get_join_window

BATCH_SIZE = 10
LEASE_DURATION = timedelta(seconds=OPERATION_TIMEOUT_SECONDS * 3)
INITIAL_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 120

Host, Guest = aliased(User), aliased(User)
CLAIM_STATEMENT = (
    select(Room, Appointment, Host.full_name, Guest.full_name)
    .join(Appointment, col(Appointment.id) == Room.appointment_id)
    .join(Host, col(Host.id) == Appointment.dietitian_id)
    .join(Guest, col(Guest.id) == Appointment.client_id)
    .where(Room.due_at <= bindparam("now"))
    .order_by(col(Room.due_at))
    .limit(BATCH_SIZE)
    .with_for_update(of=Room, skip_locked=True)
    .options(*defer_encrypted_columns(Room, Appointment))
)

logger = structlog.get_logger()


@dataclass(frozen=True)
class RoomLease:
    room_id: UUID
    attempt_count: int
    appointment: Appointment
    request: RoomRequest | None
    """None when the room is to be deleted."""


def build_lease_filter(lease: RoomLease) -> ColumnElement[bool]:
    """Match the room unless the lease expired and another worker has claimed it."""
    return and_(col(Room.id) == lease.room_id, col(Room.attempt_count) == lease.attempt_count)


async def claim_due_rooms(context: AppContext) -> list[RoomLease]:
    now = context.adapters.clock.get_now()
    leases = []
    async with context.adapters.database.begin_transaction() as session:
        for room, appointment, host_name, guest_name in await session.exec(CLAIM_STATEMENT, params={"now": now}):
            room.due_at = now + LEASE_DURATION
            room.attempt_count += 1
            window = get_join_window(appointment)
            is_needed = window is not None and now < window.closes_at and not room.is_revoked
            request = RoomRequest(room.id.hex, host_name, guest_name, *window) if window and is_needed else None
            leases.append(RoomLease(room.id, room.attempt_count, appointment, request))
    return leases


async def create_room(context: AppContext, lease: RoomLease, request: RoomRequest) -> None:
    urls = await context.adapters.video_provider.create_room(request)
    async with context.adapters.database.begin_transaction() as session:
        result = await session.exec(
            update(Room)
            .where(build_lease_filter(lease), ~col(Room.is_revoked))
            .values(host_url=urls.host_url, guest_url=urls.guest_url, due_at=request.closes_at)
        )
        if result.rowcount == 1:
            user_ids = [lease.appointment.client_id, lease.appointment.dietitian_id]
            await publish_event(session, user_ids=user_ids, resource="appointment", resource_id=lease.appointment.id)
        else:
            # The room was revoked during its creation. Ending the lease lets the next claim delete it.
            now = context.adapters.clock.get_now()
            await session.exec(update(Room).where(build_lease_filter(lease)).values(due_at=now))


async def delete_room(context: AppContext, lease: RoomLease) -> None:
    await context.adapters.video_provider.delete_room(lease.room_id.hex)
    async with context.adapters.database.begin_transaction() as session:
        await session.exec(delete(Room).where(build_lease_filter(lease)))


async def schedule_retry(context: AppContext, lease: RoomLease) -> None:
    delay_seconds = min(INITIAL_RETRY_DELAY_SECONDS * 2 ** (lease.attempt_count - 1), MAX_RETRY_DELAY_SECONDS)
    due_at = context.adapters.clock.get_now() + timedelta(seconds=delay_seconds)
    async with context.adapters.database.begin_transaction() as session:
        await session.exec(update(Room).where(build_lease_filter(lease)).values(due_at=due_at))


async def process_room(context: AppContext, lease: RoomLease) -> None:
    try:
        if lease.request is None:
            await delete_room(context, lease)
        else:
            await create_room(context, lease, lease.request)
    except Exception:
        logger.exception(
            "room_attempt_failed", appointment_id=str(lease.appointment.id), attempt_count=lease.attempt_count
        )
        await schedule_retry(context, lease)


async def process_due_rooms(context: AppContext) -> None:
    while leases := await claim_due_rooms(context):
        await asyncio.gather(*(process_room(context, lease) for lease in leases))


JOBS = [Job(process_due_rooms, interval_seconds=5)]
