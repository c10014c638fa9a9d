import pytest

from tests.factories import (
    generate_id,
    get_error,
    import_songs,
    list_shared_songs,
    list_songs,
    post_song,
    put_song,
    update_song,
)

CONTENT_FIELDS = ("title", "author", "key", "bpm", "timeSignature", "notation", "body", "sections")


def post_copy(user, song, band, **overrides):
    return user.post(f"/songs/{song['id']}/copy-to-band", json={"bandId": band["id"]} | overrides)


def test_user_without_a_band_reads_a_shared_song(outsider, shared_song):
    assert outsider.get(f"/songs/{shared_song['id']}").json() == shared_song | {"bandId": None}


def test_shared_and_band_lists_are_disjoint(admin, band, song, shared_song):
    assert list_shared_songs(admin)["items"] == [shared_song]
    assert list_songs(admin, band)["items"] == [song]


def test_shared_list_requires_a_token(client):
    assert client.get("/songs", params={"shared": 1}).status_code == 401


@pytest.mark.parametrize("query", [{}, {"shared": 0}, {"shared": 1, "bandId": generate_id()}])
def test_list_requires_exactly_one_source(admin, query):
    assert get_error(admin.get("/songs", params=query)) == (422, "validation_failed")


@pytest.mark.usefixtures("empty_shared_database")
def test_shared_songs_page_by_their_own_revision(outsider, session, monkeypatch):
    monkeypatch.setattr("kvinta.versioning.paging.PAGE_ROW_COUNT", 2)
    import_songs(session, {f"/{title}.cho": {"title": title} for title in "ABC"})

    pages = [list_shared_songs(outsider)]
    for _ in range(2):
        pages.append(list_shared_songs(outsider, pages[-1]["revision"]))

    assert [[song["title"] for song in page["items"]] for page in pages] == [["A", "B"], ["C"], []]
    assert pages[2]["revision"] == pages[1]["revision"]


def test_nobody_writes_a_shared_song(admin, band, shared_song):
    assert get_error(put_song(admin, shared_song)) == (403, "forbidden")
    assert get_error(admin.delete(f"/songs/{shared_song['id']}")) == (403, "forbidden")
    assert get_error(post_song(admin, band, bandId=None)) == (422, "validation_failed")
    assert get_error(post_song(admin, band, id=shared_song["id"])) == (409, "id_taken")


def test_copy_is_a_band_song_with_the_same_content(leader, band, shared_song):
    copy = post_copy(leader, shared_song, band).json()

    assert list_songs(leader, band)["items"] == [copy]
    assert [copy[name] for name in CONTENT_FIELDS] == [shared_song[name] for name in CONTENT_FIELDS]


def test_edit_of_a_copy_leaves_the_shared_song_unchanged(admin, band, shared_song):
    update_song(admin, post_copy(admin, shared_song, band).json(), title="Ours")

    assert list_shared_songs(admin)["items"] == [shared_song]


def test_repeated_copy_keeps_the_edited_song(admin, band, shared_song):
    copy = post_copy(admin, shared_song, band, id=generate_id()).json()
    edited_song = update_song(admin, copy, title="Ours")["item"]

    response = post_copy(admin, shared_song, band, id=copy["id"])

    assert (response.status_code, response.json()) == (201, edited_song)
    assert list_songs(admin, band)["items"] == [edited_song]


def test_only_an_editor_of_the_band_copies(member, outsider, band, shared_song):
    assert get_error(post_copy(member, shared_song, band)) == (403, "forbidden")
    assert get_error(post_copy(outsider, shared_song, band)) == (403, "forbidden")


@pytest.mark.usefixtures("song")
def test_copy_respects_the_song_limit(admin, band, shared_song, monkeypatch):
    monkeypatch.setattr("kvinta.songs.service.MAX_SONGS_PER_BAND", 1)

    assert get_error(post_copy(admin, shared_song, band)) == (422, "song_limit_reached")
