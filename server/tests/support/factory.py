from datetime import time, timedelta
from itertools import count

from sqlmodel import select

from dev.users import build_user
from kivam.models import (
    Appointment,
    AppointmentStatus,
    ClientRecord,
    DietitianProfile,
    Mode,
    Role,
    Specialty,
    WorkingHours,
)
from tests.support.clock import parse_istanbul

DAILY_HOURS = [(weekday, "09:00", "17:00") for weekday in range(1, 8)]


class Factory:
    """Writes and reads rows directly, each call in its own transaction."""

    def __init__(self, database, clock):
        self.database = database
        self.clock = clock
        self.phone_suffixes = count(1)

    async def save_row(self, row):
        async with self.database.begin_transaction() as session:
            session.add(row)
        return row

    async def find_rows(self, model, *conditions):
        async with self.database.begin_transaction() as session:
            return list(await session.exec(select(model).where(*conditions)))

    async def make_user(self, role, full_name, **fields):
        fields.setdefault("phone", f"+90532000{next(self.phone_suffixes):04d}")
        return await self.save_row(build_user(role=role, full_name=full_name, created_at=self.clock.now, **fields))

    async def make_client(self, full_name="Deniz Yılmaz", **fields):
        return await self.make_user(Role.CLIENT, full_name, **fields)

    async def make_dietitian(self, full_name="Elif Aydın", hours=DAILY_HOURS, **profile_fields):
        """Return the user of a published dietitian. `hours` lists (weekday, start, end)."""
        user = await self.make_user(Role.DIETITIAN, full_name)
        defaults = {
            "bio": "Ev mutfağına uyan programlarla çalışıyorum.",
            "specialties": [Specialty.WEIGHT_MANAGEMENT],
            "city": "İzmir",
            "district": "Karşıyaka",
            "clinic_address": "Cemal Gürsel Cad. No: 12",
            "license_no": "35-12345",
            "modes": [Mode.ONLINE, Mode.IN_PERSON],
            "price_online": 60_000,
            "price_in_person": 80_000,
            "slot_minutes": 60,
            "published": True,
        }
        await self.save_row(DietitianProfile(user_id=user.id, dietitian_name=full_name, **defaults | profile_fields))
        async with self.database.begin_transaction() as session:
            session.add_all(
                WorkingHours(
                    dietitian_id=user.id, weekday=weekday, start=time.fromisoformat(start), end=time.fromisoformat(end)
                )
                for weekday, start, end in hours
            )
        return user

    async def make_record(self, client, dietitian, **fields):
        """Return the pair's record, creating it when there is none."""
        records = await self.find_rows(
            ClientRecord, ClientRecord.client_id == client.id, ClientRecord.dietitian_id == dietitian.id
        )
        new_record = ClientRecord(client_id=client.id, client_name=client.full_name, dietitian_id=dietitian.id)
        record = records[0] if records else new_record
        return await self.save_row(record.sqlmodel_update(fields))

    async def make_appointment(self, client, dietitian, start="2027-03-03 10:00", minutes=60, **fields):
        """Write a confirmed online appointment and the pair's record, but no reminder, room or notification."""
        start = parse_istanbul(start) if isinstance(start, str) else start
        defaults = {
            "end": start + timedelta(minutes=minutes),
            "mode": Mode.ONLINE,
            "status": AppointmentStatus.CONFIRMED,
            "price": 60_000,
            "response_deadline": min(self.clock.now + timedelta(hours=24), start - timedelta(hours=1)),
            "created_at": self.clock.now,
        }
        appointment = Appointment(client_id=client.id, dietitian_id=dietitian.id, start=start, **defaults | fields)
        was_confirmed = appointment.status not in (AppointmentStatus.PENDING, AppointmentStatus.DECLINED)
        await self.make_record(client, dietitian, **({"has_confirmed_booking": True} if was_confirmed else {}))
        return await self.save_row(appointment)
