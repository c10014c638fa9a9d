from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, status

from kvinta.auth.dependencies import CurrentUser
from kvinta.database import SessionDependency
from kvinta.playlists.schemas import (
    Playlist,
    PlaylistCreate,
    PlaylistPage,
    PlaylistUpdate,
    PlaylistWriteResult,
)
from kvinta.playlists.service import PlaylistCollection
from kvinta.versioning.paging import SinceRevision
from kvinta.versioning.schemas import ChangeRequest

router = APIRouter(prefix="/playlists", tags=["playlists"])


async def get_playlist_collection(
    session: SessionDependency, user: CurrentUser
) -> PlaylistCollection:
    return PlaylistCollection(session, user.id)


Playlists = Annotated[PlaylistCollection, Depends(get_playlist_collection)]
PlaylistId = Annotated[UUID, Path(alias="id")]


@router.get("")
def list_playlists(
    playlists: Playlists,
    band_id: Annotated[UUID, Query(alias="bandId")],
    since_revision: SinceRevision = 0,
) -> PlaylistPage:
    """On the last page, `revision` is the band's revision."""
    return PlaylistPage.model_validate(playlists.list_items(band_id, since_revision))


@router.post("", status_code=status.HTTP_201_CREATED)
def create_playlist(playlists: Playlists, body: PlaylistCreate) -> Playlist:
    """If the band already has a playlist with this `id`, that playlist is returned unchanged."""
    return playlists.create_item(body)


@router.get("/{id}")
def get_playlist(playlists: Playlists, playlist_id: PlaylistId) -> Playlist:
    return playlists.get_item(playlist_id)


@router.put("/{id}")
def update_playlist(
    playlists: Playlists, playlist_id: PlaylistId, body: PlaylistUpdate
) -> PlaylistWriteResult:
    """Applies if `baseVersionId` is current. Otherwise the later `updatedAt` wins."""
    return PlaylistWriteResult.model_validate(playlists.update_item(playlist_id, body))


@router.delete("/{id}")
def delete_playlist(
    playlists: Playlists,
    playlist_id: PlaylistId,
    query: Annotated[ChangeRequest, Query()],
) -> PlaylistWriteResult:
    """Resolves a conflict as an update does. Deleting a deleted playlist succeeds."""
    return PlaylistWriteResult.model_validate(playlists.delete_item(playlist_id, query))
