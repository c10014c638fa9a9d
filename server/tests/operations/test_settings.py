import pytest

from kvinta.database import build_driver_url
from kvinta.settings import Settings, SmtpSettings, load_settings
from tests.factories import SECRET_KEY


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/kvinta")
    monkeypatch.setenv("SECRET_KEY", SECRET_KEY)


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY"])
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^{name} is not set"):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", "x" * 31), ("DATABASE_URL", "sqlite:///songs"), ("DATABASE_URL", "songs")],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^{name} is invalid") as exit_info:
        load_settings(Settings)

    assert value not in str(exit_info.value)


@pytest.mark.parametrize(
    "url",
    [
        "postgresql://user:p%40ss@localhost:5432/kvinta",
        "postgres://localhost/kvinta",
        "postgresql+psycopg://localhost/kvinta",
        "postgresql:///kvinta",
    ],
)
def test_database_url_selects_psycopg(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    driver_url = build_driver_url(load_settings(Settings).database_url)

    assert (driver_url.drivername, driver_url.database) == ("postgresql+psycopg", "kvinta")


def test_smtp_without_tls_is_rejected(monkeypatch):
    monkeypatch.setenv("SMTP_SECURITY", "none")

    with pytest.raises(SystemExit, match="SMTP_SECURITY is invalid: expected starttls"):
        load_settings(SmtpSettings)
