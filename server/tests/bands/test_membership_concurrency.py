import time
from functools import partial

import pytest
from sqlalchemy import event

from kvinta.bands.models import Role
from tests.concurrency import run_concurrently
from tests.factories import (
    create_invite,
    delete_member,
    get_roles,
    list_invites,
    patch_role,
    post_join,
    post_song,
)
from tests.users import create_user_client

COMMIT_DELAY_SECONDS = 0.2


@pytest.fixture
def send_concurrently(app):
    """Delay each commit, so that without a lock every request reads the initial state."""

    def delay_commit(_connection):
        time.sleep(COMMIT_DELAY_SECONDS)

    def get_sorted_status_codes(*functions):
        event.listen(app.state.database.engine, "commit", delay_commit)
        try:
            return sorted(response.status_code for response in run_concurrently(*functions))
        finally:
            event.remove(app.state.database.engine, "commit", delay_commit)

    return get_sorted_status_codes


@pytest.fixture
def other_admin(admin, band, add_member):
    user = add_member(Role.ADMIN)
    assert get_roles(user, band)[admin.id] == "admin"
    return user


def count_admins(user, band):
    return list(get_roles(user, band).values()).count("admin")


def test_two_admins_demoting_each_other_leave_one_admin(
    admin, other_admin, band, send_concurrently
):
    status_codes = send_concurrently(
        partial(patch_role, admin, band, other_admin, "member"),
        partial(patch_role, other_admin, band, admin, "member"),
    )

    assert status_codes == [200, 403]
    assert count_admins(admin, band) == 1


def test_two_admins_leaving_leave_one_admin(admin, other_admin, band, member, send_concurrently):
    status_codes = send_concurrently(
        partial(delete_member, admin, band, admin),
        partial(delete_member, other_admin, band, other_admin),
    )

    assert status_codes == [204, 409]
    assert count_admins(member, band) == 1


def test_two_account_deletions_leave_one_admin(admin, other_admin, band, member, send_concurrently):
    status_codes = send_concurrently(
        partial(admin.delete, "/users/me"), partial(other_admin.delete, "/users/me")
    )

    assert status_codes == [204, 409]
    assert count_admins(member, band) == 1


def test_two_users_redeeming_one_code_give_one_member(
    client, admin, band, outsider, invite, send_concurrently
):
    status_codes = send_concurrently(
        partial(post_join, outsider, invite["code"]),
        partial(post_join, create_user_client(client), invite["code"]),
    )

    assert status_codes == [200, 410]
    assert list(get_roles(admin, band).values()) == ["admin", "member"]


def test_one_user_redeeming_two_codes_consumes_one(admin, band, outsider, send_concurrently):
    codes = [create_invite(admin, band)["code"] for _ in range(2)]

    assert send_concurrently(*(partial(post_join, outsider, code) for code in codes)) == [200, 409]
    assert len(list_invites(admin, band)) == 1


def test_band_creation_and_account_deletion_exclude_each_other(outsider, send_concurrently):
    status_codes = send_concurrently(
        partial(outsider.post, "/bands", json={"name": "Band"}),
        partial(outsider.delete, "/users/me"),
    )

    assert status_codes in ([201, 409], [204, 401])


def test_writes_during_account_deletion_return_no_500(band, leader, send_concurrently):
    status_codes = send_concurrently(
        partial(post_song, leader, band),
        partial(leader.patch, "/users/me", json={"theme": "dark"}),
        partial(leader.delete, "/users/me"),
        partial(leader.delete, "/users/me"),
    )

    assert set(status_codes) <= {200, 201, 204, 401}


def test_writes_during_band_deletion_return_no_500(
    admin, band, leader, outsider, invite, send_concurrently
):
    status_codes = send_concurrently(
        partial(post_song, leader, band),
        partial(post_join, outsider, invite["code"]),
        partial(admin.delete, f"/bands/{band['id']}"),
    )

    assert set(status_codes) <= {200, 201, 204, 403, 404}
