"""Row locks on a user. To prevent deadlocks, a transaction takes them before any band lock."""

from uuid import UUID

from sqlmodel import Session, select

from kvinta.errors import NotAuthenticatedError
from kvinta.users.models import UserRow


def prevent_user_deletion(session: Session, user_id: UUID) -> None:
    """Keep `user_id` valid as a foreign key until the transaction ends."""
    _lock_user_row(session, user_id, is_shared=True)


def lock_user(session: Session, user_id: UUID) -> None:
    """Serialize writes to the user's notes and folders until the transaction ends."""
    _lock_user_row(session, user_id, is_shared=False)


def lock_user_by_email(session: Session, email: str) -> UserRow | None:
    """Serialize the user's logins and password resets until the transaction ends."""
    query = select(UserRow).where(UserRow.email == email)
    return session.exec(query.with_for_update(key_share=True)).first()


def _lock_user_row(session: Session, user_id: UUID, *, is_shared: bool) -> None:
    query = select(UserRow.id).where(UserRow.id == user_id)
    if session.exec(query.with_for_update(read=is_shared, key_share=True)).first() is None:
        raise NotAuthenticatedError(f"user_id={user_id} is deleted")
