from dev.seed.state import SeedState


async def seed_ledger(state: SeedState) -> None:
    pass
