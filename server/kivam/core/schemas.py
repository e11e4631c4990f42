"""The base model and the field types of requests and responses."""

from datetime import UTC, date, datetime, time
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    TypeAdapter,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        allow_inf_nan=False,
    )


PlainText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
"""Trimmed text without NUL, which PostgreSQL rejects. Each use adds its own `max_length`."""

EmptyAsNone = AfterValidator(lambda text: text or None)
"""Follows `max_length` in the annotation of an optional text."""

Timestamp = Annotated[AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]

time_text_adapter: TypeAdapter[str] = TypeAdapter(Annotated[str, Field(pattern=TIME_OF_DAY_PATTERN)])


def validate_time_format(value: object) -> object:
    return value if isinstance(value, time) else time_text_adapter.validate_python(value)


TimeOfDay = Annotated[
    time,
    BeforeValidator(validate_time_format),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": TIME_OF_DAY_PATTERN}),
]
"""An Istanbul wall-clock time, "HH:mm" in JSON."""
