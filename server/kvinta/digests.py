"""A client fetches notes and folders whole, and again only when their digest changes."""

from hashlib import sha256
from typing import Generic

from pydantic_core import to_json

from kvinta.schemas import ApiSchema
from kvinta.versioning.schemas import ItemT


class ListWithDigest(ApiSchema, Generic[ItemT]):
    items: list[ItemT]
    digest: str


def compute_digest(items: list[ItemT]) -> str:
    return sha256(to_json(items)).hexdigest()
