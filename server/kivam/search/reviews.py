from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.errors import NotFoundError
from kivam.core.pagination import Keyset, Page, PageQuery
from kivam.core.schemas import Timestamp
from kivam.models import DietitianProfile, Review, User
from kivam.search.queries import IS_REQUESTED_DIETITIAN, IS_VISIBLE_TO_VIEWER
from kivam.search.schemas import PublicReview

NEWEST_FIRST = Keyset(col(Review.created_at), col(Review.id), key_type=tuple[Timestamp, UUID], is_descending=True)
REVIEWS_WITH_AUTHORS = select(Review, User.full_name).join(User, col(User.id) == Review.client_id)
VISIBLE_ID_STATEMENT = select(DietitianProfile.user_id).where(IS_REQUESTED_DIETITIAN, IS_VISIBLE_TO_VIEWER)


def abbreviate_name(full_name: str) -> str | None:
    """Shorten "Deniz Yılmaz" to "Deniz Y.". A deleted user's empty name gives None."""
    first_name, *other_names = full_name.split() or [""]
    if not other_names:
        return first_name or None
    # str.upper maps i to I, but its Turkish capital is İ.
    return f"{first_name} {other_names[-1][0].replace('i', 'İ').upper()}."


def build_public_review(review: Review, author_full_name: str) -> PublicReview:
    return PublicReview(
        id=review.id,
        author_name=abbreviate_name(author_full_name),
        stars=review.stars,
        comment=review.comment,
        created_at=review.created_at,
    )


async def find_public_reviews(
    session: AsyncSession, *, dietitian_id: UUID, viewer_id: UUID, query: PageQuery
) -> Page[PublicReview]:
    parameters = {"dietitian_id": dietitian_id, "viewer_id": viewer_id}
    if (await session.exec(VISIBLE_ID_STATEMENT, params=parameters)).first() is None:
        raise NotFoundError("dietitian", dietitian_id)
    statement = REVIEWS_WITH_AUTHORS.where(Review.dietitian_id == dietitian_id)
    rows = (await session.exec(NEWEST_FIRST.select_page(statement, query))).all()
    page_rows, next_cursor = NEWEST_FIRST.split_page(rows, query, lambda row: (row[0].created_at, row[0].id))
    return Page(items=[build_public_review(*row) for row in page_rows], next_cursor=next_cursor)
