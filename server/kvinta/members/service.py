"""`user_id` is the caller, and `member_id` is the user whose membership changes."""

from uuid import UUID

from sqlmodel import Session, col, select

from kvinta.bands.access import (
    ADMIN_ROLES,
    ALL_ROLES,
    lock_band,
    lock_band_with_role,
    require_band_role,
)
from kvinta.bands.models import BandRow, MembershipRow, Role, generate_local_secret
from kvinta.errors import LastAdminError, NotFoundError
from kvinta.invites.service import revoke_creator_invites
from kvinta.members.schemas import Member
from kvinta.realtime.band_events import queue_band_changed
from kvinta.users.models import UserRow


def list_members(session: Session, user_id: UUID, band_id: UUID) -> list[Member]:
    """Return the members in the order in which they joined."""
    require_band_role(session, user_id, band_id, ALL_ROLES)
    rows = session.exec(
        select(MembershipRow, UserRow.display_name)
        .join(UserRow)
        .where(MembershipRow.band_id == band_id)
        .order_by(col(MembershipRow.joined_at), col(MembershipRow.user_id))
    )
    return [Member(**membership.model_dump(), display_name=name) for membership, name in rows]


def change_role(
    session: Session, user_id: UUID, band_id: UUID, member_id: UUID, role: Role
) -> Member:
    lock_band_with_role(session, user_id, band_id, ADMIN_ROLES)
    membership = session.get(MembershipRow, (band_id, member_id))
    if membership is None:
        raise NotFoundError(f"user_id={member_id} is not a member of band_id={band_id}")

    if role is not Role.ADMIN:
        _release_admin_role(session, user_id, membership)
    membership.role = role
    queue_band_changed(session, band_id)
    display_name = session.get_one(UserRow, member_id).display_name
    return Member(**membership.model_dump(), display_name=display_name)


def remove_member(session: Session, user_id: UUID, band_id: UUID, member_id: UUID) -> None:
    """Do nothing if `member_id` is not a member, so that an admin can repeat the request."""
    allowed_roles = ALL_ROLES if member_id == user_id else ADMIN_ROLES
    lock_band_with_role(session, user_id, band_id, allowed_roles)
    membership = session.get(MembershipRow, (band_id, member_id))
    if membership is not None:
        _release_admin_role(session, user_id, membership)
        _delete_membership(session, membership)


def list_band_ids(session: Session, user_id: UUID) -> list[UUID]:
    return list(session.exec(select(MembershipRow.band_id).where(MembershipRow.user_id == user_id)))


def leave_all_bands(session: Session, user_id: UUID) -> None:
    """Locks the user's bands until the transaction ends, in id order to prevent deadlocks."""
    for band_id in sorted(list_band_ids(session, user_id)):
        lock_band(session, band_id)
        _reject_last_admin(session, band_id, user_id)
        if membership := session.get(MembershipRow, (band_id, user_id)):
            _delete_membership(session, membership)


def _delete_membership(session: Session, membership: MembershipRow) -> None:
    # Queued before the deletion, so that the removed member receives it too.
    queue_band_changed(session, membership.band_id)
    session.get_one(BandRow, membership.band_id).local_secret = generate_local_secret()
    session.delete(membership)
    # Without a relationship, the ORM could order this after the deletion of the user.
    session.flush()


def _release_admin_role(session: Session, user_id: UUID, membership: MembershipRow) -> None:
    _reject_last_admin(session, membership.band_id, membership.user_id)
    if membership.user_id != user_id:
        # A former admin, also one who demoted themselves earlier, could otherwise regain the
        # role with an invite of their own.
        revoke_creator_invites(session, membership.band_id, membership.user_id)


def _reject_last_admin(session: Session, band_id: UUID, member_id: UUID) -> None:
    """The caller must hold the lock on the band."""
    query = select(MembershipRow.user_id).where(
        MembershipRow.band_id == band_id, MembershipRow.role == Role.ADMIN
    )
    if set(session.exec(query)) == {member_id}:
        raise LastAdminError(
            f"user_id={member_id} is the last admin of band_id={band_id}: "
            "make another member an admin, or delete the band"
        )
