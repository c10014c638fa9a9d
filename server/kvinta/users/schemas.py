from uuid import UUID

from pydantic import Field

from kvinta.notation import Notation
from kvinta.schemas import ApiSchema, Name
from kvinta.users.models import Language, Theme

MIN_TEXT_SIZE_PT = 12
MAX_TEXT_SIZE_PT = 40


class User(ApiSchema):
    id: UUID
    email: str
    display_name: str
    language: Language
    theme: Theme
    text_size: int
    notation: Notation


class UserUpdate(ApiSchema):
    """An omitted or null field keeps its value."""

    display_name: Name | None = None
    language: Language | None = None
    theme: Theme | None = None
    text_size: int | None = Field(default=None, ge=MIN_TEXT_SIZE_PT, le=MAX_TEXT_SIZE_PT)
    notation: Notation | None = None
