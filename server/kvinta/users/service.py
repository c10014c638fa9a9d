from uuid import UUID

from sqlmodel import Session, select

from kvinta.database import insert_unique_row
from kvinta.errors import EmailTakenError
from kvinta.members.service import leave_all_bands, list_band_ids
from kvinta.notation import Notation
from kvinta.realtime.band_events import queue_band_changed
from kvinta.users.locks import prevent_user_deletion
from kvinta.users.models import Language, UserRow
from kvinta.users.schemas import UserUpdate


def create_user(
    session: Session, *, email: str, password_hash: str, display_name: str, language: Language
) -> UserRow:
    user = UserRow(
        email=email,
        password_hash=password_hash,
        display_name=display_name,
        language=language,
        notation=Notation.ENGLISH if language is Language.EN else Notation.GERMAN,
    )
    insert_unique_row(session, user, EmailTakenError(f"email={email} already has an account"))
    return user


def find_user_by_email(session: Session, email: str) -> UserRow | None:
    return session.exec(select(UserRow).where(UserRow.email == email)).one_or_none()


def update_user(session: Session, user: UserRow, changes: UserUpdate) -> None:
    prevent_user_deletion(session, user.id)
    if changes.display_name not in (None, user.display_name):
        for band_id in list_band_ids(session, user.id):
            queue_band_changed(session, band_id)
    user.sqlmodel_update(changes.model_dump(exclude_none=True))


def delete_user(session: Session, user_id: UUID) -> None:
    """Foreign keys delete the user's own rows and clear the references in band content."""
    # The lock keeps the user from creating or joining a band after the check.
    user = session.get(UserRow, user_id, with_for_update=True)
    if user is not None:
        leave_all_bands(session, user_id)
        session.delete(user)
