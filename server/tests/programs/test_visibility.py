from uuid import uuid4

import pytest


@pytest.fixture
async def programs_by_status(dietitian_api, program_body):
    """The path of one program in each status. Its title is the status."""
    paths = {status: f"/programs/{uuid4()}" for status in ["archived", "assigned", "draft"]}
    for month, (status, path) in enumerate(paths.items(), start=1):
        dates = {"startDate": f"2027-0{month}-01", "endDate": f"2027-0{month}-14"}
        changes = {"title": status, "status": "draft" if status == "draft" else "assigned"}
        await dietitian_api.put(path, json=program_body | dates | changes)
    await dietitian_api.post(f"{paths['archived']}/archive")
    return paths


@pytest.fixture(params=["make_dietitian", "make_client"])
async def other_user_api(request, factory, sign_in):
    return await sign_in(await getattr(factory, request.param)("Mert Kaya"))


async def get_titles(api, **params):
    return [item["title"] for item in (await api.get("/programs", params=params)).json()["items"]]


async def get_read_statuses(api, paths):
    return {status: (await api.get(path)).status_code for status, path in paths.items()}


async def get_write_statuses(api, path, body):
    responses = [await api.put(path, json=body), await api.post(f"{path}/archive"), await api.delete(path)]
    return [response.status_code for response in responses]


async def test_dietitian_lists_every_own_program_latest_first(dietitian_api, programs_by_status):
    assert await get_titles(dietitian_api) == ["draft", "assigned", "archived"]


async def test_list_continues_after_the_cursor(dietitian_api, programs_by_status):
    cursor = (await dietitian_api.get("/programs", params={"limit": 1})).json()["nextCursor"]

    assert await get_titles(dietitian_api, cursor=cursor) == ["assigned", "archived"]


async def test_list_filters_by_record(dietitian_api, programs_by_status, put_program, factory, dietitian):
    other_record = await factory.make_record(await factory.make_client("Can Öztürk"), dietitian)
    await put_program(recordId=str(other_record.id), title="other")

    assert await get_titles(dietitian_api, recordId=str(other_record.id)) == ["other"]


async def test_client_lists_assigned_programs_only(client_api, programs_by_status):
    assert await get_titles(client_api) == ["assigned"]


async def test_client_reads_assigned_programs_only(client_api, programs_by_status):
    assert await get_read_statuses(client_api, programs_by_status) == {"archived": 404, "assigned": 200, "draft": 404}


async def test_client_reads_the_dietitian_but_not_the_record_id(client_api, programs_by_status):
    program = (await client_api.get(programs_by_status["assigned"])).json()

    assert (program["dietitian"]["fullName"], program["recordId"]) == ("Elif Aydın", None)


@pytest.mark.parametrize("status", ["assigned", "draft"])
async def test_client_cannot_change_a_program(client_api, programs_by_status, program_body, status):
    assert await get_write_statuses(client_api, programs_by_status[status], program_body) == [404] * 3


async def test_other_user_lists_nothing_of_the_record(other_user_api, programs_by_status, record):
    assert await get_titles(other_user_api, recordId=str(record.id)) == []


async def test_other_user_reads_no_program(other_user_api, programs_by_status):
    assert set((await get_read_statuses(other_user_api, programs_by_status)).values()) == {404}


async def test_other_user_cannot_change_a_program(other_user_api, programs_by_status, program_body):
    assert await get_write_statuses(other_user_api, programs_by_status["draft"], program_body) == [404] * 3


async def test_other_dietitian_cannot_overwrite_through_their_own_record(
    factory, sign_in, client, programs_by_status, program_body
):
    other_dietitian = await factory.make_dietitian("Mert Kaya")
    body = program_body | {"recordId": str((await factory.make_record(client, other_dietitian)).id)}

    response = await (await sign_in(other_dietitian)).put(programs_by_status["draft"], json=body)

    assert response.status_code == 404
