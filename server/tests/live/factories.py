LIVE_SONG = {
    "body": (
        "{section: Verse}\n[G]Hello [D]world\n"
        "{section: Chorus}\n{comment: Drums enter}\n[C]Sing it [G/B]loud\n\nSing a[D]gain\n"
        "{section: Solo}\n|: [G] | [D] :| 2x"
    ),
    "sections": [
        {"id": "verse-1", "name": "Verse", "lineStart": 0, "lineEnd": 2},
        {"id": "chorus-1", "name": "Chorus", "lineStart": 2, "lineEnd": 7},
        {"id": "solo-1", "name": "Solo", "lineStart": 7, "lineEnd": 9},
    ],
}
VERSE_SLIDE = {"lines": ["Hello world"]}
CHORUS_SLIDE = {"lines": ["Sing it loud", "Sing again"]}
EMPTY_SLIDE = {"lines": []}


def post_live_session(user, playlist, **overrides):
    return user.post("/live-sessions", json={"playlistId": playlist["id"]} | overrides)


def start_live_session(user, playlist, **overrides):
    return post_live_session(user, playlist, **overrides).raise_for_status().json()


def get_live_session(user, band):
    return user.get(f"/bands/{band['id']}/live-session").raise_for_status().json()["session"]


def get_first_band(user):
    return user.get("/bands").json()["items"][0]


def build_payload(live_session, **fields):
    return {"sessionId": live_session["id"]} | fields


def build_position(live_session, seq=1, **overrides):
    position = live_session["currentItem"] | {"songSectionId": "chorus-1"} | overrides
    return build_payload(live_session, seq=seq, **position)


def get_error_code(ack):
    return ack["error"] and ack["error"]["code"]


def run_checks(client):
    """Run one iteration of the monitor of `client`'s server."""
    client.portal.call(client.app.state.live_monitor.run_checks)
