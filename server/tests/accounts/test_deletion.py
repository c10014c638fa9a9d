import pytest
from sqlalchemy import Text, cast, func, select

from kvinta.bands.models import Role
from kvinta.metadata import metadata
from tests.concurrency import run_concurrently
from tests.factories import (
    create_band,
    create_folder,
    create_note,
    create_song,
    generate_id,
    get_error,
    list_songs,
    post_join,
    post_login,
    post_note,
    post_refresh,
    put_note,
    update_song,
)
from tests.users import create_user_client


def find_tables_containing(session, text):
    def count_rows(table):
        return session.scalar(
            select(func.count())
            .select_from(table)
            .where(cast(table.table_valued(), Text).contains(text))
        )

    return {name for name, table in metadata.tables.items() if count_rows(table)}


@pytest.fixture
def overwritten_title(admin, band, session):
    """A title that a conflict has replaced, so that only the admin's write log holds it."""
    song = create_song(admin, band, title=generate_id())
    update_song(admin, song, baseVersionId=generate_id())
    assert find_tables_containing(session, song["title"]) == {"write_log"}
    return song["title"]


@pytest.mark.usefixtures("member", "invite", "playlist")
def test_band_deletion_leaves_no_data(admin, band, overwritten_title, session):
    admin.delete(f"/bands/{band['id']}")

    assert find_tables_containing(session, band["id"]) == set()
    assert find_tables_containing(session, overwritten_title) == set()


def test_band_deletion_keeps_other_bands(admin, band, song):
    admin.delete(f"/bands/{create_band(admin)['id']}").raise_for_status()

    assert list_songs(admin, band)["items"] == [song]


@pytest.mark.usefixtures("invite")
def test_account_deletion_leaves_no_data(
    admin, add_member, overwritten_title, request_reset_code, session
):
    add_member(Role.ADMIN)
    request_reset_code(admin.email)
    values = (admin.id, admin.email, overwritten_title)

    admin.delete("/users/me")

    assert [find_tables_containing(session, value) for value in values] == [set()] * len(values)


def test_account_deletion_keeps_band_songs(admin, band, song, add_member):
    other_admin = add_member(Role.ADMIN)

    admin.delete("/users/me")

    assert list_songs(other_admin, band)["items"] == [song | {"updatedBy": None}]


def test_account_deletion_revokes_all_credentials(client, member):
    member.delete("/users/me")

    assert member.get("/users/me").status_code == 401
    assert post_refresh(client, member.refresh_token).status_code == 401
    assert post_login(client, member.email).status_code == 401


def test_last_admin_of_one_band_cannot_delete_their_account(admin, add_member):
    add_member(Role.ADMIN)
    create_band(admin)
    expected_bands = admin.get("/bands").json()

    assert get_error(admin.delete("/users/me")) == (409, "last_admin")
    assert admin.get("/bands").json() == expected_bands


def test_last_admin_can_delete_their_account_after_the_band(admin, band):
    admin.delete(f"/bands/{band['id']}")

    assert admin.delete("/users/me").status_code == 204


def test_code_stays_used_after_account_deletion(client, outsider, invite):
    post_join(outsider, invite["code"])
    outsider.delete("/users/me").raise_for_status()

    assert get_error(post_join(create_user_client(client), invite["code"])) == (410, "invite_used")


@pytest.fixture
def note_text(member, song, session):
    """A text that both a member's note and its overwritten version hold."""
    note = create_note(member, song, text=generate_id())
    put_note(member, note, baseVersionId=generate_id())
    assert find_tables_containing(session, note["text"]) == {"notes", "write_log"}
    return note["text"]


def test_band_deletion_deletes_the_notes_on_its_songs(admin, band, note_text, session):
    admin.delete(f"/bands/{band['id']}")

    assert find_tables_containing(session, note_text) == set()


def test_account_deletion_deletes_notes_and_folders(member, note_text, session):
    create_folder(member, name=note_text, parentId=create_folder(member)["id"])

    member.delete("/users/me")

    assert find_tables_containing(session, note_text) == set()


@pytest.mark.parametrize("trial_index", range(5))
def test_note_writes_do_not_deadlock_with_band_deletion(admin, member, band, song, trial_index):
    note = create_note(member, song)

    responses = run_concurrently(
        lambda: put_note(member, note),
        lambda: post_note(admin, song),
        lambda: admin.delete(f"/bands/{band['id']}"),
    )

    assert max(response.status_code for response in responses) < 500
