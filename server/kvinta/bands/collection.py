from typing import TypeVar
from uuid import UUID

from sqlmodel import col

from kvinta.bands.access import ALL_ROLES, EDITOR_ROLES, lock_band, require_band_role
from kvinta.bands.models import BandContentRow, BandRow
from kvinta.errors import ForbiddenError
from kvinta.live.events import handle_content_change
from kvinta.realtime.band_events import queue_band_changed
from kvinta.users.locks import prevent_user_deletion
from kvinta.versioning.collection import CreateT, UpdateT, VersionedCollection
from kvinta.versioning.paging import read_revision_page
from kvinta.versioning.schemas import ItemT, RevisionPage
from kvinta.versioning.write_log import WriteLog

RowT = TypeVar("RowT", bound=BandContentRow)


class BandCollection(VersionedCollection[RowT, ItemT, CreateT, UpdateT]):
    """Members read a band's content, and editors write it. A row of no band is read-only."""

    def list_items(self, band_id: UUID, since_revision: int) -> RevisionPage[ItemT]:
        band = require_band_role(self._session, self._user_id, band_id, ALL_ROLES)
        return read_revision_page(
            self._session,
            model=self.model,
            schema=self.schema,
            collection_filter=col(self.model.band_id) == band.id,
            since_revision=since_revision,
            current_revision=band.revision,
        )

    def _build_row(self, request: CreateT) -> RowT:
        return self.model(**request.model_dump())

    def _get_owner_id(self, row: RowT) -> UUID | None:
        return row.band_id

    def _lock_owner(self, row: RowT) -> WriteLog:
        prevent_user_deletion(self._session, self._user_id)
        lock_band(self._session, _require_band_id(row))
        return WriteLog(self._session, self._user_id, row.band_id)

    def _require_read_access(self, row: RowT) -> None:
        if row.band_id is not None:
            require_band_role(self._session, self._user_id, row.band_id, ALL_ROLES)

    def _require_write_access(self, row: RowT) -> None:
        require_band_role(self._session, self._user_id, _require_band_id(row), EDITOR_ROLES)

    def _handle_change(self, row: RowT) -> None:
        # The lock on the band makes revisions commit in order, so paging misses no change.
        band = self._session.get_one(BandRow, row.band_id)
        band.revision += 1
        row.revision = band.revision
        row.updated_by = self._user_id
        queue_band_changed(self._session, band.id)
        handle_content_change(self._session, band.id)


def _require_band_id(row: BandContentRow) -> UUID:
    if row.band_id is None:
        raise ForbiddenError(f"id={row.id} is in the shared database, which is read-only")
    return row.band_id
