import pytest

from tests.factories import SONG_CONTENT, generate_id, get_error

# Fixture names. `client` sends no token.
CALLERS = ("client", "outsider", "member", "leader", "admin")
EXPECTED_STATUS_CODES = {
    "GET /users/me": (401, 200, 200, 200, 200),
    "PATCH /users/me": (401, 200, 200, 200, 200),
    "GET /bands": (401, 200, 200, 200, 200),
    "POST /bands": (401, 201, 201, 201, 201),
    "GET /songs": (401, 403, 200, 200, 200),
    "POST /songs": (401, 403, 403, 201, 201),
    "GET /songs/{id}": (401, 403, 200, 200, 200),
    "PUT /songs/{id}": (401, 403, 403, 200, 200),
    "DELETE /songs/{id}": (401, 403, 403, 200, 200),
}
PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/signup",
    "POST /auth/login",
    "POST /auth/refresh",
    "POST /auth/logout",
}


def call_route(caller, route, song):
    options_by_route = {
        "PATCH /users/me": {"json": {}},
        "POST /bands": {"json": {"name": "Band"}},
        "GET /songs": {"params": {"bandId": song["bandId"]}},
        "POST /songs": {"json": SONG_CONTENT | {"bandId": song["bandId"]}},
        "PUT /songs/{id}": {"json": SONG_CONTENT},
    }
    method, path = route.split()
    return caller.request(method, path.format(id=song["id"]), **options_by_route.get(route, {}))


@pytest.mark.parametrize("caller_name", CALLERS)
@pytest.mark.parametrize("route", EXPECTED_STATUS_CODES)
def test_route_enforces_its_roles(request, song, route, caller_name):
    response = call_route(request.getfixturevalue(caller_name), route, song)

    assert response.status_code == EXPECTED_STATUS_CODES[route][CALLERS.index(caller_name)]


def test_table_covers_every_route(app):
    routes = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    }

    assert routes == EXPECTED_STATUS_CODES.keys() | PUBLIC_ROUTES


def test_unknown_band_returns_403(admin):
    assert get_error(admin.get("/songs", params={"bandId": generate_id()})) == (403, "forbidden")
