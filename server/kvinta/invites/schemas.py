from datetime import datetime
from uuid import UUID

from kvinta.bands.models import Role
from kvinta.codes import TypedCode
from kvinta.schemas import ApiSchema


class Invite(ApiSchema):
    code: str
    band_id: UUID
    role: Role
    expires_at: datetime
    used_by: UUID | None


class InviteList(ApiSchema):
    items: list[Invite]


class InviteCreate(ApiSchema):
    role: Role


class JoinRequest(ApiSchema):
    code: TypedCode
