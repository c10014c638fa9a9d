from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, status

from kvinta.auth.dependencies import CurrentUser
from kvinta.database import SessionDependency
from kvinta.digests import compute_digest
from kvinta.folders.schemas import Folder, FolderCreate, FolderList, FolderUpdate, FolderWriteResult
from kvinta.folders.service import FolderCollection
from kvinta.versioning.schemas import ChangeRequest

router = APIRouter(prefix="/folders", tags=["folders"])


async def get_folder_collection(session: SessionDependency, user: CurrentUser) -> FolderCollection:
    return FolderCollection(session, user.id)


Folders = Annotated[FolderCollection, Depends(get_folder_collection)]
FolderId = Annotated[UUID, Path(alias="id")]


@router.get("")
def list_folders(folders: Folders) -> FolderList:
    """Returns the user's folders of every level."""
    items = folders.list_items()
    return FolderList(items=items, digest=compute_digest(items))


@router.post("", status_code=status.HTTP_201_CREATED)
def create_folder(folders: Folders, body: FolderCreate) -> Folder:
    """If the user already has a folder with this `id`, that folder is returned unchanged."""
    return folders.create_item(body)


@router.get("/{id}")
def get_folder(folders: Folders, folder_id: FolderId) -> Folder:
    return folders.get_item(folder_id)


@router.put("/{id}")
def update_folder(folders: Folders, folder_id: FolderId, body: FolderUpdate) -> FolderWriteResult:
    """Applies if `baseVersionId` is current. Otherwise the later `updatedAt` wins."""
    return FolderWriteResult.model_validate(folders.update_item(folder_id, body))


@router.delete("/{id}")
def delete_folder(
    folders: Folders, folder_id: FolderId, query: Annotated[ChangeRequest, Query()]
) -> FolderWriteResult:
    """Deletes the subfolders too, and no song. Resolves a conflict as an update does."""
    return FolderWriteResult.model_validate(folders.delete_item(folder_id, query))
