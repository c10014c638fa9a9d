"""Calls the services directly for the fixtures of nearly every test, which saves requests."""

from functools import cache
from uuid import UUID, uuid4

import anyio
from sqlmodel import Session

from kvinta.auth.passwords import PasswordHasher
from kvinta.auth.service import create_login
from kvinta.bands.schemas import BandCreate
from kvinta.bands.service import create_band
from kvinta.users.models import Language
from kvinta.users.service import create_user
from tests.factories import PASSWORD, PASSWORD_HASH_ROUNDS
from tests.users import UserClient


@cache
def get_password_hash():
    return anyio.run(PasswordHasher(PASSWORD_HASH_ROUNDS).hash_password, PASSWORD)


def insert_user(client):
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


def insert_band(session, admin):
    band = create_band(session, UUID(admin.id), BandCreate(name="Evening Team"))
    session.commit()
    return band.model_dump(mode="json", by_alias=True)
