import pytest

from tests.factories import generate_id
from tests.live.factories import build_payload, build_position, get_error_code, get_live_session


def test_positions_reach_members_in_order(live_session, leader_socket, member_socket):
    positions = [build_position(live_session, seq) for seq in range(1, 21)]

    for position in positions:
        leader_socket.emit_event("position", position)

    assert leader_socket.read_payloads("position") == positions
    assert member_socket.read_payloads("position") == positions


def test_join_returns_the_latest_position(connect_user, member, live_session, leader_socket):
    leader_socket.call_event("position", build_position(live_session, seq=7))

    ack = connect_user(member).call_event("join_session", build_payload(live_session))

    assert ack["session"]["seq"] == 7
    assert ack["session"]["currentItem"]["songSectionId"] == "chorus-1"


@pytest.mark.parametrize("stale_seq", [0, 4, 5])
def test_stale_seq_changes_nothing(live_session, leader_socket, member_socket, stale_seq):
    position = build_position(live_session, seq=5)
    expected_ack = leader_socket.call_event("position", position)

    stale_position = build_position(live_session, stale_seq, songSectionId="solo-1")
    ack = leader_socket.call_event("position", stale_position)

    assert ack == expected_ack
    assert member_socket.read_events() == [("position", position)]


def test_position_on_an_unknown_item_is_published(live_session, leader_socket, member_socket):
    position = build_position(live_session, itemId=generate_id())

    leader_socket.call_event("position", position)

    assert member_socket.read_payloads("position") == [position]


def test_update_keeps_omitted_fields(live_session, leader_socket, member_socket, clock):
    planned_end = clock.format_time(hours=1)

    for fields in ({"plannedEnd": planned_end}, {"isBlank": True}, {"plannedEnd": None}):
        leader_socket.call_event("update_session", build_payload(live_session, **fields))

    assert member_socket.read_payloads("session_updated") == [
        live_session | {"plannedEnd": planned_end},
        live_session | {"plannedEnd": planned_end, "isBlank": True},
        live_session | {"isBlank": True},
    ]


def test_update_rejects_an_expired_planned_end(live_session, leader_socket, clock):
    update = build_payload(live_session, plannedEnd=clock.format_time(minutes=-30))

    assert get_error_code(leader_socket.call_event("update_session", update)) == "validation_failed"


def test_repeated_end_is_sent_once(live_session, leader_socket, member_socket):
    acks = [leader_socket.call_event("end_session", build_payload(live_session)) for _ in range(2)]

    assert acks == [{"session": live_session | {"state": "ended"}, "error": None}] * 2
    assert member_socket.read_events() == [("end_session", build_payload(live_session))]


def test_join_returns_an_ended_session(live_session, leader_socket, member_socket):
    leader_socket.call_event("end_session", build_payload(live_session))

    ack = member_socket.call_event("join_session", build_payload(live_session))

    assert ack["session"]["state"] == "ended"


@pytest.mark.parametrize(
    ("socket_name", "event_name"),
    [
        ("leader_socket", "position"),
        ("leader_socket", "update_session"),
        ("admin_socket", "takeover"),
    ],
)
def test_ended_session_rejects_changes(
    request, live_session, leader_socket, socket_name, event_name
):
    leader_socket.call_event("end_session", build_payload(live_session))

    ack = request.getfixturevalue(socket_name).call_event(event_name, build_position(live_session))

    assert get_error_code(ack) == "session_ended"


def test_failed_commit_sends_no_event(
    app, admin, band, live_session, leader_socket, member_socket, monkeypatch
):
    def fail_commit(_connection):
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(app.state.database.engine.dialect, "do_commit", fail_commit)
        ack = leader_socket.call_event("position", build_position(live_session))

    assert get_error_code(ack) == "internal_error"
    assert member_socket.read_events() == []
    assert get_live_session(admin, band) == live_session
