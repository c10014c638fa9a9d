import re

import pytest

from tests.factories import (
    create_invite,
    delete_member,
    get_error,
    get_roles,
    list_invites,
    post_join,
)


def test_code_has_eight_unambiguous_characters(admin, band):
    codes = [create_invite(admin, band)["code"] for _ in range(20)]

    assert all(re.fullmatch("[A-HJKMNP-Z2-9]{8}", code) for code in codes)


def test_duplicate_code_is_generated_again(admin, band, invite, monkeypatch):
    codes = iter([invite["code"], "AAAA3333"])
    monkeypatch.setattr("kvinta.invites.service.generate_code", lambda *_: next(codes))

    assert create_invite(admin, band)["code"] == "AAAA3333"


@pytest.mark.parametrize("role", ["member", "leader", "admin"])
def test_join_grants_the_role_of_the_invite(admin, band, outsider, role):
    expected_band = band | {"role": role, "memberCount": 2}

    response = post_join(outsider, create_invite(admin, band, role)["code"])

    assert response.json() == expected_band
    assert outsider.get("/bands").json()["items"] == [expected_band]


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", "\u200b"])
def test_join_ignores_case_and_separators(outsider, invite, separator):
    code = invite["code"].lower()

    assert post_join(outsider, f" {code[:4]}{separator}{code[4:]}\n").status_code == 200


@pytest.mark.parametrize("code", ["00000000", "abc", ""])
def test_unknown_code_returns_404(outsider, code):
    assert get_error(post_join(outsider, code)) == (404, "invite_unknown")


def test_code_is_valid_on_the_seventh_day(outsider, invite, advance_clock):
    advance_clock("invites.service", days=6, hours=23)

    assert post_join(outsider, invite["code"]).status_code == 200


def test_code_expires_after_seven_days(outsider, invite, advance_clock):
    advance_clock("invites.service", days=7)

    assert get_error(post_join(outsider, invite["code"])) == (410, "invite_expired")


def test_removed_member_cannot_reuse_their_code(admin, band, outsider, invite):
    post_join(outsider, invite["code"])
    delete_member(admin, band, outsider)

    assert get_error(post_join(outsider, invite["code"])) == (410, "invite_used")


def test_join_by_a_member_changes_neither_role_nor_invite(admin, band, member):
    invite = create_invite(admin, band, "admin")

    assert get_error(post_join(member, invite["code"])) == (409, "already_member")
    assert get_roles(admin, band)[member.id] == "member"
    assert list_invites(admin, band) == [invite]


def test_list_has_unused_invites_newest_first(admin, band, outsider):
    first, second, third = (create_invite(admin, band) for _ in range(3))
    post_join(outsider, second["code"])

    assert list_invites(admin, band) == [third, first]


@pytest.mark.usefixtures("invite")
def test_list_omits_expired_invites(admin, band, advance_clock):
    advance_clock("invites.service", days=7)

    assert list_invites(admin, band) == []


def test_revoked_code_is_unknown(admin, band, outsider, invite):
    admin.delete(f"/bands/{band['id']}/invites/{invite['code']}")

    assert get_error(post_join(outsider, invite["code"])) == (404, "invite_unknown")
