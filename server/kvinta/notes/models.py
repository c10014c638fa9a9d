from uuid import UUID

from sqlmodel import Field

from kvinta.users.models import UserContentRow


class NoteRow(UserContentRow, table=True):
    __tablename__ = "notes"

    song_id: UUID = Field(foreign_key="songs.id", ondelete="CASCADE", index=True)
    line_index: int | None
    line_text: str
    text: str
