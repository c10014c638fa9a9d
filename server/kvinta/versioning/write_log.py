from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, delete

from kvinta.clock import get_current_time
from kvinta.versioning.models import WriteLogRow
from kvinta.versioning.schemas import Conflict, ItemT

WRITE_LOG_RETENTION = timedelta(days=30)


class WriteLog:
    """The processed writes of one user. Entries are deleted with the user, and with the band."""

    def __init__(self, session: Session, user_id: UUID, band_id: UUID | None) -> None:
        self._session = session
        self._user_id = user_id
        self._band_id = band_id

    def find_entry(self, entity_id: UUID, version_id: UUID) -> WriteLogRow | None:
        return self._session.get(WriteLogRow, (entity_id, version_id, self._user_id))

    def add_entry(
        self, entity_id: UUID, version_id: UUID, conflict: Conflict[ItemT] | None = None
    ) -> None:
        self._delete_expired_entries()
        self._session.add(
            WriteLogRow(
                entity_id=entity_id,
                version_id=version_id,
                user_id=self._user_id,
                band_id=self._band_id,
                conflict=conflict.model_dump(mode="json", serialize_as_any=True)
                if conflict
                else None,
            )
        )

    def _delete_expired_entries(self) -> None:
        self._session.exec(
            delete(WriteLogRow).where(
                col(WriteLogRow.user_id) == self._user_id,
                col(WriteLogRow.created_at) < get_current_time() - WRITE_LOG_RETENTION,
            )
        )
