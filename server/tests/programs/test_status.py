import pytest

from kivam.models import Meal, Notification, Program, StoredPdf

PDF_FILES = {"file": ("program.pdf", b"%PDF-1.7\n%%EOF\n", "application/pdf")}


@pytest.mark.parametrize(
    ("saves", "expected_kinds"),
    [
        ([{}, {"title": "Nisan"}], []),
        ([{}, {"status": "assigned"}], ["program_assigned"]),
        ([{"status": "assigned"}, {"status": "assigned"}], ["program_assigned"]),
        ([{"status": "assigned"}, {"status": "assigned", "title": "Nisan"}], ["program_assigned", "program_updated"]),
    ],
    ids=["draft", "assignment", "retry", "edit"],
)
async def test_client_is_notified_of_an_assignment_or_edit(put_program, factory, client, saves, expected_kinds):
    for changes in saves:
        await put_program(**changes)

    notifications = await factory.find_rows(Notification, Notification.user_id == client.id)
    assert sorted(notification.kind for notification in notifications) == expected_kinds


async def test_assigned_program_cannot_become_a_draft(put_program):
    await put_program(status="assigned")

    assert (await put_program(status="draft")).json()["code"] == "invalid_transition"


async def test_archive_is_idempotent(put_program, dietitian_api, program_path):
    await put_program(status="assigned")
    await dietitian_api.post(f"{program_path}/archive")

    assert (await dietitian_api.post(f"{program_path}/archive")).json()["status"] == "archived"


async def test_archived_program_can_be_assigned_again(put_program, dietitian_api, program_path):
    await put_program(status="assigned")
    await dietitian_api.post(f"{program_path}/archive")

    assert (await put_program(status="assigned")).json()["status"] == "assigned"


async def test_draft_cannot_be_archived(put_program, dietitian_api, program_path):
    await put_program()

    assert (await dietitian_api.post(f"{program_path}/archive")).json()["code"] == "invalid_transition"


async def test_assigned_program_cannot_be_deleted(put_program, dietitian_api, program_path):
    await put_program(status="assigned")

    assert (await dietitian_api.delete(program_path)).json()["code"] == "invalid_transition"


async def test_deleting_a_draft_removes_its_meals_and_pdf(put_program, dietitian_api, program_path, factory, settings):
    await put_program()
    (await dietitian_api.put(f"/files{program_path}/pdf", files=PDF_FILES)).raise_for_status()

    await dietitian_api.delete(program_path)

    assert [await factory.find_rows(model) for model in (Program, Meal, StoredPdf)] == [[], [], []]
    assert list(settings.file_directory.iterdir()) == []


async def test_dietitian_reads_when_the_pdf_was_exported(put_program, dietitian_api, program_path):
    await put_program()

    await dietitian_api.put(f"/files{program_path}/pdf", files=PDF_FILES)

    assert (await dietitian_api.get(program_path)).json()["pdfExportedAt"] == "2027-03-01T04:00:00Z"


async def test_deleting_a_draft_keeps_other_pdfs(put_program, dietitian_api, program_path):
    await dietitian_api.put("/files/reports/2027-03/pdf", files=PDF_FILES)
    await put_program()

    await dietitian_api.delete(program_path)

    assert (await dietitian_api.get("/files/reports/2027-03/pdf")).status_code == 200
