from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import BigInteger, Field, SQLModel


class AttemptRow(SQLModel, table=True):
    """One attempt that counts towards a rate limit until `expires_at`."""

    __tablename__ = "rate_limit_attempts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    key_hash: int = Field(sa_type=BigInteger, index=True)
    expires_at: datetime = Field(index=True)
