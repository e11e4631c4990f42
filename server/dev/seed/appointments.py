from dev.seed.state import SeedState


async def seed_appointments(state: SeedState) -> None:
    pass
