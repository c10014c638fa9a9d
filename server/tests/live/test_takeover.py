from functools import partial

import pytest

from kvinta.bands.models import Role
from tests.concurrency import run_concurrently
from tests.factories import delete_member, patch_role
from tests.live.factories import build_payload, build_position, get_error_code


def take_over(socket, live_session):
    return socket.call_event("takeover", build_payload(live_session))


def read_takeover_flags(socket):
    return [payload["canTakeOver"] for payload in socket.read_payloads("session_updated")]


def test_takeover_is_offered_once_after_60_seconds(leader_socket, admin_socket, advance_and_check):
    advance_and_check(minutes=10)
    leader_socket.close()

    advance_and_check(seconds=59)
    assert read_takeover_flags(admin_socket) == []

    advance_and_check(seconds=1)
    assert read_takeover_flags(admin_socket) == [True]

    advance_and_check(seconds=1)
    assert read_takeover_flags(admin_socket) == []


def test_takeover_before_60_seconds_is_rejected(live_session, admin_socket, advance_and_check):
    advance_and_check(seconds=59)

    assert get_error_code(take_over(admin_socket, live_session)) == "leader_connected"


def test_any_socket_of_the_leader_prevents_takeover(
    connect_user, leader, live_session, leader_socket, admin_socket, advance_and_check
):
    connect_user(leader)
    leader_socket.close()

    advance_and_check(minutes=10)

    assert get_error_code(take_over(admin_socket, live_session)) == "leader_connected"


def test_reconnection_of_the_leader_withdraws_the_offer(
    connect_user, leader, live_session, admin_socket, advance_and_check
):
    advance_and_check(seconds=60)

    connect_user(leader)
    assert get_error_code(take_over(admin_socket, live_session)) == "leader_connected"

    advance_and_check(seconds=1)
    assert read_takeover_flags(admin_socket) == [True, False]


def test_repeated_takeover_is_sent_once(
    admin, live_session, admin_socket, member_socket, advance_and_check
):
    admin.patch("/users/me", json={"displayName": "Zuzana"})
    advance_and_check(seconds=60)

    sessions = [take_over(admin_socket, live_session)["session"] for _ in range(2)]

    expected_session = live_session | {"leaderId": admin.id, "leaderName": "Zuzana"}
    assert sessions == [expected_session] * 2
    assert member_socket.read_payloads("takeover") == [expected_session]


def test_seq_continues_after_takeover(
    live_session, leader_socket, admin_socket, member_socket, advance_and_check
):
    leader_socket.call_event("position", build_position(live_session, seq=7))
    leader_socket.close()
    advance_and_check(seconds=60)

    stored_seq = take_over(admin_socket, live_session)["session"]["seq"]
    for seq in (1, stored_seq + 1):
        admin_socket.call_event("position", build_position(live_session, seq))

    assert [position["seq"] for position in member_socket.read_payloads("position")] == [7, 8]


def test_previous_leader_returns_as_a_follower(
    connect_user, leader, live_session, admin_socket, advance_and_check
):
    advance_and_check(seconds=60)
    take_over(admin_socket, live_session)
    socket = connect_user(leader)

    ack = socket.call_event("position", build_position(live_session, seq=9))
    admin_socket.call_event("position", build_position(live_session))

    assert get_error_code(ack) == "not_leader"
    assert socket.read_payloads("position") == [build_position(live_session)]


def test_one_of_simultaneous_takeovers_succeeds(
    connect_user, add_member, live_session, advance_and_check
):
    sockets = [connect_user(add_member(Role.ADMIN)) for _ in range(4)]
    advance_and_check(seconds=60)

    acks = run_concurrently(*(partial(take_over, socket, live_session) for socket in sockets))

    assert [get_error_code(ack) for ack in acks if ack["error"]] == ["leader_connected"] * 3


@pytest.mark.parametrize(
    "revoke_role",
    [
        partial(patch_role, role="member"),
        delete_member,
        lambda _admin, _band, leader: leader.delete("/users/me"),
    ],
    ids=["demotion", "removal", "account_deletion"],
)
@pytest.mark.usefixtures("leader_socket")
def test_leader_without_the_role_is_replaceable_at_once(
    admin, band, leader, live_session, admin_socket, advance_and_check, revoke_role
):
    revoke_role(admin, band, leader).raise_for_status()

    advance_and_check(seconds=1)

    assert read_takeover_flags(admin_socket) == [True]
    assert take_over(admin_socket, live_session)["session"]["leaderId"] == admin.id
