import pytest

from tests.factories import get_error
from tests.users import create_user_client


def test_new_user_has_default_preferences(admin):
    assert admin.get("/users/me").json() == {
        "id": admin.id,
        "email": admin.email,
        "displayName": "Eva",
        "language": "en",
        "theme": "system",
        "textSize": 19,
        "notation": "english",
    }


@pytest.mark.parametrize("language", ["sk", "cs"])
def test_notation_defaults_to_german_in_slovak_and_czech(client, language):
    user = create_user_client(client, language=language)

    assert user.get("/users/me").json()["notation"] == "german"


def test_update_changes_only_the_given_fields(admin):
    changes = {"theme": "dark", "textSize": 40}
    expected_user = admin.get("/users/me").json() | changes

    admin.patch("/users/me", json=changes)

    assert admin.get("/users/me").json() == expected_user


def test_update_ignores_null_and_read_only_fields(admin):
    expected_user = admin.get("/users/me").json()

    response = admin.patch("/users/me", json={"displayName": None, "email": "new@example.com"})

    assert response.json() == expected_user


@pytest.mark.parametrize(
    "changes", [{"textSize": 11}, {"textSize": 41}, {"theme": "blue"}, {"displayName": ""}]
)
def test_invalid_update_returns_422(admin, changes):
    assert get_error(admin.patch("/users/me", json=changes)) == (422, "validation_failed")
