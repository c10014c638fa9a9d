from typing import Literal, TypeVar

from pydantic import EmailStr, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class EnvironmentSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    # PostgresDsn would reject the host-less URL of a Unix socket.
    database_url: str = Field(
        pattern=r"^postgres(ql)?(\+psycopg)?://",
        description="a URL such as postgresql://localhost/kvinta",
    )


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(
        min_length=MIN_SECRET_KEY_LENGTH,
        description=f"a random string of at least {MIN_SECRET_KEY_LENGTH} characters",
    )
    password_hash_rounds: int = Field(
        default=12, ge=4, le=31, description="a bcrypt cost from 4 to 31"
    )
    redis_url: str | None = Field(
        default=None, pattern=r"^(rediss?|unix)://", description="a URL such as redis://localhost"
    )


class SmtpSettings(EnvironmentSettings):
    smtp_host: str = Field(description="the host name of the SMTP server")
    smtp_security: Literal["starttls", "tls"] = Field(
        default="starttls", description="starttls (default port 587) or tls (default port 465)"
    )
    smtp_port: int | None = Field(default=None, ge=1, le=65_535, description="a TCP port")
    smtp_username: str | None = Field(default=None, description="the SMTP user name")
    smtp_password: SecretStr = Field(default=SecretStr(""), description="the SMTP password")
    smtp_sender: EmailStr = Field(description="an email address such as kvinta@example.com")


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        raise SystemExit(_format_settings_error(settings_type, error)) from None


def _format_settings_error(settings_type: type[EnvironmentSettings], error: ValidationError) -> str:
    lines = []
    for detail in error.errors():
        field_name = str(detail["loc"][0])
        problem = "is not set" if detail["type"] == "missing" else "is invalid"
        expected = settings_type.model_fields[field_name].description
        lines.append(f"{field_name.upper()} {problem}: expected {expected}.")
    return "\n".join(lines)
