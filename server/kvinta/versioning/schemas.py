from datetime import UTC, datetime
from typing import Annotated, Generic, Literal, TypeVar
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, Field

from kvinta.clock import get_current_time
from kvinta.schemas import ApiSchema

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

ItemT = TypeVar("ItemT", bound=ApiSchema)


def clamp_timestamp(timestamp: datetime) -> datetime:
    """Keep a client with a fast clock from winning every later conflict."""
    return max(UNIX_EPOCH, min(timestamp, get_current_time())).astimezone(UTC)


class VersionedItem(ApiSchema):
    id: UUID
    version_id: UUID
    updated_at: datetime


class RevisionedItem(VersionedItem):
    revision: int
    updated_by: UUID | None


class WriteRequest(ApiSchema):
    version_id: UUID = Field(
        default_factory=uuid4, description="New for each write, unchanged when it is repeated."
    )
    updated_at: Annotated[AwareDatetime, AfterValidator(clamp_timestamp)] = Field(
        default_factory=get_current_time,
        description="When the user made the edit. A future value is clamped to the server's time.",
    )


class CreateRequest(WriteRequest):
    id: UUID = Field(default_factory=uuid4)


class ChangeRequest(WriteRequest):
    """An update or a deletion."""

    base_version_id: UUID | None = Field(
        default=None, description="The version that was edited. If omitted, the write applies."
    )


class Conflict(ApiSchema, Generic[ItemT]):
    winner: Literal["request", "stored"]
    overwritten: ItemT | None = Field(
        description="The stored version that the request replaced. Null if the stored one won."
    )


class WriteResult(ApiSchema, Generic[ItemT]):
    item: ItemT | None = Field(description="The current version. Null if it is deleted.")
    conflict: Conflict[ItemT] | None


class RevisionPage(ApiSchema, Generic[ItemT]):
    items: list[ItemT]
    deleted_ids: list[UUID]
    revision: int = Field(description="The sinceRevision of the next request.")
    min_revision: int = Field(
        description="After the last page, a client's item with a lower `revision` is not on the "
        "server: it was lost in a restore from backup."
    )
    has_more: bool
