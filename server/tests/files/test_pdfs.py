from datetime import date

import pytest

from kivam.models import Program, ProgramStatus

PDF = b"%PDF-1.7 Kahvalti: 2 yumurta"
NEWER_PDF = b"%PDF-1.7 Kahvalti: 1 yumurta"
REPORT_PATH = "/files/reports/2027-03/pdf"


async def upload_pdf(api, path, content=PDF):
    return await api.put(path, files={"file": ("export.pdf", content, "application/pdf")})


@pytest.fixture
async def program_path(factory, client, dietitian, clock):
    program = Program(
        dietitian_id=dietitian.id,
        client_id=client.id,
        title="Mart programı",
        start_date=date(2027, 3, 1),
        end_date=date(2027, 3, 7),
        status=ProgramStatus.ASSIGNED,
        updated_at=clock.now,
    )
    return f"/files/programs/{(await factory.save_row(program)).id}/pdf"


@pytest.fixture(params=["program", "report"])
def pdf_path(request, program_path):
    return program_path if request.param == "program" else REPORT_PATH


@pytest.fixture
async def other_dietitian_api(factory, sign_in):
    return await sign_in(await factory.make_dietitian("Mert Kaya"))


async def test_owner_downloads_the_uploaded_pdf(dietitian_api, pdf_path):
    await upload_pdf(dietitian_api, pdf_path)

    response = await dietitian_api.get(pdf_path)

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", PDF)


async def test_only_the_latest_upload_is_kept(dietitian_api, pdf_path, list_stored_files):
    await upload_pdf(dietitian_api, pdf_path)

    await upload_pdf(dietitian_api, pdf_path, NEWER_PDF)

    assert ((await dietitian_api.get(pdf_path)).content, len(list_stored_files())) == (NEWER_PDF, 1)


async def test_each_month_keeps_its_own_report(dietitian_api):
    await upload_pdf(dietitian_api, REPORT_PATH)

    await upload_pdf(dietitian_api, "/files/reports/2027-02/pdf", NEWER_PDF)

    assert (await dietitian_api.get(REPORT_PATH)).content == PDF


async def test_pdf_is_encrypted_on_disk(dietitian_api, pdf_path, list_stored_files):
    await upload_pdf(dietitian_api, pdf_path)

    [path] = list_stored_files()
    assert b"yumurta" not in path.read_bytes()


async def test_other_dietitian_cannot_download(dietitian_api, other_dietitian_api, pdf_path):
    await upload_pdf(dietitian_api, pdf_path)

    assert (await other_dietitian_api.get(pdf_path)).status_code == 404


async def test_other_dietitian_cannot_upload_for_the_program(other_dietitian_api, program_path, list_stored_files):
    response = await upload_pdf(other_dietitian_api, program_path)

    assert (response.status_code, list_stored_files()) == (404, [])


async def test_client_cannot_download(dietitian_api, client_api, program_path):
    await upload_pdf(dietitian_api, program_path)

    assert (await client_api.get(program_path)).status_code == 403


async def test_photo_route_does_not_serve_a_pdf(dietitian_api, api, list_stored_files):
    await upload_pdf(dietitian_api, REPORT_PATH)

    [path] = list_stored_files()
    assert (await api.get(f"/files/photos/{path.name}")).status_code == 422


async def test_file_that_is_not_a_pdf_is_refused(dietitian_api):
    response = await upload_pdf(dietitian_api, REPORT_PATH, b"<html>")

    assert (response.status_code, response.json()["code"]) == (422, "pdf_invalid")


async def test_failed_write_keeps_the_old_pdf(dietitian_api, pdf_path, fail_file_writes):
    await upload_pdf(dietitian_api, pdf_path)
    fail_file_writes()

    response = await upload_pdf(dietitian_api, pdf_path, NEWER_PDF)

    assert (response.status_code, (await dietitian_api.get(pdf_path)).content) == (503, PDF)
