from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, status

from kvinta.auth.dependencies import CurrentUser
from kvinta.database import SessionDependency
from kvinta.errors import ValidationFailedError
from kvinta.songs.schemas import Song, SongCopy, SongCreate, SongPage, SongUpdate, SongWriteResult
from kvinta.songs.service import SongCollection
from kvinta.versioning.paging import SinceRevision
from kvinta.versioning.schemas import ChangeRequest

router = APIRouter(prefix="/songs", tags=["songs"])


async def get_song_collection(session: SessionDependency, user: CurrentUser) -> SongCollection:
    return SongCollection(session, user.id)


Songs = Annotated[SongCollection, Depends(get_song_collection)]
SongId = Annotated[UUID, Path(alias="id")]


@router.get("")
def list_songs(
    songs: Songs,
    *,
    band_id: Annotated[UUID | None, Query(alias="bandId")] = None,
    is_shared: Annotated[bool, Query(alias="shared")] = False,
    since_revision: SinceRevision = 0,
) -> SongPage:
    """Pages a band's songs, or with `shared=1` the shared ones. Each has its own `revision`."""
    if is_shared == (band_id is not None):
        raise ValidationFailedError("expected either bandId or shared=1")
    if band_id is None:
        return SongPage.model_validate(songs.list_shared_items(since_revision))
    return SongPage.model_validate(songs.list_items(band_id, since_revision))


@router.post("", status_code=status.HTTP_201_CREATED)
def create_song(songs: Songs, body: SongCreate) -> Song:
    """If the band already has a song with this `id`, that song is returned unchanged."""
    return songs.create_item(body)


@router.get("/{id}")
def get_song(songs: Songs, song_id: SongId) -> Song:
    return songs.get_item(song_id)


@router.put("/{id}")
def update_song(songs: Songs, song_id: SongId, body: SongUpdate) -> SongWriteResult:
    """Applies if `baseVersionId` is current. Otherwise the later `updatedAt` wins."""
    return SongWriteResult.model_validate(songs.update_item(song_id, body))


@router.delete("/{id}")
def delete_song(
    songs: Songs,
    song_id: SongId,
    query: Annotated[ChangeRequest, Query()],
) -> SongWriteResult:
    """Resolves a conflict as an update does. Deleting a deleted song succeeds."""
    return SongWriteResult.model_validate(songs.delete_item(song_id, query))


@router.post("/{id}/copy-to-band", status_code=status.HTTP_201_CREATED)
def copy_song_to_band(songs: Songs, song_id: SongId, body: SongCopy) -> Song:
    """If the band already has a song with the body's `id`, that song is returned unchanged."""
    return songs.copy_item(song_id, body)
