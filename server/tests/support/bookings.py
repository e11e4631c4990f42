import pytest

from kivam.models import AppointmentStatus, VerificationAction


@pytest.fixture
def confirm_booking(factory, client, dietitian, dietitian_api):
    """Return a function that confirms a new request through the API, so that its reminders and room are queued."""

    async def confirm_new_request(start="2027-03-03 10:00", **fields):
        appointment = await factory.make_appointment(
            client, dietitian, start, status=AppointmentStatus.PENDING, **fields
        )
        (await dietitian_api.post(f"/appointments/{appointment.id}/confirm")).raise_for_status()
        return appointment

    return confirm_new_request


@pytest.fixture
def change_booking(sign_in):
    """Return a function that cancels or reschedules through the API, as a user who has just verified."""

    async def post_change(user, appointment, action, **body):
        user_api = await sign_in(user, VerificationAction.CANCEL_APPOINTMENT)
        (await user_api.post(f"/appointments/{appointment.id}/{action}", json=body)).raise_for_status()

    return post_change
