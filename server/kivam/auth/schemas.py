from typing import Literal
from uuid import UUID

from pydantic import Field

from kivam.auth.phone import TypedPhone
from kivam.core.people import FullName
from kivam.core.schemas import ApiModel
from kivam.models import Locale, Role, VerificationAction


class CodeRequest(ApiModel):
    phone: TypedPhone
    action: VerificationAction = VerificationAction.SIGN_IN
    locale: Locale = Locale.TR
    """The language of the SMS when the number has no account."""


class VerifyRequest(ApiModel):
    phone: TypedPhone
    code: str = Field(pattern=r"^[0-9]{6}$")
    action: VerificationAction = VerificationAction.SIGN_IN


class UserCreate(ApiModel):
    role: Role
    full_name: FullName
    terms_accepted: Literal[True]
    notice_acknowledged: Literal[True]
    locale: Locale = Locale.TR


class UserRead(ApiModel):
    id: UUID
    phone: str
    role: Role
    full_name: str
    photo_url: str | None
    locale: Locale


class VerifyResult(ApiModel):
    token: str
    user: UserRead | None
    """Null for a number without an account. `token` then allows only `POST /users`."""


class SessionRead(ApiModel):
    token: str
    user: UserRead
