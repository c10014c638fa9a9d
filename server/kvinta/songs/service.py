from typing import ClassVar
from uuid import UUID

from sqlmodel import Session, func, not_, select

from kvinta.bands.collection import BandCollection
from kvinta.bands.models import BandRow
from kvinta.errors import SongLimitReachedError
from kvinta.notation import Notation
from kvinta.songs.models import IS_SHARED, SongRow
from kvinta.songs.schemas import Song, SongCopy, SongCreate, SongUpdate
from kvinta.versioning.paging import read_revision_page
from kvinta.versioning.schemas import RevisionPage

MAX_SONGS_PER_BAND = 20_000


def get_shared_revision(session: Session) -> int:
    return session.exec(select(func.max(SongRow.revision)).where(IS_SHARED)).one() or 0


class SongCollection(BandCollection[SongRow, Song, SongCreate, SongUpdate]):
    model = SongRow
    schema = Song
    empty_content: ClassVar[dict[str, object]] = {
        "title": "",
        "author": "",
        "key": "",
        "bpm": None,
        "time_signature": "",
        "notation": Notation.ENGLISH,
        "body": "",
        "sections": [],
    }

    def list_shared_items(self, since_revision: int) -> RevisionPage[Song]:
        return read_revision_page(
            self._session,
            model=SongRow,
            schema=Song,
            collection_filter=IS_SHARED,
            since_revision=since_revision,
            current_revision=get_shared_revision(self._session),
        )

    def copy_item(self, song_id: UUID, request: SongCopy) -> Song:
        content = self.get_item(song_id).model_dump(include=set(self.empty_content))
        return self.create_item(SongCreate(id=request.id, band_id=request.band_id, **content))

    def _check_write(self, row: SongRow, request: SongCreate | SongUpdate) -> None:
        if isinstance(request, SongCreate):
            self._check_song_limit(self._session.get_one(BandRow, row.band_id))

    def _check_song_limit(self, band: BandRow) -> None:
        # Each song took a revision, so most bands need no count and a bulk import stays linear.
        if band.revision < MAX_SONGS_PER_BAND:
            return
        song_count = self._session.exec(
            select(func.count()).where(SongRow.band_id == band.id, not_(SongRow.is_deleted))
        ).one()
        if song_count >= MAX_SONGS_PER_BAND:
            raise SongLimitReachedError(
                f"band_id={band.id} has the maximum of {MAX_SONGS_PER_BAND} songs"
            )
