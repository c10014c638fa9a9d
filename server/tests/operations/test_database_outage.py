from unittest.mock import AsyncMock

import anyio
import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError, OperationalError

TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
""")


def test_first_request_after_a_lost_connection_succeeds(admin, session):
    connection = session.connection()
    admin.get("/users/me")  # Leaves a second connection in the pool.

    assert any(connection.scalars(TERMINATE_OTHER_CONNECTIONS).all())
    assert admin.get("/users/me").status_code == 200


def test_database_error_omits_the_parameter_values(session):
    with pytest.raises(DBAPIError) as error:
        session.connection().execute(text("SELECT :hash, 1 / 0"), {"hash": "secret-value"})

    assert "secret-value" not in str(error.value)


def test_monitor_continues_after_an_outage(app, monkeypatch):
    outage = OperationalError(None, None, ConnectionRefusedError())
    monitor = app.state.live_monitor
    monkeypatch.setattr("kvinta.live.monitor.CHECK_INTERVAL_SECONDS", 0)
    monkeypatch.setattr(monitor, "run_checks", AsyncMock(side_effect=[outage, SystemExit]))

    with pytest.raises(SystemExit):
        anyio.run(monitor.run_forever)
