from unittest.mock import ANY

import pytest

from tests.factories import (
    create_band,
    create_song,
    delete_song,
    get_error,
    list_songs,
    update_song,
)


@pytest.fixture(autouse=True)
def limit_page_to_two_rows(monkeypatch):
    monkeypatch.setattr("kvinta.versioning.paging.PAGE_ROW_COUNT", 2)


def build_page(items, revision, **overrides):
    defaults = {"deletedIds": [], "minRevision": ANY, "hasMore": False}
    return {"items": items, "revision": revision} | defaults | overrides


@pytest.mark.usefixtures("song")
def test_page_omits_the_songs_of_other_bands(admin):
    assert list_songs(admin, create_band(admin)) == build_page([], revision=0)


def test_pages_are_in_revision_order(admin, band):
    songs = [create_song(admin, band) for _ in range(4)]

    assert list_songs(admin, band) == build_page(songs[:2], revision=2, hasMore=True)
    assert list_songs(admin, band, since_revision=2) == build_page(songs[2:], revision=4)


def test_song_edited_between_pages_is_sent_again(admin, band):
    songs = [create_song(admin, band) for _ in range(3)]
    first_page = list_songs(admin, band)
    edited_song = update_song(admin, songs[0], title="Edited")["item"]

    assert list_songs(admin, band, first_page["revision"])["items"] == [songs[2], edited_song]


@pytest.mark.parametrize("since_revision", [0, 1])
def test_page_includes_tombstones(admin, band, song, since_revision):
    delete_song(admin, song)

    expected_page = build_page([], revision=2, deletedIds=[song["id"]])
    assert list_songs(admin, band, since_revision) == expected_page


def test_last_page_has_the_revision_of_the_band(admin, band, song):
    update_song(admin, song)

    [listed_band] = admin.get("/bands").json()["items"]
    assert list_songs(admin, band)["revision"] == listed_band["revision"] == 2


def test_large_page_is_compressed(admin, band):
    create_song(admin, band, body="la\n" * 1_000)

    response = admin.get("/songs", params={"bandId": band["id"]})

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("since_revision", [-1, 2**63, "latest"])
def test_invalid_cursor_returns_422(admin, band, since_revision):
    response = admin.get("/songs", params={"bandId": band["id"], "sinceRevision": since_revision})

    assert get_error(response) == (422, "validation_failed")
