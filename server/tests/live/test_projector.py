from dataclasses import replace

import pytest

from kvinta.rate_limits.limits import PROJECTOR_ID_PER_IP
from tests.factories import create_song, delete_song, generate_id, put_playlist, update_song
from tests.live.factories import (
    CHORUS_SLIDE,
    EMPTY_SLIDE,
    VERSE_SLIDE,
    build_payload,
    build_position,
)

MAX_FAILURE_COUNT = 3


@pytest.fixture
def reduce_rate_limit(monkeypatch):
    limit = replace(PROJECTOR_ID_PER_IP, max_attempt_count=MAX_FAILURE_COUNT)
    monkeypatch.setattr("kvinta.projector.namespace.PROJECTOR_ID_PER_IP", limit)


@pytest.mark.parametrize("format_id", [str, str.lower, " ".join, "\u00a0{}\n".format])
def test_connection_receives_the_current_slide(connect_projector, live_session, format_id):
    projector = connect_projector(format_id(live_session["projectorId"]))

    assert projector.read_events() == [("slide", VERSE_SLIDE)]


@pytest.mark.parametrize("projector_id", ["000000", "", None, 7, "\0", "\ud800", "A" * 500])
def test_wrong_id_is_refused(connect_projector, projector_id):
    assert connect_projector(projector_id).refusal == "not_found"


def test_id_of_an_ended_session_is_refused(connect_projector, live_session, leader_socket):
    leader_socket.call_event("end_session", build_payload(live_session))

    assert connect_projector(live_session["projectorId"]).refusal == "not_found"


@pytest.mark.usefixtures("reduce_rate_limit")
def test_wrong_ids_are_rate_limited(connect_projector, live_session):
    for _ in range(MAX_FAILURE_COUNT):
        connect_projector("000000")

    projector = connect_projector(live_session["projectorId"])

    assert (projector.refusal, projector.read_events()) == ("rate_limited", [])


@pytest.mark.usefixtures("reduce_rate_limit")
def test_correct_id_is_not_counted(connect_projector, live_session):
    for _ in range(MAX_FAILURE_COUNT + 1):
        assert connect_projector(live_session["projectorId"]).refusal is None


@pytest.mark.parametrize(
    ("overrides", "expected_slide"),
    [
        ({"songSectionId": "chorus-1"}, CHORUS_SLIDE),
        ({"songSectionId": "solo-1"}, EMPTY_SLIDE),
        ({"songSectionId": "unknown-1"}, EMPTY_SLIDE),
        ({"songSectionId": None}, EMPTY_SLIDE),
        ({"itemId": generate_id()}, EMPTY_SLIDE),
    ],
)
def test_position_sends_its_slide(
    live_session, leader_socket, projector, overrides, expected_slide
):
    leader_socket.call_event("position", build_position(live_session, **overrides))

    assert projector.read_events() == [("slide", expected_slide)]


def test_blank_hides_lyrics_until_it_is_cleared(live_session, leader_socket, projector):
    leader_socket.call_event("update_session", build_payload(live_session, isBlank=True))
    leader_socket.call_event("position", build_position(live_session))
    leader_socket.call_event("update_session", build_payload(live_session, isBlank=False))

    assert projector.read_payloads("slide") == [EMPTY_SLIDE, EMPTY_SLIDE, CHORUS_SLIDE]


def test_song_edit_updates_the_slide(admin, song, projector):
    update_song(admin, song, body="{section: Verse}\n[G]Corrected")

    assert projector.read_events() == [("slide", {"lines": ["Corrected"]})]


def test_song_deletion_empties_the_slide(admin, song, projector):
    delete_song(admin, song)

    assert projector.read_events() == [("slide", EMPTY_SLIDE)]


def test_slide_follows_its_item_through_a_playlist_edit(admin, band, playlist, projector):
    other_song = create_song(admin, band, body="{section: Verse}\nOther words")
    playlist["sections"][1]["items"].insert(0, {"songId": other_song["id"]})
    projector.read_events()

    put_playlist(admin, playlist, sections=playlist["sections"])

    assert projector.read_events() == [("slide", VERSE_SLIDE)]


def test_projector_receives_no_member_event(
    admin, band, live_session, admin_socket, projector, clock, advance_and_check
):
    admin.patch(f"/bands/{band['id']}", json={"name": "Morning Team"})
    advance_and_check(seconds=60)
    admin_socket.call_event("takeover", build_payload(live_session))
    update = build_payload(live_session, plannedEnd=clock.format_time(minutes=5))
    admin_socket.call_event("update_session", update)
    advance_and_check(seconds=1)
    admin_socket.call_event("end_session", build_payload(live_session))

    assert projector.read_events() == [("slide", EMPTY_SLIDE), ("end_session", {})]
