import os
import time

import pytest

from tests.factories import delete_member
from tests.live.factories import CHORUS_SLIDE, build_position

REDIS_URL = os.environ.get("REDIS_URL")
DELIVERY_TIMEOUT_SECONDS = 10
POLL_INTERVAL_SECONDS = 0.02

pytestmark = pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set")


def wait_until(get_result):
    deadline = time.monotonic() + DELIVERY_TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"no result within {DELIVERY_TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@pytest.fixture
def leader_socket(start_server, connect_user, leader, live_session):
    return connect_user(leader, server=start_server(redis_url=REDIS_URL))


@pytest.fixture
def follower_server(start_server, connect_user, outsider):
    server = start_server(redis_url=REDIS_URL)
    # The first connection starts the subscription in the background.
    connect_user(outsider, server=server)
    manager = server.app.state.socket_server.manager
    wait_until(lambda: manager.pubsub and manager.pubsub.subscribed)
    return server


def test_slide_reaches_another_process(
    connect_projector, follower_server, live_session, leader_socket
):
    projector = connect_projector(live_session["projectorId"], server=follower_server)
    projector.read_events()

    leader_socket.call_event("position", build_position(live_session))

    assert wait_until(projector.read_events) == [("slide", CHORUS_SLIDE)]


def test_position_reaches_only_current_members_on_another_process(
    connect_user, follower_server, admin, band, member, live_session, leader_socket
):
    admin_socket = connect_user(admin, server=follower_server)
    member_socket = connect_user(member, server=follower_server)
    delete_member(admin, band, member)

    leader_socket.call_event("position", build_position(live_session))

    assert wait_until(admin_socket.read_events) == [("position", build_position(live_session))]
    assert member_socket.read_payloads("position") == []
