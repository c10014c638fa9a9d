"""The behaviour that notes and folders share."""

from dataclasses import dataclass

import pytest

from tests.concurrency import repeat_concurrently
from tests.factories import build_change, format_time, generate_id, get_error


@dataclass(frozen=True)
class Resource:
    list_path: str
    item: dict
    text_field: str

    @property
    def item_path(self):
        return f"{self.list_path}/{self.item['id']}"

    @property
    def digest_field(self):
        return f"{self.list_path.lstrip('/')}Digest"

    def build_update(self, **overrides):
        return self.item | {self.text_field: "Edited"} | build_change(self.item, **overrides)


@pytest.fixture(params=[("note", "text"), ("folder", "name")], ids=["note", "folder"])
def resource(request):
    name, text_field = request.param
    return Resource(f"/{name}s", request.getfixturevalue(name), text_field)


def test_update_replaces_the_content(admin, resource):
    update = resource.build_update()

    result = admin.put(resource.item_path, json=update).json()

    assert (result["item"][resource.text_field], result["conflict"]) == ("Edited", None)
    assert admin.get(resource.list_path).json()["items"] == [result["item"]]


def test_earlier_edit_loses_a_conflict(admin, resource):
    update = resource.build_update(baseVersionId=generate_id(), updatedAt=format_time(-5))

    result = admin.put(resource.item_path, json=update).json()

    assert (result["item"], result["conflict"]["winner"]) == (resource.item, "stored")


def test_repeated_update_returns_the_overwritten_version_again(admin, resource):
    update = resource.build_update(baseVersionId=generate_id(), updatedAt=format_time(0))
    admin.put(resource.item_path, json=update)

    result = admin.put(resource.item_path, json=update).json()

    assert result["conflict"] == {"winner": "request", "overwritten": resource.item}


def test_concurrent_repeats_create_one_item(admin, resource):
    creation = resource.item | {"id": generate_id()}

    responses = repeat_concurrently(lambda: admin.post(resource.list_path, json=creation))

    assert {response.status_code for response in responses} == {201}
    assert len(admin.get(resource.list_path).json()["items"]) == 2


def test_repeated_creation_does_not_restore_a_deleted_item(admin, resource):
    admin.delete(resource.item_path)

    assert get_error(admin.post(resource.list_path, json=resource.item)) == (404, "not_found")
    assert admin.get(resource.list_path).json()["items"] == []


def test_id_of_another_user_returns_409(member, resource):
    assert get_error(member.post(resource.list_path, json=resource.item)) == (409, "id_taken")


def test_list_omits_the_items_of_other_users(member, resource):
    assert member.get(resource.list_path).json()["items"] == []


def test_sync_state_holds_the_digest_of_the_list(admin, resource):
    expected_digest = admin.get(resource.list_path).json()["digest"]

    assert admin.get("/sync-state").json()[resource.digest_field] == expected_digest


def test_update_changes_the_digest(admin, resource):
    previous_digest = admin.get(resource.list_path).json()["digest"]

    admin.put(resource.item_path, json=resource.build_update())

    assert admin.get("/sync-state").json()[resource.digest_field] != previous_digest
