from collections.abc import Callable, Mapping
from typing import Generic

from sqlmodel import Session

from kvinta.database import insert_unique_row
from kvinta.errors import IdTakenError, NotFoundError
from kvinta.versioning.models import RowT, VersionedRow
from kvinta.versioning.schemas import ChangeRequest, Conflict, ItemT, WriteRequest, WriteResult
from kvinta.versioning.write_log import WriteLog


def reject_tombstone(row: VersionedRow) -> None:
    if row.is_deleted:
        raise NotFoundError(f"id={row.id} is deleted")


class VersionedWriter(Generic[RowT, ItemT]):
    """Applies one user's writes to one collection. The caller must hold the lock on its owner."""

    def __init__(
        self,
        session: Session,
        log: WriteLog,
        *,
        build_item: Callable[[object], ItemT],
        handle_change: Callable[[RowT], None],
    ) -> None:
        self._session = session
        self._log = log
        self._build_item = build_item
        self._handle_change = handle_change

    def find_logged_result(self, row: RowT, request: WriteRequest) -> WriteResult[ItemT] | None:
        """Answer a repeated `request`. Callers update or delete `row` only if this returns None."""
        entry = self._log.find_entry(row.id, request.version_id)
        if entry is None:
            return None
        return self._build_result(row, self._restore_conflict(entry.conflict))

    def insert_row(self, row: RowT, request: WriteRequest) -> ItemT:
        self._stamp_version(row, request)
        insert_unique_row(self._session, row, IdTakenError(f"id={row.id} is already in use"))
        self._log.add_entry(row.id, request.version_id)
        return self._build_item(row)

    def update_row(
        self, row: RowT, request: ChangeRequest, content: Mapping[str, object]
    ) -> WriteResult[ItemT]:
        reject_tombstone(row)
        return self._apply_change(row, request, content)

    def delete_row(
        self, row: RowT, request: ChangeRequest, empty_content: Mapping[str, object]
    ) -> WriteResult[ItemT]:
        """Turn `row` into a tombstone whose content columns hold `empty_content`."""
        return self._apply_change(row, request, {**empty_content, "is_deleted": True})

    def _apply_change(
        self, row: RowT, request: ChangeRequest, values: Mapping[str, object]
    ) -> WriteResult[ItemT]:
        if row.is_deleted or row.version_id == request.version_id:
            return self._build_result(row, None)

        conflict = self._resolve_conflict(row, request)
        if conflict is None or conflict.winner == "request":
            row.sqlmodel_update(dict(values))
            self._stamp_version(row, request)
        self._log.add_entry(row.id, request.version_id, conflict)
        return self._build_result(row, conflict)

    def _resolve_conflict(self, row: RowT, request: ChangeRequest) -> Conflict[ItemT] | None:
        if request.base_version_id in (None, row.version_id):
            return None
        if request.updated_at < row.updated_at:
            return Conflict(winner="stored", overwritten=None)
        return Conflict(winner="request", overwritten=self._build_item(row))

    def _restore_conflict(self, data: Mapping[str, object] | None) -> Conflict[ItemT] | None:
        if data is None:
            return None
        if data["winner"] == "stored":
            return Conflict(winner="stored", overwritten=None)
        overwritten = self._build_item(data["overwritten"])
        return Conflict(winner="request", overwritten=overwritten)

    def _stamp_version(self, row: RowT, request: WriteRequest) -> None:
        row.version_id = request.version_id
        row.updated_at = request.updated_at
        self._handle_change(row)

    def _build_result(self, row: RowT, conflict: Conflict[ItemT] | None) -> WriteResult[ItemT]:
        item = None if row.is_deleted else self._build_item(row)
        return WriteResult(item=item, conflict=conflict)
