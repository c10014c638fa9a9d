from sqlmodel import Session, select

from kvinta.database import insert_unique_row
from kvinta.errors import EmailTakenError
from kvinta.notation import Notation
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


def update_user(user: UserRow, changes: UserUpdate) -> None:
    user.sqlmodel_update(changes.model_dump(exclude_none=True))
