import pytest

from kvinta.bands.models import Role
from tests.factories import create_band, delete_member, generate_id, patch_role
from tests.invalid_values import generate_variants
from tests.live.factories import build_payload, build_position, get_error_code, get_live_session

# Fixture names. `outsider` is the admin of another band, and only `leader` leads the session.
CALLERS = ("outsider", "member", "other_leader", "admin", "leader")
LEADER_ONLY = ("forbidden", "not_leader", "not_leader", "not_leader", None)
ERROR_CODES = {
    "join_session": ("forbidden", None, None, None, None),
    "position": LEADER_ONLY,
    "update_session": LEADER_ONLY,
    "end_session": LEADER_ONLY,
    "takeover": ("forbidden", "forbidden", "forbidden", None, "forbidden"),
}
LEADER_EVENTS = [name for name, codes in ERROR_CODES.items() if codes == LEADER_ONLY]


@pytest.fixture
def other_leader(add_member):
    return add_member(Role.LEADER)


@pytest.fixture
def payload(live_session, event_name, clock):
    if event_name == "position":
        return build_position(live_session)
    if event_name == "update_session":
        return build_payload(live_session, isBlank=True, plannedEnd=clock.format_time(hours=1))
    return build_payload(live_session)


def test_table_covers_every_event(app):
    handlers = app.state.socket_server.handlers

    assert {namespace: set(events) for namespace, events in handlers.items()} == {
        "/": {"connect", "disconnect", *ERROR_CODES},
        "/projector": {"connect"},
    }


@pytest.mark.parametrize("caller_name", CALLERS)
@pytest.mark.parametrize("event_name", ERROR_CODES)
def test_event_enforces_its_roles(
    request, connect_user, outsider, clock, payload, event_name, caller_name
):
    create_band(outsider)
    clock.advance_time(seconds=60)

    ack = connect_user(request.getfixturevalue(caller_name)).call_event(event_name, payload)

    expected_code = ERROR_CODES[event_name][CALLERS.index(caller_name)]
    assert get_error_code(ack) == expected_code
    assert (ack["session"] is None) is (expected_code is not None)


@pytest.mark.parametrize("event_name", LEADER_EVENTS)
def test_demoted_leader_cannot_publish(admin, band, leader, leader_socket, payload, event_name):
    patch_role(admin, band, leader, "member")

    assert get_error_code(leader_socket.call_event(event_name, payload)) == "forbidden"


@pytest.mark.parametrize("event_name", LEADER_EVENTS)
def test_removed_leader_cannot_publish(admin, band, leader, leader_socket, payload, event_name):
    delete_member(admin, band, leader)

    assert get_error_code(leader_socket.call_event(event_name, payload)) == "forbidden"


@pytest.mark.parametrize("event_name", LEADER_EVENTS)
def test_other_band_receives_nothing(connect_user, outsider, leader_socket, payload, event_name):
    create_band(outsider)
    socket = connect_user(outsider)

    leader_socket.call_event(event_name, payload)

    assert socket.read_events() == []


@pytest.mark.parametrize("event_name", ERROR_CODES)
def test_projector_events_are_ignored(admin, band, live_session, projector, payload, event_name):
    projector.emit_event(event_name, payload, ack_id=1)

    assert projector.read_events() == []
    assert get_live_session(admin, band) == live_session


@pytest.mark.parametrize("event_name", ERROR_CODES)
def test_unknown_session_is_not_found(admin_socket, payload, event_name):
    ack = admin_socket.call_event(event_name, payload | {"sessionId": generate_id()})

    assert get_error_code(ack) == "not_found"


@pytest.mark.parametrize("arguments", [(), ("text",), ({}, {})])
def test_malformed_arguments_fail_validation(leader_socket, arguments):
    assert get_error_code(leader_socket.call_event("position", *arguments)) == "validation_failed"


@pytest.mark.parametrize("event_name", ERROR_CODES)
def test_no_value_causes_an_internal_error(leader_socket, payload, event_name):
    for variant in generate_variants(payload):
        ack = leader_socket.call_event(event_name, variant)

        assert get_error_code(ack) != "internal_error", ascii(variant)


@pytest.mark.parametrize("planned_end", ["9999-12-31T23:59:59Z", "2027-01-10T10:00:00"])
def test_overflowing_or_naive_end_fails_validation(live_session, leader_socket, planned_end):
    update = build_payload(live_session, plannedEnd=planned_end)

    assert get_error_code(leader_socket.call_event("update_session", update)) == "validation_failed"
