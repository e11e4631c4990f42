from importlib.metadata import version

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from kivam.adapters import Adapters
from kivam.appointments.router import router as appointments_router
from kivam.auth.router import router as auth_router
from kivam.availability.router import router as availability_router
from kivam.core.context import AppContext
from kivam.core.encryption import configure_encryption
from kivam.core.error_handler import handle_error
from kivam.core.errors import ErrorResponse
from kivam.core.health import router as health_router
from kivam.core.middleware import BodyLimitMiddleware, ResponseMiddleware
from kivam.core.settings import Settings
from kivam.files.router import router as files_router
from kivam.ledger.router import router as ledger_router
from kivam.legal.router import router as legal_router
from kivam.lifespan import run_background_tasks
from kivam.notifications.router import router as notifications_router
from kivam.profiles.router import router as profiles_router
from kivam.programs.router import router as programs_router
from kivam.realtime.router import router as realtime_router
from kivam.records.router import router as records_router
from kivam.reminders.router import router as reminders_router
from kivam.reports.router import router as reports_router
from kivam.reviews.router import router as reviews_router
from kivam.rooms.router import router as rooms_router
from kivam.search.router import router as search_router
from kivam.support.router import router as support_router
from kivam.users.router import router as users_router

ROUTERS = [
    health_router,
    appointments_router,
    auth_router,
    availability_router,
    files_router,
    ledger_router,
    legal_router,
    notifications_router,
    profiles_router,
    programs_router,
    realtime_router,
    records_router,
    reminders_router,
    reports_router,
    reviews_router,
    rooms_router,
    search_router,
    support_router,
    users_router,
]


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    configure_encryption(settings.encryption_keys)
    app = FastAPI(
        title="Kıvam",
        version=version("kivam"),
        lifespan=run_background_tasks,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        exception_handlers={HTTPException: handle_error, RequestValidationError: handle_error},
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed."},
        },
    )
    app.state.context = AppContext(settings, adapters)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
