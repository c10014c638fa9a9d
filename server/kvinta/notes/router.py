from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, status

from kvinta.auth.dependencies import CurrentUser
from kvinta.database import SessionDependency
from kvinta.digests import compute_digest
from kvinta.notes.schemas import Note, NoteCreate, NoteList, NoteUpdate, NoteWriteResult
from kvinta.notes.service import NoteCollection
from kvinta.versioning.schemas import ChangeRequest

router = APIRouter(prefix="/notes", tags=["notes"])


async def get_note_collection(session: SessionDependency, user: CurrentUser) -> NoteCollection:
    return NoteCollection(session, user.id)


Notes = Annotated[NoteCollection, Depends(get_note_collection)]
NoteId = Annotated[UUID, Path(alias="id")]


@router.get("")
def list_notes(notes: Notes) -> NoteList:
    """Omits the notes on deleted songs and on the songs of bands that the user has left."""
    items = notes.list_items()
    return NoteList(items=items, digest=compute_digest(items))


@router.post("", status_code=status.HTTP_201_CREATED)
def create_note(notes: Notes, body: NoteCreate) -> Note:
    """If the user already has a note with this `id`, that note is returned unchanged."""
    return notes.create_item(body)


@router.get("/{id}")
def get_note(notes: Notes, note_id: NoteId) -> Note:
    return notes.get_item(note_id)


@router.put("/{id}")
def update_note(notes: Notes, note_id: NoteId, body: NoteUpdate) -> NoteWriteResult:
    """Applies if `baseVersionId` is current. Otherwise the later `updatedAt` wins."""
    return NoteWriteResult.model_validate(notes.update_item(note_id, body))


@router.delete("/{id}")
def delete_note(
    notes: Notes, note_id: NoteId, query: Annotated[ChangeRequest, Query()]
) -> NoteWriteResult:
    """Resolves a conflict as an update does. Deleting a deleted note succeeds."""
    return NoteWriteResult.model_validate(notes.delete_item(note_id, query))
