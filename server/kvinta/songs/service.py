from typing import ClassVar

from sqlmodel import func, not_, select

from kvinta.bands.collection import BandCollection
from kvinta.bands.models import BandRow
from kvinta.errors import SongLimitReachedError
from kvinta.notation import Notation
from kvinta.songs.models import SongRow
from kvinta.songs.schemas import Song, SongCreate, SongUpdate

MAX_SONGS_PER_BAND = 20_000


class SongCollection(BandCollection[Song, SongCreate, SongUpdate]):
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

    def _check_write(self, band: BandRow, request: SongCreate | SongUpdate) -> None:
        if isinstance(request, SongCreate):
            self._check_song_limit(band)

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
