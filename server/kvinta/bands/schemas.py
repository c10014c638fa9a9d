from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from kvinta.bands.models import Role
from kvinta.schemas import ApiSchema, Name
from kvinta.versioning.schemas import CreateRequest


class Band(ApiSchema):
    id: UUID
    name: str
    role: Role = Field(description="The role of the current user.")
    member_count: int
    revision: int = Field(description="Incremented by every change of the band's content.")
    local_secret: str = Field(
        description="A hex key for local Wi-Fi sessions. It changes when a member is removed."
    )
    is_live: bool
    created_by: UUID | None
    created_at: datetime


class BandList(ApiSchema):
    items: list[Band]


class BandCreate(ApiSchema):
    id: UUID = Field(default_factory=uuid4)
    name: Name


class BandUpdate(ApiSchema):
    name: Name


class BandContentCreate(CreateRequest):
    band_id: UUID
