from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from kvinta.digests import ListWithDigest
from kvinta.schemas import ApiSchema, reject_nul
from kvinta.songs.schemas import MAX_BODY_LENGTH, Body
from kvinta.versioning.schemas import ChangeRequest, CreateRequest, VersionedItem, WriteResult

MAX_NOTE_LENGTH = 1_000

NoteText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NOTE_LENGTH),
    AfterValidator(reject_nul),
]


class NoteContent(ApiSchema):
    line_index: int | None = Field(default=None, ge=0, le=MAX_BODY_LENGTH)
    line_text: Body = ""
    text: NoteText


class NoteCreate(NoteContent, CreateRequest):
    song_id: UUID


class NoteUpdate(NoteContent, ChangeRequest):
    """Replaces the whole content. A note cannot move to another song."""


class Note(VersionedItem):
    user_id: UUID
    song_id: UUID
    line_index: int | None = Field(description="A line of the song's body. Null for a song note.")
    line_text: str = Field(description="The line's lyric without chords. Empty for a song note.")
    text: str


class NoteList(ListWithDigest[Note]):
    pass


class NoteWriteResult(WriteResult[Note]):
    """`conflict` is set if `baseVersionId` was not the current version."""
