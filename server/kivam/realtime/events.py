"""The payloads that cross workers on `CHANNEL`. They carry ids only, and the app refetches."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from kivam.core.schemas import ApiModel

CHANNEL = "kivam_events"

Resource = Literal["appointment", "notification", "program", "ticket"]


class WorkQueue(StrEnum):
    PUSHES = "pushes"
    ROOMS = "rooms"


class ResourceChanged(ApiModel):
    type: Literal["resource_changed"] = "resource_changed"
    user_ids: list[UUID]
    resource: Resource
    resource_id: UUID | None


class SessionRevoked(ApiModel):
    type: Literal["session_revoked"] = "session_revoked"
    session_id: UUID


class WorkQueued(ApiModel):
    """Starts the job of `queue` at once, instead of at its next interval."""

    type: Literal["work_queued"] = "work_queued"
    queue: WorkQueue


Event = ResourceChanged | SessionRevoked | WorkQueued

event_adapter: TypeAdapter[Event] = TypeAdapter(Annotated[Event, Field(discriminator="type")])
