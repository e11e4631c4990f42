import pytest

from kivam.models import AppointmentStatus, Review


@pytest.fixture
def search_names(client_api):
    async def get_result_names(**parameters):
        response = await client_api.get("/dietitians", params=parameters)
        return [item["fullName"] for item in response.raise_for_status().json()["items"]]

    return get_result_names


@pytest.fixture
def make_review(factory, clock):
    """Each review is one minute newer than the previous one."""

    async def save_review(client, dietitian, stars=5, comment=None):
        clock.advance_time(minutes=1)
        appointment = await factory.make_appointment(
            client, dietitian, "2027-02-01 10:00", status=AppointmentStatus.COMPLETED
        )
        return await factory.save_row(
            Review(
                appointment_id=appointment.id,
                client_id=client.id,
                dietitian_id=dietitian.id,
                stars=stars,
                comment=comment,
                created_at=clock.now,
            )
        )

    return save_review
