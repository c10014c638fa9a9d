"""`position` is the only frequent event, so one prebuilt statement authorizes and stores it."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, bindparam, col, select, update

from kvinta.auth.models import LoginRow
from kvinta.live.models import IS_LIVE, LiveSessionRow
from kvinta.live.queries import IS_LEADER_AN_EDITOR, convert_row
from kvinta.live.schemas import LivePosition, LiveSession, PositionEvent
from kvinta.projector.events import queue_slide
from kvinta.realtime.band_events import queue_band_event
from kvinta.users.models import UserRow

CALLER_ID = select(LoginRow.user_id).where(LoginRow.id == bindparam("login_id"))
LEADER_NAME = select(UserRow.display_name).where(UserRow.id == LiveSessionRow.leader_id)
STORE_POSITION = (
    update(LiveSessionRow)
    .where(
        IS_LIVE,
        IS_LEADER_AN_EDITOR,
        col(LiveSessionRow.id) == bindparam("event_session_id"),
        col(LiveSessionRow.leader_id) == CALLER_ID.scalar_subquery(),
        col(LiveSessionRow.seq) < bindparam("event_seq"),
    )
    .values({name: bindparam(f"event_{name}") for name in ("seq", *LivePosition.model_fields)})
    .values(last_activity_at=bindparam("now"))
    .returning(LiveSessionRow, LEADER_NAME.label("leader_name"))
)


def store_position(
    session: Session, login_id: UUID, event: PositionEvent, now: datetime
) -> LiveSession | None:
    """Return None if `event.seq` is stale or `login_id` may not publish."""
    parameters = {f"event_{name}": value for name, value in event}
    parameters |= {"login_id": login_id, "now": now}
    # The ORM would copy the statement and compute its cache key again on every call.
    stored = session.connection().execute(STORE_POSITION, parameters).first()
    if stored is None:
        return None

    row = LiveSessionRow(**stored._asdict())
    queue_band_event(session, row.band_id, "position", event)
    queue_slide(session, row)
    return convert_row(row, stored.leader_name)
