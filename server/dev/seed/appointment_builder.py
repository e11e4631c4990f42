from collections.abc import Iterator
from datetime import date, datetime, timedelta
from itertools import count
from typing import Any
from uuid import UUID, uuid4

from sqlmodel import insert

from dev.seed.appointment_texts import BOOKING_NOTES, DIETITIAN_CANCEL_REASONS, REVIEW_COMMENTS
from dev.seed.state import SeedState
from kivam.appointments.transitions import compute_response_deadline
from kivam.availability.slots import Schedule, WorkingRange, generate_day_grid
from kivam.core.clock import get_istanbul_date
from kivam.models import (
    Appointment,
    AppointmentStatus,
    Block,
    ClientRecord,
    DietitianProfile,
    Mode,
    Review,
    User,
    WorkingHours,
)

UNCONFIRMED_STATUSES = (AppointmentStatus.PENDING, AppointmentStatus.DECLINED)
Values = dict[str, Any]


class AppointmentBuilder:
    """Collects one dietitian's rows as plain values, which insert several times faster than models."""

    def __init__(self, state: SeedState, profile: DietitianProfile, hours: list[WorkingHours]) -> None:
        self.state = state
        self.profile = profile
        working_ranges = [WorkingRange(entry.weekday, entry.start, entry.end) for entry in hours]
        self.schedule = Schedule(profile.slot_minutes, profile.buffer_minutes, working_ranges)
        self.slot_length = timedelta(minutes=profile.slot_minutes)
        self.appointments: dict[datetime, Values] = {}
        self.reviews: list[Values] = []
        self.blocks: list[Block] = []
        self.reviewer_ids: set[UUID] = set()
        self.unused_comments = {
            stars: state.random.sample(texts, len(texts)) for stars, texts in REVIEW_COMMENTS.items()
        }

    def list_free_starts(self, day: date) -> list[datetime]:
        return [
            start
            for start in generate_day_grid(self.schedule, day)
            if start not in self.appointments and not any(block.start <= start < block.end for block in self.blocks)
        ]

    def iterate_free_starts(self, instant: datetime, *, step: int = 1) -> Iterator[datetime]:
        """Yield the starts after `instant`, or with `step` -1 those before it, nearest first."""
        for day_offset in count(0, step):
            starts = self.list_free_starts(get_istanbul_date(instant) + timedelta(days=day_offset))
            yield from (start for start in starts[::step] if (start > instant) == (step > 0))

    def add_appointment(
        self,
        client: User,
        start: datetime,
        status: AppointmentStatus,
        *,
        mode: Mode | None = None,
        created_at: datetime | None = None,
    ) -> Values:
        random = self.state.random
        mode = mode if mode in self.profile.modes else random.choice(self.profile.modes)
        created_at = created_at or min(start, self.state.now) - timedelta(days=random.randint(2, 9))
        has_note = status is AppointmentStatus.PENDING or random.random() < 0.2
        has_reason = status is AppointmentStatus.CANCELLED_BY_DIETITIAN
        self.appointments[start] = {
            "id": uuid4(),
            "client_id": client.id,
            "dietitian_id": self.profile.user_id,
            "start": start,
            "end": start + self.slot_length,
            "mode": mode,
            "status": status,
            "price": self.profile.get_price(mode),
            "note": BOOKING_NOTES[len(self.appointments) % len(BOOKING_NOTES)] if has_note else None,
            "cancel_reason": random.choice(DIETITIAN_CANCEL_REASONS) if has_reason else None,
            "response_deadline": compute_response_deadline(start=start, now=created_at),
            "created_at": created_at,
        }
        return self.appointments[start]

    def add_review(self, appointment: Values, stars: int) -> None:
        """Each client reviews once, and each comment appears once. Later reviews have stars only."""
        if appointment["client_id"] in self.reviewer_ids:
            return
        self.reviewer_ids.add(appointment["client_id"])
        comments = self.unused_comments[stars]
        self.reviews.append(
            {
                "id": uuid4(),
                "appointment_id": appointment["id"],
                "client_id": appointment["client_id"],
                "dietitian_id": self.profile.user_id,
                "stars": stars,
                "comment": comments.pop() if comments else None,
                "created_at": min(appointment["end"] + timedelta(hours=3), self.state.now),
            }
        )

    def build_records(self) -> list[Values]:
        appointments = self.appointments.values()
        confirmed_ids = {row["client_id"] for row in appointments if row["status"] not in UNCONFIRMED_STATUSES}
        names_by_id = {client.id: client.full_name for client in self.state.clients}
        return [
            {
                "id": uuid4(),
                "dietitian_id": self.profile.user_id,
                "client_id": client_id,
                "client_name": names_by_id[client_id],
                "has_confirmed_booking": client_id in confirmed_ids,
            }
            for client_id in dict.fromkeys(row["client_id"] for row in appointments)
        ]


async def insert_rows(state: SeedState, builders: list[AppointmentBuilder]) -> None:
    rows_by_model = {
        Appointment: [row for builder in builders for row in builder.appointments.values()],
        Review: [row for builder in builders for row in builder.reviews],
        ClientRecord: [row for builder in builders for row in builder.build_records()],
    }
    for model, rows in rows_by_model.items():
        await state.session.exec(insert(model).execution_options(dml_strategy="raw"), params=rows)
    state.session.add_all(block for builder in builders for block in builder.blocks)
