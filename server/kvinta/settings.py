from typing import TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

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


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        raise SystemExit(_format_settings_error(error)) from None


def _format_settings_error(error: ValidationError) -> str:
    lines = []
    for detail in error.errors():
        field_name = str(detail["loc"][0])
        problem = "is not set" if detail["type"] == "missing" else "is invalid"
        expected = Settings.model_fields[field_name].description
        lines.append(f"{field_name.upper()} {problem}: expected {expected}.")
    return "\n".join(lines)
