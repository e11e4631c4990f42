from dev.seed.state import SeedState


async def seed_notifications(state: SeedState) -> None:
    pass
