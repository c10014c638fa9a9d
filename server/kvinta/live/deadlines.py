"""Deadlines are computed from stored columns, so they survive a restart.

Every process applies them. Applying one locks its row and makes its condition false, so it
fires once.
"""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, select, update

from kvinta.columns import build_id_filter
from kvinta.errors import ValidationFailedError
from kvinta.live.events import end_live_session, queue_session_updated
from kvinta.live.models import IS_LIVE, LiveSessionRow
from kvinta.live.queries import IS_LEADER_AN_EDITOR
from kvinta.live.schemas import WarningEvent
from kvinta.realtime.band_events import queue_band_event

WARNING_LEAD_TIME = timedelta(minutes=5)
END_GRACE_PERIOD = timedelta(minutes=30)
INACTIVITY_TIMEOUT = timedelta(hours=6)
LEADER_TIMEOUT = timedelta(seconds=60)


def apply_deadlines(session: Session, now: datetime) -> None:
    _end_expired_sessions(session, now)
    _send_warnings(session, now)
    _update_takeover_flags(session, now)


def check_planned_end(planned_end: datetime | None, now: datetime) -> None:
    if planned_end is not None and planned_end + END_GRACE_PERIOD <= now:
        raise ValidationFailedError(
            f"planned_end={planned_end.isoformat()} is more than {END_GRACE_PERIOD} in the past"
        )


def record_heartbeat(session: Session, connected_user_ids: Collection[UUID], now: datetime) -> None:
    """Unlike a write on disconnect, a missing heartbeat also covers a crashed process."""
    session_ids = (
        select(LiveSessionRow.id)
        .where(IS_LIVE, build_id_filter(col(LiveSessionRow.leader_id), connected_user_ids))
        .with_for_update(skip_locked=True)
    )
    statement = update(LiveSessionRow).where(col(LiveSessionRow.id).in_(session_ids))
    session.exec(statement.values(leader_seen_at=now))


def build_takeover_condition(now: datetime) -> ColumnElement[bool]:
    has_timed_out = col(LiveSessionRow.leader_seen_at) <= now - LEADER_TIMEOUT
    return has_timed_out | ~IS_LEADER_AN_EDITOR


def _end_expired_sessions(session: Session, now: datetime) -> None:
    expires_at = func.coalesce(
        col(LiveSessionRow.planned_end) + END_GRACE_PERIOD,
        col(LiveSessionRow.last_activity_at) + INACTIVITY_TIMEOUT,
    )
    for row in _lock_sessions(session, expires_at <= now):
        end_live_session(session, row)


def _send_warnings(session: Session, now: datetime) -> None:
    is_due = col(LiveSessionRow.planned_end) <= now + WARNING_LEAD_TIME
    for row in _lock_sessions(session, is_due & ~col(LiveSessionRow.is_warning_sent)):
        row.is_warning_sent = True
        warning = WarningEvent(session_id=row.id, planned_end=row.planned_end)
        queue_band_event(session, row.band_id, "warning", warning)


def _update_takeover_flags(session: Session, now: datetime) -> None:
    is_outdated = col(LiveSessionRow.can_take_over) != build_takeover_condition(now)
    for row in _lock_sessions(session, is_outdated):
        row.can_take_over = not row.can_take_over
        queue_session_updated(session, row)


def _lock_sessions(session: Session, condition: ColumnElement[bool]) -> Sequence[LiveSessionRow]:
    """A row that another transaction has locked is left to the next call."""
    query = select(LiveSessionRow).where(IS_LIVE, condition)
    return session.exec(query.with_for_update(skip_locked=True)).all()
