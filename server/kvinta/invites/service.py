from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from kvinta.bands.access import ADMIN_ROLES, lock_band, lock_band_with_role, require_band_role
from kvinta.bands.models import MembershipRow, Role
from kvinta.bands.schemas import Band
from kvinta.bands.service import get_band
from kvinta.clock import get_current_time
from kvinta.codes import UNAMBIGUOUS_ALPHABET, generate_code
from kvinta.errors import (
    AlreadyMemberError,
    InviteExpiredError,
    InviteUnknownError,
    InviteUsedError,
)
from kvinta.invites.models import InviteRow
from kvinta.invites.schemas import Invite
from kvinta.realtime.band_events import queue_band_changed
from kvinta.users.locks import prevent_user_deletion

INVITE_CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=7)


def list_open_invites(session: Session, user_id: UUID, band_id: UUID) -> list[Invite]:
    require_band_role(session, user_id, band_id, ADMIN_ROLES)
    rows = session.exec(
        select(InviteRow)
        .where(_build_unused_filter(band_id), InviteRow.expires_at > get_current_time())
        .order_by(col(InviteRow.expires_at).desc())
    )
    return [Invite.model_validate(row) for row in rows]


def create_invite(session: Session, user_id: UUID, band_id: UUID, role: Role) -> Invite:
    lock_band_with_role(session, user_id, band_id, ADMIN_ROLES)
    while True:
        row = InviteRow(
            code=generate_code(UNAMBIGUOUS_ALPHABET, INVITE_CODE_LENGTH),
            band_id=band_id,
            role=role,
            expires_at=get_current_time() + INVITE_LIFETIME,
            created_by=user_id,
        )
        statement = insert(InviteRow).values(row.model_dump()).on_conflict_do_nothing()
        is_code_unique = session.scalar(statement.returning(col(InviteRow.code))) is not None
        if is_code_unique:
            return Invite.model_validate(row)


def revoke_invite(session: Session, user_id: UUID, band_id: UUID, code: str) -> None:
    lock_band_with_role(session, user_id, band_id, ADMIN_ROLES)
    has_code = col(InviteRow.code) == code
    session.exec(delete(InviteRow).where(_build_unused_filter(band_id), has_code))


def revoke_creator_invites(session: Session, band_id: UUID, creator_id: UUID) -> None:
    has_creator = col(InviteRow.created_by) == creator_id
    session.exec(delete(InviteRow).where(_build_unused_filter(band_id), has_creator))


def get_invite(session: Session, code: str) -> InviteRow:
    invite = session.get(InviteRow, code, populate_existing=True)
    if invite is None:
        raise InviteUnknownError("code matches no invite")
    return invite


def redeem_invite(session: Session, user_id: UUID, invite: InviteRow) -> Band:
    prevent_user_deletion(session, user_id)
    lock_band(session, invite.band_id)
    # Another request can use or revoke the invite before this one gets the lock.
    invite = get_invite(session, invite.code)

    now = get_current_time()
    if session.get(MembershipRow, (invite.band_id, user_id)) is not None:
        raise AlreadyMemberError(f"user_id={user_id} is a member of band_id={invite.band_id}")
    if invite.used_at is not None:
        raise InviteUsedError("invite has already been used")
    if invite.expires_at <= now:
        raise InviteExpiredError(f"expires_at={invite.expires_at.isoformat()} has passed")

    invite.used_by = user_id
    invite.used_at = now
    session.add(MembershipRow(band_id=invite.band_id, user_id=user_id, role=invite.role))
    queue_band_changed(session, invite.band_id)
    return get_band(session, user_id, invite.band_id)


def _build_unused_filter(band_id: UUID) -> ColumnElement[bool]:
    return (col(InviteRow.band_id) == band_id) & col(InviteRow.used_at).is_(None)
