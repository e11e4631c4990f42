from dev.seed.state import SeedState


async def seed_support(state: SeedState) -> None:
    pass
