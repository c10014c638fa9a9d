import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event, make_url

from dev.server.mail import MemoryMailer
from kvinta.body_limit import MAX_REQUEST_BODY_BYTES
from kvinta.main import create_app
from kvinta.settings import Settings
from tests.factories import SECRET_KEY, generate_id, get_error

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (MAX_REQUEST_BODY_BYTES + 1)


def create_non_raising_client(database_url):
    app = create_app(Settings(database_url=database_url, secret_key=SECRET_KEY), MemoryMailer())
    return TestClient(app, raise_server_exceptions=False)


@pytest.mark.parametrize("path", ["/unknown", "/auth/login"])
def test_unknown_route_returns_404(client, path):
    response = client.get(path)

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": f"no route matches GET {path}"}


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b'{"email": "\xff"}'])
def test_malformed_body_returns_422(client, content):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("path", "content"),
    [
        ("/auth/login", r'{"email": "\ud800@example.com", "password": "password"}'),
        ("/auth/login", r'{"email": "eva@example.com", "password": "\ud800"}'),
        ("/auth/refresh", r'{"refreshToken": "\ud800"}'),
    ],
)
def test_lone_surrogate_in_credentials_returns_422(client, path, content):
    response = client.post(path, content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


def test_oversized_body_returns_413(client):
    response = client.post("/auth/login", content=OVERSIZED_BODY, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_oversized_body_without_content_length_returns_413(client):
    response = client.post("/auth/login", content=iter([OVERSIZED_BODY]), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_failed_commit_returns_500_without_details(admin, database_url):
    def fail_commit(_connection):
        raise RuntimeError("disk is full")

    with create_non_raising_client(database_url) as failing_client:
        event.listen(failing_client.app.state.database.engine, "commit", fail_commit)
        admin.client = failing_client
        response = admin.post("/bands", json={"name": "Band"})

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "unexpected server error"}


def test_health_succeeds_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_without_a_database(database_url):
    missing_url = make_url(database_url).set(database=generate_id())

    with create_non_raising_client(missing_url.render_as_string(hide_password=False)) as client:
        assert get_error(client.get("/health")) == (500, "internal_error")
