import pytest
from jose import jwt

from tests.factories import PASSWORD, SECRET_KEY, get_error, post_refresh

NOT_AUTHENTICATED = (401, "not_authenticated")


def post_logout(client, token):
    return client.post("/auth/logout", json={"refreshToken": token})


def test_refresh_returns_a_valid_access_token(client, admin):
    admin.access_token = post_refresh(client, admin.refresh_token).json()["accessToken"]

    assert admin.get("/users/me").json()["email"] == admin.email


def test_refresh_can_be_repeated_after_a_lost_response(client, admin):
    post_refresh(client, admin.refresh_token)

    assert post_refresh(client, admin.refresh_token).json()["refreshToken"] == admin.refresh_token


def test_unused_refresh_token_expires(client, admin, advance_clock):
    advance_clock("auth.service", days=181)

    assert get_error(post_refresh(client, admin.refresh_token)) == NOT_AUTHENTICATED


def test_refresh_extends_the_expiry(client, admin, advance_clock):
    advance_clock("auth.service", days=179)
    post_refresh(client, admin.refresh_token)
    advance_clock("auth.service", days=358)

    assert post_refresh(client, admin.refresh_token).status_code == 200


def test_logout_revokes_both_tokens(client, admin):
    post_logout(client, admin.refresh_token)

    assert get_error(post_refresh(client, admin.refresh_token)) == NOT_AUTHENTICATED
    assert get_error(admin.get("/users/me")) == NOT_AUTHENTICATED


def test_logout_can_be_repeated(client, admin):
    post_logout(client, admin.refresh_token)

    assert post_logout(client, admin.refresh_token).status_code == 204


def test_logout_keeps_other_devices_signed_in(client, admin):
    tokens = client.post("/auth/login", json={"email": admin.email, "password": PASSWORD}).json()

    post_logout(client, tokens["refreshToken"])

    assert post_refresh(client, admin.refresh_token).status_code == 200


def test_access_token_is_not_a_refresh_token(client, admin):
    assert get_error(post_refresh(client, admin.access_token)) == NOT_AUTHENTICATED


def test_refresh_token_is_not_an_access_token(admin):
    admin.access_token = admin.refresh_token

    assert get_error(admin.get("/users/me")) == NOT_AUTHENTICATED


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "ž.ž.ž", "\0"])
def test_malformed_refresh_token_returns_401(client, token):
    assert get_error(post_refresh(client, token)) == NOT_AUTHENTICATED


def test_expired_access_token_returns_401(admin):
    claims = jwt.get_unverified_claims(admin.access_token)
    admin.access_token = jwt.encode(claims | {"exp": 1}, SECRET_KEY)

    assert get_error(admin.get("/users/me")) == NOT_AUTHENTICATED


@pytest.mark.parametrize("claim", ["exp", "aud"])
def test_access_token_without_required_claim_returns_401(admin, claim):
    claims = jwt.get_unverified_claims(admin.access_token)
    del claims[claim]
    admin.access_token = jwt.encode(claims, SECRET_KEY)

    assert get_error(admin.get("/users/me")) == NOT_AUTHENTICATED


def test_access_token_signed_with_another_key_returns_401(admin):
    admin.access_token = jwt.encode(jwt.get_unverified_claims(admin.access_token), "another key")

    assert get_error(admin.get("/users/me")) == NOT_AUTHENTICATED
