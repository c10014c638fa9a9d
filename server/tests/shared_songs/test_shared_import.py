import io

import pytest
from sqlmodel import Session

from dev.server.provisioning import create_temporary_database
from kvinta.shared_import.__main__ import main
from tests.concurrency import repeat_concurrently
from tests.factories import import_songs, list_shared_songs

pytestmark = pytest.mark.usefixtures("empty_shared_database")

BODY = "{section: Verse}\n[G]Fog on the headland and [D]salt on the sail, three nights of rowing"
SONG = {"title": "Bells", "body": BODY}
CORRECTED_SONG = SONG | {"body": BODY.replace("three", "four")}
HOMONYMOUS_SONG = SONG | {"body": "{section: Verse}\n[C]Shake out the curtains and sweep"}
EMPTY_BATCH = b'{"files": [], "skippedFiles": []}'


@pytest.fixture
def stored_song(session, admin):
    import_songs(session, {"/v1/bells.cho": SONG})
    return list_shared_songs(admin)["items"][0]


@pytest.mark.parametrize("path", ["/v1/bells.cho", "/v2/renamed.cho"])
def test_unchanged_song_keeps_its_version(session, admin, stored_song, path):
    report = import_songs(session, {path: SONG})

    assert report.unchanged_count == 1
    assert list_shared_songs(admin)["items"] == [stored_song]


@pytest.mark.parametrize(
    ("path", "content"),
    [
        ("/v1/bells.cho", HOMONYMOUS_SONG),
        ("/v1/bells.cho", CORRECTED_SONG | {"title": "Harbour Bells"}),
        ("/v2/bells.cho", CORRECTED_SONG),
    ],
    ids=["rewritten", "retitled", "edited and moved"],
)
def test_changed_song_is_updated_in_place(session, admin, stored_song, path, content):
    import_songs(session, {path: content})

    (song,) = list_shared_songs(admin, stored_song["revision"])["items"]

    assert song.items() >= (content | {"id": stored_song["id"]}).items()


@pytest.mark.parametrize(
    "files",
    [
        {"/v2/bells.cho": HOMONYMOUS_SONG},
        {"/v1/bells.cho": HOMONYMOUS_SONG | {"title": "Curtains"}},
        {"/v1/acoustic/bells.cho": CORRECTED_SONG, "/v1/bells.cho": SONG},
    ],
    ids=["same title", "reused path", "second arrangement"],
)
def test_different_song_does_not_replace_a_stored_one(session, admin, stored_song, files):
    report = import_songs(session, files)

    assert report.added_count == 1
    assert stored_song in list_shared_songs(admin)["items"]


def test_identical_files_become_one_song(session):
    report = import_songs(session, {"/a.cho": SONG, "/b.cho": SONG})

    assert report.added_count == 1
    assert [file.reason for file in report.skipped_files] == ["duplicate of /a.cho"]


def test_invalid_song_skips_only_its_file(session):
    report = import_songs(session, {"/a.cho": {"title": "a" * 121}, "/b.cho": SONG})

    assert report.added_count == 1
    assert report.skipped_files[0].reason == "title: String should have at most 120 characters"


def test_concurrent_imports_add_a_song_once(app, admin):
    def import_in_new_session():
        with Session(app.state.database.engine) as session:
            import_songs(session, {"/a.cho": SONG})

    repeat_concurrently(import_in_new_session)

    assert len(list_shared_songs(admin)["items"]) == 1


@pytest.fixture
def run_command(monkeypatch):
    def run_with_input(database_url, input_bytes):
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setattr("sys.stdin", io.TextIOWrapper(io.BytesIO(input_bytes)))
        main()

    return run_with_input


@pytest.mark.parametrize(
    ("input_bytes", "expected_message"),
    [(b"{", "not an import batch"), (EMPTY_BATCH, "no valid chart file")],
)
def test_command_rejects_input_without_songs(
    run_command, database_url, input_bytes, expected_message
):
    with pytest.raises(SystemExit, match=expected_message):
        run_command(database_url, input_bytes)


def test_command_names_an_unmigrated_database(run_command, server_url):
    with create_temporary_database(server_url) as url, pytest.raises(SystemExit, match="migrated"):
        run_command(url, EMPTY_BATCH)
