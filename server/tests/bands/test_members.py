import pytest

from kvinta.bands.models import Role
from tests.factories import (
    create_invite,
    delete_member,
    get_error,
    get_roles,
    list_invites,
    patch_role,
    post_song,
)


def demote_member(user, band, target):
    return patch_role(user, band, target, "member")


def test_list_has_names_and_roles_in_joining_order(admin, band, member):
    member.patch("/users/me", json={"displayName": "Žofia"})

    items = member.get(f"/bands/{band['id']}/members").json()["items"]

    assert [(item["userId"], item["displayName"], item["role"]) for item in items] == [
        (admin.id, "Eva", "admin"),
        (member.id, "Žofia", "member"),
    ]
    assert items[0].keys() == {"userId", "displayName", "role", "joinedAt"}


def test_promotion_applies_to_the_next_request(admin, band, member):
    assert patch_role(admin, band, member, "leader").json()["role"] == "leader"
    assert post_song(member, band).status_code == 201


def test_demotion_applies_to_the_next_request(admin, band, leader):
    demote_member(admin, band, leader)

    assert get_error(post_song(leader, band)) == (403, "forbidden")


def test_removal_applies_to_the_next_request(admin, band, member, song):
    delete_member(admin, band, member)

    assert get_error(member.get(f"/songs/{song['id']}")) == (403, "forbidden")
    assert member.get("/bands").json()["items"] == []


def test_removal_can_be_repeated(admin, band, member):
    delete_member(admin, band, member)

    assert delete_member(admin, band, member).status_code == 204


@pytest.mark.parametrize("role", Role)
def test_any_role_can_leave(admin, band, add_member, role):
    user = add_member(role)

    assert delete_member(user, band, user).status_code == 204
    assert get_roles(admin, band) == {admin.id: "admin"}


def test_leader_cannot_promote_themselves(band, leader):
    assert get_error(patch_role(leader, band, leader, "admin")) == (403, "forbidden")


@pytest.mark.usefixtures("leader")
@pytest.mark.parametrize("change_member", [demote_member, delete_member])
def test_change_of_the_last_admin_returns_409(admin, band, change_member):
    assert get_error(change_member(admin, band, admin)) == (409, "last_admin")
    assert get_roles(admin, band)[admin.id] == "admin"


def test_last_admin_can_set_their_current_role(admin, band):
    assert patch_role(admin, band, admin, "admin").status_code == 200


@pytest.mark.parametrize("change_member", [demote_member, delete_member])
def test_change_of_another_admin_revokes_their_invites(
    admin, band, invite, add_member, change_member
):
    other_admin = add_member(Role.ADMIN)
    create_invite(other_admin, band, "admin")

    change_member(admin, band, other_admin)

    assert list_invites(admin, band) == [invite]


def test_invites_stay_open_when_their_creator_leaves(admin, band, invite, add_member):
    other_admin = add_member(Role.ADMIN)

    delete_member(admin, band, admin).raise_for_status()

    assert list_invites(other_admin, band) == [invite]


def test_removal_of_a_former_admin_revokes_their_invites(admin, band, add_member):
    former_admin = add_member(Role.ADMIN)
    create_invite(former_admin, band, "admin")
    demote_member(former_admin, band, former_admin).raise_for_status()

    delete_member(admin, band, former_admin)

    assert list_invites(admin, band) == []
