from dev.seed.state import SeedState


async def seed_programs(state: SeedState) -> None:
    pass
