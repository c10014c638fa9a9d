from functools import cache, cached_property, partialmethod
from uuid import uuid4

import anyio
from sqlmodel import Session

from kvinta.auth.passwords import PasswordHasher
from kvinta.auth.service import create_login
from kvinta.users.models import Language
from kvinta.users.service import create_user
from tests.factories import PASSWORD, PASSWORD_HASH_ROUNDS, build_signup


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


@cache
def get_password_hash():
    return anyio.run(PasswordHasher(PASSWORD_HASH_ROUNDS).hash_password, PASSWORD)


def insert_user(client):
    """Like `create_user_client`, without the cost of two requests and a password hash."""
    state = client.app.state
    with Session(state.database.engine) as session, session.begin():
        row = create_user(
            session,
            email=f"{uuid4().hex}@example.com",
            password_hash=get_password_hash(),
            display_name="Eva",
            language=Language.EN,
        )
        tokens = state.token_codec.encode_tokens(create_login(session, row.id))
        user = UserClient(client, row.email, tokens.model_dump(by_alias=True))
        user.id = str(row.id)
    return user
