from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import BigInteger, Field, Index, SQLModel

from kvinta.clock import get_current_time


class VersionedRow(SQLModel):
    """The columns of every synced table. A row with `is_deleted` is a tombstone."""

    id: UUID = Field(primary_key=True)
    version_id: UUID
    is_deleted: bool = False
    updated_at: datetime


RowT = TypeVar("RowT", bound=VersionedRow)


class RevisionedRow(VersionedRow):
    """The columns of a table that several users read, and that clients page by revision."""

    revision: int = Field(sa_type=BigInteger)
    updated_by: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL")


class WriteLogRow(SQLModel, table=True):
    """The outcome of a processed write, from which a repeated request is answered.

    The entity's own `version_id` is not enough: another write can replace it before the repeat
    arrives, and a lost response can hold the only copy of an overwritten version.
    """

    __tablename__ = "write_log"
    __table_args__ = (Index("ix_write_log_user_id_created_at", "user_id", "created_at"),)

    entity_id: UUID = Field(primary_key=True)
    version_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    band_id: UUID | None = Field(foreign_key="bands.id", ondelete="CASCADE", index=True)
    conflict: dict[str, Any] | None = Field(sa_type=JSONB)
    created_at: datetime = Field(default_factory=get_current_time)
