from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index

from kvinta.columns import create_enum_column
from kvinta.notation import Notation
from kvinta.versioning.models import VersionedRow


class SongRow(VersionedRow, table=True):
    __tablename__ = "songs"
    __table_args__ = (Index("ix_songs_band_id_revision", "band_id", "revision", unique=True),)

    band_id: UUID = Field(foreign_key="bands.id", ondelete="CASCADE")
    title: str
    author: str
    key: str
    bpm: int | None
    time_signature: str
    notation: Notation = Field(sa_column=create_enum_column(Notation))
    body: str
    sections: list[dict[str, str | int]] = Field(sa_type=JSONB)
