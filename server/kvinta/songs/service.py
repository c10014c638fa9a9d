from uuid import UUID

from sqlmodel import Session, col, func, not_, select

from kvinta.bands.access import ALL_ROLES, EDITOR_ROLES, lock_band_with_role, require_band_role
from kvinta.bands.models import BandRow
from kvinta.errors import IdTakenError, NotFoundError, SongLimitReachedError
from kvinta.notation import Notation
from kvinta.songs.models import SongRow
from kvinta.songs.schemas import Song, SongContent, SongCreate, SongUpdate
from kvinta.versioning.paging import read_revision_page
from kvinta.versioning.schemas import ChangeRequest, RevisionPage, WriteResult
from kvinta.versioning.writer import VersionedWriter, reject_tombstone

MAX_SONGS_PER_BAND = 20_000
CONTENT_FIELDS = set(SongContent.model_fields)
EMPTY_CONTENT: dict[str, object] = {
    "title": "",
    "author": "",
    "key": "",
    "bpm": None,
    "time_signature": "",
    "notation": Notation.ENGLISH,
    "body": "",
    "sections": [],
}


def list_songs(
    session: Session, user_id: UUID, band_id: UUID, since_revision: int
) -> RevisionPage[Song]:
    band = require_band_role(session, user_id, band_id, ALL_ROLES)
    return read_revision_page(
        session,
        model=SongRow,
        schema=Song,
        collection_filter=col(SongRow.band_id) == band.id,
        since_revision=since_revision,
        current_revision=band.revision,
    )


def get_song(session: Session, user_id: UUID, song_id: UUID) -> Song:
    row = _get_song_row(session, song_id)
    require_band_role(session, user_id, row.band_id, ALL_ROLES)
    reject_tombstone(row)
    return Song.model_validate(row)


def create_song(session: Session, user_id: UUID, request: SongCreate) -> Song:
    band = lock_band_with_role(session, user_id, request.band_id, EDITOR_ROLES)
    stored_row = session.get(SongRow, request.id)
    if stored_row is not None:
        if stored_row.band_id != band.id:
            raise IdTakenError(f"id={request.id} belongs to a song of another band")
        reject_tombstone(stored_row)
        return Song.model_validate(stored_row)

    _check_song_limit(session, band)
    row = SongRow(id=request.id, band_id=band.id, **request.model_dump(include=CONTENT_FIELDS))
    return _create_writer(session, user_id, band).insert_row(row, request)


def update_song(
    session: Session, user_id: UUID, song_id: UUID, request: SongUpdate
) -> WriteResult[Song]:
    row = _get_song_row(session, song_id)
    band = lock_band_with_role(session, user_id, row.band_id, EDITOR_ROLES)
    content = request.model_dump(include=CONTENT_FIELDS)
    return _create_writer(session, user_id, band).update_row(row, request, content)


def delete_song(
    session: Session, user_id: UUID, song_id: UUID, request: ChangeRequest
) -> WriteResult[Song]:
    row = _get_song_row(session, song_id)
    band = lock_band_with_role(session, user_id, row.band_id, EDITOR_ROLES)
    return _create_writer(session, user_id, band).delete_row(row, request, EMPTY_CONTENT)


def _create_writer(session: Session, user_id: UUID, band: BandRow) -> VersionedWriter[Song]:
    return VersionedWriter(session, user_id, band, Song, band_id=band.id)


def _get_song_row(session: Session, song_id: UUID) -> SongRow:
    row = session.get(SongRow, song_id)
    if row is None:
        raise NotFoundError(f"song_id={song_id} does not exist")
    return row


def _check_song_limit(session: Session, band: BandRow) -> None:
    # Each song took a revision, so most bands need no count and a bulk import stays linear.
    if band.revision < MAX_SONGS_PER_BAND:
        return
    song_count = session.exec(
        select(func.count()).where(SongRow.band_id == band.id, not_(SongRow.is_deleted))
    ).one()
    if song_count >= MAX_SONGS_PER_BAND:
        raise SongLimitReachedError(
            f"band_id={band.id} has the maximum of {MAX_SONGS_PER_BAND} songs"
        )
