from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from kvinta.auth.dependencies import CurrentUser
from kvinta.bands.router import BandId
from kvinta.database import SessionDependency
from kvinta.members import service
from kvinta.members.schemas import Member, MemberList, MemberUpdate

router = APIRouter(prefix="/bands/{id}/members", tags=["members"])

MemberId = Annotated[UUID, Path(alias="userId")]


@router.get("")
def list_members(session: SessionDependency, user: CurrentUser, band_id: BandId) -> MemberList:
    return MemberList(items=service.list_members(session, user.id, band_id))


@router.patch("/{userId}")
def update_member(
    session: SessionDependency,
    user: CurrentUser,
    band_id: BandId,
    member_id: MemberId,
    body: MemberUpdate,
) -> Member:
    """Demoting another admin revokes the open invites that they created."""
    return service.change_role(session, user.id, band_id, member_id, body.role)


@router.delete("/{userId}", status_code=status.HTTP_204_NO_CONTENT)
def remove_member(
    session: SessionDependency, user: CurrentUser, band_id: BandId, member_id: MemberId
) -> None:
    """Anyone may remove themselves. Removing another member revokes their open invites."""
    service.remove_member(session, user.id, band_id, member_id)
