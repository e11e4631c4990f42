from datetime import time, timedelta

from sqlmodel import select

from dev.seed.appointment_builder import AppointmentBuilder, insert_rows
from dev.seed.appointment_texts import BOOKING_NOTES
from dev.seed.state import SeedState
from kivam.core.clock import combine_in_istanbul, get_istanbul_date
from kivam.models import AppointmentStatus as Status
from kivam.models import Block, DietitianProfile, Mode, WorkingHours
from kivam.reviews.service import RATING_STATEMENT

HISTORY_DAY_COUNT = 182
FUTURE_DAY_COUNT = 14
REGULAR_CLIENT_COUNT = 116
CONCURRENT_CLIENT_COUNT = 45
REVIEW_COUNTS = [24, 17, 31, 9, 2, 14, 21, 6, 12, 0, 27, 8, 19]
PAST_STATUS_WEIGHTS = {
    Status.COMPLETED: 84,
    Status.NO_SHOW: 5,
    Status.CANCELLED_BY_CLIENT: 7,
    Status.CANCELLED_BY_DIETITIAN: 2,
    Status.DECLINED: 2,
}
# Each entry is (days from today, start, end, reason).
DEMO_BLOCKS = [(2, time(16), time(18), "Seminer"), (9, time(9), time(12), "Beslenme kongresi")]
# Each entry is (dietitian index, days from now, status, mode, stars).
DEMO_CLIENT_APPOINTMENTS = [
    (0, 0, Status.CONFIRMED, Mode.ONLINE, None),
    (1, 4, Status.PENDING, Mode.ONLINE, None),
    (0, 14, Status.CONFIRMED, Mode.IN_PERSON, None),
    (0, -14, Status.COMPLETED, Mode.IN_PERSON, None),
    (0, -28, Status.COMPLETED, Mode.ONLINE, 5),
    (0, -35, Status.CANCELLED_BY_DIETITIAN, Mode.ONLINE, None),
    (0, -49, Status.COMPLETED, Mode.ONLINE, None),
    (0, -70, Status.COMPLETED, Mode.IN_PERSON, None),
    (2, -80, Status.DECLINED, Mode.ONLINE, None),
]
# Each entry is (days until the start, hours since the request).
DEMO_REQUESTS = [(1, 20), (3, 9), (6, 2)]


async def seed_appointments(state: SeedState) -> None:
    profiles = {profile.user_id: profile for profile in await state.session.exec(select(DietitianProfile))}
    hours = (await state.session.exec(select(WorkingHours))).all()
    builders = [
        AppointmentBuilder(state, profiles[user.id], [entry for entry in hours if entry.dietitian_id == user.id])
        for user in state.dietitians
    ]
    add_demo_blocks(state, builders[0])
    add_demo_client_appointments(state, builders)
    add_demo_open_items(state, builders[0])
    add_demo_practice(state, builders[0])
    for index, builder in enumerate(builders[1:]):
        add_reviewed_history(state, builder, review_count=REVIEW_COUNTS[index % len(REVIEW_COUNTS)])
    await insert_rows(state, builders)
    await state.session.exec(RATING_STATEMENT)


def add_demo_blocks(state: SeedState, builder: AppointmentBuilder) -> None:
    for day_offset, start_time, end_time, reason in DEMO_BLOCKS:
        day = get_istanbul_date(state.now) + timedelta(days=day_offset)
        start, end = combine_in_istanbul(day, start_time), combine_in_istanbul(day, end_time)
        builder.blocks.append(Block(dietitian_id=builder.profile.user_id, start=start, end=end, reason=reason))


def add_demo_client_appointments(state: SeedState, builders: list[AppointmentBuilder]) -> None:
    for dietitian_index, day_offset, status, mode, stars in DEMO_CLIENT_APPOINTMENTS:
        builder = builders[dietitian_index]
        start = next(builder.iterate_free_starts(state.now + timedelta(days=day_offset, hours=day_offset % 6)))
        created_at = state.now - timedelta(hours=1) if status is Status.PENDING else None
        appointment = builder.add_appointment(state.demo_client, start, status, mode=mode, created_at=created_at)
        if day_offset == 0:
            appointment["note"] = BOOKING_NOTES[0]
        if stars:
            builder.add_review(appointment, stars)


def add_demo_open_items(state: SeedState, builder: AppointmentBuilder) -> None:
    """Add requests from new clients, and an ended appointment that awaits its outcome."""
    new_clients = state.clients[REGULAR_CLIENT_COUNT + 1 :]
    for client, (day_offset, age_hours) in zip(new_clients, DEMO_REQUESTS, strict=False):
        start = next(builder.iterate_free_starts(state.now + timedelta(days=day_offset, hours=age_hours % 5)))
        builder.add_appointment(client, start, Status.PENDING, created_at=state.now - timedelta(hours=age_hours))
    start = next(builder.iterate_free_starts(state.now - builder.slot_length, step=-1))
    builder.add_appointment(state.clients[REGULAR_CLIENT_COUNT], start, Status.CONFIRMED)


def add_demo_practice(state: SeedState, builder: AppointmentBuilder) -> None:
    """The practice grows over the months, and its clients join and leave a few at a time."""
    random, regular_clients = state.random, state.clients[1:REGULAR_CLIENT_COUNT]
    last_visit_offsets = {client.id: -HISTORY_DAY_COUNT - 1 for client in regular_clients}
    for day_offset in range(-HISTORY_DAY_COUNT, FUTURE_DAY_COUNT):
        progress = min(1, 1 + day_offset / HISTORY_DAY_COUNT)
        occupancy = 0.25 + 0.3 * progress if day_offset < 7 else 0.4
        first_index = round(progress * (len(regular_clients) - CONCURRENT_CLIENT_COUNT))
        current_clients = regular_clients[first_index : first_index + CONCURRENT_CLIENT_COUNT]
        starts = builder.list_free_starts(get_istanbul_date(state.now) + timedelta(days=day_offset))
        for start in random.sample(starts, round(len(starts) * occupancy)):
            client = min(current_clients, key=lambda user: last_visit_offsets[user.id])
            last_visit_offsets[client.id] = day_offset
            [past_status] = random.choices(list(PAST_STATUS_WEIGHTS), list(PAST_STATUS_WEIGHTS.values()))
            has_ended = start + builder.slot_length <= state.now
            builder.add_appointment(client, start, past_status if has_ended else Status.CONFIRMED)
    for _, appointment in sorted(builder.appointments.items(), reverse=True):
        is_regular_visit = appointment["status"] is Status.COMPLETED and appointment["client_id"] in last_visit_offsets
        if is_regular_visit and random.random() < 0.3:
            builder.add_review(appointment, random.choices([5, 4, 3], [95, 4, 1])[0])


def add_reviewed_history(state: SeedState, builder: AppointmentBuilder, *, review_count: int) -> None:
    random = state.random
    star_weights = [random.randint(50, 120), 12, random.randint(1, 6)]
    start = state.now - timedelta(days=1)
    for index, client in enumerate(random.sample(state.clients[1:], review_count)):
        start = next(builder.iterate_free_starts(start - timedelta(hours=random.randint(30, 260)), step=-1))
        appointment = builder.add_appointment(client, start, Status.COMPLETED)
        # A fixed share of four-star reviews keeps the demo dietitian at the top of Search.
        builder.add_review(appointment, 4 if index % 5 == 1 else random.choices([5, 4, 3], star_weights)[0])
