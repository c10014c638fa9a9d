from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, status

from kvinta.auth.dependencies import CurrentUser
from kvinta.database import SessionDependency
from kvinta.songs import service
from kvinta.songs.schemas import Song, SongCreate, SongPage, SongUpdate, SongWriteResult
from kvinta.versioning.paging import SinceRevision
from kvinta.versioning.schemas import ChangeRequest

router = APIRouter(prefix="/songs", tags=["songs"])

SongId = Annotated[UUID, Path(alias="id")]


@router.get("")
def list_songs(
    session: SessionDependency,
    user: CurrentUser,
    band_id: Annotated[UUID, Query(alias="bandId")],
    since_revision: SinceRevision = 0,
) -> SongPage:
    """On the last page, `revision` is the band's revision."""
    return SongPage.model_validate(service.list_songs(session, user.id, band_id, since_revision))


@router.post("", status_code=status.HTTP_201_CREATED)
def create_song(session: SessionDependency, user: CurrentUser, body: SongCreate) -> Song:
    """If the band already has a song with this `id`, that song is returned unchanged."""
    return service.create_song(session, user.id, body)


@router.get("/{id}")
def get_song(session: SessionDependency, user: CurrentUser, song_id: SongId) -> Song:
    return service.get_song(session, user.id, song_id)


@router.put("/{id}")
def update_song(
    session: SessionDependency, user: CurrentUser, song_id: SongId, body: SongUpdate
) -> SongWriteResult:
    """Applies if `baseVersionId` is current. Otherwise the later `updatedAt` wins."""
    return SongWriteResult.model_validate(service.update_song(session, user.id, song_id, body))


@router.delete("/{id}")
def delete_song(
    session: SessionDependency,
    user: CurrentUser,
    song_id: SongId,
    query: Annotated[ChangeRequest, Query()],
) -> SongWriteResult:
    """Resolves a conflict as an update does. Deleting a deleted song succeeds."""
    return SongWriteResult.model_validate(service.delete_song(session, user.id, song_id, query))
