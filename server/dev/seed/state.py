from dataclasses import dataclass, field
from datetime import datetime
from random import Random

from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.context import AppContext
from kivam.models import User

DEMO_CLIENT_PHONE = "+905550000001"
DEMO_DIETITIAN_PHONE = "+905550000002"


@dataclass
class SeedState:
    """Passed through the seed steps in order. Every date is relative to `now`."""

    context: AppContext
    session: AsyncSession
    now: datetime
    random: Random = field(default_factory=lambda: Random(1))
    clients: list[User] = field(default_factory=list)
    dietitians: list[User] = field(default_factory=list)

    @property
    def demo_client(self) -> User:
        return self.clients[0]

    @property
    def demo_dietitian(self) -> User:
        return self.dietitians[0]
