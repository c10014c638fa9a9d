"""Column types that the table models share."""

from enum import StrEnum

from sqlalchemy import Column, Enum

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
