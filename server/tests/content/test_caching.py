import pytest


@pytest.mark.parametrize("path", ["/users/me", "/bands", "/songs?shared=1", "/notes"])
def test_response_forbids_http_caching(admin, path):
    assert admin.get(path).headers["Cache-Control"] == "no-store"
