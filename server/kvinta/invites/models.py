from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from kvinta.bands.models import Role
from kvinta.columns import create_enum_column


class InviteRow(SQLModel, table=True):
    """`used_at` marks a used invite, because deleting an account clears `used_by`."""

    __tablename__ = "invites"

    code: str = Field(primary_key=True)
    band_id: UUID = Field(foreign_key="bands.id", ondelete="CASCADE", index=True)
    role: Role = Field(sa_column=create_enum_column(Role))
    expires_at: datetime
    created_by: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL")
    used_by: UUID | None = Field(default=None, foreign_key="users.id", ondelete="SET NULL")
    used_at: datetime | None = None
