from fastapi import Depends, FastAPI, Response
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from kvinta.auth.router import router as auth_router
from kvinta.bands.router import router as bands_router
from kvinta.body_limit import BodyLimitMiddleware
from kvinta.error_handlers import register_error_handlers
from kvinta.folders.router import router as folders_router
from kvinta.health.router import router as health_router
from kvinta.invites.router import router as invites_router
from kvinta.live.router import router as live_router
from kvinta.members.router import router as members_router
from kvinta.notes.router import router as notes_router
from kvinta.password_reset.router import router as password_reset_router
from kvinta.playlists.router import router as playlists_router
from kvinta.projector.router import router as projector_router
from kvinta.schemas import ErrorResponse
from kvinta.songs.router import router as songs_router
from kvinta.sync_state.router import router as sync_state_router
from kvinta.users.router import router as users_router

ROUTERS = (
    health_router,
    auth_router,
    password_reset_router,
    users_router,
    bands_router,
    members_router,
    invites_router,
    songs_router,
    notes_router,
    folders_router,
    playlists_router,
    sync_state_router,
    live_router,
    projector_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the parts of the application that need no settings."""
    app = FastAPI(
        title="Kvinta API",
        lifespan=lifespan,
        dependencies=[Depends(_disable_caching)],
        generate_unique_id_function=_get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    return app


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


async def _disable_caching(response: Response) -> None:
    # A phone's HTTP cache outlives a sign-out, so it must hold no token and no band's data.
    response.headers["Cache-Control"] = "no-store"
