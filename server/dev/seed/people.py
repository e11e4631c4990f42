from dev.seed.state import SeedState


async def seed_people(state: SeedState) -> None:
    pass
