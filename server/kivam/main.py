"""The production entry point: `python -m kivam.main`."""

from typing import Any

import uvicorn
from fastapi import FastAPI

from kivam.adapters import Adapters
from kivam.adapters.code_store import PostgresCodeStore, generate_random_code
from kivam.adapters.file_storage import DiskFileStorage
from kivam.adapters.push import WebSocketPushSender
from kivam.adapters.sms import SmtpSmsSender
from kivam.adapters.video import GaleneVideoProvider
from kivam.app import create_app
from kivam.core.clock import SystemClock
from kivam.core.database import Database
from kivam.core.logging import configure_logging
from kivam.core.settings import Settings

UVICORN_OPTIONS: dict[str, Any] = {
    "log_config": None,
    "access_log": False,
    "ws_max_size": 4096,
    # Compression state would be most of each socket's memory, and the messages are tiny.
    "ws_per_message_deflate": False,
}


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    database = Database(settings)
    adapters = Adapters(
        clock=SystemClock(),
        database=database,
        code_store=PostgresCodeStore(database),
        generate_code=generate_random_code,
        sms_sender=SmtpSmsSender(settings),
        push_sender=WebSocketPushSender(database),
        video_provider=GaleneVideoProvider(settings),
        file_storage=DiskFileStorage(settings.file_directory),
    )
    return create_app(settings, adapters)


def main() -> None:
    configure_logging()
    settings = Settings()
    uvicorn.run(
        "kivam.main:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.worker_count,
        # On a busy host the default of 5 seconds kills each worker during its imports, and then its replacement.
        timeout_worker_healthcheck=60,
        **UVICORN_OPTIONS,
    )


if __name__ == "__main__":
    main()
