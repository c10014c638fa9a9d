"""Converts the entries of dev/seed/playlists.json to requests."""

from calendar import SUNDAY
from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from kvinta.clock import get_current_time
from kvinta.playlists.schemas import PlaylistCreate, PlaylistItemContent, PlaylistSectionContent
from kvinta.schemas import ApiSchema


class SeedItem(ApiSchema):
    song: str
    """The name of a file in dev/seed/songs/, without its extension."""
    key_override: str | None = None


class SeedSection(ApiSchema):
    name: str
    items: list[SeedItem]


class SeedPlaylist(ApiSchema):
    name: str
    week_offset: int
    """Counted from the first Sunday on or after the day of seeding."""
    is_template: bool = False
    sections: list[SeedSection]


def build_playlist_request(
    playlist: SeedPlaylist, band_id: UUID, song_ids: Mapping[str, UUID]
) -> PlaylistCreate:
    today = get_current_time().astimezone().date()
    return PlaylistCreate(
        band_id=band_id,
        name=playlist.name,
        date=today + timedelta(days=SUNDAY - today.weekday(), weeks=playlist.week_offset),
        is_template=playlist.is_template,
        sections=[_build_section(section, song_ids) for section in playlist.sections],
    )


def _build_section(section: SeedSection, song_ids: Mapping[str, UUID]) -> PlaylistSectionContent:
    items = [
        PlaylistItemContent(song_id=song_ids[item.song], key_override=item.key_override)
        for item in section.items
    ]
    return PlaylistSectionContent(name=section.name, items=items)
