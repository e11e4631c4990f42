import os
from dataclasses import dataclass

from dev.fakes.code_store import FIXED_CODE, InMemoryCodeStore
from dev.fakes.push import RecordingPushSender
from dev.fakes.sms import FakeSmsSender
from dev.fakes.video import StaticPageVideoProvider
from kivam.adapters import Adapters
from kivam.adapters.file_storage import DiskFileStorage
from kivam.adapters.push import WebSocketPushSender
from kivam.core.clock import Clock
from kivam.core.database import Database
from kivam.core.settings import Settings


@dataclass(frozen=True)
class DevAdapters(Adapters):
    code_store: InMemoryCodeStore
    sms_sender: FakeSmsSender
    push_sender: RecordingPushSender
    video_provider: StaticPageVideoProvider

    def clear_fakes(self) -> None:
        self.code_store.codes.clear()
        self.sms_sender.messages.clear()
        self.push_sender.messages.clear()
        self.video_provider.is_available = True


def create_dev_adapters(settings: Settings, database: Database, clock: Clock) -> DevAdapters:
    return DevAdapters(
        clock=clock,
        database=database,
        code_store=InMemoryCodeStore(),
        generate_code=lambda: FIXED_CODE,
        sms_sender=FakeSmsSender(),
        push_sender=RecordingPushSender(WebSocketPushSender(database)),
        video_provider=StaticPageVideoProvider(os.environ.get("API_URL", f"http://localhost:{settings.port}")),
        file_storage=DiskFileStorage(settings.file_directory),
    )
