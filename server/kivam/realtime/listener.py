import asyncio

import psycopg
import structlog
from pydantic import ValidationError

from kivam.core.database import CONNECT_TIMEOUT_SECONDS
from kivam.realtime.events import CHANNEL, event_adapter
from kivam.realtime.hub import EventHub

APPLICATION_NAME = "kivam_listener"
INITIAL_RETRY_DELAY_SECONDS = 0.1
MAX_RETRY_DELAY_SECONDS = 5

logger = structlog.get_logger()


async def receive_events(database_url: str, hub: EventHub) -> None:
    connection = await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # The connection never writes, so only keepalive probes detect a lost peer.
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    )
    async with connection:
        await connection.execute(f"LISTEN {CHANNEL}")
        hub.is_listening.set()
        async for notify in connection.notifies():
            try:
                hub.dispatch_event(event_adapter.validate_json(notify.payload))
            except ValidationError:
                logger.exception("event_invalid")


async def listen_for_events(database_url: str, hub: EventHub) -> None:
    """Run until cancelled, and reconnect with exponential backoff."""
    delay_seconds = INITIAL_RETRY_DELAY_SECONDS
    while True:
        try:
            await receive_events(database_url, hub)
        except psycopg.Error:
            logger.exception("listener_disconnected")
        was_connected = hub.is_listening.is_set()
        delay_seconds = (
            INITIAL_RETRY_DELAY_SECONDS if was_connected else min(delay_seconds * 2, MAX_RETRY_DELAY_SECONDS)
        )
        hub.mark_disconnected()
        await asyncio.sleep(delay_seconds)
