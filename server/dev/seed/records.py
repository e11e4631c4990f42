from datetime import timedelta
from decimal import Decimal

from sqlmodel import col, select

from dev.seed.state import SeedState
from kivam.core.clock import get_istanbul_date
from kivam.models import ClientRecord, Measurement, Note
from kivam.records.service import ensure_record, mark_booking_confirmed

DEMO_MEASUREMENTS = [
    ("84.2", "93"),
    ("83.1", "92"),
    ("82.6", "91"),
    ("81.2", "90"),
    ("80.9", "89"),
    ("79.6", "88"),
    ("78.4", "86"),
]
"""Weight and waist, two weeks apart, oldest first."""

DEMO_NOTES = {
    98: "İlk görüşme. Masa başı çalışıyor, kahvaltıyı çoğunlukla atlıyor. Laktoz hassasiyeti var; yoğurt ve "
    "kefiri tolere ediyor. Günlük su tüketimi 1 litrenin altında.",
    70: "Tahlil sonuçlarını getirdi: D vitamini düşük, hekimi takviye başlamış. Kahvaltı düzeni oturdu.",
    42: "Aile ziyaretinde program birkaç gün aksamış. Dışarıda yemek için porsiyon önerilerini konuştuk.",
    14: "Akşam atıştırmaları azaldı, haftada üç gün yürüyor. Yeni programda baklagilleri artırdık.\n"
    "Sonraki görüşmede uyku düzenini konuşacağız.",
}
"""By age in days."""

GOALS = [
    "Yaza kadar 6 kilo vermek",
    "İnsülin direncini beslenmeyle desteklemek",
    "Düzenli öğün alışkanlığı kazanmak",
    "Yarı maraton öncesi beslenme planı",
    "Kolesterol değerlerini düşürmek",
]
NOTES = [
    "Öğle yemeklerini iş yerinde yiyor. Yemekhane menüsünden seçim yapmayı çalıştık.",
    "Tatlı isteği akşamları artıyor. İkindi ara öğününe protein ekledik.",
    "Su tüketimi 2 litreye çıktı. Şişkinlik şikâyeti azalmış.",
    "Vardiyalı çalışıyor; öğün saatlerini gece vardiyasına göre yeniden düzenledik.",
]


def add_note(state: SeedState, record: ClientRecord, body: str, age_days: int) -> None:
    created_at = state.now - timedelta(days=age_days, minutes=state.random.randrange(45))
    state.session.add(Note(record_id=record.id, body=body, created_at=created_at, updated_at=created_at))


def add_measurements(state: SeedState, record: ClientRecord, values: list[tuple[str, str]]) -> None:
    state.session.add_all(
        Measurement(
            record_id=record.id,
            date=get_istanbul_date(state.now) - timedelta(weeks=2 * index + 2),
            weight_kg=Decimal(weight_kg),
            waist_cm=Decimal(waist_cm),
        )
        for index, (weight_kg, waist_cm) in enumerate(reversed(values))
    )


def fill_demo_record(state: SeedState, record: ClientRecord) -> None:
    record.birth_year, record.height_cm = state.now.year - 34, 168
    record.goal = "Yaza kadar 72 kiloya inmek ve düzenli kahvaltı alışkanlığı kazanmak"
    add_measurements(state, record, DEMO_MEASUREMENTS)
    for age_days, body in DEMO_NOTES.items():
        add_note(state, record, body, age_days)


def fill_random_record(state: SeedState, record: ClientRecord) -> None:
    random = state.random
    record.birth_year = state.now.year - random.randint(22, 58)
    record.height_cm = random.randint(158, 186)
    record.goal = random.choice(GOALS)
    first_weight_kg = (record.height_cm / 100) ** 2 * random.uniform(25, 31)
    weights_kg = [first_weight_kg - 0.9 * index + random.uniform(-0.5, 0.5) for index in range(random.randint(1, 6))]
    add_measurements(state, record, [(f"{weight_kg:.1f}", f"{weight_kg * 1.1:.0f}") for weight_kg in weights_kg])
    for body in random.sample(NOTES, random.randint(0, 2)):
        add_note(state, record, body, random.randint(2, 40))


async def seed_records(state: SeedState) -> None:
    demo_pair = {"dietitian_id": state.demo_dietitian.id, "client_id": state.demo_client.id}
    await ensure_record(state.session, **demo_pair)
    await mark_booking_confirmed(state.session, **demo_pair)
    statement = select(ClientRecord).where(
        ClientRecord.dietitian_id == state.demo_dietitian.id, col(ClientRecord.has_confirmed_booking)
    )
    records_by_client_id = {record.client_id: record for record in await state.session.exec(statement)}
    fill_demo_record(state, records_by_client_id[state.demo_client.id])
    for client in state.clients[1:]:
        if record := records_by_client_id.get(client.id):
            fill_random_record(state, record)
