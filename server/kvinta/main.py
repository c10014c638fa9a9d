from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from kvinta.api import create_api
from kvinta.auth.passwords import PasswordHasher
from kvinta.auth.tokens import TokenCodec
from kvinta.database import Database
from kvinta.mail.mailer import Mailer
from kvinta.password_reset.service import PasswordResetService
from kvinta.rate_limits.limiter import RateLimiter
from kvinta.settings import Settings

RATE_LIMITER_POOL_SIZE = 3


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    secret_key = settings.secret_key.get_secret_value()
    app = create_api(_manage_lifespan)
    app.state.database = Database(settings.database_url)
    app.state.password_hasher = PasswordHasher(settings.password_hash_rounds)
    app.state.token_codec = TokenCodec(secret_key)
    app.state.rate_limiter = RateLimiter(Database(settings.database_url, RATE_LIMITER_POOL_SIZE))
    app.state.password_reset_service = PasswordResetService(app.state.database, mailer, secret_key)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.database.engine.dispose()
    app.state.rate_limiter.database.engine.dispose()
