"""Reads and writes a program's meals in a fixed number of statements."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, bindparam
from sqlmodel import SQLModel, col, delete, func, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.models import Meal, ProgramDay
from kivam.programs.schemas import ProgramMeal

MealsByDayIndex = Mapping[int, list[ProgramMeal]]
"""Has no entry for a day without meals."""

MEALS_STATEMENT = (
    select(col(ProgramDay.day_index), col(Meal.name), col(Meal.time), col(Meal.items))
    .join(Meal)
    .where(ProgramDay.program_id == bindparam("program_id"))
    .order_by(col(ProgramDay.day_index), col(Meal.order))
)


def count_days(start_date: date, end_date: date) -> int:
    return (end_date - start_date).days + 1


async def find_meals(session: AsyncSession, *, program_id: UUID) -> MealsByDayIndex:
    meals_by_day_index = defaultdict(list)
    for day_index, name, time, items in await session.exec(MEALS_STATEMENT, params={"program_id": program_id}):
        meals_by_day_index[day_index].append(ProgramMeal(name=name, time=time, items=items))
    return dict(meals_by_day_index)


async def insert_rows(session: AsyncSession, model: type[SQLModel], rows: list[dict[str, Any]]) -> None:
    """Send one array for each column. The driver would otherwise run one INSERT for each row."""
    if not rows:
        return
    columns = SQLModel.metadata.tables[str(model.__tablename__)].columns
    arrays = [bindparam(None, [row[column.name] for row in rows], ARRAY(column.type)) for column in columns]
    await session.exec(insert(model).from_select(columns.keys(), select(*map(func.unnest, arrays))))


async def replace_meals(
    session: AsyncSession, *, program_id: UUID, stored_meals: MealsByDayIndex, new_meals: MealsByDayIndex
) -> None:
    """Rewrite only the days that differ."""
    outdated_indexes = [index for index, meals in stored_meals.items() if meals != new_meals.get(index)]
    if outdated_indexes:
        await session.exec(
            delete(ProgramDay).where(
                col(ProgramDay.program_id) == program_id, col(ProgramDay.day_index).in_(outdated_indexes)
            )
        )
    day_ids = {index: uuid4() for index, meals in new_meals.items() if meals != stored_meals.get(index)}
    day_rows = [{"id": day_id, "program_id": program_id, "day_index": index} for index, day_id in day_ids.items()]
    meal_rows = [
        {"id": uuid4(), "day_id": day_id, "order": order, **meal.model_dump()}
        for index, day_id in day_ids.items()
        for order, meal in enumerate(new_meals[index])
    ]
    await insert_rows(session, ProgramDay, day_rows)
    await insert_rows(session, Meal, meal_rows)
