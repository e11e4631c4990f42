import json
from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

CHANNEL = "kivam_events"


async def publish_session_revocation(session: AsyncSession, *, user_id: UUID, session_id: UUID) -> None:
    payload = json.dumps({"type": "session_revoked", "userId": str(user_id), "sessionId": str(session_id)})
    await session.exec(select(func.pg_notify(CHANNEL, payload)))
