from uuid import UUID

import pytest
from sqlmodel import delete, insert, select, update

from kvinta.bands.models import BandRow
from kvinta.restore.__main__ import main
from kvinta.songs.models import IS_SHARED, SongRow
from tests.factories import (
    create_playlist,
    create_song,
    delete_song,
    import_songs,
    list_shared_songs,
    list_songs,
    update_song,
)
from tests.live.factories import get_live_session, start_live_session


class SongReplica:
    """Pulls a band's songs as the app does."""

    def __init__(self, user, band):
        self._user = user
        self._band = band
        self._revision = 0
        self._songs = {}

    def pull_titles(self):
        page = list_songs(self._user, self._band, self._revision)
        self._revision = page["revision"]
        self._songs = {
            song["id"]: song
            for song in [*self._songs.values(), *page["items"]]
            if song["id"] not in page["deletedIds"] and song["revision"] >= page["minRevision"]
        }
        return sorted(song["title"] for song in self._songs.values())


@pytest.fixture
def replica(admin, band):
    return SongReplica(admin, band)


@pytest.fixture
def run_command(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    return main


@pytest.fixture
def restore_backup(session, song, run_command):
    """The backup holds the band with its one song, "Hello"."""
    band_id = UUID(song["bandId"])
    row = session.exec(select(SongRow).where(SongRow.band_id == band_id)).one().model_dump()

    def restore_rows():
        session.exec(delete(SongRow).where(SongRow.band_id == band_id))
        session.exec(insert(SongRow).values(row))
        session.exec(update(BandRow).where(BandRow.id == band_id).values(revision=row["revision"]))
        session.commit()
        run_command()

    return restore_rows


def test_client_reverts_an_edit_made_after_the_backup(admin, song, replica, restore_backup):
    update_song(admin, song, title="Lost")
    replica.pull_titles()

    restore_backup()

    assert replica.pull_titles() == ["Hello"]


def test_client_regains_a_song_deleted_after_the_backup(admin, song, replica, restore_backup):
    delete_song(admin, song)
    replica.pull_titles()

    restore_backup()

    assert replica.pull_titles() == ["Hello"]


def test_client_drops_a_song_created_after_the_backup(admin, band, replica, restore_backup):
    create_song(admin, band, title="Lost")
    replica.pull_titles()

    restore_backup()

    assert replica.pull_titles() == ["Hello"]


def test_client_receives_a_song_created_after_the_restore(admin, band, replica, restore_backup):
    restore_backup()
    replica.pull_titles()

    create_song(admin, band, title="New")

    assert replica.pull_titles() == ["Hello", "New"]


def test_one_backup_can_be_restored_twice(admin, song, replica, restore_backup):
    restore_backup()
    update_song(admin, song, title="Lost")
    replica.pull_titles()

    restore_backup()

    assert replica.pull_titles() == ["Hello"]


def test_playlists_are_sent_again(admin, band, playlist, run_command):
    run_command()

    page = admin.get("/playlists", params={"bandId": band["id"], "sinceRevision": 1_000}).json()

    assert [item["id"] for item in page["items"]] == [playlist["id"]]


def test_shared_songs_are_sent_again(admin, shared_song, run_command):
    run_command()

    page = list_shared_songs(admin, shared_song["revision"] + 1)

    assert [item["id"] for item in page["items"]] == [shared_song["id"]]


def test_import_is_sent_after_a_backup_without_shared_songs(admin, session, shared_song):
    session.exec(delete(SongRow).where(IS_SHARED))

    import_songs(session, {"/new.cho": {"title": "New"}})

    page = list_shared_songs(admin, shared_song["revision"])
    assert [item["title"] for item in page["items"]] == ["New"]


def test_restored_live_session_is_ended(admin, band, song, run_command):
    sections = [{"name": "Worship", "items": [{"songId": song["id"]}]}]
    start_live_session(admin, create_playlist(admin, band, sections=sections))

    run_command()

    assert get_live_session(admin, band) is None
