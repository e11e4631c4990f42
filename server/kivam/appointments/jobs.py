from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, and_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.appointments.effects import apply_transition
from kivam.appointments.transitions import EXPIRY
from kivam.availability.service import lock_profile
from kivam.core.context import AppContext
from kivam.core.jobs import Job
from kivam.models import Appointment, Role

logger = structlog.get_logger()


def build_overdue_filter(now: datetime) -> ColumnElement[bool]:
    return and_(col(Appointment.status).in_(EXPIRY.sources), col(Appointment.response_deadline) <= now)


async def decline_overdue_requests(context: AppContext) -> None:
    """Each request has its own transaction, so that one failure neither stops nor undoes the others."""
    database, now = context.adapters.database, context.adapters.clock.get_now()
    async with database.begin_transaction() as session:
        result = await session.exec(select(Appointment.id, Appointment.dietitian_id).where(build_overdue_filter(now)))
        overdue_requests = result.all()
    for appointment_id, dietitian_id in overdue_requests:
        try:
            async with database.begin_transaction() as session:
                await decline_if_overdue(session, appointment_id=appointment_id, dietitian_id=dietitian_id, now=now)
        except Exception:
            logger.exception("auto_decline_failed", appointment_id=str(appointment_id))


async def decline_if_overdue(session: AsyncSession, *, appointment_id: UUID, dietitian_id: UUID, now: datetime) -> None:
    await lock_profile(session, dietitian_id)
    result = await session.exec(
        select(Appointment)
        .where(Appointment.id == appointment_id, build_overdue_filter(now))
        .with_for_update(key_share=True, skip_locked=True)
    )
    if appointment := result.first():
        await apply_transition(session, appointment=appointment, transition=EXPIRY, actor_role=Role.DIETITIAN, now=now)


JOBS = [Job(decline_overdue_requests, interval_seconds=30)]
