from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from kvinta.bands.access import ALL_ROLES, EDITOR_ROLES, lock_band_with_role, require_band_role
from kvinta.codes import UNAMBIGUOUS_ALPHABET, generate_code
from kvinta.errors import IdTakenError, LiveSessionExistsError, NotFoundError, ValidationFailedError
from kvinta.live.deadlines import check_planned_end
from kvinta.live.events import queue_session_updated
from kvinta.live.models import LiveSessionRow
from kvinta.live.queries import build_live_session, find_band_live_session
from kvinta.live.schemas import LivePosition, LiveSession, LiveSessionCreate
from kvinta.playlists.models import PlaylistRow
from kvinta.playlists.schemas import Playlist
from kvinta.versioning.writer import reject_tombstone

PROJECTOR_ID_LENGTH = 6


def find_live_session(session: Session, user_id: UUID, band_id: UUID) -> LiveSession | None:
    require_band_role(session, user_id, band_id, ALL_ROLES)
    row = find_band_live_session(session, band_id)
    return build_live_session(session, row) if row else None


def start_live_session(
    session: Session, user_id: UUID, request: LiveSessionCreate, now: datetime
) -> LiveSession:
    playlist = _lock_playlist(session, user_id, request.playlist_id)
    if stored_row := _find_stored_row(session, request.id, playlist.band_id):
        return build_live_session(session, stored_row)

    reject_tombstone(playlist)
    check_planned_end(request.planned_end, now)
    if find_band_live_session(session, playlist.band_id):
        raise LiveSessionExistsError(f"band_id={playlist.band_id} already has a live session")

    position = request.current_item or _get_first_position(playlist)
    new_row = LiveSessionRow(
        **request.model_dump(exclude={"current_item"}),
        **position.model_dump(),
        band_id=playlist.band_id,
        leader_id=user_id,
        started_at=now,
        last_activity_at=now,
        leader_seen_at=now,
    )
    row = _insert_with_projector_id(session, new_row)
    queue_session_updated(session, row)
    return build_live_session(session, row)


def _lock_playlist(session: Session, user_id: UUID, playlist_id: UUID) -> PlaylistRow:
    playlist = session.get(PlaylistRow, playlist_id)
    if playlist is None:
        raise NotFoundError(f"playlist_id={playlist_id} does not exist")
    lock_band_with_role(session, user_id, playlist.band_id, EDITOR_ROLES)
    # Another write can commit between the first read and the lock.
    session.refresh(playlist)
    return playlist


def _find_stored_row(session: Session, session_id: UUID, band_id: UUID) -> LiveSessionRow | None:
    row = session.get(LiveSessionRow, session_id)
    if row is not None and row.band_id != band_id:
        raise IdTakenError(f"id={session_id} belongs to another band")
    return row


def _get_first_position(playlist: PlaylistRow) -> LivePosition:
    for index, section in enumerate(Playlist.model_validate(playlist).sections):
        if section.items:
            return LivePosition(
                section_idx=index, item_idx=0, item_id=section.items[0].id, song_section_id=None
            )
    raise ValidationFailedError(f"playlist_id={playlist.id} has no items")


def _insert_with_projector_id(session: Session, row: LiveSessionRow) -> LiveSessionRow:
    """Retry until the random `projector_id` is unique."""
    while True:
        row.projector_id = generate_code(UNAMBIGUOUS_ALPHABET, PROJECTOR_ID_LENGTH)
        session.exec(insert(LiveSessionRow).values(row.model_dump()).on_conflict_do_nothing())
        if stored_row := _find_stored_row(session, row.id, row.band_id):
            return stored_row
