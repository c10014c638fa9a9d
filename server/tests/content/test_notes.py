import pytest

from tests.factories import (
    NOTE_CONTENT,
    create_note,
    delete_member,
    delete_song,
    generate_id,
    get_error,
    list_notes,
    post_join,
    post_note,
    put_note,
)


def test_note_has_its_author_song_and_content(admin, song, note):
    expected_fields = NOTE_CONTENT | {"userId": admin.id, "songId": song["id"]}

    assert note.items() >= expected_fields.items()


def test_only_the_author_lists_a_note(admin, member, song):
    note = create_note(member, song)

    assert list_notes(member) == [note]
    assert list_notes(admin) == []


def test_two_notes_on_one_line_both_stay(admin, song, note):
    second_note = create_note(admin, song, text="Softly")

    assert {item["id"] for item in list_notes(admin)} == {note["id"], second_note["id"]}


def test_song_note_has_no_line(admin, song):
    assert create_note(admin, song, lineIndex=None, lineText="")["lineIndex"] is None


@pytest.mark.parametrize(
    ("text", "expected_status_code"),
    [("", 422), (" \n", 422), ("ž" * 1_000, 201), ("ž" * 1_001, 422)],
    ids=["empty", "blank", "at the limit", "over the limit"],
)
def test_text_length_is_limited(admin, song, text, expected_status_code):
    assert post_note(admin, song, text=text).status_code == expected_status_code


def test_user_without_a_band_annotates_a_shared_song(outsider, shared_song):
    note = create_note(outsider, shared_song)

    assert list_notes(outsider) == [note]


def test_unknown_song_returns_404(admin):
    assert get_error(post_note(admin, {"id": generate_id()})) == (404, "not_found")


def test_note_on_a_deleted_song_is_accepted_but_not_listed(admin, song):
    delete_song(admin, song)

    assert post_note(admin, song).status_code == 201
    assert list_notes(admin) == []


def test_update_cannot_change_the_song_or_the_author(admin, member, note, shared_song):
    item = put_note(admin, note, songId=shared_song["id"], userId=member.id).json()["item"]

    assert (item["songId"], item["userId"]) == (note["songId"], admin.id)


def test_former_member_cannot_read_their_note(member, band, song, shared_song):
    note = create_note(member, song)

    delete_member(member, band, member)

    assert list_notes(member) == []
    assert get_error(member.get(f"/notes/{note['id']}")) == (403, "forbidden")
    assert get_error(put_note(member, note)) == (403, "forbidden")
    assert get_error(post_note(member, shared_song, id=note["id"])) == (403, "forbidden")


def test_notes_return_after_rejoining(member, band, song, invite):
    note = create_note(member, song)
    delete_member(member, band, member).raise_for_status()

    post_join(member, invite["code"])

    assert list_notes(member) == [note]


def test_note_leaves_the_band_revision_unchanged(admin, member, song):
    expected_bands = admin.get("/bands").json()

    create_note(member, song)

    assert admin.get("/bands").json() == expected_bands
