"""`python -m kvinta.shared_import` stores the `ImportBatch` on standard input at DATABASE_URL."""

import sys

from pydantic import ValidationError

from kvinta.command_line import begin_command_transaction
from kvinta.error_handlers import format_validation_error
from kvinta.settings import DatabaseSettings, load_settings
from kvinta.shared_import.schemas import ImportBatch
from kvinta.shared_import.service import import_shared_songs


def main() -> None:
    settings = load_settings(DatabaseSettings)
    batch = read_batch()
    with begin_command_transaction(settings.database_url) as session:
        report = import_shared_songs(session, batch, print_progress)
    for file in sorted(report.skipped_files, key=lambda file: file.path):
        print(f"Skipped {file.path}: {file.reason}")
    print(
        f"{report.added_count} added, {report.updated_count} updated, "
        f"{report.unchanged_count} unchanged, {len(report.skipped_files)} skipped"
    )
    if report.added_count + report.updated_count + report.unchanged_count == 0:
        sys.exit("The directory has no valid chart file.")


def read_batch() -> ImportBatch:
    try:
        return ImportBatch.model_validate_json(sys.stdin.buffer.read())
    except ValidationError as error:
        sys.exit(f"Standard input is not an import batch ({format_validation_error(error)})")


def print_progress(stored_count: int, song_count: int) -> None:
    print(f"Storing songs: {stored_count}/{song_count}", file=sys.stderr)


if __name__ == "__main__":
    main()
