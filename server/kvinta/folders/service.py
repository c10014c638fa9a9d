from collections.abc import Collection
from typing import Any, ClassVar
from uuid import UUID

from sqlmodel import col, not_, select
from sqlmodel.sql.expression import SelectOfScalar

from kvinta.columns import build_id_filter
from kvinta.errors import FolderTooDeepError, ValidationFailedError
from kvinta.folders.models import FolderRow
from kvinta.folders.schemas import Folder, FolderCreate, FolderUpdate
from kvinta.songs.access import build_song_access_filter
from kvinta.songs.models import SongRow
from kvinta.users.collection import UserCollection
from kvinta.versioning.writer import reject_tombstone

MAX_FOLDER_DEPTH = 3


class FolderCollection(UserCollection[FolderRow, Folder, FolderCreate, FolderUpdate]):
    """A row keeps the songs of a band that its user has left, and no response shows them."""

    model = FolderRow
    schema = Folder
    empty_content: ClassVar[dict[str, object]] = {"name": "", "song_ids": []}

    def list_items(self) -> list[Folder]:
        rows = self._session.exec(self._select_rows())
        return self._hide_unreadable_songs([Folder.model_validate(row) for row in rows])

    def _build_item(self, source: object) -> Folder:
        return self._hide_unreadable_songs([Folder.model_validate(source)])[0]

    def _build_content(self, row: FolderRow, request: FolderUpdate) -> dict[str, Any]:
        hidden_ids = self._find_inaccessible_song_ids(set(row.song_ids) - set(request.song_ids))
        retained_ids = [song_id for song_id in row.song_ids if song_id in hidden_ids]
        return {"name": request.name, "song_ids": request.song_ids + retained_ids}

    def _check_write(self, row: FolderRow, request: FolderCreate | FolderUpdate) -> None:
        added_ids = set(request.song_ids)
        if isinstance(request, FolderCreate):
            self._check_parent(request.parent_id)
        else:
            added_ids -= set(row.song_ids)
        # Tombstones are accessible, so an offline edit survives the deletion of one of its songs.
        if inaccessible_ids := self._find_inaccessible_song_ids(added_ids):
            raise ValidationFailedError(
                f"song_id={min(inaccessible_ids)} is not readable by user_id={self._user_id}"
            )

    def _handle_change(self, row: FolderRow) -> None:
        if row.is_deleted:
            self._delete_subfolders(row.id)

    def _delete_subfolders(self, parent_id: UUID) -> None:
        query = self._select_rows().where(FolderRow.parent_id == parent_id)
        for subfolder in self._session.exec(query).all():
            subfolder.sqlmodel_update({**self.empty_content, "is_deleted": True})
            self._delete_subfolders(subfolder.id)

    def _check_parent(self, parent_id: UUID | None) -> None:
        if parent_id is None:
            return
        parent = self._get_row(parent_id)
        self._require_read_access(parent)
        reject_tombstone(parent)
        if self._get_depth(parent) >= MAX_FOLDER_DEPTH:
            raise FolderTooDeepError(
                f"parent_id={parent_id} is at the maximum depth of {MAX_FOLDER_DEPTH}"
            )

    def _get_depth(self, row: FolderRow) -> int:
        return 1 if row.parent_id is None else 1 + self._get_depth(self._get_row(row.parent_id))

    def _hide_unreadable_songs(self, folders: list[Folder]) -> list[Folder]:
        song_ids = {song_id for folder in folders for song_id in folder.song_ids}
        query = self._select_accessible_song_ids(song_ids).where(not_(SongRow.is_deleted))
        readable_ids = set(self._session.exec(query))
        for folder in folders:
            folder.song_ids = [song_id for song_id in folder.song_ids if song_id in readable_ids]
        return folders

    def _find_inaccessible_song_ids(self, song_ids: set[UUID]) -> set[UUID]:
        return song_ids.difference(self._session.exec(self._select_accessible_song_ids(song_ids)))

    def _select_accessible_song_ids(self, song_ids: Collection[UUID]) -> SelectOfScalar[UUID]:
        return select(SongRow.id).where(
            build_id_filter(col(SongRow.id), song_ids), build_song_access_filter(self._user_id)
        )
