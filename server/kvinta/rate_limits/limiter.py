import hashlib
import math
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager

from sqlmodel import BigInteger, Session, col, delete, func, literal, select

from kvinta.clock import get_current_time
from kvinta.database import Database
from kvinta.errors import ApiError, RateLimitedError
from kvinta.rate_limits.limits import RateLimit
from kvinta.rate_limits.models import AttemptRow

# Maps each limit to the value by which it counts, such as an email or an IP address.
RateLimitKeys = Mapping[RateLimit, str]


class RateLimiter:
    """Counts attempts in transactions of its own, which survive the rollback of a request.

    `database` must not be the pool of the requests: they can hold all of its connections while
    they wait for the limiter.
    """

    def __init__(self, database: Database) -> None:
        self.database = database

    async def count_attempt(self, keys: RateLimitKeys) -> None:
        """Count one attempt towards every limit, or count none and raise `RateLimitedError`."""
        await self.database.run_transaction(_count_attempt, keys)

    @asynccontextmanager
    async def limit_failures(self, keys: RateLimitKeys) -> AsyncIterator[None]:
        """Count an `ApiError` from the block, which must verify a secret and change nothing.

        The limits are checked again after the block, so parallel guesses beyond a limit get
        `RateLimitedError` whether they are right or wrong. A success is never counted.
        """
        await self.database.run_transaction(_check_limits, keys)
        try:
            yield
        except ApiError:
            await self.count_attempt(keys)
            raise
        await self.database.run_transaction(_check_limits, keys)


def _count_attempt(session: Session, keys: RateLimitKeys) -> None:
    _check_limits(session, keys)
    _delete_expired_attempts(session)
    for limit, key in keys.items():
        expires_at = get_current_time() + limit.window
        session.add(AttemptRow(key_hash=_hash_key(limit, key), expires_at=expires_at))


def _check_limits(session: Session, keys: RateLimitKeys) -> None:
    """Lock `keys` until the transaction ends, in sorted order to prevent deadlocks."""
    key_hashes = {limit: _hash_key(limit, key) for limit, key in keys.items()}
    for key_hash in sorted(key_hashes.values()):
        session.exec(select(func.pg_advisory_xact_lock(literal(key_hash, BigInteger))))

    delays = {limit: _get_delay_seconds(session, limit, key_hashes[limit]) for limit in keys}
    limit, delay_seconds = max(delays.items(), key=lambda item: item[1])
    if delay_seconds > 0:
        message = f"limit={limit.name} allows {limit.max_attempt_count} attempts in {limit.window}"
        raise RateLimitedError(message, retry_after_seconds=delay_seconds)


def _get_delay_seconds(session: Session, limit: RateLimit, key_hash: int) -> int:
    """Return the time until `limit` allows another attempt."""
    now = get_current_time()
    blocked_until = session.exec(
        select(AttemptRow.expires_at)
        .where(AttemptRow.key_hash == key_hash, AttemptRow.expires_at > now)
        .order_by(col(AttemptRow.expires_at).desc())
        .offset(limit.max_attempt_count - 1)
    ).first()
    return math.ceil((blocked_until - now).total_seconds()) if blocked_until else 0


def _delete_expired_attempts(session: Session) -> None:
    expired_ids = (
        select(AttemptRow.id)
        .where(AttemptRow.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    session.exec(delete(AttemptRow).where(col(AttemptRow.id).in_(expired_ids)))


def _hash_key(limit: RateLimit, key: str) -> int:
    """Return a signed 64-bit integer, which is the key type of an advisory lock."""
    digest = hashlib.blake2b(f"{limit.name}:{key}".encode(), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)
