"""`python -m kvinta.openapi` prints the OpenAPI document."""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from kvinta.api import create_api
from kvinta.live.schemas import (
    LiveAck,
    PositionCommand,
    PositionEvent,
    SessionReference,
    SessionUpdate,
    WarningEvent,
)
from kvinta.projector.schemas import ProjectorAuth, Slide
from kvinta.realtime.schemas import BandChangedEvent, SocketAuth

SOCKET_PAYLOADS = (
    BandChangedEvent,
    LiveAck,
    PositionCommand,
    PositionEvent,
    ProjectorAuth,
    SessionReference,
    SessionUpdate,
    Slide,
    SocketAuth,
    WarningEvent,
)


def build_openapi_document() -> dict[str, Any]:
    """Describe the routes, and add the Socket.IO payloads to the components."""
    document = create_api().openapi()
    _, payloads = models_json_schema(
        [(payload, "validation") for payload in SOCKET_PAYLOADS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = payloads["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
