import pytest
from sqlalchemy import func

from kivam.core.encryption import decrypt_bytes
from kivam.models import DietitianProfile, Notification, Review, Role, User, VerificationAction
from tests.support import history as markers
from tests.support.history import find_markers
from tests.support.tables import read_tables
from tests.users.phone_verification import verify_phone

pytestmark = pytest.mark.usefixtures("history")


@pytest.fixture
def delete_account(sign_in):
    async def delete_verified_account(user):
        api = await sign_in(user, VerificationAction.DELETE_ACCOUNT)
        (await api.delete("/users/me")).raise_for_status()
        return api

    return delete_verified_account


@pytest.fixture
def dump_stored_data(database, settings):
    """Return the decrypted content of every table and file as one text."""

    def read_file(path):
        return (decrypt_bytes(path.read_bytes()) if path.suffix == ".enc" else path.read_bytes()).decode()

    async def dump_tables_and_files():
        values = [str(value) for rows in (await read_tables(database)).values() for row in rows for value in row]
        return "\n".join(values + [read_file(path) for path in settings.file_directory.iterdir()])

    return dump_tables_and_files


async def test_search_finds_every_marker_before_a_deletion(dump_stored_data):
    assert find_markers(await dump_stored_data()) == markers.ALL_MARKERS


async def test_history_covers_every_table(sign_in, client, database):
    """A new table fails this test until `create_history` fills it, which subjects it to the searches below."""
    await sign_in(client, VerificationAction.DELETE_ACCOUNT)

    assert [name for name, rows in (await read_tables(database)).items() if not rows] == ["verification_codes"]


async def test_no_table_or_file_keeps_the_name_or_phone(delete_account, dump_stored_data, factory, user):
    [search_name] = await factory.find_rows(func.fold_search_text(User.full_name), User.id == user.id)
    await delete_account(user)

    stored_data = (await dump_stored_data()).lower()
    identifiers = [*user.full_name.lower().split(), search_name, user.phone[3:], user.photo_name]
    assert [identifier for identifier in identifiers if identifier in stored_data] == []


async def test_client_deletion_leaves_only_the_dietitians_own_texts(delete_account, dump_stored_data, client):
    await delete_account(client)

    assert find_markers(await dump_stored_data()) == markers.DIETITIAN_MARKERS | markers.PRACTICE_MARKERS


async def test_dietitian_deletion_leaves_only_the_clients_own_texts(delete_account, dump_stored_data, dietitian):
    await delete_account(dietitian)

    assert find_markers(await dump_stored_data()) == markers.CLIENT_MARKERS


async def test_health_tables_are_emptied(delete_account, database, user):
    await delete_account(user)

    tables = await read_tables(database)
    health_table_names = ["client_records", "measurements", "notes", "programs", "program_days", "meals"]
    assert [name for name in health_table_names if tables[name]] == []


async def test_only_anonymous_rows_still_refer_to_the_user(delete_account, database, user):
    await delete_account(user)

    table_names = {
        name for name, rows in (await read_tables(database)).items() if any(user.id in tuple(row) for row in rows)
    }
    assert table_names == {"users", "appointments"} | ({"reviews"} if user.role is Role.CLIENT else set())


async def test_client_deletion_keeps_the_dietitians_totals(delete_account, dietitian_api, client):
    await delete_account(client)

    totals = (await dietitian_api.get("/ledger-entries", params={"month": "2027-03"})).json()["totals"]
    assert totals == {"month": "2027-03", "income": 60_000, "expense": 25_000, "net": 35_000}


async def test_client_deletion_keeps_the_stars(delete_account, factory, client):
    await delete_account(client)

    assert [review.stars for review in await factory.find_rows(Review)] == [4]


async def test_other_party_sees_anonymized_appointments(delete_account, sign_in, user, other_party):
    await delete_account(user)

    appointments = (await (await sign_in(other_party)).get("/appointments")).json()["items"]
    deleted_user = {"id": str(user.id), "fullName": "", "photoUrl": None, "isDeleted": True}
    assert [(item["status"], item[user.role]) for item in appointments] == [
        (f"cancelled_by_{user.role}", deleted_user),
        ("completed", deleted_user),
        ("cancelled_by_client", deleted_user),
    ]


async def test_other_party_is_notified_of_the_cancellation(delete_account, factory, user, other_party):
    await delete_account(user)

    notifications = await factory.find_rows(Notification, Notification.kind == "appointment_cancelled")
    assert [notification.user_id for notification in notifications] == [other_party.id]


async def test_every_token_is_refused(delete_account, sign_in, user):
    other_session_api = await sign_in(user)

    deleting_api = await delete_account(user)

    assert [(await api.get("/users/me")).status_code for api in (deleting_api, other_session_api)] == [401, 401]


async def test_number_signs_up_again_as_a_new_user(delete_account, api, user):
    await delete_account(user)
    token = (await verify_phone(api, user.phone, "sign_in"))["token"]

    body = {"role": "client", "fullName": "Can Demir", "termsAccepted": True, "noticeAcknowledged": True}
    new_user = (await api.post("/users", json=body, headers={"Authorization": f"Bearer {token}"})).json()["user"]

    assert (new_user["phone"], new_user["id"] == str(user.id)) == (user.phone, False)


async def test_both_parties_can_be_deleted(delete_account, dump_stored_data, factory, user, other_party):
    await delete_account(user)

    await delete_account(other_party)

    assert (find_markers(await dump_stored_data()), await factory.find_rows(DietitianProfile)) == (set(), [])


async def test_unverified_deletion_erases_nothing(sign_in, dump_stored_data, user):
    response = await (await sign_in(user, VerificationAction.CANCEL_APPOINTMENT)).delete("/users/me")

    assert (response.status_code, find_markers(await dump_stored_data())) == (403, markers.ALL_MARKERS)
