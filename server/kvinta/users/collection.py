from typing import TypeVar
from uuid import UUID

from sqlmodel import col, not_, select
from sqlmodel.sql.expression import SelectOfScalar

from kvinta.errors import NotFoundError
from kvinta.users.locks import lock_user
from kvinta.users.models import UserContentRow
from kvinta.versioning.collection import CreateT, UpdateT, VersionedCollection
from kvinta.versioning.schemas import ItemT
from kvinta.versioning.write_log import WriteLog

RowT = TypeVar("RowT", bound=UserContentRow)


class UserCollection(VersionedCollection[RowT, ItemT, CreateT, UpdateT]):
    """Private content. Another user's row gives the same error as an unknown id."""

    def _select_rows(self) -> SelectOfScalar[RowT]:
        # A stable order keeps the digest of an unchanged list stable.
        return (
            select(self.model)
            .where(self.model.user_id == self._user_id, not_(self.model.is_deleted))
            .order_by(col(self.model.id))
        )

    def _build_row(self, request: CreateT) -> RowT:
        return self.model(**request.model_dump(), user_id=self._user_id)

    def _get_owner_id(self, row: RowT) -> UUID:
        return row.user_id

    def _lock_owner(self, _row: RowT, /) -> WriteLog:
        lock_user(self._session, self._user_id)
        return WriteLog(self._session, self._user_id, band_id=None)

    def _require_read_access(self, row: RowT) -> None:
        if row.user_id != self._user_id:
            raise NotFoundError(f"id={row.id} does not exist")
