from kivam.core.errors import InvalidFieldError
from kivam.models import ProgramStatus
from kivam.programs.days import MealsByDayIndex, count_days
from kivam.programs.schemas import MAX_DAY_COUNT, ProgramUpdate


def validate_program(data: ProgramUpdate) -> MealsByDayIndex:
    """Check the rules that span fields, and return the meals of `data`."""
    day_count = count_days(data.start_date, data.end_date)
    if day_count < 1:
        message = f"endDate {data.end_date} is before startDate {data.start_date}"
        raise InvalidFieldError("endDate", "end_before_start", message)
    if day_count > MAX_DAY_COUNT:
        raise InvalidFieldError("endDate", "too_many_days", f"program has {day_count} days, over {MAX_DAY_COUNT}")
    unused_indexes = set(range(day_count))
    for list_index, day in enumerate(data.days):
        if day.day_index not in unused_indexes:
            message = f"dayIndex {day.day_index} is repeated, or outside a program of {day_count} days"
            raise InvalidFieldError(f"days.{list_index}.dayIndex", "day_index_invalid", message)
        unused_indexes.remove(day.day_index)
    meals = {day.day_index: day.meals for day in data.days if day.meals}
    if data.status is ProgramStatus.ASSIGNED and not meals:
        raise InvalidFieldError("days", "no_meals", "an assigned program needs at least one meal")
    return meals
