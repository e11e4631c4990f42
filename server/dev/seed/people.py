import csv
from datetime import time, timedelta
from itertools import product
from pathlib import Path
from uuid import uuid4

from dev.seed.state import DEMO_CLIENT_PHONE, DEMO_DIETITIAN_PHONE, SeedState
from dev.users import build_user
from kivam.models import DietitianProfile, Mode, Role, Specialty, User, WorkingHours

SEED_DIRECTORY = Path(__file__).parent
DIETITIAN_ROWS = list(csv.DictReader((SEED_DIRECTORY / "dietitians.csv").read_text(encoding="utf-8").splitlines()))
CLIENT_COUNT = 130

FIRST_NAMES = (
    "Ayşe Mehmet Zeynep Ali İrem Can Ebru Murat Gizem Oğuz Melis Kaan Sevgi Arda Nihan Umut Buse Efe Şule Sinan "
    "Damla Volkan Ezgi Berk Leyla Tuna Özlem Çınar Işıl Eren Aylin Seda Gül Nehir Duygu Ömer"
)
LAST_NAMES = (
    "Demir Çelik Yıldız Öztürk Arslan Doğan Kılıç Aslan Çetin Kara Koç Kurt Özkan Şimşek Polat Güven Erdem Işık Ünal "
    "Tunç Bilgin Sarı Akın Uysal Toprak Ergin Başaran İnan Soylu Gündüz"
)
STREETS = ["Atatürk Cad.", "Cumhuriyet Bul.", "İnönü Cad.", "Mimar Sinan Cad.", "Fevzi Çakmak Cad.", "Gazi Bul."]
METHOD_PARAGRAPHS = [
    "İlk görüşmede alışkanlıklarınızı ve varsa tahlillerinizi konuşuyor, size özel programı iki gün içinde iletiyorum.",
    "Hacettepe Üniversitesi Beslenme ve Diyetetik mezunuyum. Kontrolleri genellikle iki haftada bir yapıyoruz.",
    "Hazır liste vermiyorum; programı sevdiğiniz yemeklere ve günlük düzeninize göre birlikte kuruyoruz.",
    "Ege Üniversitesi Beslenme ve Diyetetik mezunuyum. Her kontrolde tek bir yeni alışkanlığa odaklanıyoruz.",
]

# Each entry is (weekdays, start, end). The first pattern is the demo dietitian's.
WEEKLY_PATTERNS = [
    [("12345", "09:00", "12:00"), ("12345", "13:00", "18:00"), ("6", "10:00", "14:00")],
    [("1235", "10:30", "13:30"), ("1235", "15:00", "20:00"), ("67", "11:00", "15:00")],
    [("12356", "09:00", "12:30"), ("1235", "13:30", "17:30")],
    [("23456", "10:00", "13:00"), ("23456", "14:00", "19:00")],
    [("135", "08:30", "12:30"), ("24", "13:00", "20:00"), ("6", "09:30", "13:30")],
]
SLOT_AND_BUFFER_MINUTES = [(45, 15), (45, 0), (60, 0), (30, 15), (45, 15), (30, 0), (60, 15)]


async def seed_people(state: SeedState) -> None:
    state.clients = build_clients(state)
    state.dietitians = [await create_dietitian(state, index) for index in range(len(DIETITIAN_ROWS))]
    state.session.add_all([*state.clients, *state.dietitians])
    await state.session.flush()
    state.session.add_all(build_profile(state, index) for index in range(len(state.dietitians)))
    await state.session.flush()
    for index, dietitian in enumerate(state.dietitians):
        state.session.add_all(build_working_hours(dietitian, index))


def build_clients(state: SeedState) -> list[User]:
    all_names = [" ".join(parts) for parts in product(FIRST_NAMES.split(), LAST_NAMES.split())]
    return [
        build_user(
            phone=DEMO_CLIENT_PHONE if index == 0 else f"+905550002{index:03d}",
            role=Role.CLIENT,
            full_name=full_name,
            created_at=state.now - timedelta(days=400),
        )
        for index, full_name in enumerate(["Deniz Yılmaz", *state.random.sample(all_names, CLIENT_COUNT - 1)])
    ]


async def create_dietitian(state: SeedState, index: int) -> User:
    row = DIETITIAN_ROWS[index]
    photo_name = None
    if row["portrait"]:
        photo_name = f"{uuid4().hex}.jpg"
        portrait = (SEED_DIRECTORY / "portraits" / f"{row['portrait']}.jpg").read_bytes()
        await state.context.adapters.file_storage.write_file(photo_name, portrait)
    return build_user(
        phone=DEMO_DIETITIAN_PHONE if index == 0 else f"+905550001{index:03d}",
        role=Role.DIETITIAN,
        full_name=row["full_name"],
        photo_name=photo_name,
        created_at=state.now - timedelta(days=500),
    )


def build_profile(state: SeedState, index: int) -> DietitianProfile:
    row, random = DIETITIAN_ROWS[index], state.random
    prices = {mode: int(row[f"price_{mode}"]) * 100 for mode in Mode if row[f"price_{mode}"]}
    slot_minutes, buffer_minutes = SLOT_AND_BUFFER_MINUTES[index % len(SLOT_AND_BUFFER_MINUTES)]
    address = f"{random.choice(STREETS)} No: {random.randint(4, 180)}, Kat {random.randint(1, 5)}"
    return DietitianProfile(
        user_id=state.dietitians[index].id,
        dietitian_name=state.dietitians[index].full_name,
        bio=f"{row['introduction']}\n\n{METHOD_PARAGRAPHS[index % len(METHOD_PARAGRAPHS)]}",
        specialties=[Specialty(value) for value in row["specialties"].split()],
        city=row["city"],
        district=row["district"],
        clinic_address=address if Mode.IN_PERSON in prices else None,
        license_no=f"{random.randint(2008, 2022)}-{random.randint(10_000, 99_999)}",
        license_verified=index % 6 != 4,
        modes=list(prices),
        price_online=prices.get(Mode.ONLINE),
        price_in_person=prices.get(Mode.IN_PERSON),
        slot_minutes=slot_minutes,
        buffer_minutes=buffer_minutes,
        published=True,
    )


def build_working_hours(dietitian: User, index: int) -> list[WorkingHours]:
    return [
        WorkingHours(
            dietitian_id=dietitian.id,
            weekday=int(weekday),
            start=time.fromisoformat(start),
            end=time.fromisoformat(end),
        )
        for weekdays, start, end in WEEKLY_PATTERNS[index % len(WEEKLY_PATTERNS)]
        for weekday in weekdays
    ]
