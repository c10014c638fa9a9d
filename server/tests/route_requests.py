"""Builds and sends the requests of the route table."""

import json
from operator import attrgetter, itemgetter
from urllib.parse import quote, urlencode

from tests.factories import generate_id
from tests.routes import ROUTES

VARIABLE_SOURCES = {
    "$band_id": ("band", itemgetter("id")),
    "$song_id": ("song", itemgetter("id")),
    "$song_version_id": ("song", itemgetter("versionId")),
    "$note_id": ("note", itemgetter("id")),
    "$note_version_id": ("note", itemgetter("versionId")),
    "$folder_id": ("folder", itemgetter("id")),
    "$folder_version_id": ("folder", itemgetter("versionId")),
    "$playlist_id": ("playlist", itemgetter("id")),
    "$playlist_version_id": ("playlist", itemgetter("versionId")),
    "$invite_code": ("invite", itemgetter("code")),
    "$user_id": ("other_member", attrgetter("id")),
    "$email": ("other_member", attrgetter("email")),
    "$refresh_token": ("other_member", attrgetter("refresh_token")),
    "$reset_code": ("reset_code", str),
}


class RouteVariables(dict):
    """Sets up a variable's fixture on first use, because a route needs only a few of them."""

    def __init__(self, get_fixture):
        super().__init__({"$new_id": generate_id(), "$new_email": f"{generate_id()}@example.com"})
        self._get_fixture = get_fixture

    def __missing__(self, name):
        fixture_name, get_value = VARIABLE_SOURCES[name]
        return get_value(self._get_fixture(fixture_name))


def build_request(route_name, variables):
    def resolve_value(value):
        if isinstance(value, dict):
            return {name: resolve_value(field_value) for name, field_value in value.items()}
        if isinstance(value, list):
            return [resolve_value(item) for item in value]
        return variables[value] if str(value).startswith("$") else value

    route = ROUTES[route_name]
    return resolve_value({"path": route.path, "query": route.query, "body": route.body})


def send_request(caller, route_name, request):
    """Encode `request` here, because the HTTP client refuses to send a lone surrogate."""
    method, path_template = route_name.split()
    path_values = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in request["path"].items()
    }
    query = urlencode(request["query"], errors="surrogatepass")
    return caller.request(
        method,
        f"{path_template.format(**path_values)}?{query}",
        content=json.dumps(request["body"]) if request["body"] else None,
        headers={"Content-Type": "application/json"},
    )
