from unittest.mock import Mock

import pytest
from jose import ExpiredSignatureError

from tests.factories import post_login, post_refresh, post_reset_confirmation
from tests.live.factories import build_position, get_error_code, run_checks


def log_out(user):
    return user.post("/auth/logout", json={"refreshToken": user.refresh_token})


@pytest.fixture(params=["logout", "password_reset", "account_deletion"])
def revoke_login(request, client, request_reset_code):
    actions = {
        "logout": log_out,
        "password_reset": lambda user: post_reset_confirmation(
            client, user.email, request_reset_code(user.email)
        ),
        "account_deletion": lambda user: user.delete("/users/me"),
    }
    return lambda user: actions[request.param](user).raise_for_status()


@pytest.mark.parametrize("auth", [None, {}, "x", {"token": 1}, {"token": "x"}, {"token": "\ud800"}])
def test_invalid_auth_is_refused(open_socket, auth):
    assert open_socket(auth).refusal == "not_authenticated"


def test_refresh_token_is_refused(open_socket, admin):
    assert open_socket({"token": admin.refresh_token}).refusal == "not_authenticated"


def test_expired_token_is_refused(open_socket, client, admin, advance_clock):
    advance_clock("auth.tokens", minutes=-16)
    token = post_refresh(client, admin.refresh_token).json()["accessToken"]

    assert open_socket({"token": token}).refusal == "not_authenticated"


def test_socket_outlives_its_access_token(
    leader, live_session, leader_socket, member_socket, advance_and_check, monkeypatch
):
    monkeypatch.setattr("jose.jwt.decode", Mock(side_effect=ExpiredSignatureError))
    advance_and_check(minutes=20)

    leader_socket.call_event("position", build_position(live_session))

    assert leader.get("/bands").status_code == 401
    assert member_socket.read_events() == [("position", build_position(live_session))]


def test_revoked_login_is_refused(connect_user, member, revoke_login):
    revoke_login(member)

    assert connect_user(member).refusal == "not_authenticated"


def test_revoked_login_is_disconnected(client, member, member_socket, revoke_login):
    revoke_login(member)

    run_checks(client)

    assert member_socket.read_events()[-1] == ("disconnect", None)


def test_revoked_login_receives_nothing_before_its_disconnection(
    member, live_session, leader_socket, member_socket, revoke_login
):
    revoke_login(member)

    leader_socket.call_event("position", build_position(live_session))

    assert member_socket.read_payloads("position") == []


def test_revoked_login_cannot_publish(leader, live_session, leader_socket, revoke_login):
    revoke_login(leader)

    ack = leader_socket.call_event("position", build_position(live_session))

    assert get_error_code(ack) == "not_authenticated"


def test_logout_keeps_the_socket_of_another_device(
    client, open_socket, member, live_session, leader_socket
):
    socket = open_socket({"token": post_login(client, member.email).json()["accessToken"]})
    log_out(member)
    run_checks(client)

    leader_socket.call_event("position", build_position(live_session))

    assert socket.read_events() == [("position", build_position(live_session))]
