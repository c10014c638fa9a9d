"""Random codes that people read and type."""

import secrets
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from kvinta.schemas import reject_nul

# Omits 0, O, 1, I and L, and one character each of 2/Z, 5/S, 6/G, 8/B and U/V.
UNAMBIGUOUS_ALPHABET = "ABCDEFGHJKMNPQRSTVWXYZ3479"
MAX_TYPED_CODE_LENGTH = 120


def generate_code(alphabet: str, length: int) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))


def normalize_code(text: str) -> str:
    """Ignore case, spaces, punctuation and the invisible characters of pasted text."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text))).upper()


TypedCode = Annotated[
    str,
    StringConstraints(max_length=MAX_TYPED_CODE_LENGTH),
    AfterValidator(reject_nul),
    AfterValidator(normalize_code),
]
