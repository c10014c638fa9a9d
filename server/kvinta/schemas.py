"""The base schema and the field types that features share."""

from collections.abc import Hashable, Sequence
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from kvinta.errors import ErrorCode

MAX_NAME_LENGTH = 120
MAX_SAFE_INTEGER = 2**53 - 1  # The largest integer that JavaScript represents exactly.


class ApiSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ErrorResponse(ApiSchema):
    code: ErrorCode
    message: str


def reject_nul(text: str) -> str:
    """PostgreSQL cannot store U+0000 in text or JSONB."""
    if "\0" in text:
        raise ValueError("text contains the NUL character U+0000")
    return text


def reject_duplicate_ids(ids: Sequence[Hashable], field_name: str) -> None:
    if len(set(ids)) < len(ids):
        raise ValueError(f"{field_name} contains a duplicate id")


ShortText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_nul),
]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_nul),
]
