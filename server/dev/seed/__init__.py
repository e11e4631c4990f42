from sqlmodel import select

from dev.seed.appointments import seed_appointments
from dev.seed.ledger import seed_ledger
from dev.seed.notifications import seed_notifications
from dev.seed.people import seed_people
from dev.seed.programs import seed_programs
from dev.seed.records import seed_records
from dev.seed.state import SeedState
from dev.seed.support import seed_support
from kivam.core.context import AppContext
from kivam.models import User

SEED_STEPS = [
    seed_people,
    seed_appointments,
    seed_records,
    seed_programs,
    seed_ledger,
    seed_support,
    seed_notifications,
]


async def seed_if_empty(context: AppContext) -> None:
    async with context.adapters.database.begin_transaction() as session:
        if (await session.exec(select(User.id).limit(1))).first():
            return
        state = SeedState(context, session, context.adapters.clock.get_now())
        for seed_step in SEED_STEPS:
            await seed_step(state)
            await session.flush()
