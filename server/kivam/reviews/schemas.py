from pydantic import Field

from kivam.appointments.schemas import ShortText
from kivam.core.schemas import ApiModel


class ReviewUpdate(ApiModel):
    stars: int = Field(ge=1, le=5, strict=True)
    comment: ShortText | None = None
