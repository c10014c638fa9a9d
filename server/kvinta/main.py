from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import anyio
from fastapi import FastAPI
from socketio import ASGIApp, AsyncServer

from kvinta.api import create_api
from kvinta.auth.passwords import PasswordHasher
from kvinta.auth.tokens import TokenCodec
from kvinta.clock import Clock, get_current_time
from kvinta.database import Database
from kvinta.live.monitor import LiveMonitor
from kvinta.live.namespace import MemberNamespace
from kvinta.mail.mailer import Mailer
from kvinta.password_reset.service import PasswordResetService
from kvinta.projector.namespace import ProjectorNamespace
from kvinta.rate_limits.limiter import RateLimiter
from kvinta.realtime.server import create_socket_server, emit_event
from kvinta.settings import Settings

RATE_LIMITER_POOL_SIZE = 3


def create_app(settings: Settings, mailer: Mailer, clock: Clock = get_current_time) -> FastAPI:
    """`clock` is the time source of live sessions."""
    secret_key = settings.secret_key.get_secret_value()
    socket_server = create_socket_server(settings.redis_url)
    app = create_api(_manage_lifespan)
    app.state.clock = clock
    app.state.database = Database(
        settings.database_url, emit_event=partial(emit_event, socket_server)
    )
    app.state.password_hasher = PasswordHasher(settings.password_hash_rounds)
    app.state.token_codec = TokenCodec(secret_key)
    app.state.rate_limiter = RateLimiter(Database(settings.database_url, RATE_LIMITER_POOL_SIZE))
    app.state.password_reset_service = PasswordResetService(app.state.database, mailer, secret_key)
    _mount_socket_server(app, socket_server)
    return app


def _mount_socket_server(app: FastAPI, server: AsyncServer) -> None:
    state = app.state
    member_namespace = MemberNamespace(server, state.database, state.token_codec, state.clock)
    member_namespace.register_handlers()
    ProjectorNamespace(server, state.database, state.rate_limiter).register_handlers()
    state.live_monitor = LiveMonitor(state.database, member_namespace, state.clock)
    state.socket_server = server
    app.mount("/socket.io", ASGIApp(server, socketio_path=None))


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(app.state.live_monitor.run_forever)
        yield
        task_group.cancel_scope.cancel()
    await app.state.socket_server.shutdown()
    app.state.database.engine.dispose()
    app.state.rate_limiter.database.engine.dispose()
