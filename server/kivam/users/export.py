"""Everything that a user can see. Visibility comes from each feature's own base statement."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.appointments.queries import BASE_STATEMENTS
from kivam.appointments.views import build_appointment_read
from kivam.models import Appointment, Meal, Notification, Program, ProgramDay, Role, SupportTicket, User
from kivam.notifications.inbox import INBOX_STATEMENT, build_notification_read
from kivam.programs.queries import VISIBLE_STATEMENTS, build_summary
from kivam.programs.schemas import ProgramDayContent, ProgramMeal
from kivam.support.service import select_own_tickets
from kivam.users.batches import stream_rows
from kivam.users.export_schemas import ProgramExport, UserExport
from kivam.users.practice_export import export_practice


async def export_user(session: AsyncSession, *, user: User, now: datetime) -> UserExport:
    appointments = stream_rows(session, BASE_STATEMENTS[user.role].order_by(col(Appointment.start)), viewer_id=user.id)
    tickets = select_own_tickets(user).order_by(col(SupportTicket.created_at))
    inbox = stream_rows(session, INBOX_STATEMENT.order_by(col(Notification.created_at)), user_id=user.id)
    return UserExport.model_validate(
        {
            "exported_at": now,
            "account": user,
            "appointments": [build_appointment_read(row, viewer=user, now=now) async for row in appointments],
            "programs": await export_programs(session, user=user),
            "tickets": (await session.exec(tickets)).all(),
            "notifications": [
                build_notification_read(notification, name, user.locale) async for notification, name in inbox
            ],
            "practice": await export_practice(session, dietitian=user) if user.role is Role.DIETITIAN else None,
        }
    )


async def export_programs(session: AsyncSession, *, user: User) -> list[ProgramExport]:
    visible_programs = VISIBLE_STATEMENTS[user.role]
    meals = (
        select(col(ProgramDay.program_id), col(ProgramDay.day_index), Meal)
        .join(Meal)
        .where(col(ProgramDay.program_id).in_(visible_programs.with_only_columns(col(Program.id))))
        .order_by(col(ProgramDay.day_index), col(Meal.order))
    )
    meals_by_program: dict[UUID, dict[int, list[ProgramMeal]]] = defaultdict(lambda: defaultdict(list))
    async for program_id, day_index, meal in stream_rows(session, meals, viewer_id=user.id):
        meals_by_program[program_id][day_index].append(ProgramMeal.model_validate(meal))
    rows = stream_rows(session, visible_programs.order_by(col(Program.start_date)), viewer_id=user.id)
    return [
        ProgramExport(
            **dict(build_summary(user, program, other_party, record_id)),
            days=[ProgramDayContent(day_index=index, meals=day) for index, day in meals_by_program[program.id].items()],
        )
        async for program, other_party, record_id in rows
    ]
