import math
import os
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url
from sqlmodel import Session, delete

from dev.server.mail import MemoryMailer
from dev.server.provisioning import create_temporary_database, migrate_database
from kvinta.bands.models import MembershipRow, Role
from kvinta.main import create_app
from kvinta.rate_limits.models import AttemptRow
from kvinta.settings import Settings
from kvinta.songs.models import IS_SHARED, SongRow
from tests.clock import FakeClock
from tests.factories import (
    PASSWORD_HASH_ROUNDS,
    SECRET_KEY,
    create_folder,
    create_invite,
    create_note,
    create_playlist,
    create_song,
    import_songs,
    list_shared_songs,
    parse_reset_code,
    post_reset_request,
)
from tests.inserts import insert_band, insert_user
from tests.route_requests import RouteVariables, build_request


@pytest.fixture(scope="session")
def server_url():
    url = make_url(os.environ.get("DATABASE_URL") or "postgresql://localhost/postgres")
    # A temporary database needs no fsync at each commit.
    url = url.update_query_dict({"options": "--synchronous_commit=off"})
    return url.render_as_string(hide_password=False)


@pytest.fixture(scope="session")
def database_url(server_url):
    """One database for each pytest-xdist worker. Each test creates its own users and bands."""
    with create_temporary_database(server_url) as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def mailer():
    return MemoryMailer()


@pytest.fixture(scope="session")
def clock():
    return FakeClock()


@pytest.fixture(scope="session", autouse=True)
def disable_periodic_checks():
    """Tests run the live monitor's checks explicitly."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr("kvinta.live.monitor.CHECK_INTERVAL_SECONDS", math.inf)
        yield


@pytest.fixture(scope="session")
def create_test_app(database_url, mailer, clock):
    def create_app_with_settings(redis_url=None):
        settings = Settings(
            database_url=database_url,
            secret_key=SECRET_KEY,
            password_hash_rounds=PASSWORD_HASH_ROUNDS,
            redis_url=redis_url,
        )
        return create_app(settings, mailer, clock)

    return create_app_with_settings


@pytest.fixture(scope="session")
def app(create_test_app):
    return create_test_app()


@pytest.fixture(scope="session")
def client(app):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def session(app):
    with Session(app.state.database.engine) as database_session:
        yield database_session


@pytest.fixture(autouse=True)
def reset_rate_limits(session):
    session.exec(delete(AttemptRow))
    session.commit()


@pytest.fixture
def advance_clock(monkeypatch):
    def patch_clock(module_name, **duration):
        now = datetime.now(UTC) + timedelta(**duration)
        monkeypatch.setattr(f"kvinta.{module_name}.get_current_time", lambda: now)

    return patch_clock


@pytest.fixture
def request_reset_code(client, mailer):
    def request_code(email):
        post_reset_request(client, email).raise_for_status()
        return parse_reset_code(mailer.last_mail_by_recipient[email].text)

    return request_code


@pytest.fixture
def admin(client):
    return insert_user(client)


@pytest.fixture
def outsider(client):
    return insert_user(client)


@pytest.fixture
def band(session, admin):
    return insert_band(session, admin)


@pytest.fixture
def add_member(client, session, band):
    def add_member_with_role(role):
        user = insert_user(client)
        session.add(MembershipRow(band_id=UUID(band["id"]), user_id=UUID(user.id), role=role))
        session.commit()
        return user

    return add_member_with_role


@pytest.fixture
def leader(add_member):
    return add_member(Role.LEADER)


@pytest.fixture
def member(add_member):
    return add_member(Role.MEMBER)


@pytest.fixture
def song(admin, band):
    return create_song(admin, band)


@pytest.fixture
def empty_shared_database(session):
    session.exec(delete(SongRow).where(IS_SHARED))
    session.commit()


@pytest.fixture
def shared_song(session, admin, empty_shared_database):
    import_songs(session, {"/charts/hello.cho": {}})
    return list_shared_songs(admin)["items"][0]


@pytest.fixture
def note(admin, song):
    return create_note(admin, song)


@pytest.fixture
def folder(admin):
    return create_folder(admin)


@pytest.fixture
def playlist(admin, band):
    return create_playlist(admin, band)


@pytest.fixture
def invite(admin, band):
    return create_invite(admin, band)


@pytest.fixture
def other_member(add_member):
    return add_member(Role.MEMBER)


@pytest.fixture
def reset_code(other_member, request_reset_code):
    return request_reset_code(other_member.email)


@pytest.fixture
def route_variables(request, band):
    return RouteVariables(request.getfixturevalue)


@pytest.fixture
def route_request(route_name, route_variables):
    """The valid request for the test's `route_name` parameter."""
    return build_request(route_name, route_variables)
