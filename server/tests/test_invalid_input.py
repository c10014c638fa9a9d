import base64

import pytest

from kvinta.body_limit import MAX_REQUEST_BODY_BYTES
from tests.factories import get_error
from tests.invalid_values import generate_field_variants
from tests.routes import ROUTES, build_request, send_request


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
def roll_back_requests(app, route_variables, monkeypatch):
    """Keep codes and ids unused, or a request after the first success would be a no-op."""
    dialect = app.state.database.engine.dialect
    monkeypatch.setattr(dialect, "do_commit", dialect.do_rollback)


@pytest.mark.parametrize("route_name", ROUTES)
def test_table_covers_every_input(app, route_name):
    route = ROUTES[route_name]

    assert {*route.path, *route.query, *route.body} == get_input_names(app.openapi(), route_name)


@pytest.mark.usefixtures("roll_back_requests")
@pytest.mark.parametrize(
    "route_name",
    [name for name, route in ROUTES.items() if route.path or route.query or route.body],
)
def test_no_value_returns_500(admin, route_variables, route_name):
    request = build_request(route_name, route_variables)

    for part, fields in request.items():
        for variant in generate_field_variants(fields):
            response = send_request(admin, route_name, request | {part: variant})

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


@pytest.mark.parametrize("route_name", [name for name, route in ROUTES.items() if route.body])
def test_every_body_has_the_size_limit(admin, route_variables, route_name):
    request = build_request(route_name, route_variables)
    request["body"]["padding"] = " " * MAX_REQUEST_BODY_BYTES

    assert get_error(send_request(admin, route_name, request)) == (413, "payload_too_large")
