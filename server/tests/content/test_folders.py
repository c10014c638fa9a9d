import pytest

from tests.concurrency import run_concurrently
from tests.factories import (
    create_band,
    create_folder,
    create_song,
    delete_folder,
    delete_member,
    delete_song,
    format_time,
    generate_id,
    get_error,
    list_folders,
    list_songs,
    post_folder,
    post_join,
    put_folder,
)


@pytest.fixture
def third_level_folder(admin, folder, song):
    subfolder = create_folder(admin, parentId=folder["id"])
    return create_folder(admin, parentId=subfolder["id"], songIds=[song["id"]])


@pytest.fixture
def former_member_folder(member, band, song):
    folder = create_folder(member, songIds=[song["id"]])
    delete_member(member, band, member).raise_for_status()
    return folder


def test_folder_holds_songs_of_several_bands_and_shared_songs(admin, song, shared_song):
    song_ids = [song["id"], shared_song["id"], create_song(admin, create_band(admin))["id"]]

    create_folder(admin, songIds=song_ids)

    assert list_folders(admin)[0]["songIds"] == song_ids


def test_folder_holds_a_song_once(admin, song):
    assert create_folder(admin, songIds=[song["id"]] * 2)["songIds"] == [song["id"]]


def test_fourth_level_returns_422(admin, third_level_folder):
    response = post_folder(admin, parentId=third_level_folder["id"])

    assert get_error(response) == (422, "folder_too_deep")


def test_folder_cannot_be_its_own_parent(admin):
    folder_id = generate_id()

    assert get_error(post_folder(admin, id=folder_id, parentId=folder_id)) == (404, "not_found")


def test_deleted_parent_returns_404(admin, folder):
    delete_folder(admin, folder)

    assert get_error(post_folder(admin, parentId=folder["id"])) == (404, "not_found")


def test_update_cannot_change_the_parent(admin, folder, third_level_folder):
    result = put_folder(admin, folder, parentId=third_level_folder["id"]).json()

    assert result["item"]["parentId"] is None


@pytest.mark.usefixtures("third_level_folder")
def test_deletion_removes_only_the_subtree(admin, band, folder, song):
    sibling = create_folder(admin)

    delete_folder(admin, folder)

    assert list_folders(admin) == [sibling]
    assert list_songs(admin, band)["items"] == [song]


def test_deletion_that_loses_a_conflict_keeps_the_subfolders(admin, folder, third_level_folder):
    delete_folder(admin, folder, baseVersionId=generate_id(), updatedAt=format_time(-5))

    assert third_level_folder in list_folders(admin)


@pytest.mark.parametrize("trial_index", range(5))
def test_concurrent_deletion_leaves_no_orphan(admin, folder, trial_index):
    run_concurrently(
        lambda: post_folder(admin, parentId=folder["id"]), lambda: delete_folder(admin, folder)
    )

    assert list_folders(admin) == []


def test_song_of_another_band_returns_422(outsider, song):
    folder = create_folder(outsider)

    assert post_folder(outsider, songIds=[song["id"]]).status_code == 422
    assert put_folder(outsider, folder, songIds=[song["id"]]).status_code == 422


def test_deleted_song_is_accepted_but_omitted(admin, song):
    delete_song(admin, song)

    assert create_folder(admin, songIds=[song["id"]])["songIds"] == []


@pytest.mark.usefixtures("former_member_folder")
def test_list_omits_the_songs_of_a_former_band(member):
    assert list_folders(member)[0]["songIds"] == []


def test_update_accepts_an_unreadable_song_that_the_folder_had(member, former_member_folder):
    item = put_folder(member, former_member_folder, name="Lent").json()["item"]

    assert (item["name"], item["songIds"]) == ("Lent", [])


def test_hidden_song_survives_an_update(member, former_member_folder, song, invite):
    put_folder(member, former_member_folder, songIds=[]).raise_for_status()

    post_join(member, invite["code"])

    assert list_folders(member)[0]["songIds"] == [song["id"]]


def test_update_removes_a_readable_song(admin, third_level_folder):
    assert put_folder(admin, third_level_folder, songIds=[]).json()["item"]["songIds"] == []


def test_logged_conflict_omits_the_songs_of_a_former_band(member, band, song):
    folder = create_folder(member, songIds=[song["id"]])
    change = {"versionId": generate_id(), "baseVersionId": generate_id()}
    put_folder(member, folder, **change)
    delete_member(member, band, member)

    conflict = put_folder(member, folder, **change).json()["conflict"]

    assert conflict["overwritten"]["songIds"] == []
