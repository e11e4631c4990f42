from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from kivam.models.base import Entity, build_enum_type


class VerificationAction(StrEnum):
    SIGN_IN = "sign_in"
    CANCEL_APPOINTMENT = "cancel_appointment"
    PUBLISH_PROFILE = "publish_profile"
    CHANGE_PHONE = "change_phone"
    CONFIRM_NEW_PHONE = "confirm_new_phone"
    DELETE_ACCOUNT = "delete_account"


class UserSession(Entity, table=True):
    __tablename__ = "user_sessions"

    user_id: UUID = Field(foreign_key="users.id", index=True)
    expires_at: datetime = Field(index=True)


class Verification(SQLModel, table=True):
    __tablename__ = "verifications"

    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", primary_key=True)
    action: VerificationAction = Field(sa_type=build_enum_type(VerificationAction), primary_key=True)
    phone_hash: str
    verified_at: datetime = Field(index=True)


class VerificationCode(Entity, table=True):
    """A code that was requested. The row outlives the code, because the rate limits count it for a day."""

    __tablename__ = "verification_codes"

    phone_hash: str = Field(index=True)
    ip_hash: str = Field(index=True)
    action: VerificationAction = Field(sa_type=build_enum_type(VerificationAction))
    code_hash: str
    attempt_count: int = 0
    is_sent: bool = False
    is_used: bool = False
    created_at: datetime = Field(index=True)
