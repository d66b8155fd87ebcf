"""The application factory: `uvicorn --factory shoredays.main:create_app`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from shoredays.accounts.cleanup import run_cleanup_loop
from shoredays.context import AppContext
from shoredays.mail.senders import MailSender, SmtpSender
from shoredays.routes import account, auth, live, public, sync
from shoredays.routes.body_limit import BodyLimitMiddleware
from shoredays.routes.cache_control import NoStoreMiddleware
from shoredays.routes.error_handlers import add_error_handlers, describe_error_responses
from shoredays.settings import Settings, SmtpSettings


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with asyncio.TaskGroup() as tasks:
        listener_task = tasks.create_task(context.live_hub.run_listener())
        cleanup_task = tasks.create_task(run_cleanup_loop(context.engine))
        yield
        listener_task.cancel()
        cleanup_task.cancel()
    context.engine.dispose()


def create_api() -> FastAPI:
    """Build the routes and middleware, which need no settings."""
    app = FastAPI(
        title="Shoredays API",
        version="1.0.0",
        docs=None,
        lifespan=run_background_tasks,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_error_responses(413, 500, 503),
    )
    for module in (sync, auth, account, live, public):
        app.include_router(module.router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=6)
    return app


def create_app(settings: Settings | None = None, mail_sender: MailSender | None = None) -> FastAPI:
    """Build the application. An omitted argument is configured from the environment."""
    context = AppContext(settings or Settings(), mail_sender or SmtpSender(SmtpSettings()))
    context.deletion_log.create_directory()
    app = create_api()
    app.state.context = context
    return app
