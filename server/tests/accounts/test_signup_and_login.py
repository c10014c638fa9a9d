import unicodedata

import pytest

from tests.factories import build_signup, get_error, post_login
from tests.users import UserClient, create_user_client


def test_login_returns_tokens_of_the_same_user(client, admin):
    tokens = post_login(client, admin.email).json()

    assert UserClient(client, admin.email, tokens).id == admin.id


def test_login_ignores_email_case_and_surrounding_spaces(client, admin):
    assert post_login(client, f" {admin.email.upper()}\u00a0").status_code == 200


def test_signup_with_existing_email_in_another_case_returns_409(client, admin):
    response = client.post("/auth/signup", json=build_signup(email=f" {admin.email.upper()} "))

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize("password", ["wrong password", "", "with \0 character"])
def test_wrong_password_returns_401(client, admin, password):
    assert get_error(post_login(client, admin.email, password)) == (401, "invalid_credentials")


def test_unknown_email_is_indistinguishable_from_wrong_password(client, admin):
    expected_body = post_login(client, admin.email, "wrong password").json()

    assert post_login(client, "nobody@example.com").json() == expected_body


def test_password_is_compared_beyond_byte_72(client):
    user = create_user_client(client, password="a" * 100 + "b")

    assert post_login(client, user.email, "a" * 100 + "c").status_code == 401


def test_password_matches_with_decomposed_accents(client):
    password = "žltý kôň beží"
    user = create_user_client(client, password=password)

    assert post_login(client, user.email, unicodedata.normalize("NFD", password)).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "eva"),
        ("email", "e\0va@example.com"),
        ("email", "=?utf-8?q?a=0d=0abcc=3a_b?=@example.com"),
        ("password", "a" * 7),
        ("password", "a" * 129),
        ("displayName", "  "),
        ("language", "de"),
    ],
)
def test_signup_names_the_invalid_field(client, field, value):
    response = client.post("/auth/signup", json=build_signup(**{field: value}))

    assert get_error(response) == (422, "validation_failed")
    assert field in response.json()["message"]


def test_validation_error_omits_the_password(client):
    response = client.post("/auth/signup", json=build_signup(password="hunter2"))

    assert "hunter2" not in response.text
