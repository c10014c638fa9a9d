"""Fills a band for the benchmarks, which need more songs than single requests can add in time."""

from uuid import UUID

from fastapi import APIRouter, status
from sqlmodel import insert

from kvinta.auth.dependencies import CurrentUser
from kvinta.bands.access import EDITOR_ROLES, lock_band_with_role
from kvinta.database import SessionDependency
from kvinta.songs.models import SongRow
from kvinta.songs.schemas import SongContent
from kvinta.versioning.schemas import CreateRequest

router = APIRouter(prefix="/dev", include_in_schema=False)


class BatchSong(SongContent, CreateRequest):
    pass


@router.post("/bands/{band_id}/songs", status_code=status.HTTP_204_NO_CONTENT)
def insert_songs(
    session: SessionDependency, user: CurrentUser, band_id: UUID, songs: list[BatchSong]
) -> None:
    band = lock_band_with_role(session, user.id, band_id, EDITOR_ROLES)
    rows = [
        song.model_dump() | {"band_id": band.id, "revision": revision, "updated_by": user.id}
        for revision, song in enumerate(songs, start=band.revision + 1)
    ]
    session.exec(insert(SongRow), params=rows)
    band.revision += len(rows)
