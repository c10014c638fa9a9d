from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, or_, select

from kvinta.bands.models import MembershipRow
from kvinta.errors import NotFoundError
from kvinta.songs.models import IS_SHARED, SongRow


def build_song_access_filter(user_id: UUID) -> ColumnElement[bool]:
    """Match the shared songs and the songs of the user's bands, tombstones included."""
    band_ids = select(MembershipRow.band_id).where(MembershipRow.user_id == user_id)
    return or_(IS_SHARED, col(SongRow.band_id).in_(band_ids))


def get_song_band_id(session: Session, song_id: UUID) -> UUID | None:
    """Return None for a shared song."""
    band_ids = session.exec(select(SongRow.band_id).where(SongRow.id == song_id)).all()
    if not band_ids:
        raise NotFoundError(f"song_id={song_id} does not exist")
    return band_ids[0]
