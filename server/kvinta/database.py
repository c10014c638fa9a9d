from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import Annotated, TypeVar, TypeVarTuple

from anyio import Semaphore
from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from psycopg.errors import UniqueViolation
from pydantic_core import to_json
from sqlalchemy import URL, make_url
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import sessionmaker
from sqlmodel import Session, SQLModel, create_engine

from kvinta.errors import ApiError
from kvinta.realtime.outbox import SocketEvent, pop_events

CONNECTION_POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")


def build_driver_url(database_url: str) -> URL:
    """Select psycopg 3 for a `postgresql://` or `postgres://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def insert_unique_row(session: Session, row: SQLModel, duplicate_error: ApiError) -> None:
    """Insert `row`, or raise `duplicate_error`. Unlike a prior SELECT, this is free of races."""
    session.add(row)
    try:
        session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise duplicate_error from error
        raise


class Database:
    def __init__(
        self,
        database_url: str,
        pool_size: int = CONNECTION_POOL_SIZE,
        *,
        emit_event: Callable[[SocketEvent], Awaitable[None]] | None = None,
    ) -> None:
        """After a commit, `emit_event` is called with each event that the transaction queued."""
        self._emit_event = emit_event
        self.engine = create_engine(
            build_driver_url(database_url),
            pool_size=pool_size,
            pool_pre_ping=True,
            hide_parameters=True,
            # Unlike json.dumps, this accepts a UUID inside a JSONB value.
            json_serializer=to_json,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
        self._session_factory = sessionmaker(self.engine, class_=Session, expire_on_commit=False)
        # Requests queue here instead of in the connection pool. There they would block every
        # worker thread, and the requests that hold a connection need a thread to finish.
        self._semaphore = Semaphore(pool_size)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Session]:
        """Commit when the block ends, or roll back when it raises."""
        transaction = contextmanager_in_threadpool(self._session_factory.begin())
        async with self._semaphore, transaction as session:
            yield session
        await self._emit_queued_events(session)

    async def run_transaction(
        self, operation: Callable[[Session, *ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        """Call `operation(session, *arguments)` in a worker thread and a new transaction."""
        session = self._session_factory()

        def run_and_commit() -> ResultT:
            with session, session.begin():
                return operation(session, *arguments)

        async with self._semaphore:
            result = await run_in_threadpool(run_and_commit)
        await self._emit_queued_events(session)
        return result

    async def _emit_queued_events(self, session: Session) -> None:
        if self._emit_event is None:
            return
        for event in pop_events(session):
            await self._emit_event(event)


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


DatabaseDependency = Annotated[Database, Depends(get_database)]


async def get_session(database: DatabaseDependency) -> AsyncIterator[Session]:
    async with database.begin_transaction() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is not a 200.
SessionDependency = Annotated[Session, Depends(get_session, scope="function")]
