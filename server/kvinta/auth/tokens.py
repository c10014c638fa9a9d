from datetime import timedelta
from uuid import UUID

from jose import JWTError, jwt

from kvinta.auth.models import LoginRow
from kvinta.auth.schemas import Tokens
from kvinta.clock import get_current_time
from kvinta.errors import NotAuthenticatedError

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "kvinta:access"
REFRESH_AUDIENCE = "kvinta:refresh"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


class TokenCodec:
    """Signs and verifies JWTs whose `sid` claim is the id of a `LoginRow`.

    A refresh token has no `exp` claim, because its sliding expiry is stored in that row.
    """

    def __init__(self, secret_key: str) -> None:
        self._secret_key = secret_key

    def encode_tokens(self, login: LoginRow) -> Tokens:
        expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
        return Tokens(
            access_token=self._encode_token(login, aud=ACCESS_AUDIENCE, exp=expires_at),
            refresh_token=self._encode_token(login, aud=REFRESH_AUDIENCE),
        )

    def decode_access_token(self, token: str) -> UUID:
        return self._decode_login_id(token, ACCESS_AUDIENCE, require_expiry=True)

    def decode_refresh_token(self, token: str) -> UUID:
        return self._decode_login_id(token, REFRESH_AUDIENCE, require_expiry=False)

    def _encode_token(self, login: LoginRow, **claims: object) -> str:
        identity = {"sub": str(login.user_id), "sid": str(login.id)}
        return jwt.encode(identity | claims, self._secret_key, ALGORITHM)

    def _decode_login_id(self, token: str, audience: str, *, require_expiry: bool) -> UUID:
        try:
            claims = jwt.decode(
                token,
                self._secret_key,
                algorithms=[ALGORITHM],
                audience=audience,
                options={"require_aud": True, "require_exp": require_expiry},
            )
        except (JWTError, RecursionError) as error:  # The header can be deeply nested JSON.
            raise NotAuthenticatedError(
                f"token is invalid or expired for aud={audience}"
            ) from error
        return UUID(claims["sid"])
