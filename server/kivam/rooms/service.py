from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, case, exists, or_
from sqlmodel import col, insert, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError, NotFoundError
from kivam.models import Appointment, AppointmentStatus, Mode, Room
from kivam.realtime.events import WorkQueue
from kivam.realtime.service import build_work_signal

JOIN_LEAD_TIME = timedelta(minutes=10)
JOIN_GRACE_PERIOD = timedelta(minutes=30)
JOINABLE_STATUSES = (AppointmentStatus.CONFIRMED, AppointmentStatus.COMPLETED)

IS_CURRENT_ROOM = and_(col(Room.appointment_id) == Appointment.id, ~col(Room.is_revoked))
IS_ROOM_READY = exists().where(IS_CURRENT_ROOM, col(Room.host_url).is_not(None)).correlate(Appointment)
"""A column for a query on `Appointment`."""

REQUEST_STATEMENT = insert(Room).returning(build_work_signal(WorkQueue.ROOMS)).execution_options(dml_strategy="raw")
REVOKE_STATEMENT = (
    update(Room)
    .where(col(Room.appointment_id) == bindparam("revoked_appointment_id"), ~col(Room.is_revoked))
    .values(
        is_revoked=True,
        host_url=None,
        guest_url=None,
        # A room that is being created keeps its lease, so that the deletion cannot overtake the creation.
        due_at=case((col(Room.host_url).is_(None), Room.due_at), else_=bindparam("now")),
    )
    .returning(build_work_signal(WorkQueue.ROOMS))
    .execution_options(synchronize_session=False)
)
JOIN_STATEMENT = (
    select(Appointment, Room)
    .outerjoin(Room, IS_CURRENT_ROOM)
    .where(Appointment.id == bindparam("appointment_id"))
    .where(or_(*(col(party) == bindparam("user_id") for party in (Appointment.client_id, Appointment.dietitian_id))))
)


class JoinWindow(NamedTuple):
    opens_at: datetime
    closes_at: datetime


def get_join_window(appointment: Appointment) -> JoinWindow | None:
    """Return None unless `appointment` is online, and confirmed or completed."""
    if appointment.mode != Mode.ONLINE or appointment.status not in JOINABLE_STATUSES:
        return None
    return JoinWindow(appointment.start - JOIN_LEAD_TIME, appointment.end + JOIN_GRACE_PERIOD)


async def request_room(session: AsyncSession, *, appointment: Appointment, now: datetime) -> None:
    """Queue the room of an online `appointment`. The job creates it after the commit."""
    if appointment.mode == Mode.ONLINE:
        await session.exec(REQUEST_STATEMENT, params={"appointment_id": appointment.id, "due_at": now})


async def revoke_room(session: AsyncSession, *, appointment_id: UUID, now: datetime) -> None:
    await session.exec(REVOKE_STATEMENT, params={"revoked_appointment_id": appointment_id, "now": now})


async def get_join_url(session: AsyncSession, *, appointment_id: UUID, user_id: UUID, now: datetime) -> str:
    row = (await session.exec(JOIN_STATEMENT, params={"appointment_id": appointment_id, "user_id": user_id})).first()
    if row is None:
        raise NotFoundError("appointment", appointment_id)
    appointment, room = row
    window = get_join_window(appointment)
    if window is None or not window.opens_at <= now < window.closes_at:
        raise ApiError(ErrorCode.JOIN_WINDOW_CLOSED, f"appointment {appointment_id} has no open join window at {now}")
    url = room and (room.host_url if user_id == appointment.dietitian_id else room.guest_url)
    if not url:
        raise ApiError(ErrorCode.ROOM_NOT_READY, f"the room of appointment {appointment_id} is not created yet")
    return url
