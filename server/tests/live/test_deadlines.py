from threading import Event

import pytest

from tests.live.factories import EMPTY_SLIDE, build_payload, build_position, get_live_session

CHECK_TIMEOUT_SECONDS = 10


@pytest.fixture
def set_planned_end(live_session, leader_socket, clock):
    def send_update(**offset):
        update = build_payload(live_session, plannedEnd=clock.format_time(**offset))
        leader_socket.call_event("update_session", update)
        return update

    return send_update


def test_warning_is_sent_five_minutes_before_the_end(
    member_socket, set_planned_end, advance_and_check
):
    expected_warning = set_planned_end(minutes=60)

    advance_and_check(minutes=54, seconds=59)
    assert member_socket.read_payloads("warning") == []

    advance_and_check(seconds=1)
    assert member_socket.read_payloads("warning") == [expected_warning]


def test_warning_is_sent_once_per_planned_end(member_socket, set_planned_end, advance_and_check):
    expected_warning = set_planned_end(minutes=5)
    advance_and_check(minutes=1)

    set_planned_end(minutes=4)
    advance_and_check(minutes=1)

    assert member_socket.read_payloads("warning") == [expected_warning]


def test_extension_gets_a_warning_of_its_own(member_socket, set_planned_end, advance_and_check):
    first_warning = set_planned_end(minutes=5)
    advance_and_check(minutes=1)

    second_warning = set_planned_end(minutes=19)
    advance_and_check(minutes=14)

    assert member_socket.read_payloads("warning") == [first_warning, second_warning]


def test_session_ends_30_minutes_after_the_planned_end(
    live_session, member_socket, projector, set_planned_end, advance_and_check
):
    set_planned_end(minutes=60)

    advance_and_check(minutes=89, seconds=59)
    assert member_socket.read_payloads("end_session") == []

    advance_and_check(seconds=1)
    assert member_socket.read_payloads("end_session") == [build_payload(live_session)]
    assert projector.read_events() == [("slide", EMPTY_SLIDE), ("end_session", {})]


@pytest.mark.parametrize("event_name", ["position", "update_session"])
def test_session_ends_six_hours_after_the_last_activity(
    admin, band, live_session, leader_socket, advance_and_check, event_name
):
    advance_and_check(hours=5)
    leader_socket.call_event(event_name, build_position(live_session))

    advance_and_check(hours=6, seconds=-1)
    assert get_live_session(admin, band) is not None

    advance_and_check(seconds=1)
    assert get_live_session(admin, band) is None


def test_planned_end_disables_the_inactivity_timeout(
    admin, band, set_planned_end, advance_and_check
):
    set_planned_end(hours=10)

    advance_and_check(hours=9)

    assert get_live_session(admin, band) is not None


def test_monitor_continues_after_a_failed_check(start_server, monkeypatch):
    first_check, second_check = Event(), Event()

    def fail_first_check(*_):
        if not first_check.is_set():
            first_check.set()
            raise ConnectionError
        second_check.set()

    monkeypatch.setattr("kvinta.live.monitor.apply_deadlines", fail_first_check)
    monkeypatch.setattr("kvinta.live.monitor.CHECK_INTERVAL_SECONDS", 0.01)

    start_server()

    assert second_check.wait(CHECK_TIMEOUT_SECONDS)
