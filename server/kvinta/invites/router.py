from fastapi import APIRouter, status
from fastapi.concurrency import run_in_threadpool

from kvinta.auth.dependencies import CurrentUser
from kvinta.bands.router import BandId
from kvinta.bands.schemas import Band
from kvinta.codes import TypedCode
from kvinta.database import SessionDependency
from kvinta.invites import service
from kvinta.invites.schemas import Invite, InviteCreate, InviteList, JoinRequest
from kvinta.rate_limits import limits
from kvinta.rate_limits.dependencies import ClientIp, RateLimiterDependency

router = APIRouter(prefix="/bands", tags=["invites"])


@router.get("/{id}/invites")
def list_invites(session: SessionDependency, user: CurrentUser, band_id: BandId) -> InviteList:
    """Lists the invites that are neither used nor expired, newest first."""
    return InviteList(items=service.list_open_invites(session, user.id, band_id))


@router.post("/{id}/invites", status_code=status.HTTP_201_CREATED)
def create_invite(
    session: SessionDependency, user: CurrentUser, band_id: BandId, body: InviteCreate
) -> Invite:
    return service.create_invite(session, user.id, band_id, body.role)


@router.delete("/{id}/invites/{code}", status_code=status.HTTP_204_NO_CONTENT)
def revoke_invite(
    session: SessionDependency, user: CurrentUser, band_id: BandId, code: TypedCode
) -> None:
    """Succeeds without a change if the band has no unused invite with this code."""
    service.revoke_invite(session, user.id, band_id, code)


@router.post("/join")
async def join_band(
    session: SessionDependency,
    user: CurrentUser,
    limiter: RateLimiterDependency,
    client_ip: ClientIp,
    body: JoinRequest,
) -> Band:
    """`already_member` takes precedence over the other errors and does not consume the code."""
    keys = {limits.INVITE_CODE_PER_USER: str(user.id), limits.INVITE_CODE_PER_IP: client_ip}
    async with limiter.limit_failures(keys):
        invite = await run_in_threadpool(service.get_invite, session, body.code)
    return await run_in_threadpool(service.redeem_invite, session, user.id, invite)
