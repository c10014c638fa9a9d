"""The production entry point: `uvicorn kvinta.asgi:app`."""

from kvinta.main import create_app
from kvinta.settings import Settings, load_settings

app = create_app(load_settings(Settings))
