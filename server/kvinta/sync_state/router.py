from fastapi import APIRouter

from kvinta.auth.dependencies import CurrentUser
from kvinta.database import SessionDependency
from kvinta.digests import compute_digest
from kvinta.folders.service import FolderCollection
from kvinta.notes.service import NoteCollection
from kvinta.songs.service import get_shared_revision
from kvinta.sync_state.schemas import SyncState

router = APIRouter(tags=["sync"])


@router.get("/sync-state")
def get_sync_state(session: SessionDependency, user: CurrentUser) -> SyncState:
    """Tells in one request which of the lists that belong to no band have changed."""
    return SyncState(
        notes_digest=compute_digest(NoteCollection(session, user.id).list_items()),
        folders_digest=compute_digest(FolderCollection(session, user.id).list_items()),
        shared_revision=get_shared_revision(session),
    )
