import pytest

from kivam.models import VerificationAction
from tests.support.appointments import format_start


@pytest.fixture
def post_action(sign_in, client, dietitian):
    """Post a valid request for `action` as `role`, in a session that has just verified a cancellation."""

    async def send_request(role, action, appointment, **body):
        api = await sign_in(client if role == "client" else dietitian, VerificationAction.CANCEL_APPOINTMENT)
        default_body = {"cancel": {"reason": "Hastayım"}, "reschedule": {"start": format_start("2027-03-10 14:00")}}
        path = f"/appointments/{appointment.id}/{action.replace('_', '-')}"
        return await api.post(path, json=default_body.get(action, {}) | body)

    return send_request
