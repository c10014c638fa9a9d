import unicodedata

from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext

# bcrypt occupies a core per hash, so a burst of logins would delay every other request.
MAX_CONCURRENT_HASH_COUNT = 2


class PasswordHasher:
    def __init__(self, rounds: int) -> None:
        # Plain bcrypt ignores everything after byte 72.
        self._context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)
        self._limiter = CapacityLimiter(MAX_CONCURRENT_HASH_COUNT)

    async def hash_password(self, password: str) -> str:
        return await to_thread.run_sync(
            self._context.hash, _normalize_password(password), limiter=self._limiter
        )

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """With `password_hash=None`, take as long as a real check and return False."""
        return await to_thread.run_sync(
            self._context.verify,
            _normalize_password(password),
            password_hash,
            limiter=self._limiter,
        )


def _normalize_password(password: str) -> str:
    """Keyboards send an accented letter as either one code point or two."""
    return unicodedata.normalize("NFC", password)
