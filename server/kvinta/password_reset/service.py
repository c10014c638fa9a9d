import hmac
import logging
import string
from datetime import timedelta

from sqlmodel import Session, col, delete, select

from kvinta.auth.models import LoginRow
from kvinta.auth.service import create_login, revoke_user_logins
from kvinta.clock import get_current_time
from kvinta.codes import generate_code
from kvinta.database import Database
from kvinta.errors import InvalidResetCodeError
from kvinta.mail.mailer import Mail, Mailer
from kvinta.password_reset.mail import build_reset_mail
from kvinta.password_reset.models import ResetCodeRow
from kvinta.users.locks import lock_user_by_email
from kvinta.users.models import UserRow

RESET_CODE_LENGTH = 8
RESET_CODE_LIFETIME_MINUTES = 30

logger = logging.getLogger(__name__)


class PasswordResetService:
    def __init__(self, database: Database, mailer: Mailer, secret_key: str) -> None:
        self._database = database
        self._mailer = mailer
        self._secret_key = secret_key

    async def send_code(self, email: str) -> None:
        """Do nothing for an unknown `email`."""
        mail = await self._database.run_transaction(self._issue_code, email)
        if mail is None:
            return
        try:
            await self._mailer.send_mail(mail)
        except OSError:
            logger.exception("password reset mail was not sent")

    async def verify_code(self, email: str, code: str) -> None:
        await self._database.run_transaction(self._get_code_user, email, code)

    async def reset_password(self, email: str, code: str, password_hash: str) -> LoginRow:
        """Invalidate every code and login of the user, and return a new login."""
        return await self._database.run_transaction(self._redeem_code, email, code, password_hash)

    def _issue_code(self, session: Session, email: str) -> Mail | None:
        user = lock_user_by_email(session, email)
        if user is None:
            return None

        now = get_current_time()
        is_expired = col(ResetCodeRow.expires_at) <= now
        session.exec(delete(ResetCodeRow).where(col(ResetCodeRow.user_id) == user.id, is_expired))
        code = generate_code(string.digits, RESET_CODE_LENGTH)
        code_hash = self._hash_code(email, code)
        expires_at = now + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES)
        session.add(ResetCodeRow(user_id=user.id, code_hash=code_hash, expires_at=expires_at))
        return build_reset_mail(user, code, RESET_CODE_LIFETIME_MINUTES)

    def _redeem_code(self, session: Session, email: str, code: str, password_hash: str) -> LoginRow:
        lock_user_by_email(session, email)
        user = self._get_code_user(session, email, code)
        user.password_hash = password_hash
        session.exec(delete(ResetCodeRow).where(col(ResetCodeRow.user_id) == user.id))
        revoke_user_logins(session, user.id)
        return create_login(session, user.id)

    def _get_code_user(self, session: Session, email: str, code: str) -> UserRow:
        user = session.exec(
            select(UserRow)
            .join(ResetCodeRow)
            .where(
                UserRow.email == email,
                ResetCodeRow.code_hash == self._hash_code(email, code),
                ResetCodeRow.expires_at > get_current_time(),
            )
        ).first()
        if user is None:
            raise InvalidResetCodeError("code is incorrect, expired or used")
        return user

    def _hash_code(self, email: str, code: str) -> str:
        """Without a key, the hash of so short a code could be reversed by enumeration."""
        message = f"reset_code:{email}:{code}".encode()
        return hmac.new(self._secret_key.encode(), message, "sha256").hexdigest()
