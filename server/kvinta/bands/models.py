import secrets
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import BigInteger, Field, SQLModel

from kvinta.clock import get_current_time
from kvinta.columns import create_enum_column
from kvinta.versioning.models import RevisionedRow

LOCAL_SECRET_BYTES = 32


def generate_local_secret() -> str:
    return secrets.token_hex(LOCAL_SECRET_BYTES)


class Role(StrEnum):
    ADMIN = auto()
    LEADER = auto()
    MEMBER = auto()


class BandRow(SQLModel, table=True):
    __tablename__ = "bands"

    id: UUID = Field(primary_key=True)
    name: str
    revision: int = Field(default=0, sa_type=BigInteger)
    local_secret: str = Field(default_factory=generate_local_secret)
    created_by: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL")
    created_at: datetime = Field(default_factory=get_current_time)


class MembershipRow(SQLModel, table=True):
    __tablename__ = "memberships"

    band_id: UUID = Field(primary_key=True, foreign_key="bands.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    role: Role = Field(sa_column=create_enum_column(Role))
    joined_at: datetime = Field(default_factory=get_current_time)


class BandContentRow(RevisionedRow):
    """`band_id` is None in the shared database."""

    band_id: UUID | None = Field(foreign_key="bands.id", ondelete="CASCADE")
