from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.appointments.locks import lock_appointment, lock_client
from kivam.appointments.views import build_review_window
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.models import DietitianProfile, Review, User
from kivam.reviews.schemas import ReviewUpdate

MIN_RATED_REVIEW_COUNT = 3

REVIEW_TOTALS = (
    select(
        col(Review.dietitian_id),
        func.count().label("review_count"),
        # The mean of integers is numeric, which PostgreSQL rounds half up.
        func.round(func.avg(Review.stars), 1).label("mean_stars"),
    )
    .group_by(col(Review.dietitian_id))
    .subquery()
)
RATING_STATEMENT = (
    update(DietitianProfile)
    .where(col(DietitianProfile.user_id) == REVIEW_TOTALS.c.dietitian_id)
    .values(
        rating_count=REVIEW_TOTALS.c.review_count,
        rating_avg=case((REVIEW_TOTALS.c.review_count >= MIN_RATED_REVIEW_COUNT, REVIEW_TOTALS.c.mean_stars)),
    )
    .execution_options(synchronize_session=False)
)
"""Recomputes the rating of every reviewed profile, unless it is narrowed."""
PROFILE_RATING_STATEMENT = RATING_STATEMENT.where(col(DietitianProfile.user_id) == bindparam("dietitian_id"))
REVIEW_STATEMENT = select(Review).where(Review.appointment_id == bindparam("appointment_id"))


async def save_review(
    session: AsyncSession, *, client: User, appointment_id: UUID, data: ReviewUpdate, now: datetime
) -> None:
    """The profile's lock serializes its reviews, so that each recomputed rating counts all the earlier ones."""
    await lock_client(session, client.id)
    profile, appointment = await lock_appointment(session, user=client, appointment_id=appointment_id)
    review = (await session.exec(REVIEW_STATEMENT, params={"appointment_id": appointment_id})).first()
    window = build_review_window(appointment, review)
    if window is None:
        raise ApiError(ErrorCode.REVIEW_NOT_ALLOWED, f"an appointment in status {appointment.status} takes no review")
    if not window.is_open_at(now):
        raise ApiError(ErrorCode.REVIEW_LOCKED, f"the review was editable until {window.closes_at}")

    if review is None:
        owners = {"appointment_id": appointment_id, "client_id": client.id, "dietitian_id": profile.user_id}
        session.add(Review(**owners, stars=data.stars, comment=data.comment, created_at=now))
    else:
        review.stars, review.comment = data.stars, data.comment
    await session.flush()
    await session.exec(PROFILE_RATING_STATEMENT, params={"dietitian_id": profile.user_id})
