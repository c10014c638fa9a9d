"""Imports every table model, so that `metadata` describes the whole database."""

from sqlmodel import SQLModel

from kvinta.auth.models import LoginRow
from kvinta.bands.models import BandRow, MembershipRow
from kvinta.songs.models import SongRow
from kvinta.users.models import UserRow
from kvinta.versioning.models import WriteLogRow

__all__ = ["BandRow", "LoginRow", "MembershipRow", "SongRow", "UserRow", "WriteLogRow", "metadata"]

metadata = SQLModel.metadata
