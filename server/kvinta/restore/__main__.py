"""`python -m kvinta.restore` prepares the database at DATABASE_URL after `pg_restore`."""

from kvinta.command_line import begin_command_transaction
from kvinta.restore.service import end_live_sessions, renumber_revisions
from kvinta.settings import DatabaseSettings, load_settings


def main() -> None:
    with begin_command_transaction(load_settings(DatabaseSettings).database_url) as session:
        row_count = renumber_revisions(session)
        ended_count = end_live_sessions(session)
    print(f"Renumbered songs and playlists: {row_count}. Ended live sessions: {ended_count}.")


if __name__ == "__main__":
    main()
