from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response

from kivam.auth.dependencies import CurrentDietitian, CurrentUser
from kivam.auth.schemas import UserRead
from kivam.core.context import Context, DatabaseSession, Now
from kivam.core.months import Month
from kivam.files.cleanup import FileCleanup
from kivam.files.pdfs import read_pdf, store_pdf
from kivam.files.photos import PHOTO_NAME_PATTERN, replace_photo, set_photo_name
from kivam.files.storage import read_stored_file
from kivam.files.uploads import UPLOAD_OPENAPI, read_upload

router = APIRouter(tags=["files"])

JPEG_MEDIA_TYPE = "image/jpeg"
PDF_MEDIA_TYPE = "application/pdf"


def describe_binary_response(media_type: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}


@router.put("/users/me/photo", openapi_extra=UPLOAD_OPENAPI)
async def upload_photo(
    request: Request, user: CurrentUser, session: DatabaseSession, context: Context, cleaner: FileCleanup
) -> UserRead:
    content = await read_upload(request, session)
    await replace_photo(session, context.adapters.file_storage, cleaner, user=user, content=content)
    return UserRead.model_validate(user)


@router.delete("/users/me/photo")
async def delete_photo(user: CurrentUser, session: DatabaseSession, cleaner: FileCleanup) -> UserRead:
    await set_photo_name(session, cleaner, user=user, photo_name=None)
    return UserRead.model_validate(user)


@router.get("/files/photos/{name}", response_class=Response, responses=describe_binary_response(JPEG_MEDIA_TYPE))
async def download_photo(name: Annotated[str, Path(pattern=PHOTO_NAME_PATTERN)], context: Context) -> Response:
    """Takes no token: `name` is random, and appears only in responses to users who may see the photo."""
    content = await read_stored_file(context.adapters.file_storage, file_name=name)
    return Response(content, media_type=JPEG_MEDIA_TYPE, headers={"Cache-Control": "private, max-age=604800"})


@router.put("/files/programs/{program_id}/pdf", status_code=204, openapi_extra=UPLOAD_OPENAPI)
async def upload_program_pdf(
    program_id: UUID,
    request: Request,
    user: CurrentDietitian,
    session: DatabaseSession,
    context: Context,
    cleaner: FileCleanup,
    now: Now,
) -> None:
    content = await read_upload(request, session)
    storage = context.adapters.file_storage
    await store_pdf(session, storage, cleaner, owner=user, content=content, now=now, program_id=program_id)


@router.get(
    "/files/programs/{program_id}/pdf", response_class=Response, responses=describe_binary_response(PDF_MEDIA_TYPE)
)
async def download_program_pdf(
    program_id: UUID, user: CurrentDietitian, session: DatabaseSession, context: Context
) -> Response:
    content = await read_pdf(session, context.adapters.file_storage, owner=user, program_id=program_id)
    return Response(content, media_type=PDF_MEDIA_TYPE)


@router.put("/files/reports/{month}/pdf", status_code=204, openapi_extra=UPLOAD_OPENAPI)
async def upload_report_pdf(
    month: Month,
    request: Request,
    user: CurrentDietitian,
    session: DatabaseSession,
    context: Context,
    cleaner: FileCleanup,
    now: Now,
) -> None:
    content = await read_upload(request, session)
    storage = context.adapters.file_storage
    await store_pdf(session, storage, cleaner, owner=user, content=content, now=now, report_month=month)


@router.get("/files/reports/{month}/pdf", response_class=Response, responses=describe_binary_response(PDF_MEDIA_TYPE))
async def download_report_pdf(
    month: Month, user: CurrentDietitian, session: DatabaseSession, context: Context
) -> Response:
    content = await read_pdf(session, context.adapters.file_storage, owner=user, report_month=month)
    return Response(content, media_type=PDF_MEDIA_TYPE)
