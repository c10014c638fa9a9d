import re

import pytest

from tests.factories import (
    delete_member,
    delete_playlist,
    format_time,
    generate_id,
    patch_role,
    post_join,
    update_song,
)
from tests.live.factories import (
    EMPTY_SLIDE,
    build_payload,
    build_position,
    get_first_band,
    get_live_session,
)
from tests.route_requests import send_request
from tests.routes import ROUTES

CHANGING_ROUTES = {
    "PATCH /bands/{id}",
    "DELETE /bands/{id}",
    "PATCH /bands/{id}/members/{userId}",
    "DELETE /bands/{id}/members/{userId}",
    "POST /songs",
    "POST /songs/{id}/copy-to-band",
    "PUT /songs/{id}",
    "DELETE /songs/{id}",
    "POST /playlists",
    "PUT /playlists/{id}",
    "DELETE /playlists/{id}",
}


@pytest.fixture
def band_changed(band):
    return ("band_changed", {"bandId": band["id"]})


@pytest.fixture(params=["removal", "leaving", "account_deletion"])
def end_membership(request, admin, band):
    actions = {
        "removal": lambda user: delete_member(admin, band, user),
        "leaving": lambda user: delete_member(user, band, user),
        "account_deletion": lambda user: user.delete("/users/me"),
    }
    return lambda user: actions[request.param](user).raise_for_status()


@pytest.mark.parametrize("route_name", ROUTES)
def test_only_changes_emit_band_changed(
    connect_user, admin, member, band, route_name, route_request
):
    socket = connect_user(member)

    send_request(admin, route_name, route_request)

    expected_payloads = [{"bandId": band["id"]}] if route_name in CHANGING_ROUTES else []
    assert socket.read_payloads("band_changed") == expected_payloads


def test_join_notifies_old_and_new_members(connect_user, admin, outsider, invite, band_changed):
    sockets = [connect_user(admin), connect_user(outsider)]

    post_join(outsider, invite["code"])

    assert [socket.read_events() for socket in sockets] == [[band_changed]] * 2


def test_new_display_name_emits_band_changed(admin, member_socket, band_changed):
    admin.patch("/users/me", json={"displayName": "Zuzana"})

    assert member_socket.read_events() == [band_changed]


def test_write_that_loses_a_conflict_emits_nothing(admin, song, member_socket):
    update_song(admin, song, baseVersionId=generate_id(), updatedAt=format_time(-60))

    assert member_socket.read_events() == []


def test_former_member_receives_one_last_event(
    admin, member, song, live_session, leader_socket, member_socket, end_membership, band_changed
):
    member_socket.call_event("join_session", build_payload(live_session))

    end_membership(member)
    update_song(admin, song)
    leader_socket.call_event("position", build_position(live_session))
    leader_socket.call_event("end_session", build_payload(live_session))

    assert member_socket.read_events() == [band_changed]


def test_end_of_a_membership_changes_the_local_secret(admin, band, member, end_membership):
    end_membership(member)

    local_secret = get_first_band(admin)["localSecret"]
    assert re.fullmatch("[0-9a-f]{64}", local_secret)
    assert local_secret != band["localSecret"]


def test_join_and_role_change_keep_the_local_secret(admin, band, outsider, invite):
    post_join(outsider, invite["code"])
    patch_role(admin, band, outsider, "leader")

    assert get_first_band(outsider)["localSecret"] == band["localSecret"]


def test_playlist_deletion_ends_the_session(
    admin, band, playlist, live_session, member_socket, projector
):
    delete_playlist(admin, playlist)

    assert get_live_session(admin, band) is None
    assert member_socket.read_payloads("end_session") == [build_payload(live_session)]
    assert projector.read_events() == [("slide", EMPTY_SLIDE), ("end_session", {})]


def test_band_deletion_ends_the_session(admin, band, live_session, member_socket, projector):
    admin.delete(f"/bands/{band['id']}").raise_for_status()

    assert member_socket.read_payloads("end_session") == [build_payload(live_session)]
    assert projector.read_events() == [("slide", EMPTY_SLIDE), ("end_session", {})]
