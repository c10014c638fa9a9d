from datetime import date
from typing import ClassVar

from sqlmodel import col, select

from kvinta.bands.collection import BandCollection
from kvinta.errors import ValidationFailedError
from kvinta.playlists.models import PlaylistRow
from kvinta.playlists.schemas import Playlist, PlaylistCreate, PlaylistUpdate
from kvinta.songs.models import SongRow


class PlaylistCollection(BandCollection[PlaylistRow, Playlist, PlaylistCreate, PlaylistUpdate]):
    model = PlaylistRow
    schema = Playlist
    empty_content: ClassVar[dict[str, object]] = {
        "name": "",
        "date": date.min,
        "is_template": False,
        "sections": [],
    }

    def _check_write(self, row: PlaylistRow, request: PlaylistCreate | PlaylistUpdate) -> None:
        song_ids = {item.song_id for item in request.list_items()}
        # Tombstones match too, so a playlist stays editable after one of its songs is deleted.
        band_song_ids = self._session.exec(
            select(SongRow.id).where(SongRow.band_id == row.band_id, col(SongRow.id).in_(song_ids))
        )
        if unknown_song_ids := song_ids.difference(band_song_ids):
            raise ValidationFailedError(
                f"song_id={min(unknown_song_ids)} is not a song of band_id={row.band_id}"
            )
