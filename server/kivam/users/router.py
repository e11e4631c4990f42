from fastapi import APIRouter

from kivam.auth.dependencies import CurrentPrincipal, CurrentUser
from kivam.auth.phone import normalize_phone
from kivam.auth.schemas import UserRead
from kivam.auth.verifications import require_verification
from kivam.core.context import Context, DatabaseSession, Now
from kivam.files.cleanup import FileCleanup
from kivam.models import VerificationAction
from kivam.users import deletion, export, service
from kivam.users.export_schemas import UserExport
from kivam.users.schemas import PhoneUpdate, UserUpdate

router = APIRouter(prefix="/users/me", tags=["users"])


@router.get("")
async def get_account(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("")
async def update_account(data: UserUpdate, user: CurrentUser, session: DatabaseSession) -> UserRead:
    await service.update_user(session, user=user, data=data)
    return UserRead.model_validate(user)


@router.put("/phone")
async def change_phone(
    data: PhoneUpdate, principal: CurrentPrincipal, session: DatabaseSession, context: Context, now: Now
) -> UserRead:
    """Needs `change_phone` verified for the current number and `confirm_new_phone` for the new one."""
    phone = normalize_phone(data.phone)
    await service.replace_phone(session, context.settings, principal=principal, phone=phone, now=now)
    return UserRead.model_validate(principal.user)


@router.get("/export")
async def export_account(user: CurrentUser, session: DatabaseSession, now: Now) -> UserExport:
    return await export.export_user(session, user=user, now=now)


@router.delete("", status_code=204)
async def delete_account(principal: CurrentPrincipal, session: DatabaseSession, cleaner: FileCleanup, now: Now) -> None:
    await require_verification(session, principal=principal, action=VerificationAction.DELETE_ACCOUNT, now=now)
    await deletion.erase_account(session, cleaner, user=principal.user, now=now)
