import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from importlib.metadata import version

import requests
from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware

from mizan.api.dependencies import AppContext
from mizan.api.error_handlers import register_error_handlers
from mizan.api.openapi import Api
from mizan.api.routes import ROUTERS
from mizan.core.database import Database
from mizan.core.settings import Settings
from mizan.integrations.adapters import Adapters
from mizan.integrations.google import GoogleTokenVerifier
from mizan.realtime import endpoint
from mizan.realtime.listener import run_listener
from mizan.schemas.base import ErrorResponse


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    listener = asyncio.create_task(run_listener(context.database, context.registry))
    yield
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener
    await context.database.close()


def create_api() -> FastAPI:
    """Create the routes without any settings, which is enough to export the OpenAPI document."""
    app = Api(
        title="Mizan API",
        version=version("mizan"),
        lifespan=lifespan,
        docs=None,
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
    app.add_middleware(GZipMiddleware, minimum_size=500, compresslevel=4)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["*"], allow_headers=["*"]
        )
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(settings, Adapters(GoogleTokenVerifier(settings.google_client_ids, requests.Session())))
