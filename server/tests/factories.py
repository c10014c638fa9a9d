import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from kvinta.shared_import.schemas import ImportBatch
from kvinta.shared_import.service import import_shared_songs

SECRET_KEY = "a-secret-key-that-only-the-tests-use"
PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"
PASSWORD_HASH_ROUNDS = 4
SECTION = {"id": "verse-1", "name": "Verse", "lineStart": 0, "lineEnd": 2}
SONG_CONTENT = {
    "title": "Hello",
    "key": "G",
    "body": "{section: Verse}\n[G]Hello [D]world",
    "sections": [SECTION],
}
NOTE_CONTENT = {"lineIndex": 1, "lineText": "Hello world", "text": "Breathe here"}
PLAYLIST_CONTENT = {"name": "Sunday", "date": "2027-01-10", "sections": []}


def generate_id():
    return str(uuid4())


def format_time(offset_minutes):
    return (datetime.now(UTC) + timedelta(minutes=offset_minutes)).isoformat()


def get_error(response):
    return response.status_code, response.json()["code"]


def build_signup(**overrides):
    email = f"{uuid4().hex}@example.com"
    return {
        "email": email,
        "password": PASSWORD,
        "displayName": "Eva",
        "language": "en",
    } | overrides


def build_change(entity, **overrides):
    return {"versionId": generate_id(), "baseVersionId": entity["versionId"]} | overrides


def create_band(user):
    return user.post("/bands", json={"name": "Evening Team"}).raise_for_status().json()


def post_song(user, band, **overrides):
    return user.post("/songs", json=SONG_CONTENT | {"bandId": band["id"]} | overrides)


def create_song(user, band, **overrides):
    return post_song(user, band, **overrides).raise_for_status().json()


def put_song(user, song, **overrides):
    return user.put(f"/songs/{song['id']}", json=SONG_CONTENT | build_change(song, **overrides))


def update_song(user, song, **overrides):
    return put_song(user, song, **overrides).raise_for_status().json()


def delete_song(user, song, **overrides):
    response = user.delete(f"/songs/{song['id']}", params=build_change(song, **overrides))
    return response.raise_for_status().json()


def list_songs(user, band, since_revision=0):
    response = user.get("/songs", params={"bandId": band["id"], "sinceRevision": since_revision})
    return response.raise_for_status().json()


def list_shared_songs(user, since_revision=0):
    response = user.get("/songs", params={"shared": 1, "sinceRevision": since_revision})
    return response.raise_for_status().json()


def import_songs(session, overrides_by_path):
    files = [
        {"path": path, "song": SONG_CONTENT | overrides}
        for path, overrides in overrides_by_path.items()
    ]
    report = import_shared_songs(session, ImportBatch(files=files, skipped_files=[]))
    session.commit()
    return report


def post_note(user, song, **overrides):
    return user.post("/notes", json=NOTE_CONTENT | {"songId": song["id"]} | overrides)


def create_note(user, song, **overrides):
    return post_note(user, song, **overrides).raise_for_status().json()


def put_note(user, note, **overrides):
    return user.put(f"/notes/{note['id']}", json=note | build_change(note, **overrides))


def list_notes(user):
    return user.get("/notes").raise_for_status().json()["items"]


def post_folder(user, **overrides):
    return user.post("/folders", json={"name": "Advent"} | overrides)


def create_folder(user, **overrides):
    return post_folder(user, **overrides).raise_for_status().json()


def put_folder(user, folder, **overrides):
    return user.put(f"/folders/{folder['id']}", json=folder | build_change(folder, **overrides))


def delete_folder(user, folder, **overrides):
    response = user.delete(f"/folders/{folder['id']}", params=build_change(folder, **overrides))
    return response.raise_for_status().json()


def list_folders(user):
    return user.get("/folders").raise_for_status().json()["items"]


def post_playlist(user, band, **overrides):
    return user.post("/playlists", json=PLAYLIST_CONTENT | {"bandId": band["id"]} | overrides)


def create_playlist(user, band, **overrides):
    return post_playlist(user, band, **overrides).raise_for_status().json()


def put_playlist(user, playlist, **overrides):
    body = PLAYLIST_CONTENT | build_change(playlist, **overrides)
    return user.put(f"/playlists/{playlist['id']}", json=body)


def delete_playlist(user, playlist):
    response = user.delete(f"/playlists/{playlist['id']}", params=build_change(playlist))
    return response.raise_for_status().json()


def list_playlists(user, band):
    return user.get("/playlists", params={"bandId": band["id"]}).raise_for_status().json()


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_refresh(client, token):
    return client.post("/auth/refresh", json={"refreshToken": token})


def post_reset_request(client, email):
    return client.post("/auth/reset-request", json={"email": email})


def post_reset_confirmation(client, email, code, password=NEW_PASSWORD):
    return client.post(
        "/auth/reset-confirm", json={"email": email, "code": code, "password": password}
    )


def parse_reset_code(mail_text):
    return re.search(r"\b\d{8}\b", mail_text)[0]


def create_invite(user, band, role="member"):
    return user.post(f"/bands/{band['id']}/invites", json={"role": role}).raise_for_status().json()


def list_invites(user, band):
    return user.get(f"/bands/{band['id']}/invites").raise_for_status().json()["items"]


def post_join(user, code):
    return user.post("/bands/join", json={"code": code})


def patch_role(user, band, target, role):
    return user.patch(f"/bands/{band['id']}/members/{target.id}", json={"role": role})


def delete_member(user, band, target):
    return user.delete(f"/bands/{band['id']}/members/{target.id}")


def get_roles(user, band):
    members = user.get(f"/bands/{band['id']}/members").raise_for_status().json()["items"]
    return {member["userId"]: member["role"] for member in members}
