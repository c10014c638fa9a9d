from contextlib import ExitStack, closing

import pytest
from fastapi.testclient import TestClient

from tests.factories import create_playlist, create_song
from tests.live.factories import LIVE_SONG, run_checks, start_live_session
from tests.sockets import SocketClient


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_server(exit_stack, create_test_app):
    """Each server shares only the database with the others, as separate processes do."""
    return lambda **settings: exit_stack.enter_context(TestClient(create_test_app(**settings)))


@pytest.fixture
def open_socket(exit_stack, client):
    def open_socket_client(auth, namespace="/", server=client):
        return exit_stack.enter_context(closing(SocketClient(server, auth, namespace)))

    return open_socket_client


@pytest.fixture
def connect_user(open_socket):
    return lambda user, **options: open_socket({"token": user.access_token}, **options)


@pytest.fixture
def connect_projector(open_socket):
    return lambda code, **options: open_socket({"projectorId": code}, "/projector", **options)


@pytest.fixture
def advance_and_check(client, clock):
    def advance_time(**duration):
        clock.advance_time(**duration)
        run_checks(client)

    return advance_time


@pytest.fixture
def song(admin, band):
    return create_song(admin, band, **LIVE_SONG)


@pytest.fixture
def playlist(admin, band, song):
    sections = [
        {"name": "Prelude", "items": []},
        {"name": "Worship", "items": [{"songId": song["id"]}]},
    ]
    return create_playlist(admin, band, sections=sections)


@pytest.fixture
def verse_position(playlist):
    item_id = playlist["sections"][1]["items"][0]["id"]
    return {"sectionIdx": 1, "itemIdx": 0, "itemId": item_id, "songSectionId": "verse-1"}


@pytest.fixture
def live_session(leader, playlist, verse_position):
    return start_live_session(leader, playlist, currentItem=verse_position)


@pytest.fixture
def leader_socket(connect_user, leader, live_session):
    return connect_user(leader)


@pytest.fixture
def member_socket(connect_user, member, live_session):
    return connect_user(member)


@pytest.fixture
def admin_socket(connect_user, admin, live_session):
    return connect_user(admin)


@pytest.fixture
def projector(connect_projector, live_session):
    socket = connect_projector(live_session["projectorId"])
    socket.read_events()
    return socket
