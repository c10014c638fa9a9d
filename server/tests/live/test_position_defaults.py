from tests.factories import create_band, create_playlist
from tests.live.factories import build_position, get_error_code, start_live_session

POSITION = {"seq": 1, "sectionIdx": 1, "itemIdx": 0, "songSectionId": "chorus-1"}


def test_position_without_ids_reaches_members_complete(live_session, leader_socket, member_socket):
    leader_socket.call_event("position", POSITION)

    assert member_socket.read_payloads("position") == [build_position(live_session)]


def test_indexes_of_no_item_fail_validation(leader_socket):
    ack = leader_socket.call_event("position", POSITION | {"itemIdx": 1})

    assert "has no item at section_idx=1, item_idx=1" in ack["error"]["message"]


def test_follower_has_no_default_session(member_socket):
    ack = member_socket.call_event("position", POSITION)

    assert "leads 0 live sessions" in ack["error"]["message"]


def test_leader_of_two_sessions_has_no_default_session(leader, leader_socket, verse_position):
    other_playlist = create_playlist(leader, create_band(leader))
    start_live_session(leader, other_playlist, currentItem=verse_position)

    ack = leader_socket.call_event("position", POSITION)

    assert "leads 2 live sessions" in ack["error"]["message"]


def test_membership_is_checked_before_the_indexes(connect_user, outsider, live_session):
    position = POSITION | {"sessionId": live_session["id"], "itemIdx": 1}

    assert get_error_code(connect_user(outsider).call_event("position", position)) == "forbidden"
