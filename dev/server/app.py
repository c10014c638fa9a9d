from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.server.database_name import router as database_name_router
from dev.server.mail import MemoryMailer, create_mail_router
from dev.server.memory import router as memory_router
from dev.server.song_batches import router as song_batches_router
from kvinta.main import create_app
from kvinta.settings import Settings

DEV_SECRET_KEY = "public-secret-key-for-development-only"
DEV_PASSWORD_HASH_ROUNDS = 4
LOCALHOST_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
PREFLIGHT_MAX_AGE_SECONDS = 86_400


def create_dev_app(database_url: str, mailer: MemoryMailer) -> ASGIApp:
    settings = Settings(
        database_url=database_url,
        secret_key=DEV_SECRET_KEY,
        password_hash_rounds=DEV_PASSWORD_HASH_ROUNDS,
    )
    app = create_app(settings, mailer)
    app.include_router(create_mail_router(mailer))
    app.include_router(song_batches_router)
    app.include_router(memory_router)
    app.include_router(database_name_router)
    # Unlike add_middleware, wrapping also puts CORS headers on a 500. Without them the browser
    # preview would report a server error as a network failure.
    return CORSMiddleware(
        app,
        allow_origin_regex=LOCALHOST_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
    )
