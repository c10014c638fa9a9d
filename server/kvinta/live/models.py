from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import BigInteger, Field, Index, SQLModel, col, literal_column, text

from kvinta.columns import create_enum_column


class LiveState(StrEnum):
    LIVE = auto()
    ENDED = auto()


class LiveSessionRow(SQLModel, table=True):
    __tablename__ = "live_sessions"
    __table_args__ = (
        Index(
            "ix_live_sessions_live_band_id",
            "band_id",
            unique=True,
            postgresql_where=text("state = 'live'"),
        ),
    )

    id: UUID = Field(primary_key=True)
    band_id: UUID = Field(foreign_key="bands.id", ondelete="CASCADE", index=True)
    playlist_id: UUID = Field(foreign_key="playlists.id", ondelete="CASCADE", index=True)
    leader_id: UUID  # No foreign key: the session outlives its leader's account.
    projector_id: str = Field(unique=True)  # Never reused, so an old link shows no other band.
    state: LiveState = Field(default=LiveState.LIVE, sa_column=create_enum_column(LiveState))
    seq: int = Field(default=0, sa_type=BigInteger)
    section_idx: int
    item_idx: int
    item_id: UUID
    song_section_id: str | None
    is_blank: bool = False
    started_at: datetime
    planned_end: datetime | None
    is_warning_sent: bool = False
    last_activity_at: datetime
    leader_seen_at: datetime
    can_take_over: bool = False


# With a bound parameter instead of the literal, a prepared statement cannot use the partial index.
IS_LIVE = col(LiveSessionRow.state) == literal_column("'live'")
