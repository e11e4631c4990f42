import pytest

from tests.contract.routes import call_route


@pytest.mark.parametrize(
    ("deleted_role", "route_name"),
    [
        ("client", "POST /records/{record_id}/appointments"),
        ("client", "PUT /programs/{program_id}"),
        ("client", "PUT /records/{record_id}/notes/{note_id}"),
        ("client", "PUT /files/programs/{program_id}/pdf"),
        ("dietitian", "PUT /ledger-entries/{entry_id}"),
        ("dietitian", "PUT /files/reports/{month}/pdf"),
        ("dietitian", "POST /blocks"),
    ],
)
async def test_write_of_a_dietitian_during_a_deletion_is_refused(
    practice, send_during_deletion, client, dietitian, deleted_role, route_name
):
    request = call_route(practice.apis["dietitian"], route_name, practice.ids)

    response = await send_during_deletion(client if deleted_role == "client" else dietitian, request)

    assert response.status_code == 404
