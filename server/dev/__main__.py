"""The development entry point. `SEED=false` leaves the database empty; `CLOCK_START` sets the clock."""

import asyncio
import os
import sys
from datetime import datetime

import psycopg
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.adapters import create_dev_adapters
from dev.database import create_database_if_missing, migrate_database
from dev.fakes.clock import AdjustableClock
from dev.router import create_dev_router
from dev.seed import seed_if_empty
from dev.settings import create_dev_settings, get_database_url
from kivam.app import create_app
from kivam.core.database import Database
from kivam.core.logging import configure_logging
from kivam.core.settings import Settings
from kivam.main import UVICORN_OPTIONS


async def serve_app(settings: Settings) -> None:
    clock = AdjustableClock()
    if "CLOCK_START" in os.environ:
        clock.set_now(datetime.fromisoformat(os.environ["CLOCK_START"]))
    adapters = create_dev_adapters(settings, Database(settings), clock)
    is_seeded = os.environ.get("SEED") != "false"

    app = create_app(settings, adapters)
    app.include_router(create_dev_router(adapters, clock, is_resettable=not is_seeded))
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    if is_seeded:
        await seed_if_empty(app.state.context)
    config = uvicorn.Config(app, host=settings.host, port=settings.port, **UVICORN_OPTIONS)
    print(f"Dev server: http://{settings.host}:{settings.port}", flush=True)
    await uvicorn.Server(config).serve()


def main() -> None:
    configure_logging()
    settings = create_dev_settings(get_database_url())
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.OperationalError as error:
        sys.exit(
            f"PostgreSQL is unreachable: {error}\n"
            "Start PostgreSQL 15 or newer, or set DATABASE_URL, for example to "
            "postgresql://user:password@localhost/kivam_dev. The user must be allowed to create databases."
        )
    migrate_database(settings.database_url)
    try:
        asyncio.run(serve_app(settings))
    except KeyboardInterrupt:
        sys.exit(0)


main()
