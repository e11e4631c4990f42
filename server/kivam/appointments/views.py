"""Turns a row of `queries.BASE_STATEMENTS` into what its viewer may see and do."""

from datetime import datetime
from typing import Any

from sqlalchemy import Row

from kivam.appointments.schemas import AppointmentRead
from kivam.appointments.transitions import ActionWindow, AppointmentAction, get_cancel_deadline, list_transition_windows
from kivam.models import ACTIVE_STATUSES, Appointment, AppointmentStatus, Mode, Review, Role, User
from kivam.models.users import build_photo_url
from kivam.rooms.service import get_join_window

AppointmentRow = Row[*tuple[Any, ...]]

ADDRESS_STATUSES = (AppointmentStatus.CONFIRMED, AppointmentStatus.COMPLETED)


def build_review_window(appointment: Appointment, review: Review | None) -> ActionWindow | None:
    if appointment.status is not AppointmentStatus.COMPLETED:
        return None
    return ActionWindow(
        action=AppointmentAction.REVIEW, opens_at=None, closes_at=review.edit_deadline if review else None
    )


def list_action_windows(row: AppointmentRow, role: Role) -> list[ActionWindow]:
    appointment: Appointment = row.Appointment
    windows = list_transition_windows(appointment, role)
    if row.is_other_party_deleted:
        return windows
    if role is Role.DIETITIAN:
        if row.has_confirmed_booking:
            windows.append(ActionWindow(action=AppointmentAction.FOLLOW_UP, opens_at=None, closes_at=None))
        return windows
    if review_window := build_review_window(appointment, row.Review):
        windows.append(review_window)
    if row.published:
        opens_at = appointment.end if appointment.status in ACTIVE_STATUSES else None
        windows.append(ActionWindow(action=AppointmentAction.BOOK_AGAIN, opens_at=opens_at, closes_at=None))
    return windows


def build_appointment_read(row: AppointmentRow, *, viewer: User, now: datetime) -> AppointmentRead:
    appointment: Appointment = row.Appointment
    is_client = viewer.role is Role.CLIENT
    is_address_visible = appointment.mode is Mode.IN_PERSON and (
        not is_client or appointment.status in ADDRESS_STATUSES
    )
    join_opens_at, join_closes_at = get_join_window(appointment) or (None, None)
    action_windows = list_action_windows(row, viewer.role)
    other_party = {
        "id": row.other_party_id,
        "full_name": row.full_name,
        "photo_url": build_photo_url(row.photo_name),
        "is_deleted": row.is_other_party_deleted,
    }
    return AppointmentRead.model_validate(
        {
            "id": appointment.id,
            "start": appointment.start,
            "end": appointment.end,
            "mode": appointment.mode,
            "status": appointment.status,
            "price": appointment.price,
            "note": appointment.note,
            "cancel_reason": appointment.cancel_reason,
            "client": viewer if is_client else other_party,
            "dietitian": other_party if is_client else viewer,
            "city": row.city,
            "district": row.district,
            "clinic_address": row.clinic_address if is_address_visible else None,
            "record_id": None if is_client else row.record_id,
            "response_deadline": appointment.response_deadline,
            "cancel_deadline": get_cancel_deadline(appointment),
            "join_opens_at": join_opens_at,
            "join_closes_at": join_closes_at,
            "is_room_ready": row.is_room_ready,
            "review": row.Review if is_client else None,
            "allowed_actions": [window.action for window in action_windows if window.is_open_at(now)],
            "action_windows": action_windows,
        },
        # Otherwise each camelCase alias is tried on `viewer` first, and its failed attribute lookups are slow.
        by_alias=False,
        by_name=True,
    )
