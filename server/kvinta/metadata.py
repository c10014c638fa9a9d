"""Imports every table model, so that `metadata` describes the whole database."""

from sqlmodel import SQLModel

from kvinta.auth.models import LoginRow
from kvinta.bands.models import BandRow, MembershipRow
from kvinta.folders.models import FolderRow
from kvinta.invites.models import InviteRow
from kvinta.live.models import LiveSessionRow
from kvinta.notes.models import NoteRow
from kvinta.password_reset.models import ResetCodeRow
from kvinta.playlists.models import PlaylistRow
from kvinta.rate_limits.models import AttemptRow
from kvinta.songs.models import SongRow
from kvinta.users.models import UserRow
from kvinta.versioning.models import WriteLogRow

__all__ = [
    "AttemptRow",
    "BandRow",
    "FolderRow",
    "InviteRow",
    "LiveSessionRow",
    "LoginRow",
    "MembershipRow",
    "NoteRow",
    "PlaylistRow",
    "ResetCodeRow",
    "SongRow",
    "UserRow",
    "WriteLogRow",
    "metadata",
]

metadata = SQLModel.metadata
