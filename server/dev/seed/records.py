from dev.seed.state import SeedState


async def seed_records(state: SeedState) -> None:
    pass
