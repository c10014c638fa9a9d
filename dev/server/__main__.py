"""Runs the API server for development: `server/.venv/bin/python -m dev.server`."""

import argparse
import os
import signal
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from types import FrameType
from uuid import uuid4

import psycopg
import uvicorn
from sqlalchemy.exc import ArgumentError

from dev.server.app import create_dev_app
from dev.server.mail import MemoryMailer, PrintingMailer
from dev.server.provisioning import (
    create_database_if_missing,
    create_temporary_database,
    migrate_database,
)
from dev.server.seed import seed_database

DEFAULT_DATABASE_URL = "postgresql://localhost/kvinta_dev"
DEFAULT_HOST = "127.0.0.1"
DEFAULT_PORT = 8000
SHUTDOWN_TIMEOUT_SECONDS = 2
SHUTDOWN_SIGNALS = (signal.SIGINT, signal.SIGTERM)


class GracefulServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # One Ctrl-C arrives twice through `npm run dev`, and Uvicorn aborts on the second.
        if not self.should_exit:
            super().handle_exit(sig, frame)


def main() -> None:
    arguments = parse_arguments()
    for signal_number in SHUTDOWN_SIGNALS:
        signal.signal(signal_number, handle_shutdown_signal)
    if arguments.temporary_database:
        signal.signal(signal.SIGHUP, restart_process)

    with open_database(is_temporary=arguments.temporary_database) as database_url:
        migrate_database(database_url)
        if not arguments.no_seed:
            seed_database(database_url)
        mailer = MemoryMailer() if arguments.temporary_database else PrintingMailer()
        config = uvicorn.Config(
            create_dev_app(database_url, mailer),
            host=os.environ.get("HOST") or DEFAULT_HOST,
            port=int(os.environ.get("PORT") or DEFAULT_PORT),
            log_level="warning" if arguments.temporary_database else "info",
            ws_per_message_deflate=False,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        GracefulServer(config).run()


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        prog="python -m dev.server", description="Reads DATABASE_URL, REDIS_URL, HOST and PORT."
    )
    parser.add_argument("--no-seed", action="store_true", help="add no sample data")
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database on the server of DATABASE_URL, and drop it on exit. "
        "SIGHUP restarts the server on it. Processes with one TEMPORARY_DATABASE_ID share it",
    )
    return parser.parse_args()


def handle_shutdown_signal(_signal_number: int, _frame: FrameType | None) -> None:
    """Exit through `finally` blocks, and keep a second signal from interrupting them."""
    for signal_number in SHUTDOWN_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit()


def restart_process(_signal_number: int, _frame: FrameType | None) -> None:
    """Like a crash, this drops every connection and runs no cleanup."""
    os.execv(sys.executable, sys.orig_argv)


@contextmanager
def open_database(*, is_temporary: bool) -> Iterator[str]:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    with ExitStack() as stack:
        try:
            if is_temporary:
                # The environment carries the id through `restart_process`.
                database_id = os.environ.setdefault("TEMPORARY_DATABASE_ID", uuid4().hex)
                database = create_temporary_database(database_url, database_id)
                database_url = stack.enter_context(database)
            else:
                create_database_if_missing(database_url)
        except (psycopg.Error, ArgumentError, ValueError) as error:
            sys.exit(
                "Cannot open the database. Start PostgreSQL, or set DATABASE_URL, such as "
                f"postgresql://user:password@localhost/kvinta_dev ({str(error).splitlines()[0]})"
            )
        yield database_url


if __name__ == "__main__":
    main()
