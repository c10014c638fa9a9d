"""Sign-up and login open their own transactions, to hold no connection while bcrypt runs."""

from datetime import timedelta
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session, col, delete, select

from kvinta.auth.models import LoginRow
from kvinta.auth.passwords import PasswordHasher
from kvinta.auth.schemas import LoginRequest, SignupRequest
from kvinta.clock import get_current_time
from kvinta.columns import build_id_filter
from kvinta.database import Database
from kvinta.errors import InvalidCredentialsError, NotAuthenticatedError, PasswordResetRequiredError
from kvinta.users.locks import lock_user_by_email
from kvinta.users.models import UserRow
from kvinta.users.service import create_user, find_user_by_email

LOGIN_IDLE_TIMEOUT = timedelta(days=180)


async def sign_up(database: Database, hasher: PasswordHasher, request: SignupRequest) -> LoginRow:
    password_hash = await hasher.hash_password(request.password)
    async with database.begin_transaction() as session:
        user = await run_in_threadpool(
            create_user,
            session,
            email=request.email,
            password_hash=password_hash,
            display_name=request.display_name,
            language=request.language,
        )
        return await run_in_threadpool(create_login, session, user.id)


async def verify_credentials(
    database: Database, hasher: PasswordHasher, request: LoginRequest
) -> UserRow:
    user = await database.run_transaction(find_user_by_email, request.email)
    if user is not None and user.password_hash is None:
        raise PasswordResetRequiredError("account has no password: call /auth/reset-request")

    is_valid = await hasher.verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError("email or password is incorrect")
    return user


def log_in(session: Session, verified_user: UserRow) -> LoginRow:
    user = lock_user_by_email(session, verified_user.email)
    if user is None or user.password_hash != verified_user.password_hash:
        raise InvalidCredentialsError("account was deleted or its password was reset during login")
    return create_login(session, user.id)


def extend_login(session: Session, login_id: UUID) -> LoginRow:
    now = get_current_time()
    login = session.get(LoginRow, login_id, with_for_update=True)
    if login is None or login.expires_at <= now:
        raise NotAuthenticatedError("refresh token is revoked or expired")
    login.expires_at = now + LOGIN_IDLE_TIMEOUT
    return login


def revoke_login(session: Session, login_id: UUID) -> None:
    session.exec(delete(LoginRow).where(col(LoginRow.id) == login_id))


def revoke_user_logins(session: Session, user_id: UUID) -> None:
    session.exec(delete(LoginRow).where(col(LoginRow.user_id) == user_id))


def find_revoked_login_ids(session: Session, login_ids: set[UUID]) -> set[UUID]:
    query = select(LoginRow.id).where(build_id_filter(col(LoginRow.id), login_ids))
    return login_ids.difference(session.exec(query))


def get_login_user(session: Session, login_id: UUID) -> UserRow:
    user = session.exec(select(UserRow).join(LoginRow).where(LoginRow.id == login_id)).first()
    if user is None:
        raise NotAuthenticatedError("access token is revoked")
    return user


def create_login(session: Session, user_id: UUID) -> LoginRow:
    now = get_current_time()
    is_expired = col(LoginRow.expires_at) <= now
    session.exec(delete(LoginRow).where(col(LoginRow.user_id) == user_id, is_expired))
    login = LoginRow(user_id=user_id, expires_at=now + LOGIN_IDLE_TIMEOUT)
    session.add(login)
    return login
