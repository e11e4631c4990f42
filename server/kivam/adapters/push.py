from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from kivam.core.database import Database
from kivam.models import NotificationKind
from kivam.realtime.events import ResourceChanged
from kivam.realtime.service import publish_events


@dataclass(frozen=True)
class PushMessage:
    notification_id: UUID
    user_id: UUID
    kind: NotificationKind
    appointment_id: UUID | None


class PushSender(Protocol):
    async def send_pushes(self, messages: Sequence[PushMessage]) -> None:
        """Delivery is best effort. A message that the app does not acknowledge falls back to SMS."""


class WebSocketPushSender:
    """Signals each user's WebSockets, on any worker. The app then fetches, shows and acknowledges."""

    def __init__(self, database: Database) -> None:
        self._database = database

    async def send_pushes(self, messages: Sequence[PushMessage]) -> None:
        events = [
            ResourceChanged(user_ids=[message.user_id], resource="notification", resource_id=message.notification_id)
            for message in messages
        ]
        async with self._database.begin_transaction() as session:
            await publish_events(session, events)
