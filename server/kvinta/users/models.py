from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from kvinta.clock import get_current_time
from kvinta.columns import create_enum_column
from kvinta.notation import Notation
from kvinta.versioning.models import VersionedRow

DEFAULT_TEXT_SIZE_PT = 19


class Language(StrEnum):
    SK = auto()
    CS = auto()
    EN = auto()


class Theme(StrEnum):
    LIGHT = auto()
    DARK = auto()
    SYSTEM = auto()


class UserRow(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str | None  # None for a migrated user, until their first password reset.
    display_name: str
    language: Language = Field(sa_column=create_enum_column(Language))
    theme: Theme = Field(default=Theme.SYSTEM, sa_column=create_enum_column(Theme))
    text_size: int = DEFAULT_TEXT_SIZE_PT
    notation: Notation = Field(sa_column=create_enum_column(Notation))
    created_at: datetime = Field(default_factory=get_current_time)


class UserContentRow(VersionedRow):
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
