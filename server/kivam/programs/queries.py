from datetime import date
from uuid import UUID

from sqlalchemy import and_, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.errors import NotFoundError
from kivam.core.pagination import Keyset, Page
from kivam.core.people import PersonRead
from kivam.models import ClientRecord, Program, ProgramStatus, Role, StoredPdf, User
from kivam.programs.days import MealsByDayIndex, count_days, find_meals
from kivam.programs.schemas import ProgramDayContent, ProgramListQuery, ProgramRead, ProgramSummary
from kivam.records.queries import select_record_client_id

IS_PROGRAM_RECORD = and_(
    col(ClientRecord.dietitian_id) == Program.dietitian_id, col(ClientRecord.client_id) == Program.client_id
)
# A join would lower the planner's row estimate so far that it sorts all of a practice's programs for each page.
RECORD_ID = select(col(ClientRecord.id)).where(IS_PROGRAM_RECORD).correlate(Program).scalar_subquery()
BASE_STATEMENT = select(Program, User, RECORD_ID).select_from(Program)

# Each row holds the program, the other party and the record's id.
VISIBLE_STATEMENTS = {
    Role.DIETITIAN: BASE_STATEMENT.join(User, col(User.id) == Program.client_id).where(
        Program.dietitian_id == bindparam("viewer_id")
    ),
    Role.CLIENT: BASE_STATEMENT.join(User, col(User.id) == Program.dietitian_id).where(
        Program.client_id == bindparam("viewer_id"), Program.status == ProgramStatus.ASSIGNED
    ),
}
# The share lock keeps a concurrent save from committing between the reads of the program and its meals.
DETAIL_STATEMENTS = {
    role: statement.where(Program.id == bindparam("program_id")).with_for_update(read=True, of=Program)
    for role, statement in VISIBLE_STATEMENTS.items()
}
PDF_TIME_STATEMENT = select(StoredPdf.created_at).where(StoredPdf.program_id == bindparam("program_id"))
LATEST_FIRST_KEYSET = Keyset(col(Program.start_date), col(Program.id), key_type=tuple[date, UUID], is_descending=True)


def build_summary(viewer: User, program: Program, other_party: User, record_id: UUID) -> ProgramSummary:
    is_dietitian = viewer.role is Role.DIETITIAN
    return ProgramSummary(
        id=program.id,
        title=program.title,
        start_date=program.start_date,
        end_date=program.end_date,
        day_count=count_days(program.start_date, program.end_date),
        status=program.status,
        client=PersonRead.model_validate(other_party if is_dietitian else viewer),
        dietitian=PersonRead.model_validate(viewer if is_dietitian else other_party),
        record_id=record_id if is_dietitian else None,
        updated_at=program.updated_at,
    )


async def find_programs(session: AsyncSession, *, viewer: User, query: ProgramListQuery) -> Page[ProgramSummary]:
    statement = VISIBLE_STATEMENTS[viewer.role]
    if query.record_id is not None:
        is_record_client = col(Program.client_id) == select_record_client_id(query.record_id)
        statement = statement.where(is_record_client, query.record_id == RECORD_ID)
    rows = (
        await session.exec(LATEST_FIRST_KEYSET.select_page(statement, query), params={"viewer_id": viewer.id})
    ).all()
    page_rows, next_cursor = LATEST_FIRST_KEYSET.split_page(rows, query, lambda row: (row[0].start_date, row[0].id))
    return Page(items=[build_summary(viewer, *row) for row in page_rows], next_cursor=next_cursor)


async def read_program(
    session: AsyncSession, *, viewer: User, program_id: UUID, meals: MealsByDayIndex | None = None
) -> ProgramRead:
    """A caller that has just written `meals` passes them, which saves decrypting them again."""
    parameters = {"viewer_id": viewer.id, "program_id": program_id}
    row = (await session.exec(DETAIL_STATEMENTS[viewer.role], params=parameters)).first()
    if row is None:
        raise NotFoundError("program", program_id)
    program, other_party, record_id = row
    summary = build_summary(viewer, program, other_party, record_id)
    if meals is None:
        meals = await find_meals(session, program_id=program_id)
    client_locale, pdf_exported_at = viewer.locale, None
    if viewer.role is Role.DIETITIAN:
        client_locale = other_party.locale
        pdf_exported_at = (await session.exec(PDF_TIME_STATEMENT, params={"program_id": program_id})).first()
    return ProgramRead(
        **dict(summary),
        client_locale=client_locale,
        pdf_exported_at=pdf_exported_at,
        days=[ProgramDayContent(day_index=index, meals=meals.get(index, [])) for index in range(summary.day_count)],
    )
