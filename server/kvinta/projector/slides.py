from uuid import UUID

from sqlmodel import Session, select

from kvinta.live.models import LiveSessionRow, LiveState
from kvinta.playlists.models import PlaylistRow
from kvinta.playlists.schemas import PlaylistSection
from kvinta.projector.lyrics import extract_lyrics
from kvinta.projector.schemas import Slide
from kvinta.songs.models import SongRow
from kvinta.songs.schemas import SongSection


def build_slide(session: Session, live_session: LiveSessionRow) -> Slide:
    """The slide is empty for Blank, after the end, and for an unknown item or song section."""
    if live_session.is_blank or live_session.state is LiveState.ENDED:
        return Slide(lines=[])
    song_id = _find_current_song_id(session, live_session)
    if song_id is None:
        return Slide(lines=[])
    return Slide(lines=_read_section_lyrics(session, song_id, live_session.song_section_id))


def _find_current_song_id(session: Session, live_session: LiveSessionRow) -> UUID | None:
    query = select(PlaylistRow.sections).where(PlaylistRow.id == live_session.playlist_id)
    for section in map(PlaylistSection.model_validate, session.exec(query).one()):
        for item in section.items:
            if item.id == live_session.item_id:
                return item.song_id
    return None


def _read_section_lyrics(session: Session, song_id: UUID, section_id: str | None) -> list[str]:
    query = select(SongRow.body, SongRow.sections).where(SongRow.id == song_id)
    body, sections = session.exec(query).one()
    for section in map(SongSection.model_validate, sections):
        if section.id == section_id:
            return extract_lyrics(body.split("\n")[section.line_start : section.line_end])
    return []
