from kivam.models import ClientRecord
from kivam.records.service import ensure_record, mark_booking_confirmed


async def test_ensure_record_creates_one_unconfirmed_record_for_a_pair(database, factory, client, dietitian):
    async with database.begin_transaction() as session:
        await ensure_record(session, dietitian_id=dietitian.id, client_id=client.id)
        await ensure_record(session, dietitian_id=dietitian.id, client_id=client.id)

    [record] = await factory.find_rows(ClientRecord)
    assert (record.client_id, record.has_confirmed_booking) == (client.id, False)


async def test_mark_booking_confirmed_changes_only_the_record_of_the_pair(database, factory, client, dietitian, record):
    await factory.make_record(client, await factory.make_dietitian("Mert Kaya"))

    async with database.begin_transaction() as session:
        await mark_booking_confirmed(session, dietitian_id=dietitian.id, client_id=client.id)

    assert [row.id for row in await factory.find_rows(ClientRecord, ClientRecord.has_confirmed_booking)] == [record.id]
