from typing import Any

from fastapi import Request
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import UploadFile

from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError, InvalidFieldError
from kivam.core.middleware import MAX_UPLOAD_BYTES

UPLOAD_OPENAPI: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary", "maxLength": MAX_UPLOAD_BYTES}},
                }
            }
        },
    }
}


async def read_upload(request: Request, session: AsyncSession) -> bytes:
    """Read the multipart field `file`. FastAPI would read an `UploadFile` parameter before it checks the token."""
    # Ending the read-only transaction of the token check frees its connection for the duration of a slow upload.
    await session.commit()
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldError("file", "missing", "request body has no multipart file field named file")
        content = await file.read()
    if len(content) > MAX_UPLOAD_BYTES:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds {MAX_UPLOAD_BYTES} bytes", fields={"file": "too_large"}
        )
    return content
