"""To prevent deadlocks, a transaction takes any band lock before the lock on a live session."""

from uuid import UUID

from sqlmodel import Session, col, select

from kvinta.bands.access import EDITOR_ROLES
from kvinta.bands.models import MembershipRow
from kvinta.errors import NotFoundError, ValidationFailedError
from kvinta.live.models import IS_LIVE, LiveSessionRow
from kvinta.live.schemas import LivePosition, LiveSession, PositionCommand
from kvinta.playlists.models import PlaylistRow
from kvinta.playlists.schemas import Playlist
from kvinta.users.models import UserRow

IS_LEADER_AN_EDITOR = (
    select(MembershipRow)
    .where(
        MembershipRow.band_id == LiveSessionRow.band_id,
        MembershipRow.user_id == LiveSessionRow.leader_id,
        col(MembershipRow.role).in_(EDITOR_ROLES),
    )
    .exists()
)


def lock_live_session(session: Session, session_id: UUID) -> LiveSessionRow:
    row = session.get(LiveSessionRow, session_id, with_for_update=True)
    if row is None:
        raise NotFoundError(f"session_id={session_id} does not exist")
    return row


def find_band_live_session(
    session: Session, band_id: UUID, *, for_update: bool = False
) -> LiveSessionRow | None:
    query = select(LiveSessionRow).where(IS_LIVE, LiveSessionRow.band_id == band_id)
    return session.exec(query.with_for_update() if for_update else query).first()


def get_leader_session_id(session: Session, leader_id: UUID) -> UUID:
    query = select(LiveSessionRow.id).where(IS_LIVE, LiveSessionRow.leader_id == leader_id)
    session_ids = session.exec(query).all()
    if len(session_ids) != 1:
        raise ValidationFailedError(
            f"sessionId is required: user_id={leader_id} leads {len(session_ids)} live sessions"
        )
    return session_ids[0]


def get_playlist_item_id(session: Session, playlist_id: UUID, position: PositionCommand) -> UUID:
    playlist = Playlist.model_validate(session.get_one(PlaylistRow, playlist_id))
    try:
        return playlist.sections[position.section_idx].items[position.item_idx].id
    except IndexError:
        raise ValidationFailedError(
            f"playlist_id={playlist_id} has no item at "
            f"section_idx={position.section_idx}, item_idx={position.item_idx}"
        ) from None


def build_live_session(session: Session, row: LiveSessionRow) -> LiveSession:
    leader = session.get(UserRow, row.leader_id)
    return convert_row(row, leader.display_name if leader else "")


def convert_row(row: LiveSessionRow, leader_name: str) -> LiveSession:
    return LiveSession(
        **row.model_dump(),
        leader_name=leader_name,
        current_item=LivePosition.model_validate(row),
    )
