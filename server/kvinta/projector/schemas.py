from kvinta.codes import TypedCode
from kvinta.schemas import ApiSchema


class ProjectorAuth(ApiSchema):
    """The handshake of the /projector namespace."""

    projector_id: TypedCode


class Slide(ApiSchema):
    lines: list[str]
