from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kvinta.auth.passwords import PasswordHasher
from kvinta.auth.service import get_login_user
from kvinta.auth.tokens import TokenCodec
from kvinta.database import SessionDependency
from kvinta.errors import NotAuthenticatedError
from kvinta.users.models import UserRow


async def get_password_hasher(request: Request) -> PasswordHasher:
    hasher: PasswordHasher = request.app.state.password_hasher
    return hasher


async def get_token_codec(request: Request) -> TokenCodec:
    codec: TokenCodec = request.app.state.token_codec
    return codec


PasswordHasherDependency = Annotated[PasswordHasher, Depends(get_password_hasher)]
TokenCodecDependency = Annotated[TokenCodec, Depends(get_token_codec)]
BearerHeader = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_user(
    session: SessionDependency, codec: TokenCodecDependency, header: BearerHeader
) -> UserRow:
    if header is None:
        raise NotAuthenticatedError("Authorization header has no Bearer token")
    return get_login_user(session, codec.decode_access_token(header.credentials))


CurrentUser = Annotated[UserRow, Depends(authenticate_user)]
