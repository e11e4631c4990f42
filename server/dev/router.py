from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from dev.adapters import DevAdapters
from dev.database import delete_all_rows
from dev.fakes.clock import AdjustableClock
from dev.fakes.sms import RecordedSms
from dev.fakes.video import ROOM_PAGE_PATH
from kivam.core.context import Context
from kivam.core.schemas import ApiModel, Timestamp
from kivam.models import NotificationKind
from kivam.scheduler import JOBS


class ClockUpdate(ApiModel):
    now: Timestamp


class VideoProviderUpdate(ApiModel):
    is_available: bool


class PushRead(ApiModel):
    notification_id: UUID
    user_id: UUID
    kind: NotificationKind
    appointment_id: UUID | None


class MessagesRead(ApiModel):
    sms: list[RecordedSms]
    pushes: list[PushRead]


def create_dev_router(adapters: DevAdapters, clock: AdjustableClock, *, is_resettable: bool) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.put("/clock", status_code=204)
    async def set_clock(data: ClockUpdate) -> None:
        clock.set_now(data.now)

    @router.post("/jobs/run", status_code=204)
    async def run_jobs(context: Context) -> None:
        for job in JOBS:
            await job.run(context)

    @router.get("/messages")
    async def list_messages() -> MessagesRead:
        pushes = [PushRead.model_validate(message) for message in adapters.push_sender.messages]
        return MessagesRead(sms=adapters.sms_sender.messages, pushes=pushes)

    @router.put("/video-provider", status_code=204)
    async def update_video_provider(data: VideoProviderUpdate) -> None:
        adapters.video_provider.is_available = data.is_available

    @router.get("/rooms/{name}")
    async def get_room_page() -> FileResponse:
        return FileResponse(ROOM_PAGE_PATH)

    if is_resettable:

        @router.post("/reset", status_code=204)
        async def reset_state() -> None:
            await delete_all_rows(adapters.database)
            adapters.clear_fakes()
            clock.offset = timedelta()

    return router
