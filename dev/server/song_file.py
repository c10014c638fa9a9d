"""Reads a seed song: header directives, a blank line, then a body that starts with a section."""

import re
from collections import Counter
from pathlib import Path
from uuid import UUID

from kvinta.songs.schemas import SongCreate, SongSection

HEADER_PATTERN = re.compile(r"\{(\w+): (.+)\}")
SECTION_PATTERN = re.compile(r"\{section: (.+)\}")


def read_song_file(path: Path, band_id: UUID) -> SongCreate:
    header, body = path.read_text(encoding="utf-8").strip().split("\n\n", maxsplit=1)
    fields = dict(HEADER_PATTERN.findall(header))
    return SongCreate(
        band_id=band_id,
        title=fields["title"],
        author=fields["artist"],
        key=fields["key"],
        bpm=int(fields["tempo"]),
        time_signature=fields["time"],
        notation=fields["x_notation"],
        body=body,
        sections=_parse_sections(body),
    )


def _parse_sections(body: str) -> list[SongSection]:
    """The ids and ranges must equal those of `parseChart` in src/chart/."""
    sections: list[SongSection] = []
    occurrence_counts: Counter[str] = Counter()
    for line_index, line in enumerate(body.split("\n")):
        if match := SECTION_PATTERN.fullmatch(line):
            slug = "-".join(match[1].lower().split())
            occurrence_counts[slug] += 1
            section_id = f"{slug}-{occurrence_counts[slug]}"
            sections.append(
                SongSection(
                    id=section_id, name=match[1], line_start=line_index, line_end=line_index
                )
            )
        sections[-1].line_end = line_index + 1
    return sections
