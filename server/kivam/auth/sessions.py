from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.auth.tokens import TokenAudience, decode_token, encode_token
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.core.settings import Settings
from kivam.models import User, UserSession
from kivam.realtime.events import SessionRevoked
from kivam.realtime.service import publish_events

SESSION_LIFETIME = timedelta(days=90)

SESSION_USER_STATEMENT = select(User).join(UserSession).where(UserSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class Principal:
    """The signed-in user and the session that authenticated the request."""

    user: User
    session_id: UUID
    token: str


async def create_session(session: AsyncSession, settings: Settings, *, user: User, now: datetime) -> Principal:
    user_session = UserSession(user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    token = encode_token(
        settings, audience=TokenAudience.SESSION, subject=str(user_session.id), expires_at=user_session.expires_at
    )
    return Principal(user, user_session.id, token)


async def authenticate_token(session: AsyncSession, settings: Settings, *, token: str, now: datetime) -> Principal:
    session_id = UUID(decode_token(settings, token, audience=TokenAudience.SESSION, now=now))
    user = (await session.exec(SESSION_USER_STATEMENT, params={"session_id": session_id})).first()
    if user is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"session {session_id} was revoked")
    return Principal(user, session_id, token)


async def revoke_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the `UserSession` rows that match `conditions`, and close their WebSockets."""
    result = await session.exec(delete(UserSession).where(*conditions).returning(col(UserSession.id)))
    await publish_events(session, [SessionRevoked(session_id=session_id) for session_id in result.scalars()])
