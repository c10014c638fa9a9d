from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index, col

from kvinta.bands.models import BandContentRow
from kvinta.columns import create_enum_column
from kvinta.notation import Notation


class SongRow(BandContentRow, table=True):
    __tablename__ = "songs"
    __table_args__ = (Index("ix_songs_band_id_revision", "band_id", "revision", unique=True),)

    title: str
    author: str
    key: str
    bpm: int | None
    time_signature: str
    notation: Notation = Field(sa_column=create_enum_column(Notation))
    body: str
    sections: list[dict[str, str | int]] = Field(sa_type=JSONB)
    source_path: str | None = None  # The file from which a shared song was imported.


IS_SHARED = col(SongRow.band_id).is_(None)
