import asyncio
from collections import defaultdict
from enum import IntEnum
from uuid import UUID

from kivam.realtime.events import Event, ResourceChanged, SessionRevoked, WorkQueue, WorkQueued

MAX_QUEUED_MESSAGE_COUNT = 256


class CloseCode(IntEnum):
    TRY_AGAIN = 1013
    """The socket may have missed events. The app reconnects and refetches."""
    UNAUTHENTICATED = 4401


class Subscription:
    """The outgoing messages of one socket. Queuing never waits, so a slow socket delays no other."""

    def __init__(self) -> None:
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def queue_message(self, message: str) -> None:
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TRY_AGAIN)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class EventHub:
    """Routes the events that this worker receives to its sockets and jobs."""

    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self.work_signals = {queue: asyncio.Event() for queue in WorkQueue}
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    def add_subscription(self, topic_id: UUID, subscription: Subscription) -> None:
        """`topic_id` is a user id for changes, or a session id for its revocation."""
        self._subscriptions[topic_id].add(subscription)

    def remove_subscription(self, topic_id: UUID, subscription: Subscription) -> None:
        self._subscriptions[topic_id].discard(subscription)
        if not self._subscriptions[topic_id]:
            del self._subscriptions[topic_id]

    def dispatch_event(self, event: Event) -> None:
        match event:
            case ResourceChanged():
                message = event.model_dump_json(exclude={"user_ids"})
                for user_id in event.user_ids:
                    for subscription in self._subscriptions.get(user_id, ()):
                        subscription.queue_message(message)
            case SessionRevoked():
                for subscription in self._subscriptions.get(event.session_id, ()):
                    subscription.request_close(CloseCode.UNAUTHENTICATED)
            case WorkQueued():
                self.work_signals[event.queue].set()

    def mark_disconnected(self) -> None:
        """Close every socket. Reconnecting repeats the authentication and the refetch, which covers lost events."""
        self.is_listening.clear()
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.request_close(CloseCode.TRY_AGAIN)
