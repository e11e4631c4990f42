from apscheduler.schedulers.asyncio import AsyncIOScheduler

from kivam.appointments import jobs as appointment_jobs
from kivam.auth import jobs as auth_jobs
from kivam.core.context import AppContext
from kivam.notifications import jobs as notification_jobs
from kivam.reminders import jobs as reminder_jobs
from kivam.rooms import jobs as room_jobs

JOBS = [*appointment_jobs.JOBS, *reminder_jobs.JOBS, *room_jobs.JOBS, *notification_jobs.JOBS, *auth_jobs.JOBS]


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(job.run, "interval", args=[context], seconds=job.interval_seconds)
    return scheduler
