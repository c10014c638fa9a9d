from datetime import datetime
from functools import cached_property
from uuid import UUID

from sqlmodel import Session, select

from kvinta.auth.service import get_login_user
from kvinta.bands.access import ADMIN_ROLES, ALL_ROLES, EDITOR_ROLES, require_band_role
from kvinta.errors import LeaderConnectedError, NotLeaderError, SessionEndedError
from kvinta.live.deadlines import LEADER_TIMEOUT, build_takeover_condition, check_planned_end
from kvinta.live.events import end_live_session, queue_session_updated
from kvinta.live.models import LiveSessionRow, LiveState
from kvinta.live.positions import store_position
from kvinta.live.queries import (
    build_live_session,
    get_leader_session_id,
    get_playlist_item_id,
    lock_live_session,
)
from kvinta.live.schemas import (
    LiveSession,
    PositionCommand,
    PositionEvent,
    SessionReference,
    SessionUpdate,
)
from kvinta.projector.events import queue_slide
from kvinta.realtime.band_events import queue_band_event
from kvinta.users.models import UserRow


class LiveCommands:
    """Applies the client events of one login. Each method returns the resulting live session."""

    def __init__(self, session: Session, login_id: UUID, now: datetime) -> None:
        self._session = session
        self._login_id = login_id
        self._now = now

    def join_session(self, event: SessionReference) -> LiveSession:
        row = lock_live_session(self._session, event.session_id)
        require_band_role(self._session, self._user.id, row.band_id, ALL_ROLES)
        return build_live_session(self._session, row)

    def publish_position(self, command: PositionCommand) -> LiveSession:
        """An unknown `item_id` is accepted: the playlist edit that adds it can arrive later."""
        event = self._complete_position(command)
        if live_session := store_position(self._session, self._login_id, event, self._now):
            return live_session
        # Raise the reason for the rejection. If there is none, `event.seq` is stale.
        row = self._lock_as_leader(event.session_id)
        _reject_ended_session(row)
        return build_live_session(self._session, row)

    def update_session(self, event: SessionUpdate) -> LiveSession:
        row = self._lock_as_leader(event.session_id)
        _reject_ended_session(row)
        row.last_activity_at = self._now
        if "planned_end" in event.model_fields_set and event.planned_end != row.planned_end:
            check_planned_end(event.planned_end, self._now)
            row.planned_end = event.planned_end
            row.is_warning_sent = False
        if event.is_blank is not None:
            row.is_blank = event.is_blank
            queue_slide(self._session, row)
        queue_session_updated(self._session, row)
        return build_live_session(self._session, row)

    def end_session(self, event: SessionReference) -> LiveSession:
        row = self._lock_as_leader(event.session_id)
        if row.state is LiveState.LIVE:
            end_live_session(self._session, row)
        return build_live_session(self._session, row)

    def take_over_session(self, event: SessionReference) -> LiveSession:
        row = lock_live_session(self._session, event.session_id)
        require_band_role(self._session, self._user.id, row.band_id, ADMIN_ROLES)
        _reject_ended_session(row)
        if row.leader_id == self._user.id:
            return build_live_session(self._session, row)

        self._reject_connected_leader(row)
        row.leader_id = self._user.id
        row.leader_seen_at = row.last_activity_at = self._now
        row.can_take_over = False
        live_session = build_live_session(self._session, row)
        queue_band_event(self._session, row.band_id, "takeover", live_session)
        return live_session

    @cached_property
    def _user(self) -> UserRow:
        return get_login_user(self._session, self._login_id)

    def _complete_position(self, command: PositionCommand) -> PositionEvent:
        session_id = command.session_id or get_leader_session_id(self._session, self._user.id)
        item_id = command.item_id
        if item_id is None:
            row = self._lock_as_leader(session_id)
            _reject_ended_session(row)
            item_id = get_playlist_item_id(self._session, row.playlist_id, command)
        return PositionEvent.model_validate(
            dict(command) | {"session_id": session_id, "item_id": item_id}
        )

    def _lock_as_leader(self, session_id: UUID) -> LiveSessionRow:
        row = lock_live_session(self._session, session_id)
        is_leader = row.leader_id == self._user.id
        allowed_roles = EDITOR_ROLES if is_leader else ALL_ROLES
        require_band_role(self._session, self._user.id, row.band_id, allowed_roles)
        if not is_leader:
            raise NotLeaderError(f"user_id={self._user.id} does not lead session_id={row.id}")
        return row

    def _reject_connected_leader(self, row: LiveSessionRow) -> None:
        # `row.can_take_over` follows this condition only at the monitor's interval.
        condition = build_takeover_condition(self._now)
        query = select(LiveSessionRow.id).where(LiveSessionRow.id == row.id, condition)
        if self._session.exec(query).first() is None:
            raise LeaderConnectedError(
                f"leader_id={row.leader_id} was connected within the last {LEADER_TIMEOUT}"
            )


def _reject_ended_session(row: LiveSessionRow) -> None:
    if row.state is LiveState.ENDED:
        raise SessionEndedError(f"session_id={row.id} has ended")
