"""Conditional GET for the lists that clients fetch whole."""

from hashlib import sha256
from typing import Annotated, Any, Generic

from fastapi import Header, Response, status
from pydantic import Field
from pydantic_core import to_json

from kvinta.schemas import ApiSchema
from kvinta.versioning.schemas import ItemT

IfNoneMatch = Annotated[str, Header(alias="If-None-Match")]

NOT_MODIFIED_RESPONSES: dict[int | str, dict[str, Any]] = {
    status.HTTP_304_NOT_MODIFIED: {"description": "`If-None-Match` holds the current `ETag`."}
}


class TaggedList(ApiSchema, Generic[ItemT]):
    items: list[ItemT]
    etag: str = Field(description="The value of the `ETag` header.")


def build_list_response(items: list[ItemT], if_none_match: str) -> Response:
    opaque_tag = f'"{sha256(to_json(items)).hexdigest()}"'
    # The tag is weak because gzip changes the bytes.
    etag = f"W/{opaque_tag}"
    # no-store keeps private data out of the phone's HTTP cache, which outlives a sign-out.
    headers = {"ETag": etag, "Cache-Control": "no-store"}
    if opaque_tag in if_none_match:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    content = to_json({"items": items, "etag": etag}, by_alias=True)
    return Response(content, media_type="application/json", headers=headers)
