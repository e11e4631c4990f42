from uuid import uuid4

from kivam.models import Appointment, Notification
from tests.support.clock import parse_istanbul


def format_start(text):
    return parse_istanbul(text).isoformat()


def build_booking(dietitian, start="2027-03-03 10:00", **fields):
    body = {"id": str(uuid4()), "dietitianId": str(dietitian.id), "start": format_start(start), "mode": "online"}
    return body | fields


def get_outcome(response):
    """Return the HTTP status with the error code, or with the appointment's status on success."""
    return response.status_code, response.json()["status" if response.is_success else "code"]


async def reload_appointment(factory, appointment):
    [row] = await factory.find_rows(Appointment, Appointment.id == appointment.id)
    return row


async def list_notifications(factory):
    return [(notification.user_id, notification.kind) for notification in await factory.find_rows(Notification)]
