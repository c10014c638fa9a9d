"""Column types and filters that features share."""

from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Column, ColumnElement, Enum, Uuid, any_, literal
from sqlalchemy.orm import Mapped

ENUM_COLUMN_LENGTH = 16


def create_enum_column(enum_type: type[StrEnum]) -> Column[str]:
    """Store member values as text, so that a new member needs no migration."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=ENUM_COLUMN_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=False)


def build_id_filter(column: Mapped[UUID], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Unlike IN, this binds one parameter for any number of `ids`."""
    return column == any_(literal(list(ids), ARRAY(Uuid())))
