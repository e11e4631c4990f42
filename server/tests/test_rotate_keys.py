import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from kivam.core.encryption import configure_encryption
from kivam.models import Appointment, StoredPdf
from kivam.rotate_keys import rotate_keys


@pytest.fixture
def replace_key(settings, adapters):
    """Return a function that rotates to a new key and then drops the old one."""

    async def rotate_to_new_key():
        new_key = SecretStr(Fernet.generate_key().decode())
        configure_encryption([new_key, *settings.encryption_keys])
        await rotate_keys(adapters.database, adapters.file_storage)
        configure_encryption([new_key])

    yield rotate_to_new_key
    configure_encryption(settings.encryption_keys)


async def test_text_in_every_batch_is_readable_with_only_the_new_key(
    factory, client, dietitian, replace_key, monkeypatch
):
    monkeypatch.setattr("kivam.rotate_keys.BATCH_SIZE", 2)
    notes = ["Tahlil", "İnsülin", "Alerji", None]
    for index, note in enumerate(notes):
        await factory.make_appointment(client, dietitian, f"2027-03-03 1{index}:00", note=note)

    await replace_key()

    assert {appointment.note for appointment in await factory.find_rows(Appointment)} == set(notes)


async def test_pdf_is_readable_with_only_the_new_key(dietitian_api, replace_key):
    await dietitian_api.put("/files/reports/2027-03/pdf", files={"file": b"%PDF-1.7 report"})

    await replace_key()

    assert (await dietitian_api.get("/files/reports/2027-03/pdf")).content == b"%PDF-1.7 report"


async def test_missing_file_does_not_stop_the_rotation(dietitian_api, factory, adapters, replace_key):
    await dietitian_api.put("/files/reports/2027-02/pdf", files={"file": b"%PDF-1.7 February"})
    [missing_pdf] = await factory.find_rows(StoredPdf)
    await adapters.file_storage.delete_file(missing_pdf.file_name)
    await dietitian_api.put("/files/reports/2027-03/pdf", files={"file": b"%PDF-1.7 March"})

    await replace_key()

    assert (await dietitian_api.get("/files/reports/2027-03/pdf")).content == b"%PDF-1.7 March"
