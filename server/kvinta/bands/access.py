"""The single membership and role check for all band data."""

from uuid import UUID

from sqlmodel import Session, select

from kvinta.bands.models import BandRow, MembershipRow, Role
from kvinta.errors import ForbiddenError
from kvinta.users.locks import prevent_user_deletion

ALL_ROLES = frozenset(Role)
EDITOR_ROLES = frozenset({Role.ADMIN, Role.LEADER})
ADMIN_ROLES = frozenset({Role.ADMIN})


def require_band_role(
    session: Session, user_id: UUID, band_id: UUID, allowed_roles: frozenset[Role]
) -> BandRow:
    """Return the band. An unknown `band_id` gives the same error as another user's band."""
    result = session.exec(
        select(BandRow, MembershipRow.role)
        .join(MembershipRow)
        .where(BandRow.id == band_id, MembershipRow.user_id == user_id)
    ).first()
    if result is None:
        raise ForbiddenError(f"user_id={user_id} is not a member of band_id={band_id}")

    band, role = result
    if role not in allowed_roles:
        raise ForbiddenError(f"role={role} is not one of: {', '.join(sorted(allowed_roles))}")
    return band


def lock_band_with_role(
    session: Session, user_id: UUID, band_id: UUID, allowed_roles: frozenset[Role]
) -> BandRow:
    """Start a write. The role is read under the lock, because the previous write can change it."""
    prevent_user_deletion(session, user_id)
    lock_band(session, band_id)
    return require_band_role(session, user_id, band_id, allowed_roles)


def lock_band(session: Session, band_id: UUID) -> None:
    """Serialize writes to the band's content, members and invites until the transaction ends."""
    # FOR NO KEY UPDATE does not block the foreign key checks of other transactions.
    session.get(BandRow, band_id, with_for_update={"key_share": True}, populate_existing=True)
