from uuid import UUID

from pydantic import Field

from kvinta.auth.schemas import MAX_TOKEN_LENGTH
from kvinta.schemas import ApiSchema


class SocketAuth(ApiSchema):
    """The handshake of the default namespace."""

    token: str = Field(max_length=MAX_TOKEN_LENGTH)


class BandChangedEvent(ApiSchema):
    band_id: UUID
