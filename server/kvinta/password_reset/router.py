from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Request, status

from kvinta.auth.dependencies import PasswordHasherDependency, TokenCodecDependency
from kvinta.auth.schemas import Tokens
from kvinta.password_reset.schemas import ResetConfirmation, ResetRequest
from kvinta.password_reset.service import PasswordResetService
from kvinta.rate_limits import limits
from kvinta.rate_limits.dependencies import ClientIp, RateLimiterDependency

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_password_reset_service(request: Request) -> PasswordResetService:
    service: PasswordResetService = request.app.state.password_reset_service
    return service


ServiceDependency = Annotated[PasswordResetService, Depends(get_password_reset_service)]


@router.post("/reset-request", status_code=status.HTTP_204_NO_CONTENT)
async def request_password_reset(
    service: ServiceDependency,
    limiter: RateLimiterDependency,
    client_ip: ClientIp,
    background_tasks: BackgroundTasks,
    body: ResetRequest,
) -> None:
    """The account is looked up after the response, whose content and timing thus reveal nothing."""
    keys = {limits.RESET_MAIL_PER_EMAIL: body.email, limits.RESET_MAIL_PER_IP: client_ip}
    await limiter.count_attempt(keys)
    background_tasks.add_task(service.send_code, body.email)


@router.post("/reset-confirm")
async def confirm_password_reset(
    service: ServiceDependency,
    hasher: PasswordHasherDependency,
    codec: TokenCodecDependency,
    limiter: RateLimiterDependency,
    client_ip: ClientIp,
    body: ResetConfirmation,
) -> Tokens:
    """Revokes all earlier tokens and reset codes of the user."""
    keys = {limits.RESET_CODE_PER_EMAIL: body.email, limits.RESET_CODE_PER_IP: client_ip}
    async with limiter.limit_failures(keys):
        await service.verify_code(body.email, body.code)
    password_hash = await hasher.hash_password(body.password)
    return codec.encode_tokens(await service.reset_password(body.email, body.code, password_hash))
