from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class ResetCodeRow(SQLModel, table=True):
    """A user can have several valid codes, because mails arrive late and out of order."""

    __tablename__ = "reset_codes"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    code_hash: str
    expires_at: datetime
