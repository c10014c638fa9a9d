from abc import ABC, abstractmethod
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from sqlmodel import Session, col

from kvinta.bands.access import ALL_ROLES, EDITOR_ROLES, lock_band_with_role, require_band_role
from kvinta.bands.models import BandContentRow, BandRow
from kvinta.bands.schemas import BandContentCreate
from kvinta.errors import IdTakenError, NotFoundError
from kvinta.live.events import handle_content_change
from kvinta.realtime.band_events import queue_band_changed
from kvinta.versioning.paging import read_revision_page
from kvinta.versioning.schemas import ChangeRequest, ItemT, RevisionPage, WriteRequest, WriteResult
from kvinta.versioning.writer import VersionedWriter, reject_tombstone

CreateT = TypeVar("CreateT", bound=BandContentCreate)
UpdateT = TypeVar("UpdateT", bound=ChangeRequest)


class BandCollection(ABC, Generic[ItemT, CreateT, UpdateT]):
    """One user's access to one type of band content. Members read it, and editors write it.

    A repeated write changes nothing, so it is answered before the editor role is checked. Its
    lost response can hold the only copy of an overwritten version.
    """

    model: ClassVar[type[BandContentRow]]
    schema: type[ItemT]
    empty_content: ClassVar[Mapping[str, object]]
    """Every content column, with its value in a tombstone."""

    def __init__(self, session: Session, user_id: UUID) -> None:
        self._session = session
        self._user_id = user_id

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

    def get_item(self, item_id: UUID) -> ItemT:
        row = self._get_row(item_id)
        require_band_role(self._session, self._user_id, row.band_id, ALL_ROLES)
        reject_tombstone(row)
        return self.schema.model_validate(row)

    def create_item(self, request: CreateT) -> ItemT:
        band = self._lock_band(request.band_id)
        writer = self._create_writer(band)
        stored_row = self._session.get(self.model, request.id)
        if stored_row is None or writer.find_logged_result(stored_row, request) is None:
            self._require_editor_role(band)
        if stored_row is not None:
            if stored_row.band_id != band.id:
                raise IdTakenError(f"id={request.id} belongs to another band")
            reject_tombstone(stored_row)
            return self.schema.model_validate(stored_row)

        self._check_write(band, request)
        row = self.model(id=request.id, band_id=band.id, **self._extract_content(request))
        with self._publish_change(band):
            return writer.insert_row(row, request)

    def update_item(self, item_id: UUID, request: UpdateT) -> WriteResult[ItemT]:
        band, row = self._lock_row(item_id)
        writer = self._create_writer(band)
        if logged_result := writer.find_logged_result(row, request):
            return logged_result
        self._require_editor_role(band)
        self._check_write(band, request)
        with self._publish_change(band):
            return writer.update_row(row, request, self._extract_content(request))

    def delete_item(self, item_id: UUID, request: ChangeRequest) -> WriteResult[ItemT]:
        band, row = self._lock_row(item_id)
        writer = self._create_writer(band)
        if logged_result := writer.find_logged_result(row, request):
            return logged_result
        self._require_editor_role(band)
        with self._publish_change(band):
            return writer.delete_row(row, request, self.empty_content)

    @abstractmethod
    def _check_write(self, band: BandRow, request: CreateT | UpdateT) -> None:
        """Raise if a creation or an update breaks a rule that depends on the band's other rows."""

    @contextmanager
    def _publish_change(self, band: BandRow) -> Iterator[None]:
        """Queue events unless the block changes nothing, as when a write loses a conflict."""
        previous_revision = band.revision
        yield
        if band.revision != previous_revision:
            queue_band_changed(self._session, band.id)
            handle_content_change(self._session, band.id)

    def _extract_content(self, request: WriteRequest) -> dict[str, Any]:
        return request.model_dump(include=set(self.empty_content))

    def _get_row(self, item_id: UUID) -> BandContentRow:
        row = self._session.get(self.model, item_id)
        if row is None:
            raise NotFoundError(f"id={item_id} does not exist")
        return row

    def _lock_row(self, item_id: UUID) -> tuple[BandRow, BandContentRow]:
        row = self._get_row(item_id)
        band = self._lock_band(row.band_id)
        # Another write can commit between the first read and the lock.
        self._session.refresh(row)
        return band, row

    def _lock_band(self, band_id: UUID) -> BandRow:
        return lock_band_with_role(self._session, self._user_id, band_id, ALL_ROLES)

    def _require_editor_role(self, band: BandRow) -> None:
        require_band_role(self._session, self._user_id, band.id, EDITOR_ROLES)

    def _create_writer(self, band: BandRow) -> VersionedWriter[ItemT]:
        return VersionedWriter(self._session, self._user_id, band, self.schema, band_id=band.id)
