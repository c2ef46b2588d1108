import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from importlib.metadata import version

import structlog
from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware

from mizan.api.error_handlers import register_error_handlers
from mizan.api.middleware import ObservabilityMiddleware, RequestLimitMiddleware
from mizan.api.openapi import Api
from mizan.api.routes import ROUTERS
from mizan.context import AppContext
from mizan.core.database import Database
from mizan.core.settings import Settings
from mizan.integrations.adapters import Adapters
from mizan.realtime import endpoint
from mizan.realtime.listener import run_listener
from mizan.schemas.base import ErrorResponse
from mizan.tasks.timers import create_scheduler

logger = structlog.get_logger()


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    listener = asyncio.create_task(run_listener(context.database, context.registry))
    scheduler = create_scheduler(context)
    scheduler.start()
    logger.info("api_started", version=app.version)
    yield
    # An interrupted timer rolls back, and the next process claims its rows.
    scheduler.shutdown()
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener
    await context.database.close()
    logger.info("api_stopped")


def create_api() -> FastAPI:
    """Create the routes without any settings, which is enough to export the OpenAPI document."""
    app = Api(
        title="Mizan API",
        version=version("mizan"),
        lifespan=run_background_tasks,
        docs=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    for router in [*ROUTERS, endpoint.router]:
        app.include_router(router)
    register_error_handlers(app)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.context = AppContext(settings, adapters, Database(settings))
    # The middleware that is added last runs first.
    app.add_middleware(RequestLimitMiddleware)
    app.add_middleware(ObservabilityMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=500, compresslevel=4)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After", "X-Request-Id"],
        )
    return app
