import pytest

from tests.factories import get_error


@pytest.fixture(autouse=True)
def static_directory(tmp_path, monkeypatch):
    directory = tmp_path / "static"
    monkeypatch.setattr("kvinta.projector.router.STATIC_DIRECTORY", directory)
    return directory


@pytest.fixture
def build_page(static_directory):
    (static_directory / "assets").mkdir(parents=True)
    (static_directory / "index.html").write_text("<title>Kvinta</title>")
    (static_directory / "assets" / "index.js").write_text("export {};")


@pytest.mark.usefixtures("build_page")
def test_page_is_public(client):
    assert client.get("/projector?id=K7M4QX").text == "<title>Kvinta</title>"


@pytest.mark.usefixtures("build_page")
def test_page_is_revalidated_on_each_load(client):
    assert client.get("/projector").headers["Cache-Control"] == "no-cache"


@pytest.mark.usefixtures("build_page")
def test_page_policy_allows_only_its_own_origin(client):
    policy = client.get("/projector").headers["Content-Security-Policy"]

    sources = dict(directive.split(" ", 1) for directive in policy.split("; "))
    assert sources["default-src"] == "'none'"
    assert set(sources.values()) == {"'none'", "'self'"}


@pytest.mark.usefixtures("build_page")
def test_asset_is_served_with_its_media_type(client):
    response = client.get("/projector/assets/index.js")

    assert response.text == "export {};"
    assert "javascript" in response.headers["Content-Type"]


@pytest.mark.usefixtures("build_page")
@pytest.mark.parametrize("file_name", ["missing.js", "%2e%2e", "..%2Findex.html", "%00", "a" * 300])
def test_name_of_no_asset_returns_404(client, file_name):
    assert get_error(client.get(f"/projector/assets/{file_name}")) == (404, "not_found")


@pytest.mark.parametrize("path", ["/projector", "/projector/assets/index.js"])
def test_missing_build_returns_404(client, path):
    assert get_error(client.get(path)) == (404, "not_found")
