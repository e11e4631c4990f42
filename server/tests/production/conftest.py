"""The wheel, installed outside the checkout and started through the production entry point."""

import asyncio
import os
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

import httpx
import pytest
from cryptography.fernet import Fernet

from dev.settings import SERVER_DIRECTORY
from tests.support.servers import check_health, create_server_api, wait_until
from tests.support.smtp import find_free_port, run_smtp_server


@dataclass
class ProductionServer:
    api: httpx.AsyncClient
    smtp_messages: list
    log_path: Path

    async def verify_phone(self, phone):
        """Request a code, submit the one that was mailed, and return it with the response."""
        await self.api.post("/auth/code", json={"phone": phone})
        code = self.smtp_messages[-1].get_content()[:6]
        return code, await self.api.post("/auth/verify", json={"phone": phone, "code": code})


@pytest.fixture(scope="session")
def install_directory(tmp_path_factory):
    wheel_directory, install_directory = tmp_path_factory.mktemp("wheel"), tmp_path_factory.mktemp("install")
    subprocess.run(["poetry", "build", "-q", "-f", "wheel", "-o", wheel_directory], cwd=SERVER_DIRECTORY, check=True)
    [wheel] = wheel_directory.iterdir()
    pip_install = [sys.executable, "-m", "pip", "install", "-q", "--no-deps", "--no-index"]
    subprocess.run([*pip_install, "--target", install_directory, wheel], check=True)
    return install_directory


@pytest.fixture
def environment(settings):
    names = ["database_url", "file_directory", "smtp_host", "smtp_sender", "sms_gateway_domain", "galene_username"]
    names += ["controller_name", "controller_address", "support_email"]
    secret_names = ["TOKEN_SECRET", "HASH_SECRET", "GALENE_PASSWORD"]
    return {
        **os.environ,
        **{name.upper(): str(getattr(settings, name)) for name in names},
        **{name: Fernet.generate_key().decode() for name in secret_names},
        "ENCRYPTION_KEYS": settings.encryption_keys[0].get_secret_value(),
        "GALENE_URL": f"https://127.0.0.1:{find_free_port()}",
        "SMTP_SECURITY": "none",
        "PORT": str(find_free_port()),
    }


@pytest.fixture
def start_process(install_directory, environment):
    """`-m` looks in the working directory first, so the installed copy runs instead of the checkout."""
    command = [sys.executable, "-m", "kivam.main"]
    return lambda **streams: asyncio.create_subprocess_exec(*command, cwd=install_directory, env=environment, **streams)


@pytest.fixture
async def server(app, start_process, environment, tmp_path):
    log_path = tmp_path / "server.log"
    with run_smtp_server() as smtp_server, log_path.open("w") as log_file:
        environment["SMTP_PORT"] = str(smtp_server.port)
        process = await start_process(stdout=log_file, stderr=log_file)
        try:
            async with create_server_api(environment["PORT"]) as server_api:
                await wait_until(lambda: check_health(server_api))
                yield ProductionServer(server_api, smtp_server.handler.messages, log_path)
        finally:
            process.kill()
            await process.wait()
