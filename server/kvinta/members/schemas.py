from datetime import datetime
from uuid import UUID

from kvinta.bands.models import Role
from kvinta.schemas import ApiSchema


class Member(ApiSchema):
    user_id: UUID
    display_name: str
    role: Role
    joined_at: datetime


class MemberList(ApiSchema):
    items: list[Member]


class MemberUpdate(ApiSchema):
    role: Role
