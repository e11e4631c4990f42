from fastapi import APIRouter

from kivam.auth.dependencies import CurrentDietitian
from kivam.core.context import DatabaseSession, Now
from kivam.core.months import Month
from kivam.reports.dashboard import build_dashboard
from kivam.reports.monthly import build_report
from kivam.reports.schemas import DashboardRead, ReportRead

router = APIRouter(tags=["reports"])


@router.get("/dashboard")
async def get_dashboard(dietitian: CurrentDietitian, session: DatabaseSession, now: Now) -> DashboardRead:
    return await build_dashboard(session, dietitian=dietitian, now=now)


@router.get("/reports/{month}")
async def get_report(month: Month, dietitian: CurrentDietitian, session: DatabaseSession) -> ReportRead:
    return await build_report(session, dietitian_id=dietitian.id, month=month)
