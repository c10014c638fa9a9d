from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from sqlmodel import select

from kvinta.versioning.models import WriteLogRow
from tests.factories import (
    create_band,
    create_playlist,
    create_song,
    delete_song,
    format_time,
    generate_id,
    list_songs,
    patch_role,
    post_song,
    update_song,
)


@pytest.fixture
def stored_song(leader, song):
    """The version with which another user replaced `song` ten minutes ago."""
    return update_song(leader, song, title="Stored", updatedAt=format_time(-10))["item"]


def test_update_of_the_current_version_applies(leader, song):
    changes = {"title": "Edited", "versionId": generate_id(), "updatedAt": song["updatedAt"]}

    result = update_song(leader, song, **changes)

    expected_song = song | changes | {"revision": 2, "updatedBy": leader.id}
    assert result == {"item": expected_song, "conflict": None}


def test_update_from_a_slow_clock_is_not_a_conflict(admin, song):
    result = update_song(admin, song, title="Edited", updatedAt=format_time(-600))

    assert (result["item"]["title"], result["conflict"]) == ("Edited", None)


def test_update_without_base_version_applies(admin, song):
    result = update_song(admin, song, title="Edited", baseVersionId=None, updatedAt=format_time(-5))

    assert (result["item"]["title"], result["conflict"]) == ("Edited", None)


def test_later_conflicting_update_wins(admin, song, stored_song):
    result = update_song(admin, song, title="Later", updatedAt=format_time(-5))

    assert result["item"]["title"] == "Later"
    assert result["conflict"] == {"winner": "request", "overwritten": stored_song}


def test_later_conflicting_delete_wins(admin, song, stored_song):
    result = delete_song(admin, song, updatedAt=format_time(-5))

    assert result == {"item": None, "conflict": {"winner": "request", "overwritten": stored_song}}


@pytest.mark.parametrize("write_song", [update_song, delete_song])
def test_earlier_conflicting_write_changes_nothing(admin, band, song, stored_song, write_song):
    result = write_song(admin, song, updatedAt=format_time(-15))

    assert result == {"item": stored_song, "conflict": {"winner": "stored", "overwritten": None}}
    assert list_songs(admin, band)["revision"] == stored_song["revision"]


@pytest.mark.parametrize("updated_at", ["2999-01-01T00:00:00Z", "9999-12-31T23:59:59-12:00"])
def test_future_timestamp_is_clamped(admin, song, updated_at):
    result = update_song(admin, song, updatedAt=updated_at)

    assert datetime.fromisoformat(result["item"]["updatedAt"]) <= datetime.now(UTC)


def test_timestamp_before_the_epoch_is_clamped(admin, song):
    result = update_song(admin, song, updatedAt="0001-01-01T00:00:00+12:00")

    assert result["item"]["updatedAt"] == "1970-01-01T00:00:00Z"


@pytest.mark.usefixtures("stored_song")
@pytest.mark.parametrize("write_song", [update_song, delete_song])
@pytest.mark.parametrize("offset_minutes", [-15, -5])
def test_repeated_write_reports_its_conflict_again(admin, song, write_song, offset_minutes):
    request = {"versionId": generate_id(), "updatedAt": format_time(offset_minutes)}
    first_result = write_song(admin, song, **request)

    assert write_song(admin, song, **request) == first_result


def test_repeated_update_keeps_an_intervening_edit(admin, leader, song):
    request = {"versionId": generate_id(), "updatedAt": format_time(60)}
    first_song = update_song(admin, song, **request)["item"]
    intervening_song = update_song(leader, first_song, title="Intervening")["item"]

    assert update_song(admin, song, **request) == {"item": intervening_song, "conflict": None}


def test_repeated_update_reports_its_conflict_after_a_deletion(admin, leader, song, stored_song):
    version_id = generate_id()
    delete_song(leader, update_song(admin, song, versionId=version_id)["item"])

    result = update_song(admin, song, versionId=version_id)

    assert result == {"item": None, "conflict": {"winner": "request", "overwritten": stored_song}}


@pytest.mark.usefixtures("stored_song")
@pytest.mark.parametrize("write_song", [update_song, delete_song])
def test_repeated_write_reports_its_conflict_after_a_demotion(
    admin, leader, band, song, write_song
):
    version_id = generate_id()
    first_result = write_song(leader, song, versionId=version_id)
    patch_role(admin, band, leader, "member").raise_for_status()

    assert write_song(leader, song, versionId=version_id) == first_result


def test_repeated_creation_succeeds_after_a_demotion(admin, leader, band):
    song = create_song(leader, band)
    patch_role(admin, band, leader, "member").raise_for_status()

    assert create_song(leader, band, id=song["id"], versionId=song["versionId"]) == song


def test_log_entry_of_a_playlist_does_not_let_a_member_create_a_song(member, band):
    playlist = create_playlist(member, create_band(member))

    response = post_song(member, band, id=playlist["id"], versionId=playlist["versionId"])

    assert response.status_code == 403


@pytest.mark.parametrize("write_song", [update_song, delete_song])
def test_log_entry_of_a_playlist_does_not_let_a_member_change_a_song(member, song, write_song):
    playlist = create_playlist(member, create_band(member), id=song["id"])

    assert write_song(member, song, versionId=playlist["versionId"])["item"] == song


def test_delete_without_parameters_applies(admin, song):
    assert admin.delete(f"/songs/{song['id']}").json() == {"item": None, "conflict": None}


def test_delete_of_a_tombstone_changes_nothing(admin, leader, band, song):
    delete_song(leader, song)

    assert delete_song(admin, song) == {"item": None, "conflict": None}
    assert list_songs(admin, band)["revision"] == 2


def test_write_deletes_expired_log_entries(admin, song, session, monkeypatch):
    monkeypatch.setattr("kvinta.versioning.write_log.WRITE_LOG_RETENTION", timedelta(0))

    edited_song = update_song(admin, song)["item"]

    query = select(WriteLogRow.version_id).where(WriteLogRow.user_id == UUID(admin.id))
    assert session.exec(query).all() == [UUID(edited_song["versionId"])]
