"""Serves the files that Vite builds from the repository's projector/ directory."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles

STATIC_DIRECTORY = Path(__file__).parent / "static"
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; "
    "connect-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)
SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",  # The page's URL holds the projector ID.
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/projector", include_in_schema=False)


@router.get("")
async def get_projector_page(request: Request) -> Response:
    return await _serve_file(request, STATIC_DIRECTORY, "index.html", cache_control="no-cache")


@router.get("/assets/{file_name}")
async def get_projector_asset(request: Request, file_name: str) -> Response:
    """An asset's name contains the hash of its content."""
    return await _serve_file(
        request, STATIC_DIRECTORY / "assets", file_name, cache_control="max-age=31536000, immutable"
    )


async def _serve_file(
    request: Request, directory: Path, file_name: str, *, cache_control: str
) -> Response:
    # Mounted, StaticFiles would answer 500 instead of 404 until the page is built.
    files = StaticFiles(directory=directory, check_dir=False)
    response = await files.get_response(file_name, request.scope)
    response.headers.update(SECURITY_HEADERS | {"Cache-Control": cache_control})
    return response
