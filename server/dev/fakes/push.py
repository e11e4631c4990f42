from collections.abc import Sequence

from kivam.adapters.push import PushMessage, PushSender


class RecordingPushSender:
    """Records each message, and forwards it to `delegate` so that the app stays live."""

    def __init__(self, delegate: PushSender) -> None:
        self.messages: list[PushMessage] = []
        self._delegate = delegate

    async def send_pushes(self, messages: Sequence[PushMessage]) -> None:
        self.messages.extend(messages)
        await self._delegate.send_pushes(messages)
