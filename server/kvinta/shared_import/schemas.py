from dataclasses import dataclass
from pathlib import PurePath
from typing import Any

from kvinta.schemas import ApiSchema


class ChartFile(ApiSchema):
    path: PurePath
    song: dict[str, Any]
    """Validated separately as `SongContent`, so that an invalid song skips only its own file."""


class SkippedFile(ApiSchema):
    path: PurePath
    reason: str


class ImportBatch(ApiSchema):
    """The output of scripts/sharedImport/."""

    files: list[ChartFile]
    skipped_files: list[SkippedFile]


@dataclass
class ImportReport:
    skipped_files: list[SkippedFile]
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
