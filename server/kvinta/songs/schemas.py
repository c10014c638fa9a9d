from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, NonNegativeInt, StringConstraints, model_validator

from kvinta.bands.schemas import BandContentCreate
from kvinta.notation import Notation
from kvinta.schemas import ApiSchema, Name, ShortText, reject_duplicate_ids, reject_nul
from kvinta.versioning.schemas import ChangeRequest, RevisionedItem, RevisionPage, WriteResult

MAX_BODY_LENGTH = 50_000
MAX_SECTION_ID_LENGTH = 500
MIN_BPM = 30
MAX_BPM = 300

Key = Annotated[str, StringConstraints(pattern=r"^[A-G][#b]?m?$")]
TimeSignature = Annotated[str, StringConstraints(pattern=r"^[1-9][0-9]?/[1-9][0-9]?$")]
Body = Annotated[str, StringConstraints(max_length=MAX_BODY_LENGTH), AfterValidator(reject_nul)]
SectionId = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_SECTION_ID_LENGTH),
    AfterValidator(reject_nul),
]


class SongSection(ApiSchema):
    """A range of the body's lines, counted from 0. `lineEnd` is exclusive."""

    id: SectionId
    name: ShortText
    line_start: NonNegativeInt
    line_end: NonNegativeInt


class SongContent(ApiSchema):
    title: Name
    author: ShortText = ""
    key: Key
    bpm: int | None = Field(default=None, ge=MIN_BPM, le=MAX_BPM)
    time_signature: TimeSignature = "4/4"
    notation: Notation = Notation.ENGLISH
    body: Body
    sections: list[SongSection] = Field(min_length=1, fail_fast=True)

    @model_validator(mode="after")
    def check_section_ranges(self) -> Self:
        line_count = self.body.count("\n") + 1
        for section in self.sections:
            line_start, line_end = section.line_start, section.line_end
            if line_start > line_end:
                raise ValueError(f"line_start={line_start} exceeds line_end={line_end}")
            if line_end > line_count:
                raise ValueError(f"line_end={line_end} exceeds line_count={line_count}")
        return self

    @model_validator(mode="after")
    def check_section_ids(self) -> Self:
        reject_duplicate_ids([section.id for section in self.sections], "sections")
        return self


class SongCreate(SongContent, BandContentCreate):
    pass


class SongUpdate(SongContent, ChangeRequest):
    """Replaces the whole content, so an omitted field returns to its default."""


class SongCopy(ApiSchema):
    band_id: UUID
    id: UUID = Field(default_factory=uuid4, description="The id of the copy.")


class Song(RevisionedItem):
    band_id: UUID | None
    title: str
    author: str
    key: str
    bpm: int | None
    time_signature: str
    notation: Notation
    body: str
    sections: list[SongSection]


class SongPage(RevisionPage[Song]):
    """The songs that were changed or deleted after `sinceRevision`."""


class SongWriteResult(WriteResult[Song]):
    """`conflict` is set if `baseVersionId` was not the current version."""
