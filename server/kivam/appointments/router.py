from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kivam.appointments import booking
from kivam.appointments.calendar import CalendarWeekRead, read_calendar_week
from kivam.appointments.queries import read_appointment, read_appointment_page
from kivam.appointments.schemas import (
    AppointmentCreate,
    AppointmentQuery,
    AppointmentRead,
    CancelRequest,
    ConfirmRequest,
    FollowUpCreate,
    RescheduleRequest,
)
from kivam.appointments.service import cancel_booking, change_status
from kivam.appointments.transitions import AppointmentAction as Action
from kivam.auth.dependencies import CurrentClient, CurrentDietitian, CurrentPrincipal, CurrentUser
from kivam.core.context import DatabaseSession, Now
from kivam.core.pagination import Page
from kivam.core.schemas import CalendarDate

router = APIRouter(tags=["appointments"])


@router.get("/appointments")
async def list_appointments(
    query: Annotated[AppointmentQuery, Query()], user: CurrentUser, session: DatabaseSession, now: Now
) -> Page[AppointmentRead]:
    return await read_appointment_page(session, viewer=user, query=query, now=now)


@router.post("/appointments", status_code=201)
async def create_appointment(
    data: AppointmentCreate, user: CurrentClient, session: DatabaseSession, now: Now
) -> AppointmentRead:
    await booking.request_appointment(session, client_id=user.id, data=data, now=now)
    return await read_appointment(session, viewer=user, appointment_id=data.id, now=now)


@router.get("/appointments/{appointment_id}")
async def get_appointment(
    appointment_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> AppointmentRead:
    return await read_appointment(session, viewer=user, appointment_id=appointment_id, now=now)


@router.post("/appointments/{appointment_id}/confirm")
async def confirm_appointment(
    appointment_id: UUID, user: CurrentDietitian, session: DatabaseSession, now: Now, data: ConfirmRequest | None = None
) -> AppointmentRead:
    return await change_status(
        session,
        user=user,
        appointment_id=appointment_id,
        action=Action.CONFIRM,
        now=now,
        expected_start=data.start if data else None,
    )


@router.post("/appointments/{appointment_id}/decline")
async def decline_appointment(
    appointment_id: UUID, user: CurrentDietitian, session: DatabaseSession, now: Now
) -> AppointmentRead:
    return await change_status(session, user=user, appointment_id=appointment_id, action=Action.DECLINE, now=now)


@router.post("/appointments/{appointment_id}/complete")
async def complete_appointment(
    appointment_id: UUID, user: CurrentDietitian, session: DatabaseSession, now: Now
) -> AppointmentRead:
    return await change_status(session, user=user, appointment_id=appointment_id, action=Action.COMPLETE, now=now)


@router.post("/appointments/{appointment_id}/no-show")
async def mark_no_show(
    appointment_id: UUID, user: CurrentDietitian, session: DatabaseSession, now: Now
) -> AppointmentRead:
    return await change_status(session, user=user, appointment_id=appointment_id, action=Action.NO_SHOW, now=now)


@router.post("/appointments/{appointment_id}/cancel")
async def cancel_appointment(
    appointment_id: UUID,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    now: Now,
    data: CancelRequest | None = None,
) -> AppointmentRead:
    """Needs a verification of `cancel_appointment`."""
    await cancel_booking(
        session, principal=principal, appointment_id=appointment_id, reason=data.reason if data else None, now=now
    )
    return await read_appointment(session, viewer=principal.user, appointment_id=appointment_id, now=now)


@router.post("/appointments/{appointment_id}/reschedule")
async def reschedule_appointment(
    appointment_id: UUID,
    data: RescheduleRequest,
    user: CurrentClient,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    now: Now,
) -> AppointmentRead:
    """Needs a verification of `cancel_appointment`. The appointment returns to pending."""
    await booking.move_appointment(
        session, principal=principal, appointment_id=appointment_id, start=data.start, now=now
    )
    return await read_appointment(session, viewer=user, appointment_id=appointment_id, now=now)


@router.post("/records/{record_id}/appointments", status_code=201)
async def create_follow_up(
    record_id: UUID, data: FollowUpCreate, user: CurrentDietitian, session: DatabaseSession, now: Now
) -> AppointmentRead:
    """The appointment starts confirmed."""
    await booking.book_follow_up(session, dietitian_id=user.id, record_id=record_id, follow_up=data, now=now)
    return await read_appointment(session, viewer=user, appointment_id=data.id, now=now)


@router.get("/calendar")
async def get_calendar_week(
    week_start: Annotated[CalendarDate, Query(alias="weekStart")],
    user: CurrentDietitian,
    session: DatabaseSession,
    now: Now,
) -> CalendarWeekRead:
    """The seven Istanbul days from `weekStart`."""
    return await read_calendar_week(session, dietitian=user, week_start=week_start, now=now)
