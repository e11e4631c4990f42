from uuid import UUID

from starlette.exceptions import HTTPException

from kivam.core.error_codes import ErrorCode
from kivam.core.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = None
    """Maps the path of each invalid field, such as `ranges.0.end`, to a reason, such as `string_too_long`."""
    attempts_left: int | None = None


class ApiError(HTTPException):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        attempts_left: int | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        headers = None if retry_after_seconds is None else {"Retry-After": str(retry_after_seconds)}
        super().__init__(code.status_code, message, headers)
        self.body = ErrorResponse(code=code, message=message, fields=fields, attempts_left=attempts_left)


class NotFoundError(ApiError):
    """Also covers another user's resource, so that a response never reveals that it exists."""

    def __init__(self, resource_name: str, resource_id: UUID | str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} was not found")


class InvalidFieldError(ApiError):
    """A field error that only a service can detect. `field_path` is camelCase, as in the request."""

    def __init__(self, field_path: str, reason: str, message: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, message, fields={field_path: reason})
