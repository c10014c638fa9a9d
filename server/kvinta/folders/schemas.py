from uuid import UUID

from pydantic import Field, field_validator

from kvinta.digests import ListWithDigest
from kvinta.schemas import ApiSchema, Name
from kvinta.versioning.schemas import ChangeRequest, CreateRequest, VersionedItem, WriteResult

MAX_SONGS_PER_FOLDER = 20_000


class FolderContent(ApiSchema):
    name: Name
    song_ids: list[UUID] = Field(default=[], max_length=MAX_SONGS_PER_FOLDER, fail_fast=True)

    @field_validator("song_ids")
    @classmethod
    def remove_duplicate_ids(cls, song_ids: list[UUID]) -> list[UUID]:
        return list(dict.fromkeys(song_ids))


class FolderCreate(FolderContent, CreateRequest):
    parent_id: UUID | None = None


class FolderUpdate(FolderContent, ChangeRequest):
    """Replaces the name and the songs that the user can read. The parent never changes."""


class Folder(VersionedItem):
    user_id: UUID
    parent_id: UUID | None
    name: str
    song_ids: list[UUID] = Field(description="Only the songs that the user can read now.")


class FolderList(ListWithDigest[Folder]):
    pass


class FolderWriteResult(WriteResult[Folder]):
    """`conflict` is set if `baseVersionId` was not the current version."""
