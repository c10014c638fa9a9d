from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from kvinta.api import create_api
from kvinta.auth.passwords import PasswordHasher
from kvinta.auth.tokens import TokenCodec
from kvinta.database import Database
from kvinta.settings import Settings


def create_app(settings: Settings) -> FastAPI:
    app = create_api(_manage_lifespan)
    app.state.database = Database(settings.database_url)
    app.state.password_hasher = PasswordHasher(settings.password_hash_rounds)
    app.state.token_codec = TokenCodec(settings.secret_key.get_secret_value())
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.database.engine.dispose()
