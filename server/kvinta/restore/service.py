"""A restored database is older than the revisions and sequence numbers that clients hold."""

from sqlmodel import Session, col, func, select, text, update

from kvinta.bands.models import BandRow
from kvinta.live.events import end_live_session
from kvinta.live.models import IS_LIVE, LiveSessionRow
from kvinta.playlists.models import PlaylistRow
from kvinta.songs.models import SongRow
from kvinta.versioning.models import RevisionedRow
from kvinta.versioning.paging import generate_base_revision


def renumber_revisions(session: Session) -> int:
    """Move every song and playlist past every client's cursor, and return the row count."""
    # A concurrent write would commit a revision from the old range.
    session.connection().execute(text("LOCK TABLE bands, songs, playlists IN EXCLUSIVE MODE"))
    base_revision = generate_base_revision()
    row_count = 0
    for model in (SongRow, PlaylistRow):
        row_count += _renumber_rows(session, model, base_revision + row_count)
    session.exec(update(BandRow).values(revision=base_revision + row_count))
    return row_count


def end_live_sessions(session: Session) -> int:
    """Followers would ignore the restored `seq`. Return the number of ended sessions."""
    rows = session.exec(select(LiveSessionRow).where(IS_LIVE).with_for_update()).all()
    for row in rows:
        end_live_session(session, row)
    return len(rows)


def _renumber_rows(session: Session, model: type[RevisionedRow], base_revision: int) -> int:
    row_number = func.row_number().over(order_by=col(model.revision)).label("row_number")
    numbered_rows = select(col(model.id), row_number).subquery()
    statement = (
        update(model)
        .where(col(model.id) == numbered_rows.c.id)
        .values(revision=numbered_rows.c.row_number + base_revision)
    )
    return session.connection().execute(statement).rowcount
