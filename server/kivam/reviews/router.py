from uuid import UUID

from fastapi import APIRouter

from kivam.appointments.queries import read_appointment
from kivam.appointments.schemas import AppointmentRead
from kivam.auth.dependencies import CurrentClient
from kivam.core.context import DatabaseSession, Now
from kivam.reviews.schemas import ReviewUpdate
from kivam.reviews.service import save_review

router = APIRouter(tags=["reviews"])


@router.put("/appointments/{appointment_id}/review")
async def review_appointment(
    appointment_id: UUID, data: ReviewUpdate, user: CurrentClient, session: DatabaseSession, now: Now
) -> AppointmentRead:
    """Create the review of a completed appointment, or edit it until its `editDeadline`."""
    await save_review(session, client=user, appointment_id=appointment_id, data=data, now=now)
    return await read_appointment(session, viewer=user, appointment_id=appointment_id, now=now)
