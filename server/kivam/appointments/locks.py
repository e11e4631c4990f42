"""Row locks, always taken in this order: client, profile, appointment."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.appointments.queries import PARTY_COLUMNS
from kivam.core.errors import NotFoundError
from kivam.models import Appointment, DietitianProfile, User

LOCK_CLIENT_STATEMENT = (
    select(User.id)
    .where(User.id == bindparam("client_id"), col(User.deleted_at).is_(None))
    .with_for_update(key_share=True)
)
LOCK_PROFILE_STATEMENTS = {
    role: select(DietitianProfile)
    .join(Appointment, col(Appointment.dietitian_id) == DietitianProfile.user_id)
    .where(Appointment.id == bindparam("appointment_id"), party_column == bindparam("user_id"))
    .with_for_update(key_share=True, of=DietitianProfile)
    for role, party_column in PARTY_COLUMNS.items()
}
LOCK_APPOINTMENT_STATEMENT = (
    select(Appointment).where(Appointment.id == bindparam("appointment_id")).with_for_update(key_share=True)
)


async def lock_client(session: AsyncSession, client_id: UUID) -> None:
    """Serialize one client's bookings, so that the limits across dietitians hold."""
    if (await session.exec(LOCK_CLIENT_STATEMENT, params={"client_id": client_id})).first() is None:
        raise NotFoundError("client", client_id)


async def lock_appointment(
    session: AsyncSession, *, user: User, appointment_id: UUID
) -> tuple[DietitianProfile, Appointment]:
    """Lock an appointment of `user` and its dietitian's profile. One with a deleted dietitian is not found."""
    parameters = {"appointment_id": appointment_id}
    profile = (await session.exec(LOCK_PROFILE_STATEMENTS[user.role], params=parameters | {"user_id": user.id})).first()
    if profile is None:
        raise NotFoundError("appointment", appointment_id)
    return profile, (await session.exec(LOCK_APPOINTMENT_STATEMENT, params=parameters)).one()
