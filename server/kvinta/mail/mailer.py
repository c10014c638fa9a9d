from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise `OSError` if `mail` was not accepted for delivery."""
