"""The events that commands, deadlines and changes of band content share."""

from uuid import UUID

from sqlmodel import Session

from kvinta.live.models import LiveSessionRow, LiveState
from kvinta.live.queries import build_live_session, find_band_live_session
from kvinta.live.schemas import SessionReference
from kvinta.playlists.models import PlaylistRow
from kvinta.projector.events import queue_projector_end, queue_slide
from kvinta.realtime.band_events import queue_band_event


def queue_session_updated(session: Session, row: LiveSessionRow) -> None:
    queue_band_event(session, row.band_id, "session_updated", build_live_session(session, row))


def end_live_session(session: Session, row: LiveSessionRow) -> None:
    """The caller must hold the lock on `row`."""
    row.state = LiveState.ENDED
    row.can_take_over = False
    queue_band_event(session, row.band_id, "end_session", SessionReference(session_id=row.id))
    queue_slide(session, row)
    queue_projector_end(session, row)


def handle_band_deletion(session: Session, band_id: UUID) -> None:
    if row := find_band_live_session(session, band_id, for_update=True):
        end_live_session(session, row)


def handle_content_change(session: Session, band_id: UUID) -> None:
    """Call after a write to a song or a playlist of the band."""
    row = find_band_live_session(session, band_id, for_update=True)
    if row is None:
        return
    if session.get_one(PlaylistRow, row.playlist_id).is_deleted:
        end_live_session(session, row)
    else:
        queue_slide(session, row)
