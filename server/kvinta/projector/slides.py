from sqlmodel import Session, text

from kvinta.live.models import LiveSessionRow, LiveState
from kvinta.projector.lyrics import extract_lyrics
from kvinta.projector.schemas import Slide

SECTION_QUERY = text("""
    SELECT songs.body, song_section.line_start, song_section.line_end
    FROM playlists
    CROSS JOIN jsonb_to_recordset(playlists.sections) AS playlist_section (items jsonb)
    CROSS JOIN jsonb_to_recordset(playlist_section.items) AS item (id uuid, song_id uuid)
    CROSS JOIN LATERAL (SELECT body, sections FROM songs WHERE id = item.song_id LIMIT 1) AS songs
    CROSS JOIN jsonb_to_recordset(songs.sections)
        AS song_section (id text, line_start integer, line_end integer)
    WHERE playlists.id = :playlist_id AND item.id = :item_id AND song_section.id = :song_section_id
    LIMIT 1
""")


def build_slide(session: Session, live_session: LiveSessionRow) -> Slide:
    """The slide is empty for Blank, after the end, and for an unknown item or song section."""
    if live_session.is_blank or live_session.state is LiveState.ENDED:
        return Slide(lines=[])

    session.flush()
    parameters = live_session.model_dump(include={"playlist_id", "item_id", "song_section_id"})
    section = session.connection().execute(SECTION_QUERY, parameters).first()
    if section is None:
        return Slide(lines=[])
    chart_lines = section.body.split("\n")[section.line_start : section.line_end]
    return Slide(lines=extract_lyrics(chart_lines))
