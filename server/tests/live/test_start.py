import re
from functools import partial

from tests.concurrency import WRITER_COUNT, repeat_concurrently
from tests.factories import create_band, create_playlist, delete_playlist, generate_id, get_error
from tests.live.factories import (
    build_payload,
    get_first_band,
    get_live_session,
    post_live_session,
    start_live_session,
)


def test_session_starts_on_the_first_item(leader, band, playlist, verse_position, clock):
    session_id = generate_id()

    live_session = start_live_session(leader, playlist, id=session_id)

    assert re.fullmatch("[A-Z3479]{6}", live_session.pop("projectorId"))
    assert live_session == {
        "id": session_id,
        "bandId": band["id"],
        "playlistId": playlist["id"],
        "leaderId": leader.id,
        "leaderName": "Eva",
        "state": "live",
        "currentItem": verse_position | {"songSectionId": None},
        "seq": 0,
        "plannedEnd": None,
        "startedAt": clock.format_time(),
        "isBlank": False,
        "canTakeOver": False,
    }


def test_start_is_sent_to_members(connect_user, leader, member, playlist):
    socket = connect_user(member)

    live_session = start_live_session(leader, playlist)

    assert socket.read_events() == [("session_updated", live_session)]


def test_band_is_live_during_its_session(member, band, live_session):
    assert get_live_session(member, band) == live_session
    assert get_first_band(member)["isLive"] is True


def test_other_band_is_not_live(outsider, live_session):
    assert create_band(outsider)["isLive"] is False


def test_band_is_not_live_after_the_end(member, band, live_session, leader_socket):
    leader_socket.call_event("end_session", build_payload(live_session))

    assert get_live_session(member, band) is None
    assert get_first_band(member)["isLive"] is False


def test_second_start_returns_409(admin, playlist, live_session):
    assert get_error(post_live_session(admin, playlist)) == (409, "live_session_exists")


def test_one_of_simultaneous_starts_succeeds(leader, playlist):
    responses = repeat_concurrently(partial(post_live_session, leader, playlist))

    errors = [get_error(response) for response in responses if response.status_code != 201]
    assert errors == [(409, "live_session_exists")] * (WRITER_COUNT - 1)


def test_simultaneous_repeats_return_one_session(leader, playlist):
    sessions = repeat_concurrently(partial(start_live_session, leader, playlist, id=generate_id()))

    assert sessions == [sessions[0]] * WRITER_COUNT


def test_repeat_does_not_restart_an_ended_session(leader, playlist, live_session, leader_socket):
    leader_socket.call_event("end_session", build_payload(live_session))

    assert start_live_session(leader, playlist, id=live_session["id"])["state"] == "ended"


def test_projector_id_is_not_reused(leader, playlist, live_session, leader_socket, monkeypatch):
    leader_socket.call_event("end_session", build_payload(live_session))
    codes = iter([live_session["projectorId"], "UNIQUE"])
    monkeypatch.setattr("kvinta.live.service.generate_code", lambda *_: next(codes))

    assert start_live_session(leader, playlist)["projectorId"] == "UNIQUE"


def test_id_of_another_band_returns_409(outsider, live_session):
    other_playlist = create_playlist(outsider, create_band(outsider))

    response = post_live_session(outsider, other_playlist, id=live_session["id"])

    assert get_error(response) == (409, "id_taken")


def test_empty_playlist_returns_422(admin, band):
    response = post_live_session(admin, create_playlist(admin, band))

    assert get_error(response) == (422, "validation_failed")


def test_deleted_playlist_returns_404(admin, playlist):
    delete_playlist(admin, playlist)

    assert get_error(post_live_session(admin, playlist)) == (404, "not_found")


def test_expired_planned_end_returns_422(admin, playlist, clock):
    response = post_live_session(admin, playlist, plannedEnd=clock.format_time(minutes=-30))

    assert get_error(response) == (422, "validation_failed")
