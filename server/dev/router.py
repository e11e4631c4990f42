from datetime import timedelta

from fastapi import APIRouter

from dev.adapters import DevAdapters
from dev.database import delete_all_rows
from dev.fakes.clock import AdjustableClock
from dev.fakes.sms import RecordedSms
from kivam.core.context import Context
from kivam.core.schemas import ApiModel, Timestamp
from kivam.scheduler import JOBS


class ClockUpdate(ApiModel):
    now: Timestamp


class MessagesRead(ApiModel):
    sms: list[RecordedSms]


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
        return MessagesRead(sms=adapters.sms_sender.messages)

    if is_resettable:

        @router.post("/reset", status_code=204)
        async def reset_state() -> None:
            await delete_all_rows(adapters.database)
            adapters.clear_fakes()
            clock.offset = timedelta()

    return router
