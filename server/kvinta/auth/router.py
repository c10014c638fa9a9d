from fastapi import APIRouter, status

from kvinta.auth import service
from kvinta.auth.dependencies import PasswordHasherDependency, TokenCodecDependency
from kvinta.auth.schemas import LoginRequest, RefreshTokenRequest, SignupRequest, Tokens
from kvinta.database import DatabaseDependency, SessionDependency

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
    body: LoginRequest,
) -> Tokens:
    return codec.encode_tokens(await service.log_in(database, hasher, body))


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
