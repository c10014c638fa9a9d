from fastapi import APIRouter, status

from kvinta.auth import service
from kvinta.auth.dependencies import PasswordHasherDependency, TokenCodecDependency
from kvinta.auth.schemas import LoginRequest, RefreshTokenRequest, SignupRequest, Tokens
from kvinta.database import DatabaseDependency, SessionDependency
from kvinta.rate_limits import limits
from kvinta.rate_limits.dependencies import ClientIp, RateLimiterDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=status.HTTP_201_CREATED)
async def sign_up(
    database: DatabaseDependency,
    hasher: PasswordHasherDependency,
    codec: TokenCodecDependency,
    body: SignupRequest,
) -> Tokens:
    return codec.encode_tokens(await service.sign_up(database, hasher, body))


@router.post("/login")
async def log_in(
    database: DatabaseDependency,
    hasher: PasswordHasherDependency,
    codec: TokenCodecDependency,
    limiter: RateLimiterDependency,
    client_ip: ClientIp,
    body: LoginRequest,
) -> Tokens:
    keys = {
        limits.LOGIN_PER_EMAIL_AND_IP: f"{body.email} {client_ip}",
        limits.LOGIN_PER_EMAIL: body.email,
        limits.LOGIN_PER_IP: client_ip,
    }
    async with limiter.limit_failures(keys):
        user = await service.verify_credentials(database, hasher, body)
    return codec.encode_tokens(await database.run_transaction(service.log_in, user))


@router.post("/refresh")
def refresh_tokens(
    session: SessionDependency, codec: TokenCodecDependency, body: RefreshTokenRequest
) -> Tokens:
    """The refresh token is not rotated, so a client can repeat this after a lost response."""
    login = service.extend_login(session, codec.decode_refresh_token(body.refresh_token))
    return codec.encode_tokens(login)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
def log_out(
    session: SessionDependency, codec: TokenCodecDependency, body: RefreshTokenRequest
) -> None:
    service.revoke_login(session, codec.decode_refresh_token(body.refresh_token))
