from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.clock import get_istanbul_date
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError, InvalidFieldError, NotFoundError
from kivam.models import Measurement
from kivam.records.schemas import MeasurementCreate, MeasurementRead, MeasurementUpdate

MAX_MEASUREMENT_COUNT = 2000

READ_COLUMNS = (col(Measurement.id), col(Measurement.date), col(Measurement.weight_kg), col(Measurement.waist_cm))
MEASUREMENTS_STATEMENT = (
    select(*READ_COLUMNS)
    .where(Measurement.record_id == bindparam("record_id"))
    .order_by(col(Measurement.date).desc(), col(Measurement.created_at).desc())
)
OTHER_COUNT_STATEMENT = select(func.count()).where(
    Measurement.record_id == bindparam("record_id"), Measurement.id != bindparam("measurement_id")
)


def validate_values(data: MeasurementUpdate, now: datetime) -> dict[str, Any]:
    """Return the column values of `data`."""
    if data.weight_kg is None and data.waist_cm is None:
        raise InvalidFieldError("weightKg", "value_required", "one of weightKg and waistCm is required")
    today = get_istanbul_date(now)
    if data.date > today:
        raise InvalidFieldError("date", "date_in_future", f"date {data.date} is after today, {today}")
    return {"date": data.date, "weight_kg": data.weight_kg, "waist_cm": data.waist_cm}


async def find_measurements(session: AsyncSession, *, record_id: UUID) -> list[MeasurementRead]:
    rows = await session.exec(MEASUREMENTS_STATEMENT, params={"record_id": record_id})
    return [MeasurementRead.model_validate(row) for row in rows]


async def create_measurement(
    session: AsyncSession, *, record_id: UUID, data: MeasurementCreate, now: datetime
) -> MeasurementRead:
    """A retry with the same `data.id` overwrites the first attempt, which the user may have corrected since."""
    values = validate_values(data, now)
    counts = await session.exec(OTHER_COUNT_STATEMENT, params={"record_id": record_id, "measurement_id": data.id})
    if counts.one() >= MAX_MEASUREMENT_COUNT:
        raise InvalidFieldError("measurements", "too_long", f"a record holds {MAX_MEASUREMENT_COUNT} measurements")
    statement = (
        insert(Measurement)
        .values(id=data.id, record_id=record_id, **values)
        .on_conflict_do_update(index_elements=["id"], set_=values, where=col(Measurement.record_id) == record_id)
    )
    row = (await session.exec(statement.returning(*READ_COLUMNS))).first()
    if row is None:
        raise ApiError(ErrorCode.ID_CONFLICT, f"id {data.id} is not available for a measurement of record {record_id}")
    return MeasurementRead.model_validate(row)


async def update_measurement(
    session: AsyncSession, *, record_id: UUID, measurement_id: UUID, data: MeasurementUpdate, now: datetime
) -> MeasurementRead:
    statement = (
        update(Measurement)
        .where(col(Measurement.id) == measurement_id, col(Measurement.record_id) == record_id)
        .values(validate_values(data, now))
    )
    row = (await session.exec(statement.returning(*READ_COLUMNS))).first()
    if row is None:
        raise NotFoundError("measurement", measurement_id)
    return MeasurementRead.model_validate(row)


async def delete_measurement(session: AsyncSession, *, record_id: UUID, measurement_id: UUID) -> None:
    await session.exec(
        delete(Measurement).where(col(Measurement.id) == measurement_id, col(Measurement.record_id) == record_id)
    )
