import structlog
from sqlalchemy import bindparam
from sqlmodel import col, select, update

from kivam.adapters.push import PushMessage
from kivam.core.context import AppContext
from kivam.core.jobs import Job
from kivam.models import Notification
from kivam.notifications.sms_fallback import send_sms_fallbacks

PUSH_BATCH_SIZE = 500

UNPUSHED_IDS = (
    select(Notification.id)
    .where(col(Notification.pushed_at).is_(None))
    .order_by(col(Notification.created_at))
    .limit(PUSH_BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte()
)
CLAIM_STATEMENT = (
    update(Notification)
    .where(col(Notification.id) == UNPUSHED_IDS.c.id)
    .values(pushed_at=bindparam("now"))
    .returning(
        col(Notification.id), col(Notification.user_id), col(Notification.kind), col(Notification.appointment_id)
    )
    .execution_options(synchronize_session=False)
)

logger = structlog.get_logger()


async def send_pending_pushes(context: AppContext) -> None:
    """Hand each notification to the sender at most once. The inbox and the SMS fallback cover a lost push."""
    adapters = context.adapters
    while True:
        async with adapters.database.begin_transaction() as session:
            rows = await session.exec(CLAIM_STATEMENT, params={"now": adapters.clock.get_now()})
            messages = [PushMessage(*row) for row in rows]
        if messages:
            try:
                await adapters.push_sender.send_pushes(messages)
            except Exception:
                logger.exception("push_failed", message_count=len(messages))
        if len(messages) < PUSH_BATCH_SIZE:
            return


JOBS = [Job(send_pending_pushes, interval_seconds=10), Job(send_sms_fallbacks, interval_seconds=15)]
