import subprocess

from dev.fakes.code_store import FIXED_CODE


def test_wheel_holds_only_the_product_package(install_directory):
    assert [path.name for path in install_directory.iterdir() if path.suffix != ".dist-info"] == ["kivam"]


async def test_user_signs_in_with_the_mailed_code(server, client):
    _, response = await server.verify_phone(client.phone)

    assert response.json()["user"]["id"] == str(client.id)


async def test_fixed_test_code_is_refused(server, client):
    await server.api.post("/auth/code", json={"phone": client.phone})

    response = await server.api.post("/auth/verify", json={"phone": client.phone, "code": FIXED_CODE})

    assert response.json()["code"] == "code_incorrect"


async def test_dev_routes_do_not_exist(server):
    requests = [("GET", "/dev/messages"), ("PUT", "/dev/clock"), ("POST", "/dev/jobs/run"), ("POST", "/dev/reset")]

    assert {(await server.api.request(*request)).status_code for request in requests} == {404}


async def test_data_files_are_installed(server):
    assert [(await server.api.get(path)).status_code for path in ("/catalog", "/legal/terms")] == [200, 200]


async def test_weak_secret_stops_the_start(start_process, environment):
    environment["TOKEN_SECRET"] = "changeme"

    process = await start_process(stderr=subprocess.PIPE)

    assert b"token_secret" in (await process.communicate())[1]
    assert process.returncode == 1
