from functools import cached_property, partialmethod

from tests.factories import build_signup


class UserClient:
    """Sends requests with one user's access token."""

    def __init__(self, client, email, tokens):
        self.client = client
        self.email = email
        self.access_token = tokens["accessToken"]
        self.refresh_token = tokens["refreshToken"]

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.access_token}"} | options.pop("headers", {})
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    @cached_property
    def id(self):
        return self.get("/users/me").json()["id"]


def create_user_client(client, **overrides):
    signup = build_signup(**overrides)
    tokens = client.post("/auth/signup", json=signup).raise_for_status().json()
    return UserClient(client, signup["email"], tokens)
