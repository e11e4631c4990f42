"""Account deletion. docs/privacy.md lists what is erased and what stays."""

from datetime import datetime

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.appointments.queries import PARTY_COLUMNS
from kivam.appointments.service import cancel_future_appointments
from kivam.auth.sessions import revoke_sessions
from kivam.core.locks import lock_active_user
from kivam.files.cleanup import FileCleaner
from kivam.files.pdfs import delete_stored_pdfs
from kivam.models import (
    Appointment,
    ClientRecord,
    DietitianProfile,
    LedgerEntry,
    Notification,
    Program,
    Reminder,
    Review,
    Role,
    Room,
    StoredPdf,
    SupportTicket,
    User,
    UserSession,
)
from kivam.rooms.service import revoke_room


async def erase_account(session: AsyncSession, cleaner: FileCleaner, *, user: User, now: datetime) -> None:
    await lock_active_user(session, user)
    await cancel_future_appointments(session, user=user, now=now)
    await erase_appointment_details(session, user=user, now=now)
    await session.exec(delete(SupportTicket).where(col(SupportTicket.user_id) == user.id))

    # Clearing the unique `phone` takes the lock that conflicts with inserts that refer to the user. The statements
    # below therefore see every earlier insert. Those above lock rows whose writers go on to insert a notification,
    # and would deadlock after it.
    cleaner.delete_after_commit(user.photo_name)
    user.sqlmodel_update({"phone": None, "full_name": "", "photo_name": None, "deleted_at": now})
    await session.flush()

    if user.role is Role.CLIENT:
        await erase_client_data(session, cleaner, client=user)
    else:
        await erase_practice(session, cleaner, dietitian=user)
    await session.exec(delete(Notification).where(col(Notification.user_id) == user.id))
    await revoke_sessions(session, col(UserSession.user_id) == user.id)


async def erase_appointment_details(session: AsyncSession, *, user: User, now: datetime) -> None:
    is_party = PARTY_COLUMNS[user.role] == user.id
    await session.exec(update(Appointment).where(is_party).values(note=None, cancel_reason=None))
    await session.exec(delete(Reminder).where(col(Reminder.user_id) == user.id))
    with_rooms = await session.exec(select(Appointment.id).join(Room).where(is_party, ~col(Room.is_revoked)))
    for appointment_id in with_rooms.all():
        await revoke_room(session, appointment_id=appointment_id, now=now)


async def erase_client_data(session: AsyncSession, cleaner: FileCleaner, *, client: User) -> None:
    """Stars and amounts stay, so that the dietitian's rating and totals do not change."""
    # The lock keeps a dietitian from uploading a program's PDF between the next two statements.
    program_ids = (await session.exec(select(Program.id).where(Program.client_id == client.id).with_for_update())).all()
    await delete_stored_pdfs(session, cleaner, col(StoredPdf.program_id).in_(program_ids))
    await session.exec(delete(Program).where(col(Program.id).in_(program_ids)))
    await session.exec(delete(ClientRecord).where(col(ClientRecord.client_id) == client.id))
    await session.exec(update(Review).where(col(Review.client_id) == client.id).values(comment=None))
    appointment_ids = select(Appointment.id).where(Appointment.client_id == client.id)
    await session.exec(
        update(LedgerEntry).where(col(LedgerEntry.appointment_id).in_(appointment_ids)).values(memo=None)
    )


async def erase_practice(session: AsyncSession, cleaner: FileCleaner, *, dietitian: User) -> None:
    """Working hours, blocks and reviews cascade from the profile; measurements and notes from the records."""
    await delete_stored_pdfs(session, cleaner, col(StoredPdf.owner_id) == dietitian.id)
    await session.exec(delete(Program).where(col(Program.dietitian_id) == dietitian.id))
    await session.exec(delete(ClientRecord).where(col(ClientRecord.dietitian_id) == dietitian.id))
    await session.exec(delete(LedgerEntry).where(col(LedgerEntry.dietitian_id) == dietitian.id))
    await session.exec(delete(DietitianProfile).where(col(DietitianProfile.user_id) == dietitian.id))
