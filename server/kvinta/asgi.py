"""The production entry point: `uvicorn kvinta.asgi:app`."""

from kvinta.mail.smtp import SmtpMailer
from kvinta.main import create_app
from kvinta.settings import Settings, SmtpSettings, load_settings

app = create_app(load_settings(Settings), SmtpMailer(load_settings(SmtpSettings)))
