from collections.abc import Callable
from dataclasses import dataclass

from kivam.adapters.code_store import CodeStore
from kivam.adapters.file_storage import FileStorage
from kivam.adapters.push import PushSender
from kivam.adapters.sms import SmsSender
from kivam.adapters.video import VideoProvider
from kivam.core.clock import Clock
from kivam.core.database import Database


@dataclass(frozen=True)
class Adapters:
    """Everything outside the process. An entry point builds it and passes it to `create_app`."""

    clock: Clock
    database: Database
    code_store: CodeStore
    generate_code: Callable[[], str]
    sms_sender: SmsSender
    push_sender: PushSender
    video_provider: VideoProvider
    file_storage: FileStorage
