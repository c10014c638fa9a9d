from abc import ABC, abstractmethod
from collections.abc import Mapping
from typing import ClassVar, Generic, TypeVar
from uuid import UUID

from sqlmodel import Session, col

from kvinta.bands.access import ALL_ROLES, EDITOR_ROLES, lock_band_with_role, require_band_role
from kvinta.bands.models import BandContentRow, BandRow
from kvinta.bands.schemas import BandContentCreate
from kvinta.errors import IdTakenError, NotFoundError
from kvinta.versioning.paging import read_revision_page
from kvinta.versioning.schemas import ChangeRequest, ItemT, RevisionPage, WriteRequest, WriteResult
from kvinta.versioning.writer import VersionedWriter, reject_tombstone

CreateT = TypeVar("CreateT", bound=BandContentCreate)
UpdateT = TypeVar("UpdateT", bound=ChangeRequest)


class BandCollection(ABC, Generic[ItemT, CreateT, UpdateT]):
    """One user's access to one type of band content. Members read it, and editors write it."""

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
        stored_row = self._session.get(self.model, request.id)
        if stored_row is not None:
            if stored_row.band_id != band.id:
                raise IdTakenError(f"id={request.id} belongs to another band")
            reject_tombstone(stored_row)
            return self.schema.model_validate(stored_row)

        self._check_write(band, request)
        row = self.model(id=request.id, band_id=band.id, **self._extract_content(request))
        return self._create_writer(band).insert_row(row, request)

    def update_item(self, item_id: UUID, request: UpdateT) -> WriteResult[ItemT]:
        row = self._get_row(item_id)
        band = self._lock_band(row.band_id)
        self._check_write(band, request)
        return self._create_writer(band).update_row(row, request, self._extract_content(request))

    def delete_item(self, item_id: UUID, request: ChangeRequest) -> WriteResult[ItemT]:
        row = self._get_row(item_id)
        band = self._lock_band(row.band_id)
        return self._create_writer(band).delete_row(row, request, self.empty_content)

    @abstractmethod
    def _check_write(self, band: BandRow, request: CreateT | UpdateT) -> None:
        """Raise if a creation or an update breaks a rule that depends on the band's other rows."""

    def _extract_content(self, request: WriteRequest) -> dict[str, object]:
        return request.model_dump(include=set(self.empty_content))

    def _get_row(self, item_id: UUID) -> BandContentRow:
        row = self._session.get(self.model, item_id)
        if row is None:
            raise NotFoundError(f"id={item_id} does not exist")
        return row

    def _lock_band(self, band_id: UUID) -> BandRow:
        return lock_band_with_role(self._session, self._user_id, band_id, EDITOR_ROLES)

    def _create_writer(self, band: BandRow) -> VersionedWriter[ItemT]:
        return VersionedWriter(self._session, self._user_id, band, self.schema, band_id=band.id)
