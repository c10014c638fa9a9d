import os
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from dev.server.provisioning import create_temporary_database, migrate_database
from kvinta.bands.models import MembershipRow, Role
from kvinta.main import create_app
from kvinta.settings import Settings
from tests.factories import SECRET_KEY, create_band, create_song, create_user_client


@pytest.fixture(scope="session")
def server_url():
    return os.environ.get("DATABASE_URL") or "postgresql://localhost/postgres"


@pytest.fixture(scope="session")
def database_url(server_url):
    """One database for the whole run. Each test creates its own users and bands."""
    with create_temporary_database(server_url) as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def app(database_url):
    return create_app(
        Settings(database_url=database_url, secret_key=SECRET_KEY, password_hash_rounds=4)
    )


@pytest.fixture(scope="session")
def client(app):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def session(app):
    with Session(app.state.database.engine) as database_session:
        yield database_session


@pytest.fixture
def admin(client):
    return create_user_client(client)


@pytest.fixture
def outsider(client):
    return create_user_client(client)


@pytest.fixture
def band(admin):
    return create_band(admin)


@pytest.fixture
def add_member(client, session, band):
    def add_member_with_role(role):
        user = create_user_client(client)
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
