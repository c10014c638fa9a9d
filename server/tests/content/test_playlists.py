from uuid import UUID

import pytest

from kvinta.playlists.models import PlaylistRow
from kvinta.playlists.schemas import PlaylistContent
from kvinta.playlists.service import PlaylistCollection
from tests.factories import (
    build_change,
    create_band,
    create_playlist,
    create_song,
    delete_song,
    format_time,
    generate_id,
    get_error,
    list_playlists,
    post_playlist,
    put_playlist,
)

VALIDATION_ERROR = (422, "validation_failed")


def build_section(song, item_count=1, **item_fields):
    return {"name": "Opening", "items": [{"songId": song["id"]} | item_fields] * item_count}


def test_created_playlist_keeps_its_content(leader, member, band, song):
    section = build_section(song, id=generate_id(), keyOverride="F#m") | {"id": generate_id()}
    content = {"name": "Večer", "date": "2027-12-31", "isTemplate": True, "sections": [section]}

    playlist = create_playlist(leader, band, **content)

    assert member.get(f"/playlists/{playlist['id']}").json() == playlist | content


def test_repeated_song_gets_distinct_item_ids(admin, band, song):
    playlist = create_playlist(admin, band, sections=[build_section(song, item_count=2)])

    first_item, second_item = playlist["sections"][0]["items"]
    assert first_item["id"] != second_item["id"]


def test_repeated_creation_returns_the_stored_playlist(admin, band, playlist):
    assert create_playlist(admin, band, id=playlist["id"], name="Repeated") == playlist


def test_songs_and_playlists_share_the_band_revision(admin, band, playlist):
    song = create_song(admin, band)

    page = list_playlists(admin, band)

    assert (page["items"], page["revision"]) == ([playlist], song["revision"])


def test_repeated_update_returns_the_overwritten_playlist_again(admin, leader, song, playlist):
    changes = {"sections": [build_section(song)], "updatedAt": format_time(-10)}
    stored_playlist = put_playlist(leader, playlist, **changes).json()["item"]
    version_id = generate_id()
    put_playlist(admin, playlist, versionId=version_id)

    result = put_playlist(admin, playlist, versionId=version_id).json()

    assert result["conflict"] == {"winner": "request", "overwritten": stored_playlist}


def test_deleted_playlist_is_listed_as_a_tombstone(admin, band, playlist):
    admin.delete(f"/playlists/{playlist['id']}", params=build_change(playlist))

    page = list_playlists(admin, band)

    assert (page["items"], page["deletedIds"]) == ([], [playlist["id"]])


def test_tombstone_keeps_no_content(admin, playlist, session):
    admin.delete(f"/playlists/{playlist['id']}")

    row = session.get(PlaylistRow, UUID(playlist["id"]))

    content = row.model_dump(include=set(PlaylistContent.model_fields))
    assert content == PlaylistCollection.empty_content


def test_deleted_song_stays_valid(admin, song, playlist):
    delete_song(admin, song)

    assert put_playlist(admin, playlist, sections=[build_section(song)]).status_code == 200


def test_song_of_another_band_returns_422(admin, band, playlist):
    sections = [build_section(create_song(admin, create_band(admin)))]

    assert get_error(post_playlist(admin, band, sections=sections)) == VALIDATION_ERROR
    assert get_error(put_playlist(admin, playlist, sections=sections)) == VALIDATION_ERROR


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"date": "2027-02-30"},
        {"date": "2027-01-10T23:00:00Z"},
        {"sections": [{"name": "a" * 121, "items": []}]},
        {"sections": [{"name": "Opening", "items": []}] * 201},
        {"sections": [{"id": generate_id(), "name": "Opening", "items": []}] * 2},
    ],
)
def test_invalid_content_returns_422(admin, band, fields):
    assert get_error(post_playlist(admin, band, **fields)) == VALIDATION_ERROR


@pytest.mark.parametrize("fields", [{"songId": generate_id()}, {"keyOverride": "H"}, {"id": "1"}])
def test_invalid_item_returns_422(admin, band, song, fields):
    response = post_playlist(admin, band, sections=[build_section(song, **fields)])

    assert get_error(response) == VALIDATION_ERROR


def test_item_id_in_two_sections_returns_422(admin, band, song):
    sections = [build_section(song, id=generate_id())] * 2

    assert get_error(post_playlist(admin, band, sections=sections)) == VALIDATION_ERROR


def test_item_limit_counts_all_sections(admin, band, song):
    sections = [build_section(song, item_count=200), build_section(song)]

    response = post_playlist(admin, band, sections=sections)

    assert "item_count=201 exceeds the maximum of 200" in response.json()["message"]


def test_content_at_the_limits_is_accepted(admin, band, song):
    assert post_playlist(admin, band, sections=[build_section(song)] * 200).status_code == 201
