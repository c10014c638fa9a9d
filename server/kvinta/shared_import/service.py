from collections.abc import Callable
from itertools import count
from pathlib import PurePath
from typing import Any
from uuid import uuid4

from pydantic import ValidationError
from sqlmodel import Session, col, func, select

from kvinta.clock import get_current_time
from kvinta.error_handlers import format_validation_error
from kvinta.shared_import.matching import SourceSong, match_songs
from kvinta.shared_import.schemas import ChartFile, ImportBatch, ImportReport, SkippedFile
from kvinta.songs.models import IS_SHARED, SongRow
from kvinta.songs.schemas import SongContent
from kvinta.songs.service import get_shared_revision
from kvinta.versioning.paging import generate_base_revision

PROGRESS_INTERVAL_SONGS = 250


def import_shared_songs(
    session: Session,
    batch: ImportBatch,
    report_progress: Callable[[int, int], None] = lambda _stored_count, _song_count: None,
) -> ImportReport:
    """Add the new songs of `batch`, and update the changed ones under their existing ids."""
    songs, invalid_files = _validate_files(batch.files)
    report = ImportReport(skipped_files=batch.skipped_files + invalid_files)

    # Concurrent imports would add the same songs twice, and commit revisions out of order.
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext("shared_import"))))
    query = select(SongRow).where(IS_SHARED).order_by(col(SongRow.revision))
    rows = {row.id: row for row in session.exec(query)}
    stored_songs = {song_id: _convert_row(row) for song_id, row in rows.items()}
    matches = match_songs(songs, stored_songs)
    # Clients can hold a cursor although no shared song exists, after a restore from backup.
    revisions = count((get_shared_revision(session) or generate_base_revision()) + 1)

    for stored_count, song in enumerate(songs, start=1):
        song_id = matches.get(song.path)
        if song_id is None:
            session.add(SongRow(id=uuid4(), band_id=None, **_build_version(song, next(revisions))))
            report.added_count += 1
        elif song.content != stored_songs[song_id].content:
            rows[song_id].sqlmodel_update(_build_version(song, next(revisions)))
            report.updated_count += 1
        else:
            rows[song_id].source_path = str(song.path)
            report.unchanged_count += 1
        if stored_count % PROGRESS_INTERVAL_SONGS == 0 or stored_count == len(songs):
            session.flush()
            report_progress(stored_count, len(songs))
    return report


def _validate_files(files: list[ChartFile]) -> tuple[list[SourceSong], list[SkippedFile]]:
    songs_by_content: dict[str, SourceSong] = {}
    skipped_files = []
    for file in files:
        try:
            song = SourceSong(file.path, SongContent.model_validate(file.song))
        except ValidationError as error:
            skipped_files.append(SkippedFile(path=file.path, reason=format_validation_error(error)))
            continue
        original = songs_by_content.setdefault(song.content.model_dump_json(), song)
        if original is not song:
            reason = f"duplicate of {original.path}"
            skipped_files.append(SkippedFile(path=file.path, reason=reason))
    return list(songs_by_content.values()), skipped_files


def _convert_row(row: SongRow) -> SourceSong:
    return SourceSong(PurePath(row.source_path or ""), SongContent.model_validate(row))


def _build_version(song: SourceSong, revision: int) -> dict[str, Any]:
    return song.content.model_dump() | {
        "source_path": str(song.path),
        "revision": revision,
        "version_id": uuid4(),
        "updated_at": get_current_time(),
    }
