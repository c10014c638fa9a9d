from uuid import UUID

import pytest
from sqlmodel import select

from kvinta.password_reset.models import ResetCodeRow
from kvinta.users.models import UserRow
from tests.concurrency import WRITER_COUNT, repeat_concurrently
from tests.factories import (
    NEW_PASSWORD,
    get_error,
    list_folders,
    list_notes,
    post_login,
    post_refresh,
    post_reset_confirmation,
    post_reset_request,
)
from tests.users import UserClient, create_user_client

INVALID_RESET_CODE = (400, "invalid_reset_code")


@pytest.fixture
def code(admin, request_reset_code):
    return request_reset_code(admin.email)


@pytest.fixture
def migrated_user(admin, session):
    session.get(UserRow, UUID(admin.id)).password_hash = None
    session.commit()
    return admin


def test_reset_replaces_the_password(client, admin, code):
    post_reset_confirmation(client, admin.email, code)

    assert post_login(client, admin.email).status_code == 401
    assert post_login(client, admin.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_all_earlier_tokens(client, admin, code):
    tokens = post_reset_confirmation(client, admin.email, code).json()

    assert admin.get("/users/me").status_code == 401
    assert post_refresh(client, admin.refresh_token).status_code == 401
    assert post_refresh(client, tokens["refreshToken"]).status_code == 200


def test_reset_during_a_login_rejects_the_old_password(app, client, admin, code, monkeypatch):
    async def verify_during_reset(_password, _password_hash):
        await app.state.password_reset_service.reset_password(admin.email, code, "new hash")
        return True

    monkeypatch.setattr(app.state.password_hasher, "verify_password", verify_during_reset)

    assert get_error(post_login(client, admin.email)) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_response_and_no_mail(client, admin, mailer):
    expected = post_reset_request(client, admin.email)

    response = post_reset_request(client, "nobody@example.com")

    assert (response.status_code, response.headers) == (204, expected.headers)
    assert "nobody@example.com" not in mailer.last_mail_by_recipient


@pytest.mark.parametrize(
    ("language", "greeting"), [("sk", "Dobrý deň"), ("cs", "Dobrý den"), ("en", "Hello")]
)
def test_mail_is_in_the_language_of_the_user(client, mailer, language, greeting):
    user = create_user_client(client, language=language)

    post_reset_request(client, f" {user.email.upper()} ")

    assert mailer.last_mail_by_recipient[user.email].text.startswith(greeting)


def test_confirmation_ignores_spaces_and_email_case(client, admin, code):
    typed_code = f" {code[:4]}\u00a0{code[4:]}\n"

    assert post_reset_confirmation(client, admin.email.upper(), typed_code).status_code == 200


def test_second_request_keeps_the_first_code_valid(client, admin, code, request_reset_code):
    request_reset_code(admin.email)

    assert post_reset_confirmation(client, admin.email, code).status_code == 200


def test_reset_invalidates_every_code(client, admin, code, request_reset_code):
    second_code = request_reset_code(admin.email)

    post_reset_confirmation(client, admin.email, code)

    assert get_error(post_reset_confirmation(client, admin.email, code)) == INVALID_RESET_CODE
    assert (
        get_error(post_reset_confirmation(client, admin.email, second_code)) == INVALID_RESET_CODE
    )


def test_concurrent_confirmations_use_a_code_once(client, admin, code):
    status_codes = repeat_concurrently(
        lambda: post_reset_confirmation(client, admin.email, code).status_code
    )

    assert sorted(status_codes) == [200] + [400] * (WRITER_COUNT - 1)


@pytest.mark.parametrize(("minutes", "expected_status_code"), [(29, 200), (30, 400)])
def test_code_expires(client, admin, code, advance_clock, minutes, expected_status_code):
    advance_clock("password_reset.service", minutes=minutes)

    assert post_reset_confirmation(client, admin.email, code).status_code == expected_status_code


def test_code_of_another_user_is_rejected(client, outsider, code, request_reset_code):
    request_reset_code(outsider.email)

    assert get_error(post_reset_confirmation(client, outsider.email, code)) == INVALID_RESET_CODE


def test_unknown_email_is_indistinguishable_from_wrong_code(client, admin, code):
    expected_body = post_reset_confirmation(client, admin.email, "0").json()

    assert post_reset_confirmation(client, "nobody@example.com", code).json() == expected_body


@pytest.mark.parametrize("password", ["a" * 7, "a" * 129])
def test_invalid_password_does_not_consume_the_code(client, admin, code, password):
    assert post_reset_confirmation(client, admin.email, code, password).status_code == 422
    assert post_reset_confirmation(client, admin.email, code).status_code == 200


def test_code_is_not_stored_in_plain_text(admin, code, session):
    row = session.exec(select(ResetCodeRow).where(ResetCodeRow.user_id == UUID(admin.id))).one()

    assert code not in row.model_dump_json()


def test_login_of_a_migrated_user_requires_a_reset(client, migrated_user):
    assert get_error(post_login(client, migrated_user.email)) == (403, "password_reset_required")


def test_migrated_user_keeps_their_bands(client, band, migrated_user, code):
    tokens = post_reset_confirmation(client, migrated_user.email, code).json()

    assert UserClient(client, migrated_user.email, tokens).get("/bands").json()["items"] == [band]


def test_migrated_user_keeps_their_notes_and_folders(client, note, folder, migrated_user, code):
    tokens = post_reset_confirmation(client, migrated_user.email, code).json()
    user = UserClient(client, migrated_user.email, tokens)

    assert (list_notes(user), list_folders(user)) == ([note], [folder])
