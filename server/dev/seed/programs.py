from datetime import time, timedelta

from dev.seed.state import SeedState
from kivam.core.clock import get_istanbul_date
from kivam.models import Program, ProgramStatus
from kivam.programs.days import replace_meals
from kivam.programs.schemas import ProgramMeal

BREAKFASTS = [
    "1 haşlanmış yumurta, 30 g beyaz peynir, 5 zeytin, 1 dilim tam buğday ekmeği, söğüş sebze",
    "4 yemek kaşığı yulaf, 1 kase yoğurt, yarım muz, tarçın",
    "2 yumurtalı menemen, 1 dilim çavdar ekmeği, şekersiz çay",
    "Lor peynirli ve dereotlu omlet, 1 dilim tam buğday ekmeği, roka",
]
MORNING_SNACKS = ["1 elma, 2 tam ceviz", "1 bardak kefir", "2 kuru kayısı, 8 çiğ badem"]
LUNCHES = [
    "1 kase mercimek çorbası, bol salata, 1 bardak ayran",
    "6 yemek kaşığı etli nohut, 3 yemek kaşığı bulgur pilavı, cacık",
    "120 g ızgara tavuk, çoban salata, 1 dilim tam buğday ekmeği",
    "Ton balıklı yeşil salata, 4 yemek kaşığı haşlanmış karabuğday",
    "4 ızgara köfte, piyaz, 1 bardak ayran",
]
AFTERNOON_SNACKS = ["1 avuç leblebi, 1 mandalina", "1 kase yoğurt, 3 yemek kaşığı nar", "1 armut, 10 fındık"]
DINNERS = [
    "8 yemek kaşığı zeytinyağlı taze fasulye, 1 kase yoğurt, 1 dilim çavdar ekmeği",
    "Fırında levrek, roka salatası, 1 küçük haşlanmış patates",
    "1 kase ezogelin çorbası, 8 yemek kaşığı kıymalı ıspanak, yoğurt",
    "2 adet etli kabak dolması, cacık, mevsim salata",
    "8 yemek kaşığı zeytinyağlı pırasa, 1 kase tarhana çorbası",
    "Fırında sebzeli hindi, 3 yemek kaşığı bulgur pilavı, havuç salatası",
    "6 yemek kaşığı barbunya pilaki, yeşil salata, 1 bardak ayran",
]
DAILY_MENU = [
    ("Kahvaltı", time(8), BREAKFASTS),
    ("Ara öğün", time(10, 30), MORNING_SNACKS),
    ("Öğle yemeği", time(13), LUNCHES),
    ("İkindi", time(16), AFTERNOON_SNACKS),
    ("Akşam yemeği", time(19), DINNERS),
]


def build_day_meals(day_index: int) -> list[ProgramMeal]:
    return [
        ProgramMeal(name=name, time=meal_time, items=choices[day_index % len(choices)])
        for name, meal_time, choices in DAILY_MENU
    ]


async def add_program(
    state: SeedState, title: str, status: ProgramStatus, *, start_offset_days: int, filled_day_count: int
) -> None:
    start_date = get_istanbul_date(state.now) + timedelta(days=start_offset_days)
    program = Program(
        dietitian_id=state.demo_dietitian.id,
        client_id=state.demo_client.id,
        title=title,
        start_date=start_date,
        end_date=start_date + timedelta(days=13),
        status=status,
        updated_at=state.now + timedelta(days=min(start_offset_days, -1)),
    )
    state.session.add(program)
    await state.session.flush()
    meals = {day_index: build_day_meals(day_index) for day_index in range(filled_day_count)}
    await replace_meals(state.session, program_id=program.id, stored_meals={}, new_meals=meals)


async def seed_programs(state: SeedState) -> None:
    await add_program(state, "Başlangıç programı", ProgramStatus.ARCHIVED, start_offset_days=-86, filled_day_count=14)
    await add_program(state, "Akdeniz dengesi", ProgramStatus.ASSIGNED, start_offset_days=-2, filled_day_count=14)
    await add_program(state, "Koruma dönemi", ProgramStatus.DRAFT, start_offset_days=12, filled_day_count=3)
