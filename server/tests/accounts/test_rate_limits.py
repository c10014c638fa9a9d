from collections import Counter
from dataclasses import replace

import pytest
from sqlmodel import func, select

from kvinta.rate_limits import limits
from kvinta.rate_limits.dependencies import get_client_ip, normalize_client_ip
from kvinta.rate_limits.models import AttemptRow
from tests.concurrency import repeat_concurrently
from tests.factories import (
    get_error,
    post_join,
    post_login,
    post_reset_confirmation,
    post_reset_request,
)

RATE_LIMITED = (429, "rate_limited")
MAX_FAILURE_COUNT = 10
CONCURRENT_REQUEST_COUNT = 25
BAND_SIZE = 12


def send_wrong_password(user):
    return post_login(user, user.email, "wrong password")


def send_wrong_reset_code(user):
    return post_reset_confirmation(user, user.email, "0")


def send_wrong_invite_code(user):
    return post_join(user, "00000000")


def send_reset_request(user):
    return post_reset_request(user, user.email)


def exhaust_limit(send_attempt, user):
    for _ in range(MAX_FAILURE_COUNT):
        send_attempt(user)


@pytest.fixture
def set_limit(monkeypatch):
    def set_max_attempt_count(limit_name, count):
        limit = replace(getattr(limits, limit_name), max_attempt_count=count)
        monkeypatch.setattr(limits, limit_name, limit)

    return set_max_attempt_count


@pytest.fixture
def set_client_ip(app, monkeypatch):
    return lambda ip: monkeypatch.setitem(app.dependency_overrides, get_client_ip, lambda: ip)


@pytest.mark.parametrize(
    ("send_attempt", "status_code", "allowed_count"),
    [
        (send_wrong_password, 401, MAX_FAILURE_COUNT),
        (send_wrong_reset_code, 400, MAX_FAILURE_COUNT),
        (send_wrong_invite_code, 404, MAX_FAILURE_COUNT),
        (send_reset_request, 204, 5),
    ],
)
def test_concurrent_attempts_stop_at_the_limit(outsider, send_attempt, status_code, allowed_count):
    status_codes = repeat_concurrently(
        lambda: send_attempt(outsider).status_code, CONCURRENT_REQUEST_COUNT
    )

    rejected_count = CONCURRENT_REQUEST_COUNT - allowed_count
    assert Counter(status_codes) == {status_code: allowed_count, 429: rejected_count}


def test_concurrent_successes_are_not_limited(client, admin):
    status_codes = repeat_concurrently(
        lambda: post_login(client, admin.email).status_code, CONCURRENT_REQUEST_COUNT
    )

    assert set(status_codes) == {200}


def test_correct_guess_is_rejected_if_the_limit_is_reached_meanwhile(
    app, client, admin, monkeypatch
):
    async def verify_after_other_guesses(_password, _password_hash):
        for _ in range(limits.LOGIN_PER_EMAIL.max_attempt_count):
            await app.state.rate_limiter.count_attempt({limits.LOGIN_PER_EMAIL: admin.email})
        return True

    monkeypatch.setattr(app.state.password_hasher, "verify_password", verify_after_other_guesses)

    assert get_error(post_login(client, admin.email)) == RATE_LIMITED


def test_limit_rejects_the_correct_reset_code(client, admin, request_reset_code):
    exhaust_limit(send_wrong_reset_code, admin)
    code = request_reset_code(admin.email)

    assert get_error(post_reset_confirmation(client, admin.email, code)) == RATE_LIMITED


def test_limit_rejects_the_correct_invite_code(outsider, invite):
    exhaust_limit(send_wrong_invite_code, outsider)

    assert get_error(post_join(outsider, invite["code"])) == RATE_LIMITED


def test_unknown_email_has_the_same_mail_limit(client):
    status_codes = [post_reset_request(client, "nobody@example.com").status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


def test_limit_ends_at_retry_after(client, admin, advance_clock):
    exhaust_limit(send_wrong_password, admin)
    retry_after_seconds = int(post_login(client, admin.email).headers["Retry-After"])

    advance_clock("rate_limits.limiter", seconds=retry_after_seconds - 60)
    assert get_error(post_login(client, admin.email)) == RATE_LIMITED

    advance_clock("rate_limits.limiter", seconds=retry_after_seconds)
    assert post_login(client, admin.email).status_code == 200


@pytest.mark.parametrize(
    ("user_limit", "ip_limit"),
    [
        (limits.LOGIN_PER_EMAIL_AND_IP, limits.LOGIN_PER_IP),
        (limits.RESET_CODE_PER_EMAIL, limits.RESET_CODE_PER_IP),
        (limits.INVITE_CODE_PER_USER, limits.INVITE_CODE_PER_IP),
        (limits.RESET_MAIL_PER_EMAIL, limits.RESET_MAIL_PER_IP),
    ],
)
def test_whole_band_cannot_exhaust_its_ip_address(user_limit, ip_limit):
    assert BAND_SIZE * user_limit.max_attempt_count < ip_limit.max_attempt_count


def test_rejected_attempt_does_not_count_towards_the_ip_address(admin, outsider, set_limit):
    set_limit("LOGIN_PER_EMAIL_AND_IP", 1)
    set_limit("LOGIN_PER_IP", 2)

    status_codes = [send_wrong_password(user).status_code for user in (admin, admin, outsider)]

    assert status_codes == [401, 429, 401]


@pytest.mark.parametrize(
    ("send_attempt", "limit_name"),
    [
        (send_wrong_password, "LOGIN_PER_IP"),
        (send_wrong_reset_code, "RESET_CODE_PER_IP"),
        (send_wrong_invite_code, "INVITE_CODE_PER_IP"),
        (send_reset_request, "RESET_MAIL_PER_IP"),
    ],
)
def test_ip_address_is_limited_across_accounts(
    admin, outsider, set_limit, send_attempt, limit_name
):
    set_limit(limit_name, 1)
    send_attempt(admin)

    assert get_error(send_attempt(outsider)) == RATE_LIMITED


def test_wrong_passwords_from_one_ip_address_do_not_block_another(client, admin, set_client_ip):
    exhaust_limit(send_wrong_password, admin)
    set_client_ip("192.0.2.1")

    assert post_login(client, admin.email).status_code == 200


def test_account_is_limited_across_ip_addresses(admin, set_client_ip, set_limit):
    set_limit("LOGIN_PER_EMAIL", 3)
    for index in range(3):
        send_wrong_password(admin)
        set_client_ip(f"192.0.2.{index}")

    assert get_error(send_wrong_password(admin)) == RATE_LIMITED


def test_attempt_deletes_expired_rows(admin, session, advance_clock):
    count_query = select(func.count()).select_from(AttemptRow)
    send_wrong_password(admin)
    expected_row_count = session.exec(count_query).one()
    advance_clock("rate_limits.limiter", days=1)

    send_wrong_password(admin)

    assert session.exec(count_query).one() == expected_row_count


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
    ],
)
def test_client_ip_identifies_one_subscriber(host, expected):
    assert normalize_client_ip(host) == expected
