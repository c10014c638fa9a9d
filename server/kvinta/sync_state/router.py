from fastapi import APIRouter

from kvinta.auth.dependencies import CurrentUser
from kvinta.database import SessionDependency
from kvinta.digests import compute_digest
from kvinta.folders.service import FolderCollection
from kvinta.notes.service import NoteCollection
from kvinta.songs.service import get_shared_revision
from kvinta.sync_state.schemas import SyncState
from kvinta.users.schemas import User

router = APIRouter(tags=["sync"])


@router.get("/sync-state")
def get_sync_state(session: SessionDependency, user: CurrentUser) -> SyncState:
    """Tells in one request what has changed outside the user's bands."""
    return SyncState(
        user=User.model_validate(user),
        notes_digest=compute_digest(NoteCollection(session, user.id).list_items()),
        folders_digest=compute_digest(FolderCollection(session, user.id).list_items()),
        shared_revision=get_shared_revision(session),
    )
