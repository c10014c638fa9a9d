import pytest

from tests.factories import create_band, get_error


def test_creator_is_the_admin_and_only_member(admin):
    response = admin.post("/bands", json={"name": " Evening Team "})

    band = response.json()
    assert response.status_code == 201
    assert (band["name"], band["role"], band["memberCount"]) == ("Evening Team", "admin", 1)
    assert band["createdBy"] == admin.id


def test_list_is_in_joining_order(admin):
    expected_bands = [create_band(admin) for _ in range(3)]

    assert admin.get("/bands").json() == {"items": expected_bands}


@pytest.mark.usefixtures("leader")
def test_list_has_the_role_of_the_user_and_the_member_count(band, member):
    assert member.get("/bands").json()["items"] == [band | {"role": "member", "memberCount": 3}]


@pytest.mark.usefixtures("band")
def test_list_omits_the_bands_of_others(outsider):
    assert outsider.get("/bands").json() == {"items": []}


def test_repeated_create_returns_the_stored_band(admin, band):
    response = admin.post("/bands", json={"id": band["id"], "name": band["name"]})

    assert response.json() == band
    assert admin.get("/bands").json()["items"] == [band]


def test_create_with_the_id_of_another_band_grants_no_membership(outsider, band):
    response = outsider.post("/bands", json={"id": band["id"], "name": "Mine"})

    assert get_error(response) == (409, "id_taken")
    assert outsider.get("/bands").json()["items"] == []


@pytest.mark.parametrize("name", ["", "  ", "a" * 121, "a\0"])
def test_invalid_name_returns_422(admin, name):
    assert get_error(admin.post("/bands", json={"name": name})) == (422, "validation_failed")


def test_rename_is_visible_to_members(admin, band, member):
    response = admin.patch(f"/bands/{band['id']}", json={"name": " Ranný tím "})

    assert response.json() == band | {"name": "Ranný tím", "memberCount": 2}
    assert member.get("/bands").json()["items"][0]["name"] == "Ranný tím"


@pytest.mark.parametrize(("length", "expected_status_code"), [(0, 422), (120, 200), (121, 422)])
def test_rename_limits_the_name_length(admin, band, length, expected_status_code):
    response = admin.patch(f"/bands/{band['id']}", json={"name": "ž" * length})

    assert response.status_code == expected_status_code
