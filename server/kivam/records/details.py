from collections.abc import Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.clock import get_istanbul_date
from kivam.core.errors import InvalidFieldError
from kivam.core.people import PersonRead
from kivam.models import ClientRecord, User
from kivam.records.measurements import find_measurements
from kivam.records.schemas import MeasurementRead, RecordRead, RecordUpdate


def calculate_bmi(height_cm: int | None, measurements: Sequence[MeasurementRead]) -> float | None:
    """`measurements` are newest first."""
    weight_kg = next((measurement.weight_kg for measurement in measurements if measurement.weight_kg), None)
    if height_cm is None or weight_kg is None:
        return None
    return round(weight_kg / (height_cm / 100) ** 2, 1)


async def build_record_read(session: AsyncSession, *, record: ClientRecord, now: datetime) -> RecordRead:
    client = await session.get_one(User, record.client_id)
    measurements = await find_measurements(session, record_id=record.id)
    return RecordRead(
        id=record.id,
        client=PersonRead.model_validate(client),
        phone=record.get_visible_phone(client),
        can_book_follow_up=record.has_confirmed_booking,
        birth_year=record.birth_year,
        age=None if record.birth_year is None else get_istanbul_date(now).year - record.birth_year,
        height_cm=record.height_cm,
        goal=record.goal,
        bmi=calculate_bmi(record.height_cm, measurements),
        measurements=measurements,
    )


def apply_details(record: ClientRecord, *, data: RecordUpdate, now: datetime) -> None:
    current_year = get_istanbul_date(now).year
    if data.birth_year is not None and data.birth_year > current_year:
        raise InvalidFieldError("birthYear", "less_than_equal", f"birthYear must not be after {current_year}")
    record.birth_year = data.birth_year
    record.height_cm = data.height_cm
    record.goal = data.goal
