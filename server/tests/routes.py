"""Every route with a valid request. The permission and invalid input tests run on this table."""

from dataclasses import dataclass, field

from tests.factories import (
    NEW_PASSWORD,
    NOTE_CONTENT,
    PASSWORD,
    PLAYLIST_CONTENT,
    SONG_CONTENT,
    build_signup,
    generate_id,
)

# Fixture names, in the order of `Route.status_codes`. `client` sends no token. The note and the
# folder belong to `admin`.
CALLERS = ("client", "other_band_admin", "member", "leader", "admin")


@dataclass(frozen=True)
class Route:
    """A value that starts with `$` is a key of `RouteVariables`."""

    status_codes: tuple
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict = field(default_factory=dict)


BAND_PATH = {"id": "$band_id"}
MEMBER_PATH = BAND_PATH | {"userId": "$user_id"}
INVITE_PATH = BAND_PATH | {"code": "$invite_code"}
SONG_PATH = {"id": "$song_id"}
PLAYLIST_PATH = {"id": "$playlist_id"}
ROLE = {"role": "leader"}
CREDENTIALS = {"email": "$email", "password": PASSWORD}
REFRESH_TOKEN = {"refreshToken": "$refresh_token"}
RESET_CONFIRMATION = {"email": "$email", "code": "$reset_code", "password": NEW_PASSWORD}
PROFILE = {
    "displayName": "Eva",
    "language": "sk",
    "theme": "dark",
    "textSize": 20,
    "notation": "german",
}
WRITE = {"versionId": "$new_id", "updatedAt": "2026-01-01T00:00:00Z"}
SONG_CHANGE = WRITE | {"baseVersionId": "$song_version_id"}
SONG = SONG_CONTENT | {"author": "Eva", "bpm": 90, "timeSignature": "3/4", "notation": "german"}
PAGE_QUERY = {"bandId": "$band_id", "sinceRevision": 0}
CREATION = WRITE | {"id": "$new_id", "bandId": "$band_id"}
PLAYLIST_ITEM = {"id": generate_id(), "songId": "$song_id", "keyOverride": "A"}
PLAYLIST_SECTION = {"id": generate_id(), "name": "Opening", "items": [PLAYLIST_ITEM]}
PLAYLIST = PLAYLIST_CONTENT | {"isTemplate": False, "sections": [PLAYLIST_SECTION]}
PLAYLIST_CHANGE = WRITE | {"baseVersionId": "$playlist_version_id"}
SONG_COPY = {"id": "$new_id", "bandId": "$band_id"}
NOTE_PATH = {"id": "$note_id"}
NOTE_CREATION = NOTE_CONTENT | WRITE | {"id": "$new_id", "songId": "$song_id"}
NOTE_CHANGE = WRITE | {"baseVersionId": "$note_version_id"}
FOLDER_PATH = {"id": "$folder_id"}
FOLDER = {"name": "Advent", "songIds": ["$song_id"]}
FOLDER_CREATION = FOLDER | WRITE | {"id": "$new_id", "parentId": "$folder_id"}
FOLDER_CHANGE = WRITE | {"baseVersionId": "$folder_version_id"}
LIVE_SESSION = {
    "id": "$new_id",
    "playlistId": "$playlist_id",
    "plannedEnd": "2100-01-01T00:00:00Z",
    "currentItem": {"sectionIdx": 0, "itemIdx": 0, "itemId": "$new_id", "songSectionId": "verse-1"},
}

ROUTES = {
    "GET /health": Route((200, 200, 200, 200, 200)),
    "POST /auth/signup": Route((201, 201, 201, 201, 201), body=build_signup(email="$new_email")),
    "POST /auth/login": Route((200, 200, 200, 200, 200), body=CREDENTIALS),
    "POST /auth/refresh": Route((200, 200, 200, 200, 200), body=REFRESH_TOKEN),
    "POST /auth/logout": Route((204, 204, 204, 204, 204), body=REFRESH_TOKEN),
    "POST /auth/reset-request": Route((204, 204, 204, 204, 204), body={"email": "$email"}),
    "POST /auth/reset-confirm": Route((200, 200, 200, 200, 200), body=RESET_CONFIRMATION),
    "GET /users/me": Route((401, 200, 200, 200, 200)),
    "PATCH /users/me": Route((401, 200, 200, 200, 200), body=PROFILE),
    "DELETE /users/me": Route((401, 409, 204, 204, 409)),
    "GET /bands": Route((401, 200, 200, 200, 200)),
    "POST /bands": Route((401, 201, 201, 201, 201), body={"id": "$new_id", "name": "Band"}),
    "PATCH /bands/{id}": Route((401, 403, 403, 403, 200), BAND_PATH, body={"name": "Band"}),
    "DELETE /bands/{id}": Route((401, 403, 403, 403, 204), BAND_PATH),
    "GET /bands/{id}/members": Route((401, 403, 200, 200, 200), BAND_PATH),
    "PATCH /bands/{id}/members/{userId}": Route((401, 403, 403, 403, 200), MEMBER_PATH, body=ROLE),
    "DELETE /bands/{id}/members/{userId}": Route((401, 403, 403, 403, 204), MEMBER_PATH),
    "GET /bands/{id}/invites": Route((401, 403, 403, 403, 200), BAND_PATH),
    "POST /bands/{id}/invites": Route((401, 403, 403, 403, 201), BAND_PATH, body=ROLE),
    "DELETE /bands/{id}/invites/{code}": Route((401, 403, 403, 403, 204), INVITE_PATH),
    "POST /bands/join": Route((401, 200, 409, 409, 409), body={"code": "$invite_code"}),
    "GET /songs": Route((401, 403, 200, 200, 200), query=PAGE_QUERY | {"shared": 0}),
    "POST /songs": Route((401, 403, 403, 201, 201), body=SONG | CREATION),
    "GET /songs/{id}": Route((401, 403, 200, 200, 200), SONG_PATH),
    "PUT /songs/{id}": Route((401, 403, 403, 200, 200), SONG_PATH, body=SONG | SONG_CHANGE),
    "DELETE /songs/{id}": Route((401, 403, 403, 200, 200), SONG_PATH, query=SONG_CHANGE),
    "POST /songs/{id}/copy-to-band": Route((401, 403, 403, 201, 201), SONG_PATH, body=SONG_COPY),
    "GET /sync-state": Route((401, 200, 200, 200, 200)),
    "GET /notes": Route((401, 200, 200, 200, 200)),
    "POST /notes": Route((401, 403, 201, 201, 201), body=NOTE_CREATION),
    "GET /notes/{id}": Route((401, 404, 404, 404, 200), NOTE_PATH),
    "PUT /notes/{id}": Route((401, 404, 404, 404, 200), NOTE_PATH, body=NOTE_CONTENT | NOTE_CHANGE),
    "DELETE /notes/{id}": Route((401, 404, 404, 404, 200), NOTE_PATH, NOTE_CHANGE),
    "GET /folders": Route((401, 200, 200, 200, 200)),
    "POST /folders": Route((401, 404, 404, 404, 201), body=FOLDER_CREATION),
    "GET /folders/{id}": Route((401, 404, 404, 404, 200), FOLDER_PATH),
    "PUT /folders/{id}": Route((401, 404, 404, 404, 200), FOLDER_PATH, body=FOLDER | FOLDER_CHANGE),
    "DELETE /folders/{id}": Route((401, 404, 404, 404, 200), FOLDER_PATH, FOLDER_CHANGE),
    "GET /playlists": Route((401, 403, 200, 200, 200), query=PAGE_QUERY),
    "POST /playlists": Route((401, 403, 403, 201, 201), body=PLAYLIST | CREATION),
    "GET /playlists/{id}": Route((401, 403, 200, 200, 200), PLAYLIST_PATH),
    "PUT /playlists/{id}": Route(
        (401, 403, 403, 200, 200), PLAYLIST_PATH, body=PLAYLIST | PLAYLIST_CHANGE
    ),
    "DELETE /playlists/{id}": Route((401, 403, 403, 200, 200), PLAYLIST_PATH, PLAYLIST_CHANGE),
    "POST /live-sessions": Route((401, 403, 403, 201, 201), body=LIVE_SESSION),
    "GET /bands/{id}/live-session": Route((401, 403, 200, 200, 200), BAND_PATH),
}
