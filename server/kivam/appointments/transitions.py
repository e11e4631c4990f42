"""The life cycle of an appointment: who may change its status, when, and who is told."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.core.schemas import ApiModel
from kivam.models import ACTIVE_STATUSES, Appointment, Role
from kivam.models import AppointmentStatus as Status
from kivam.models import NotificationKind as Kind

CANCELLATION_NOTICE = timedelta(hours=12)
RESPONSE_PERIOD = timedelta(hours=24)
RESPONSE_NOTICE = timedelta(hours=1)


class AppointmentAction(StrEnum):
    CONFIRM = "confirm"
    DECLINE = "decline"
    CANCEL = "cancel"
    RESCHEDULE = "reschedule"
    COMPLETE = "complete"
    NO_SHOW = "no_show"
    REVIEW = "review"
    BOOK_AGAIN = "book_again"
    FOLLOW_UP = "follow_up"


class ActionWindow(ApiModel):
    """When an action is allowed. Both ends are inclusive, and null means unbounded."""

    action: AppointmentAction
    opens_at: datetime | None
    closes_at: datetime | None

    def is_open_at(self, now: datetime) -> bool:
        return (self.opens_at or now) <= now <= (self.closes_at or now)


def compute_response_deadline(*, start: datetime, now: datetime) -> datetime:
    return min(now + RESPONSE_PERIOD, start - RESPONSE_NOTICE)


def get_cancel_deadline(appointment: Appointment) -> datetime:
    return appointment.start - CANCELLATION_NOTICE


@dataclass(frozen=True, kw_only=True)
class Transition:
    sources: tuple[Status, ...]
    target: Status
    notification: Kind | None = None
    """Sent to the other party."""
    opens_at: Callable[[Appointment], datetime | None] = lambda _: None
    closes_at: Callable[[Appointment], datetime | None] = lambda _: None
    window_error: ErrorCode = ErrorCode.INVALID_TRANSITION

    def build_window(self, action: AppointmentAction, appointment: Appointment) -> ActionWindow:
        return ActionWindow(action=action, opens_at=self.opens_at(appointment), closes_at=self.closes_at(appointment))


TRANSITIONS: dict[Role, dict[AppointmentAction, Transition]] = {
    Role.DIETITIAN: {
        AppointmentAction.CONFIRM: Transition(
            sources=(Status.PENDING,),
            target=Status.CONFIRMED,
            closes_at=lambda appointment: appointment.response_deadline,
            notification=Kind.APPOINTMENT_CONFIRMED,
        ),
        AppointmentAction.DECLINE: Transition(
            sources=(Status.PENDING,),
            target=Status.DECLINED,
            notification=Kind.APPOINTMENT_DECLINED,
        ),
        AppointmentAction.COMPLETE: Transition(
            sources=(Status.CONFIRMED,),
            target=Status.COMPLETED,
            opens_at=lambda appointment: appointment.start,
        ),
        AppointmentAction.NO_SHOW: Transition(
            sources=(Status.CONFIRMED,),
            target=Status.NO_SHOW,
            opens_at=lambda appointment: appointment.start,
        ),
        AppointmentAction.CANCEL: Transition(
            sources=ACTIVE_STATUSES,
            target=Status.CANCELLED_BY_DIETITIAN,
            notification=Kind.APPOINTMENT_CANCELLED,
        ),
    },
    Role.CLIENT: {
        AppointmentAction.RESCHEDULE: Transition(
            sources=ACTIVE_STATUSES,
            target=Status.PENDING,
            closes_at=get_cancel_deadline,
            window_error=ErrorCode.CANCEL_DEADLINE_PASSED,
            notification=Kind.APPOINTMENT_RESCHEDULED,
        ),
        AppointmentAction.CANCEL: Transition(
            sources=ACTIVE_STATUSES,
            target=Status.CANCELLED_BY_CLIENT,
            closes_at=get_cancel_deadline,
            window_error=ErrorCode.CANCEL_DEADLINE_PASSED,
            notification=Kind.APPOINTMENT_CANCELLED,
        ),
    },
}

EXPIRY = Transition(sources=(Status.PENDING,), target=Status.DECLINED, notification=Kind.APPOINTMENT_EXPIRED)
"""Applied by a job, on the dietitian's behalf, once the response deadline is reached."""


def list_transition_windows(appointment: Appointment, role: Role) -> list[ActionWindow]:
    return [
        transition.build_window(action, appointment)
        for action, transition in TRANSITIONS[role].items()
        if appointment.status in transition.sources
    ]


def require_transition(appointment: Appointment, *, role: Role, action: AppointmentAction, now: datetime) -> Transition:
    transition = TRANSITIONS[role][action]
    if appointment.status not in transition.sources:
        raise ApiError(ErrorCode.INVALID_TRANSITION, f"action {action} is not allowed in status {appointment.status}")
    window = transition.build_window(action, appointment)
    if not window.is_open_at(now):
        raise ApiError(
            transition.window_error,
            f"action {action} is not allowed at {now}: opens_at is {window.opens_at}, closes_at is {window.closes_at}",
        )
    return transition
