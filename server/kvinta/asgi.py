"""The production entry point: `uvicorn kvinta.asgi:app`."""

from kvinta.main import create_app
from kvinta.settings import load_settings

app = create_app(load_settings())
