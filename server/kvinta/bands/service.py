from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, select

from kvinta.bands.access import ADMIN_ROLES, lock_band_with_role
from kvinta.bands.models import BandRow, MembershipRow, Role
from kvinta.bands.schemas import Band, BandCreate
from kvinta.errors import IdTakenError
from kvinta.live.events import handle_band_deletion
from kvinta.live.models import IS_LIVE, LiveSessionRow
from kvinta.realtime.band_events import queue_band_changed
from kvinta.users.locks import prevent_user_deletion


def list_bands(session: Session, user_id: UUID) -> list[Band]:
    """Return the user's bands in the order in which they joined them."""
    member_count_query = (
        select(func.count())
        .where(MembershipRow.band_id == BandRow.id)
        .correlate(BandRow)
        .scalar_subquery()
    )
    is_live_query = (
        select(LiveSessionRow).where(IS_LIVE, LiveSessionRow.band_id == BandRow.id).exists()
    )
    rows = session.exec(
        select(BandRow, MembershipRow.role, member_count_query, is_live_query)
        .join(MembershipRow)
        .where(MembershipRow.user_id == user_id)
        .order_by(col(MembershipRow.joined_at), col(BandRow.id))
    )
    return [
        Band(**band.model_dump(), role=role, member_count=member_count, is_live=is_live)
        for band, role, member_count, is_live in rows
    ]


def get_band(session: Session, user_id: UUID, band_id: UUID) -> Band:
    """The caller must hold the lock on the band, and the user must be its member."""
    return next(band for band in list_bands(session, user_id) if band.id == band_id)


def create_band(session: Session, user_id: UUID, request: BandCreate) -> Band:
    """Create a band with the user as its admin. A repeated request returns the stored band."""
    prevent_user_deletion(session, user_id)
    row = BandRow(id=request.id, name=request.name, created_by=user_id)
    statement = insert(BandRow).values(row.model_dump()).on_conflict_do_nothing()
    inserted_id = session.scalar(statement.returning(col(BandRow.id)))
    if inserted_id is not None:
        session.add(MembershipRow(band_id=inserted_id, user_id=user_id, role=Role.ADMIN))

    for band in list_bands(session, user_id):
        if band.id == request.id and band.created_by == user_id:
            return band
    raise IdTakenError(f"id={request.id} belongs to another band")


def rename_band(session: Session, user_id: UUID, band_id: UUID, name: str) -> Band:
    band = lock_band_with_role(session, user_id, band_id, ADMIN_ROLES)
    band.name = name
    queue_band_changed(session, band_id)
    return get_band(session, user_id, band_id)


def delete_band(session: Session, user_id: UUID, band_id: UUID) -> None:
    band = lock_band_with_role(session, user_id, band_id, ADMIN_ROLES)
    queue_band_changed(session, band_id)
    handle_band_deletion(session, band_id)
    session.delete(band)
