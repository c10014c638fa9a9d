import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid

from anyio import CapacityLimiter, to_thread

from kvinta.clock import get_current_time
from kvinta.mail.mailer import Mail
from kvinta.settings import SmtpSettings

SENDER_NAME = "Kvinta"
STARTTLS_PORT = 587
SMTP_TIMEOUT_SECONDS = 20
# A separate thread limit keeps a slow SMTP server from occupying the threads of the requests.
MAX_CONCURRENT_CONNECTION_COUNT = 4


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # The default context of smtplib verifies neither the certificate nor the host name.
        self._tls_context = ssl.create_default_context()
        self._limiter = CapacityLimiter(MAX_CONCURRENT_CONNECTION_COUNT)

    async def send_mail(self, mail: Mail) -> None:
        message = self._build_message(mail)
        await to_thread.run_sync(self._send_message, message, mail.recipient, limiter=self._limiter)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = _build_address(self._settings.smtp_sender, SENDER_NAME)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = _build_address(mail.recipient)
        message["Subject"] = mail.subject
        message["Date"] = get_current_time()
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message.set_content(mail.text, cte="quoted-printable")
        return message

    def _send_message(self, message: EmailMessage, recipient: str) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message, to_addrs=[recipient])

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "starttls":
            return smtplib.SMTP(host, port or STARTTLS_PORT, timeout=SMTP_TIMEOUT_SECONDS)
        return smtplib.SMTP_SSL(
            host,
            port or smtplib.SMTP_SSL_PORT,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=self._tls_context,
        )


def _build_address(email: str, display_name: str = "") -> Address:
    """Address(addr_spec=...) rejects the non-ASCII local parts that sign-up accepts."""
    username, _, domain = email.rpartition("@")
    return Address(display_name, username, domain)
