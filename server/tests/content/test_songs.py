import json
from uuid import UUID

import pytest

from kvinta.songs.models import SongRow
from kvinta.songs.schemas import SongContent
from kvinta.songs.service import SongCollection
from tests.factories import (
    SECTION,
    SONG_CONTENT,
    create_band,
    create_song,
    delete_song,
    generate_id,
    get_error,
    list_songs,
    post_song,
    put_song,
    update_song,
)


def test_create_stores_every_field(admin, band):
    fields = SONG_CONTENT | {
        "id": generate_id(),
        "versionId": generate_id(),
        "updatedAt": "2024-05-01T10:00:00Z",
        "author": "Ľubomír",
        "key": "Bbm",
        "bpm": 72,
        "timeSignature": "12/8",
        "notation": "german",
        "body": "  mi[B]losť <b>🎵\n\n",
        "sections": [SECTION | {"name": ""}],
    }

    response = post_song(admin, band, **fields)

    expected_song = fields | {"bandId": band["id"], "revision": 1, "updatedBy": admin.id}
    assert (response.status_code, response.json()) == (201, expected_song)
    assert admin.get(f"/songs/{fields['id']}").json() == expected_song


def test_create_applies_defaults(song):
    defaults = {"author": "", "bpm": None, "timeSignature": "4/4", "notation": "english"}

    assert song.items() >= defaults.items()


def test_create_ignores_unknown_and_read_only_fields(admin, band):
    create_song(admin, band, colour="red", revision=99, isDeleted=True)

    assert [song["revision"] for song in list_songs(admin, band)["items"]] == [1]


def test_repeated_create_keeps_a_later_edit(admin, band, song):
    edited_song = update_song(admin, song, title="Edited")["item"]

    assert create_song(admin, band, id=song["id"], versionId=song["versionId"]) == edited_song


def test_repeated_create_does_not_restore_a_deleted_song(admin, band, song):
    delete_song(admin, song)

    assert get_error(post_song(admin, band, id=song["id"])) == (404, "not_found")


def test_create_with_a_song_id_of_another_band_returns_409(outsider, song):
    assert get_error(post_song(outsider, create_band(outsider), id=song["id"])) == (409, "id_taken")


def test_update_cannot_move_a_song_to_another_band(admin, band, song):
    result = update_song(admin, song, bandId=create_band(admin)["id"])

    assert result["item"]["bandId"] == band["id"]


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"title": "a" * 121},
        {"author": "a" * 121},
        {"key": "H"},
        {"key": "G\n"},
        {"bpm": 29},
        {"bpm": 301},
        {"timeSignature": "4"},
        {"body": "\n" * 50_001},
        {"body": "a\n\0"},
        {"sections": []},
        {"sections": [SECTION, SECTION]},
        {"sections": [SECTION | {"lineEnd": 3}]},
        {"sections": [SECTION | {"lineStart": -1}]},
        {"sections": [SECTION | {"lineStart": 2, "lineEnd": 1}]},
        {"sections": [SECTION | {"name": "\0"}]},
        {"updatedAt": "2024-05-01T10:00:00"},
    ],
)
def test_invalid_content_returns_422(admin, band, song, fields):
    assert get_error(post_song(admin, band, **fields)) == (422, "validation_failed")
    assert get_error(put_song(admin, song, **fields)) == (422, "validation_failed")


@pytest.mark.parametrize("field", ["title", "author", "key", "body", "notation", "versionId"])
def test_lone_surrogate_returns_422(admin, song, field):
    response = admin.put(
        f"/songs/{song['id']}",
        content=json.dumps(SONG_CONTENT | {field: "a\n\ud800"}),
        headers={"Content-Type": "application/json"},
    )

    assert get_error(response) == (422, "validation_failed")


def test_content_at_the_limits_is_accepted(admin, band):
    assert post_song(admin, band, title="ž" * 120, body="ž\n" * 25_000).status_code == 201


@pytest.mark.usefixtures("song")
def test_create_beyond_the_song_limit_returns_422(admin, band, monkeypatch):
    monkeypatch.setattr("kvinta.songs.service.MAX_SONGS_PER_BAND", 1)

    assert get_error(post_song(admin, band)) == (422, "song_limit_reached")


def test_song_limit_excludes_tombstones(admin, band, song, monkeypatch):
    monkeypatch.setattr("kvinta.songs.service.MAX_SONGS_PER_BAND", 1)
    delete_song(admin, song)

    assert post_song(admin, band).status_code == 201


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_unknown_song_returns_404(admin, method):
    response = admin.request(method, f"/songs/{generate_id()}", json=SONG_CONTENT)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_deleted_song_returns_404(admin, song, method):
    delete_song(admin, song)

    response = admin.request(method, f"/songs/{song['id']}", json=SONG_CONTENT)

    assert get_error(response) == (404, "not_found")


def test_tombstone_keeps_no_content(admin, song, session):
    delete_song(admin, song)

    row = session.get(SongRow, UUID(song["id"]))
    assert row.model_dump(include=SongContent.model_fields.keys()) == SongCollection.empty_content
