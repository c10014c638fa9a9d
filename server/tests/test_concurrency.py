from concurrent.futures import ThreadPoolExecutor

from tests.factories import build_signup, create_song, generate_id, list_songs, update_song

WRITER_COUNT = 8


def run_concurrently(send_request, request_count=WRITER_COUNT):
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
        return [future.result() for future in futures]


def test_concurrent_creates_get_consecutive_revisions(admin, band):
    songs = run_concurrently(lambda: create_song(admin, band))

    assert sorted(song["revision"] for song in songs) == list(range(1, WRITER_COUNT + 1))


def test_only_one_concurrent_update_is_free_of_conflict(admin, song):
    results = run_concurrently(lambda: update_song(admin, song))

    assert [result["conflict"] for result in results].count(None) == 1


def test_concurrent_repeats_of_an_update_apply_once(admin, band, song):
    version_id = generate_id()

    run_concurrently(lambda: update_song(admin, song, versionId=version_id))

    assert list_songs(admin, band)["revision"] == 2


def test_concurrent_repeats_create_one_song(admin, band):
    song_id = generate_id()

    run_concurrently(lambda: create_song(admin, band, id=song_id))

    assert list_songs(admin, band)["revision"] == 1


def test_concurrent_repeats_create_one_band(admin):
    body = {"id": generate_id(), "name": "Band"}

    bands = run_concurrently(lambda: admin.post("/bands", json=body).json())

    assert bands == admin.get("/bands").json()["items"] * WRITER_COUNT


def test_concurrent_signups_create_one_account(client):
    body = build_signup()

    status_codes = run_concurrently(lambda: client.post("/auth/signup", json=body).status_code)

    assert sorted(status_codes) == [201] + [409] * (WRITER_COUNT - 1)


def test_more_requests_than_threads_and_connections_all_succeed(admin):
    status_codes = run_concurrently(lambda: admin.get("/bands").status_code, request_count=120)

    assert set(status_codes) == {200}
