import datetime
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from kvinta.bands.schemas import BandContentCreate
from kvinta.schemas import ApiSchema, Name, ShortText, reject_duplicate_ids
from kvinta.songs.schemas import Key
from kvinta.versioning.schemas import ChangeRequest, RevisionedItem, RevisionPage, WriteResult

MAX_ITEMS_PER_PLAYLIST = 200
MAX_SECTIONS_PER_PLAYLIST = 200


class PlaylistItemContent(ApiSchema):
    id: UUID = Field(default_factory=uuid4)
    song_id: UUID = Field(description="A song of the playlist's band, which may be deleted.")
    key_override: Key | None = None


class PlaylistSectionContent(ApiSchema):
    id: UUID = Field(default_factory=uuid4)
    name: ShortText
    items: list[PlaylistItemContent] = Field(max_length=MAX_ITEMS_PER_PLAYLIST, fail_fast=True)


class PlaylistContent(ApiSchema):
    name: Name
    date: datetime.date
    is_template: bool = False
    sections: list[PlaylistSectionContent] = Field(
        max_length=MAX_SECTIONS_PER_PLAYLIST, fail_fast=True
    )

    def list_items(self) -> list[PlaylistItemContent]:
        return [item for section in self.sections for item in section.items]

    @model_validator(mode="after")
    def check_item_count(self) -> Self:
        item_count = len(self.list_items())
        if item_count > MAX_ITEMS_PER_PLAYLIST:
            raise ValueError(
                f"item_count={item_count} exceeds the maximum of {MAX_ITEMS_PER_PLAYLIST}"
            )
        return self

    @model_validator(mode="after")
    def check_ids(self) -> Self:
        section_ids = [section.id for section in self.sections]
        item_ids = [item.id for item in self.list_items()]
        reject_duplicate_ids(section_ids + item_ids, "sections")
        return self


class PlaylistCreate(PlaylistContent, BandContentCreate):
    pass


class PlaylistUpdate(PlaylistContent, ChangeRequest):
    """Replaces the whole content, so an omitted field returns to its default."""


class PlaylistItem(ApiSchema):
    id: UUID
    song_id: UUID
    key_override: str | None


class PlaylistSection(ApiSchema):
    id: UUID
    name: str
    items: list[PlaylistItem]


class Playlist(RevisionedItem):
    band_id: UUID
    name: str
    date: datetime.date
    is_template: bool
    sections: list[PlaylistSection]


class PlaylistPage(RevisionPage[Playlist]):
    """The playlists that were changed or deleted after `sinceRevision`."""


class PlaylistWriteResult(WriteResult[Playlist]):
    """`conflict` is set if `baseVersionId` was not the current version."""
