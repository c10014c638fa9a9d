import json
from datetime import datetime

import pytest
from fastapi.testclient import TestClient

from dev.server.app import create_dev_app
from dev.server.mail import PrintingMailer
from dev.server.provisioning import create_temporary_database, migrate_database
from dev.server.seed import SEED_DIRECTORY, seed_database
from tests.factories import (
    SONG_CONTENT,
    list_playlists,
    list_shared_songs,
    list_songs,
    post_reset_request,
)
from tests.users import UserClient

ACCOUNTS = json.loads((SEED_DIRECTORY / "accounts.json").read_bytes())


@pytest.fixture(scope="module")
def seeded_url(server_url):
    with create_temporary_database(server_url) as url:
        migrate_database(url)
        seed_database(url)
        yield url


@pytest.fixture(scope="module")
def dev_client(seeded_url):
    with TestClient(create_dev_app(seeded_url, PrintingMailer())) as client:
        yield client


def log_in(client, account):
    return UserClient(client, account["email"], client.post("/auth/login", json=account).json())


@pytest.mark.parametrize("account", ACCOUNTS)
def test_account_has_its_listed_role_in_the_first_band_only(dev_client, account):
    first_band, second_band = log_in(dev_client, account).get("/bands").json()["items"]

    assert (first_band["name"], first_band["role"]) == ("Evening Team", account["role"])
    assert second_band["role"] != account["role"]


def test_first_band_has_every_seed_song(dev_client):
    user = log_in(dev_client, ACCOUNTS[0])

    songs = list_songs(user, user.get("/bands").json()["items"][0])["items"]

    assert len(songs) == len(list((SEED_DIRECTORY / "songs").iterdir()))


def test_shared_database_has_every_shared_seed_song(dev_client):
    songs = list_shared_songs(log_in(dev_client, ACCOUNTS[0]))["items"]

    assert len(songs) == len(list((SEED_DIRECTORY / "shared-songs").rglob("*.cho")))


@pytest.mark.parametrize("band_index", [0, 1])
def test_band_has_a_template_and_past_and_upcoming_playlists(dev_client, band_index):
    user = log_in(dev_client, ACCOUNTS[0])

    playlists = list_playlists(user, user.get("/bands").json()["items"][band_index])["items"]

    dates = [playlist["date"] for playlist in playlists if not playlist["isTemplate"]]
    assert len(dates) == len(playlists) - 1
    assert min(dates) < datetime.now().astimezone().date().isoformat() <= max(dates)


def test_second_seed_changes_nothing(dev_client, seeded_url):
    user = log_in(dev_client, ACCOUNTS[0])
    expected_bands = user.get("/bands").json()

    seed_database(seeded_url)

    assert user.get("/bands").json() == expected_bands


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:5173", True), ("http://localhost.example.com", False)],
)
def test_cors_allows_only_localhost(dev_client, origin, is_allowed):
    response = dev_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_last_mail_is_served(dev_client):
    post_reset_request(dev_client, ACCOUNTS[0]["email"])

    mail = dev_client.get("/dev/mail", params={"to": ACCOUNTS[0]["email"].upper()}).json()

    assert mail["subject"] == "Kvinta: your password reset code"


def test_mail_is_printed(dev_client, capsys):
    post_reset_request(dev_client, ACCOUNTS[0]["email"])

    assert "Enter this code" in capsys.readouterr().out


def test_address_without_mail_returns_404(dev_client):
    assert dev_client.get("/dev/mail", params={"to": "nobody@example.com"}).status_code == 404


def test_production_app_serves_no_mail(client, admin):
    post_reset_request(client, admin.email)

    assert client.get("/dev/mail", params={"to": admin.email}).status_code == 404


def test_production_app_accepts_no_song_batch(admin, band):
    assert admin.post(f"/dev/bands/{band['id']}/songs", json=[SONG_CONTENT]).status_code == 404
