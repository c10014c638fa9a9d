import pytest

from tests.factories import (
    create_band,
    generate_id,
    get_error,
    get_roles,
    list_invites,
    list_playlists,
    list_songs,
)
from tests.route_requests import build_request, send_request
from tests.routes import CALLERS, ROUTES


def read_band_state(admin, band):
    return (
        admin.get("/bands").json(),
        get_roles(admin, band),
        list_invites(admin, band),
        list_songs(admin, band),
        list_playlists(admin, band),
    )


@pytest.fixture
def other_band(outsider):
    """Makes the outsider an admin, which must grant nothing in `band`."""
    return create_band(outsider)


@pytest.fixture
def other_band_admin(outsider, other_band):
    return outsider


@pytest.mark.parametrize("caller_name", CALLERS)
@pytest.mark.parametrize("route_name", ROUTES)
def test_route_enforces_its_roles(request, route_name, route_request, caller_name):
    caller = request.getfixturevalue(caller_name)

    response = send_request(caller, route_name, route_request)

    assert response.status_code == ROUTES[route_name].status_codes[CALLERS.index(caller_name)]


def test_table_covers_every_route(app):
    route_names = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    }

    assert route_names == ROUTES.keys()


@pytest.mark.usefixtures("song", "playlist", "invite", "other_member")
@pytest.mark.parametrize(
    ("route_name", "variable", "foreign_variable", "expected_status_code"),
    [
        ("POST /bands", "$new_id", "$band_id", 409),
        ("POST /songs", "$band_id", "$band_id", 403),
        ("POST /songs", "$new_id", "$song_id", 409),
        ("POST /songs/{id}/copy-to-band", "$song_id", "$song_id", 403),
        ("POST /playlists", "$band_id", "$band_id", 403),
        ("POST /playlists", "$new_id", "$playlist_id", 409),
        ("POST /playlists", "$song_id", "$song_id", 422),
        ("PATCH /bands/{id}/members/{userId}", "$user_id", "$user_id", 404),
        ("DELETE /bands/{id}/members/{userId}", "$user_id", "$user_id", 204),
        ("DELETE /bands/{id}/invites/{code}", "$invite_code", "$invite_code", 204),
    ],
)
def test_foreign_id_leaves_its_band_unchanged(
    admin,
    band,
    outsider,
    other_band,
    route_variables,
    route_name,
    variable,
    foreign_variable,
    expected_status_code,
):
    expected_state = read_band_state(admin, band)
    foreign_id = route_variables[foreign_variable]
    route_variables["$band_id"] = other_band["id"]
    route_variables[variable] = foreign_id

    response = send_request(outsider, route_name, build_request(route_name, route_variables))

    assert response.status_code == expected_status_code
    assert read_band_state(admin, band) == expected_state


def test_band_id_in_the_body_does_not_override_the_path(band, outsider, other_band):
    body = {"role": "admin", "bandId": band["id"]}

    invite = outsider.post(f"/bands/{other_band['id']}/invites", json=body).json()

    assert invite["bandId"] == other_band["id"]


def test_unknown_band_returns_403(admin):
    assert get_error(admin.get("/songs", params={"bandId": generate_id()})) == (403, "forbidden")
