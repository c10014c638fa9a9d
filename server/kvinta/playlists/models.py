import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index

from kvinta.bands.models import BandContentRow


class PlaylistRow(BandContentRow, table=True):
    __tablename__ = "playlists"
    __table_args__ = (Index("ix_playlists_band_id_revision", "band_id", "revision", unique=True),)

    band_id: UUID = Field(foreign_key="bands.id", ondelete="CASCADE")
    name: str
    date: datetime.date
    is_template: bool
    sections: list[dict[str, Any]] = Field(sa_type=JSONB)
