import base64
from typing import get_type_hints

import pytest
from pydantic import ValidationError

from kvinta.api import ROUTERS
from kvinta.body_limit import MAX_REQUEST_BODY_BYTES
from tests.factories import get_error
from tests.invalid_values import generate_field_variants, generate_parameter_variants
from tests.route_requests import send_request
from tests.routes import ROUTES

BODY_SCHEMAS = {
    f"{method} {route.path}": get_type_hints(route.endpoint).get("body")
    for router in ROUTERS
    for route in router.routes
    for method in route.methods
}
ROUTES_WITH_BODY = [name for name, route in ROUTES.items() if route.body]
ROUTES_WITH_PARAMETERS = [name for name, route in ROUTES.items() if route.path or route.query]


def select_distinct_bodies(schema, bodies):
    """Of the bodies that fail validation with one message, and so get one response, keep one."""
    valid_bodies = []
    invalid_bodies_by_message = {}
    for body in bodies:
        try:
            schema.model_validate(body)
        except ValidationError as error:
            invalid_bodies_by_message[error.errors()[0]["msg"]] = body
        else:
            valid_bodies.append(body)
    return [*valid_bodies, *invalid_bodies_by_message.values()]


def get_input_names(openapi, route_name):
    method, path = route_name.split()
    operation = openapi["paths"][path][method.lower()]
    parameters = operation.get("parameters", [])
    names = {parameter["name"] for parameter in parameters if parameter["in"] != "header"}
    if "requestBody" in operation:
        reference = operation["requestBody"]["content"]["application/json"]["schema"]["$ref"]
        names |= openapi["components"]["schemas"][reference.split("/")[-1]]["properties"].keys()
    return names


@pytest.fixture(autouse=True)
def disable_rate_limits(monkeypatch):
    """A 429 would keep the remaining values from reaching the route."""
    monkeypatch.setattr("kvinta.rate_limits.limiter._get_delay_seconds", lambda *_: 0)


@pytest.fixture
def roll_back_requests(app, route_request, monkeypatch):
    """Keep codes and ids unused, or a request after the first success would be a no-op."""
    dialect = app.state.database.engine.dialect
    monkeypatch.setattr(dialect, "do_commit", dialect.do_rollback)


@pytest.mark.parametrize("route_name", ROUTES)
def test_table_covers_every_input(app, route_name):
    route = ROUTES[route_name]

    assert {*route.path, *route.query, *route.body} == get_input_names(app.openapi(), route_name)


@pytest.mark.usefixtures("roll_back_requests")
@pytest.mark.parametrize("route_name", ROUTES_WITH_BODY)
def test_no_body_value_returns_500(admin, route_name, route_request):
    bodies = generate_field_variants(route_request["body"])

    for body in select_distinct_bodies(BODY_SCHEMAS[route_name], bodies):
        response = send_request(admin, route_name, route_request | {"body": body})

        assert response.status_code < 500, ascii(body)


@pytest.mark.usefixtures("roll_back_requests")
@pytest.mark.parametrize("route_name", ROUTES_WITH_PARAMETERS)
def test_no_url_parameter_returns_500(admin, route_name, route_request):
    for part in ("path", "query"):
        for variant in generate_parameter_variants(route_request[part]):
            response = send_request(admin, route_name, route_request | {part: variant})

            assert response.status_code < 500, ascii(variant)


@pytest.mark.parametrize("token", [b"\0", b"\xed\xa0\x80", b"\xff.\xff.\xff", b"W10.W10.W10"])
def test_malformed_access_token_returns_401(client, token):
    response = client.get("/users/me", headers={"Authorization": b"Bearer " + token})

    assert get_error(response) == (401, "not_authenticated")


def test_deeply_nested_token_header_returns_401(client):
    token = base64.urlsafe_b64encode(b"[" * 30_000) + b".e30.e30"

    response = client.get("/users/me", headers={"Authorization": b"Bearer " + token})

    assert get_error(response) == (401, "not_authenticated")


@pytest.mark.parametrize("content", ["[" * 100_000, "9" * 100_000], ids=["nesting", "digits"])
def test_body_beyond_the_json_parser_limits_returns_422(admin, content):
    response = admin.post("/bands", content=content, headers={"Content-Type": "application/json"})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("route_name", ROUTES_WITH_BODY)
def test_every_body_has_the_size_limit(admin, route_name, route_request):
    route_request["body"]["padding"] = " " * MAX_REQUEST_BODY_BYTES

    assert get_error(send_request(admin, route_name, route_request)) == (413, "payload_too_large")
