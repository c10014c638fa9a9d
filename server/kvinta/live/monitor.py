import logging

import anyio
from sqlalchemy.exc import OperationalError

from kvinta.auth.service import find_revoked_login_ids
from kvinta.clock import Clock
from kvinta.database import Database
from kvinta.live.deadlines import apply_deadlines, record_heartbeat
from kvinta.live.namespace import MemberNamespace

CHECK_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


class LiveMonitor:
    """The periodic task of each process: heartbeats, deadlines and revoked logins."""

    def __init__(self, database: Database, namespace: MemberNamespace, clock: Clock) -> None:
        self._database = database
        self._namespace = namespace
        self._clock = clock

    async def run_forever(self) -> None:
        while True:
            await anyio.sleep(CHECK_INTERVAL_SECONDS)
            try:
                await self.run_checks()
            except OperationalError as error:  # A traceback per second would flood the log.
                logger.warning("Live session checks cannot reach the database: %s", error.orig)
            except Exception:  # The task must survive any failure.
                logger.exception("Live session checks failed")

    async def run_checks(self) -> None:
        now = self._clock()
        identities = self._namespace.identity_by_sid.values()
        user_ids = {identity.user_id for identity in identities}
        login_ids = {identity.login_id for identity in identities}

        await self._database.run_transaction(record_heartbeat, user_ids, now)
        await self._database.run_transaction(apply_deadlines, now)
        revoked_login_ids = await self._database.run_transaction(find_revoked_login_ids, login_ids)
        await self._namespace.disconnect_logins(revoked_login_ids)
