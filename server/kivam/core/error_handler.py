import sqlalchemy.exc
import structlog
from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError

MAX_REPORTED_FIELD_COUNT = 20
DATABASE_RETRY_AFTER_SECONDS = 2
ROUTING_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}

logger = structlog.get_logger()


async def handle_error(request: Request, exception: Exception) -> JSONResponse:
    error = convert_to_api_error(exception)
    if error.status_code >= 500:
        logger.error("request_failed", code=error.body.code, exc_info=exception)
    headers = exception.headers if isinstance(exception, HTTPException) else error.headers
    return JSONResponse(error.body.model_dump(mode="json", exclude_none=True), error.status_code, headers)


def convert_to_api_error(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return convert_validation_error(exception)
        case HTTPException():
            return ApiError(ROUTING_ERROR_CODES.get(exception.status_code, ErrorCode.BAD_REQUEST), exception.detail)
        case sqlalchemy.exc.OperationalError() | sqlalchemy.exc.TimeoutError():
            return ApiError(
                ErrorCode.SERVICE_UNAVAILABLE,
                "no database connection is available",
                retry_after_seconds=DATABASE_RETRY_AFTER_SECONDS,
            )
        case _:
            return ApiError(ErrorCode.INTERNAL_ERROR, "unhandled server exception")


def convert_validation_error(exception: RequestValidationError) -> ApiError:
    errors_by_path = {
        ".".join(map(str, error["loc"][1:])) or error["loc"][0]: error
        for error in exception.errors()[:MAX_REPORTED_FIELD_COUNT]
    }
    return ApiError(
        ErrorCode.VALIDATION_FAILED,
        "; ".join(f"{path}: {error['msg']}" for path, error in errors_by_path.items()),
        fields={path: error["type"] for path, error in errors_by_path.items()},
    )
