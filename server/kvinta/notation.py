from enum import StrEnum, auto


class Notation(StrEnum):
    """Note names. English Bb and B are German B and H."""

    ENGLISH = auto()
    GERMAN = auto()
