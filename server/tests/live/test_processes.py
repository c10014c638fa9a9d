from functools import partial

import pytest
from fastapi.testclient import TestClient

from tests.concurrency import run_concurrently
from tests.live.factories import (
    CHORUS_SLIDE,
    build_payload,
    build_position,
    get_live_session,
    run_checks,
    start_live_session,
)


@pytest.fixture
def session_before_restart(create_test_app, connect_user, leader, live_session, clock):
    with TestClient(create_test_app()) as server:
        socket = connect_user(leader, server=server)
        socket.call_event("position", build_position(live_session, seq=7))
        update = build_payload(live_session, plannedEnd=clock.format_time(minutes=60))
        ack = socket.call_event("update_session", update)
        socket.close()
    return ack["session"]


def test_restart_keeps_the_state(
    session_before_restart, start_server, connect_user, connect_projector, member, live_session
):
    server = start_server()

    socket = connect_user(member, server=server)
    projector = connect_projector(live_session["projectorId"], server=server)

    ack = socket.call_event("join_session", build_payload(live_session))
    assert ack["session"] == session_before_restart
    assert projector.read_events() == [("slide", CHORUS_SLIDE)]


@pytest.mark.usefixtures("session_before_restart")
def test_restart_keeps_the_deadlines(start_server, connect_user, member, clock):
    server = start_server()
    socket = connect_user(member, server=server)

    for minutes in (1, 54, 35):
        clock.advance_time(minutes=minutes)
        run_checks(server)

    event_names = [name for name, _ in socket.read_events()]
    assert event_names == ["session_updated", "warning", "end_session"]


@pytest.mark.parametrize(
    ("minutes", "event_name"), [(1, "session_updated"), (55, "warning"), (90, "end_session")]
)
def test_deadline_fires_on_one_of_several_processes(
    start_server, connect_user, leader, member, playlist, clock, minutes, event_name
):
    start_live_session(leader, playlist, plannedEnd=clock.format_time(minutes=60))
    servers = [start_server() for _ in range(3)]
    sockets = [connect_user(member, server=server) for server in servers]
    clock.advance_time(minutes=minutes)

    run_concurrently(*(partial(run_checks, server) for server in servers))
    for server in servers:
        run_checks(server)

    assert sum(len(socket.read_payloads(event_name)) for socket in sockets) == 1


def test_leader_on_another_process_prevents_takeover(
    client, start_server, connect_user, leader, band, live_session, clock
):
    other_server = start_server()
    connect_user(leader, server=other_server)

    clock.advance_time(minutes=10)
    run_checks(other_server)
    run_checks(client)

    assert get_live_session(leader, band)["canTakeOver"] is False


def test_takeover_is_offered_when_the_process_of_the_leader_stops_its_heartbeat(
    start_server, connect_user, leader, band, live_session, advance_and_check
):
    connect_user(leader, server=start_server())

    advance_and_check(seconds=60)

    assert get_live_session(leader, band)["canTakeOver"] is True
