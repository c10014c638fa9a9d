from typing import ClassVar

from sqlmodel import not_

from kvinta.bands.access import ALL_ROLES, lock_band, require_band_role
from kvinta.notes.models import NoteRow
from kvinta.notes.schemas import Note, NoteCreate, NoteUpdate
from kvinta.songs.access import build_song_access_filter, get_song_band_id
from kvinta.songs.models import SongRow
from kvinta.users.collection import UserCollection
from kvinta.users.locks import lock_user
from kvinta.versioning.write_log import WriteLog


class NoteCollection(UserCollection[NoteRow, Note, NoteCreate, NoteUpdate]):
    """A note quotes its song, so its author needs access to the song too."""

    model = NoteRow
    schema = Note
    empty_content: ClassVar[dict[str, object]] = {"line_index": None, "line_text": "", "text": ""}

    def list_items(self) -> list[Note]:
        rows = self._session.exec(
            self._select_rows()
            .join(SongRow)
            .where(build_song_access_filter(self._user_id), not_(SongRow.is_deleted))
        )
        return [self._build_item(row) for row in rows]

    def _lock_owner(self, row: NoteRow) -> WriteLog:
        lock_user(self._session, self._user_id)
        band_id = get_song_band_id(self._session, row.song_id)
        # Deleting the band deletes the note and its log entries, so it must not run concurrently.
        if band_id is not None:
            lock_band(self._session, band_id)
        return WriteLog(self._session, self._user_id, band_id)

    def _require_read_access(self, row: NoteRow) -> None:
        super()._require_read_access(row)
        if band_id := get_song_band_id(self._session, row.song_id):
            require_band_role(self._session, self._user_id, band_id, ALL_ROLES)
