from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field

from kvinta.live.models import LiveState
from kvinta.playlists.schemas import MAX_ITEMS_PER_PLAYLIST, MAX_SECTIONS_PER_PLAYLIST
from kvinta.schemas import MAX_SAFE_INTEGER, ApiSchema, ErrorResponse
from kvinta.songs.schemas import SectionId

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
SectionIndex = Annotated[int, Field(ge=0, lt=MAX_SECTIONS_PER_PLAYLIST)]
ItemIndex = Annotated[int, Field(ge=0, lt=MAX_ITEMS_PER_PLAYLIST)]

# The bounds keep time zone conversion and deadline arithmetic from overflowing.
PlannedEnd = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]


class LivePosition(ApiSchema):
    """`itemId` identifies the playlist item. An edit of the playlist can outdate the indexes."""

    section_idx: SectionIndex
    item_idx: ItemIndex
    item_id: UUID
    song_section_id: SectionId | None


class LiveSession(ApiSchema):
    id: UUID
    band_id: UUID
    playlist_id: UUID
    leader_id: UUID
    leader_name: str = Field(description="Empty if the leader's account is deleted.")
    projector_id: str
    state: LiveState
    current_item: LivePosition
    seq: int = Field(description="0 until the first position event.")
    planned_end: datetime | None
    started_at: datetime
    is_blank: bool
    can_take_over: bool = Field(
        description="The leader has had no connection for 60 s, or may no longer lead."
    )


class LiveSessionCreate(ApiSchema):
    id: UUID = Field(default_factory=uuid4)
    playlist_id: UUID
    planned_end: PlannedEnd | None = None
    current_item: LivePosition | None = Field(
        default=None, description="By default the playlist's first item, with no song section."
    )


class BandLiveSession(ApiSchema):
    session: LiveSession | None


class SessionReference(ApiSchema):
    """The payload of `join_session` and `end_session`, and of the client's `takeover`."""

    session_id: UUID


class PositionEvent(LivePosition, SessionReference):
    seq: SequenceNumber


class PositionCommand(ApiSchema):
    """The `position` that a leader sends. Members receive it as a complete `PositionEvent`."""

    seq: SequenceNumber
    section_idx: SectionIndex
    item_idx: ItemIndex
    song_section_id: SectionId | None
    session_id: UUID | None = Field(
        default=None, description="By default the only live session that the user leads."
    )
    item_id: UUID | None = Field(default=None, description="By default the item at the indexes.")


class SessionUpdate(SessionReference):
    """An omitted field keeps its value. A null `plannedEnd` removes the end time."""

    planned_end: PlannedEnd | None = None
    is_blank: bool | None = None


class WarningEvent(SessionReference):
    planned_end: datetime


class LiveAck(ApiSchema):
    """The acknowledgement of a client event. Exactly one field is null."""

    session: LiveSession | None
    error: ErrorResponse | None
