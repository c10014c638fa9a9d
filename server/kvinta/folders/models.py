from uuid import UUID

from sqlmodel import ARRAY, Column, Field, Uuid

from kvinta.users.models import UserContentRow


class FolderRow(UserContentRow, table=True):
    __tablename__ = "folders"

    parent_id: UUID | None = Field(foreign_key="folders.id", ondelete="CASCADE", index=True)
    name: str
    song_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid()), nullable=False))
