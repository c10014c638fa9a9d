from abc import ABC, abstractmethod
from collections.abc import Mapping
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from sqlmodel import Session

from kvinta.errors import IdTakenError, NotFoundError
from kvinta.versioning.models import RowT
from kvinta.versioning.schemas import ChangeRequest, CreateRequest, ItemT, WriteResult
from kvinta.versioning.write_log import WriteLog
from kvinta.versioning.writer import VersionedWriter, reject_tombstone

CreateT = TypeVar("CreateT", bound=CreateRequest)
UpdateT = TypeVar("UpdateT", bound=ChangeRequest)


class VersionedCollection(ABC, Generic[RowT, ItemT, CreateT, UpdateT]):
    """One user's access to one type of synced entity.

    A repeated write changes nothing, so it is answered before write access is checked. Its lost
    response can hold the only copy of an overwritten version.
    """

    model: type[RowT]
    schema: type[ItemT]
    empty_content: ClassVar[Mapping[str, object]]
    """Every column that an update replaces, with its value in a tombstone."""

    def __init__(self, session: Session, user_id: UUID) -> None:
        self._session = session
        self._user_id = user_id

    def get_item(self, item_id: UUID) -> ItemT:
        return self._read_row(self._get_row(item_id))

    def create_item(self, request: CreateT) -> ItemT:
        row = self._build_row(request)
        writer = self._begin_write(row)
        stored_row = self._session.get(self.model, request.id)
        if stored_row is None or writer.find_logged_result(stored_row, request) is None:
            self._require_write_access(row)
        if stored_row is None:
            self._check_write(row, request)
            return writer.insert_row(row, request)
        if self._get_owner_id(stored_row) != self._get_owner_id(row):
            raise IdTakenError(f"id={request.id} belongs to another owner")
        return self._read_row(stored_row)

    def update_item(self, item_id: UUID, request: UpdateT) -> WriteResult[ItemT]:
        writer, row = self._lock_row(item_id)
        if logged_result := writer.find_logged_result(row, request):
            return logged_result
        self._require_write_access(row)
        self._check_write(row, request)
        return writer.update_row(row, request, self._build_content(row, request))

    def delete_item(self, item_id: UUID, request: ChangeRequest) -> WriteResult[ItemT]:
        writer, row = self._lock_row(item_id)
        if logged_result := writer.find_logged_result(row, request):
            return logged_result
        self._require_write_access(row)
        return writer.delete_row(row, request, self.empty_content)

    @abstractmethod
    def _build_row(self, request: CreateT) -> RowT: ...

    @abstractmethod
    def _get_owner_id(self, row: RowT) -> UUID | None: ...

    @abstractmethod
    def _lock_owner(self, row: RowT, /) -> WriteLog:
        """Serialize the writes to the rows of `row`'s owner, and return the log for `row`."""

    @abstractmethod
    def _require_read_access(self, row: RowT) -> None: ...

    def _require_write_access(self, row: RowT) -> None:
        """Raise if a user who can read `row` must not change it."""

    def _check_write(self, row: RowT, request: CreateT | UpdateT) -> None:
        """Raise if a creation or an update breaks a rule that depends on other rows."""

    def _handle_change(self, row: RowT) -> None:
        """Called for each write that applies, so not for a repeat or a lost conflict."""

    def _build_content(self, _row: RowT, request: UpdateT, /) -> dict[str, Any]:
        return request.model_dump(include=set(self.empty_content))

    def _build_item(self, source: object) -> ItemT:
        """`source` is a row, or an overwritten version from the write log."""
        return self.schema.model_validate(source)

    def _get_row(self, item_id: UUID) -> RowT:
        row = self._session.get(self.model, item_id)
        if row is None:
            raise NotFoundError(f"id={item_id} does not exist")
        return row

    def _read_row(self, row: RowT) -> ItemT:
        self._require_read_access(row)
        reject_tombstone(row)
        return self._build_item(row)

    def _lock_row(self, item_id: UUID) -> tuple[VersionedWriter[RowT, ItemT], RowT]:
        row = self._get_row(item_id)
        writer = self._begin_write(row)
        # Another write can commit between the first read and the lock.
        self._session.refresh(row)
        return writer, row

    def _begin_write(self, row: RowT) -> VersionedWriter[RowT, ItemT]:
        log = self._lock_owner(row)
        # Access is read under the lock, because the previous write can change it.
        self._require_read_access(row)
        return VersionedWriter(
            self._session, log, build_item=self._build_item, handle_change=self._handle_change
        )
