"""Fills an empty database with the accounts, songs and playlists in dev/seed/."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import UUID

import anyio
from pydantic import TypeAdapter
from sqlmodel import Session, select

from dev.server.app import DEV_PASSWORD_HASH_ROUNDS
from dev.server.chart_directory import read_chart_directory
from dev.server.playlist_seed import SeedPlaylist, build_playlist_request
from kvinta.auth.passwords import PasswordHasher
from kvinta.bands.models import MembershipRow, Role
from kvinta.bands.schemas import Band, BandCreate
from kvinta.bands.service import create_band
from kvinta.command_line import begin_command_transaction
from kvinta.playlists.service import PlaylistCollection
from kvinta.schemas import ApiSchema
from kvinta.shared_import.schemas import ChartFile
from kvinta.shared_import.service import import_shared_songs
from kvinta.songs.schemas import SongCreate
from kvinta.songs.service import SongCollection
from kvinta.users.models import Language, UserRow
from kvinta.users.service import create_user

SEED_DIRECTORY = Path(__file__).parents[1] / "seed"
YOUTH_BAND_SONG_STRIDE = 3


class SeedAccount(ApiSchema):
    email: str
    password: str
    display_name: str
    role: Role


def seed_database(database_url: str) -> None:
    """Do nothing if the database already has a user."""
    with begin_command_transaction(database_url) as session:
        if session.exec(select(UserRow).limit(1)).first() is None:
            _insert_seed_data(session)


def _insert_seed_data(session: Session) -> None:
    accounts_json = (SEED_DIRECTORY / "accounts.json").read_bytes()
    accounts = TypeAdapter(list[SeedAccount]).validate_json(accounts_json)
    users = {account.role: _insert_user(session, account) for account in accounts}
    rotated_users = {
        Role.ADMIN: users[Role.LEADER],
        Role.LEADER: users[Role.MEMBER],
        Role.MEMBER: users[Role.ADMIN],
    }
    with ThreadPoolExecutor() as executor:
        band_batch, shared_batch = executor.map(
            read_chart_directory, [SEED_DIRECTORY / "songs", SEED_DIRECTORY / "shared-songs"]
        )
    import_shared_songs(session, shared_batch)
    _insert_band(session, "Evening Team", users, band_batch.files)
    _insert_band(session, "Youth Band", rotated_users, band_batch.files[::YOUTH_BAND_SONG_STRIDE])


def _insert_user(session: Session, account: SeedAccount) -> UserRow:
    hasher = PasswordHasher(DEV_PASSWORD_HASH_ROUNDS)
    return create_user(
        session,
        email=account.email,
        password_hash=anyio.run(hasher.hash_password, account.password),
        display_name=account.display_name,
        language=Language.EN,
    )


def _insert_band(
    session: Session, name: str, users: dict[Role, UserRow], song_files: list[ChartFile]
) -> None:
    band = create_band(session, users[Role.ADMIN].id, BandCreate(name=name))
    for role in (Role.LEADER, Role.MEMBER):
        session.add(MembershipRow(band_id=band.id, user_id=users[role].id, role=role))
    leader_id = users[Role.LEADER].id
    songs = SongCollection(session, leader_id)
    song_ids = {
        file.path.stem: songs.create_item(SongCreate(band_id=band.id, **file.song)).id
        for file in song_files
    }
    _insert_playlists(PlaylistCollection(session, leader_id), band, song_ids)


def _insert_playlists(playlists: PlaylistCollection, band: Band, song_ids: dict[str, UUID]) -> None:
    playlists_json = (SEED_DIRECTORY / "playlists.json").read_bytes()
    playlists_by_band = TypeAdapter(dict[str, list[SeedPlaylist]]).validate_json(playlists_json)
    for playlist in playlists_by_band[band.name]:
        playlists.create_item(build_playlist_request(playlist, band.id, song_ids))
