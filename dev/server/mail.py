"""Keeps mail in memory instead of sending it."""

from fastapi import APIRouter

from kvinta.auth.schemas import Email
from kvinta.errors import NotFoundError
from kvinta.mail.mailer import Mail


class MemoryMailer:
    def __init__(self) -> None:
        self.last_mail_by_recipient: dict[str, Mail] = {}

    async def send_mail(self, mail: Mail) -> None:
        self.last_mail_by_recipient[mail.recipient] = mail


class PrintingMailer(MemoryMailer):
    async def send_mail(self, mail: Mail) -> None:
        await super().send_mail(mail)
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}", flush=True)


def create_mail_router(mailer: MemoryMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    async def get_last_mail(to: Email) -> dict[str, str]:
        mail = mailer.last_mail_by_recipient.get(to)
        if mail is None:
            raise NotFoundError(f"no mail was sent to={to}")
        return {"subject": mail.subject, "text": mail.text}

    return router
