from tests.concurrency import WRITER_COUNT, repeat_concurrently
from tests.factories import build_signup, create_song, generate_id, list_songs, update_song


def test_concurrent_creates_get_consecutive_revisions(admin, band):
    songs = repeat_concurrently(lambda: create_song(admin, band))

    assert sorted(song["revision"] for song in songs) == list(range(1, WRITER_COUNT + 1))


def test_only_one_concurrent_update_is_free_of_conflict(admin, song):
    results = repeat_concurrently(lambda: update_song(admin, song))

    assert [result["conflict"] for result in results].count(None) == 1


def test_concurrent_repeats_of_an_update_apply_once(admin, band, song):
    version_id = generate_id()

    repeat_concurrently(lambda: update_song(admin, song, versionId=version_id))

    assert list_songs(admin, band)["revision"] == 2


def test_concurrent_repeats_create_one_song(admin, band):
    song_id = generate_id()

    repeat_concurrently(lambda: create_song(admin, band, id=song_id))

    assert list_songs(admin, band)["revision"] == 1


def test_concurrent_repeats_create_one_band(admin):
    body = {"id": generate_id(), "name": "Band"}

    bands = repeat_concurrently(lambda: admin.post("/bands", json=body).json())

    assert bands == admin.get("/bands").json()["items"] * WRITER_COUNT


def test_concurrent_signups_create_one_account(client):
    body = build_signup()

    status_codes = repeat_concurrently(lambda: client.post("/auth/signup", json=body).status_code)

    assert sorted(status_codes) == [201] + [409] * (WRITER_COUNT - 1)


def test_more_requests_than_threads_and_connections_all_succeed(admin):
    status_codes = repeat_concurrently(lambda: admin.get("/bands").status_code, request_count=120)

    assert set(status_codes) == {200}
