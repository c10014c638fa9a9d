"""Sends mail to a real SMTP server on loopback, with a certificate from a temporary CA."""

import asyncio
import smtplib
import ssl
from contextlib import ExitStack
from email import message_from_bytes, policy

import anyio
import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult
from anyio.from_thread import start_blocking_portal
from fastapi.testclient import TestClient

from kvinta.mail.mailer import Mail
from kvinta.mail.smtp import SmtpMailer
from kvinta.main import create_app
from kvinta.settings import Settings, SmtpSettings
from tests.factories import (
    SECRET_KEY,
    parse_reset_code,
    post_reset_confirmation,
    post_reset_request,
)
from tests.users import create_user_client

HOST = "127.0.0.1"
SECURITY_MODES = ["starttls", "tls"]
MAIL = Mail(recipient="eva@example.com", subject="Subject", text="Text")


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, session, envelope):
        if not session.authenticated:
            return "530 Authentication required"
        self.envelopes.append(envelope)
        return "250 OK"


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"kvinta", b"secret"), handled=False)


async def start_smtp_server(handler, security, tls_context):
    def create_protocol():
        return SMTP(
            handler,
            hostname="localhost",
            enable_SMTPUTF8=True,
            tls_context=tls_context if security == "starttls" else None,
            authenticator=authenticate_client,
            auth_require_tls=security == "starttls",
        )

    return await asyncio.get_running_loop().create_server(
        create_protocol, HOST, 0, ssl=tls_context if security == "tls" else None
    )


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def trusted_ca(monkeypatch):
    ca = trustme.CA()
    with ca.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield ca


@pytest.fixture
def create_mailer(handler, trusted_ca):
    def create_mailer_with_server(security, ca=trusted_ca, certificate_host=HOST, has_tls=True):
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        ca.issue_cert(certificate_host).configure_cert(tls_context)
        server = portal.call(start_smtp_server, handler, security if has_tls else None, tls_context)
        stack.callback(portal.call, server.close)
        settings = SmtpSettings(
            smtp_host=HOST,
            smtp_port=server.sockets[0].getsockname()[1],
            smtp_security=security,
            smtp_username="kvinta",
            smtp_password="secret",
            smtp_sender="kvinta@example.com",
        )
        return SmtpMailer(settings)

    with start_blocking_portal() as portal, ExitStack() as stack:
        yield create_mailer_with_server


def request_reset_by_smtp(database_url, mailer, email):
    app = create_app(Settings(database_url=database_url, secret_key=SECRET_KEY), mailer)
    with TestClient(app) as client:
        return post_reset_request(client, email)


@pytest.mark.parametrize("security", SECURITY_MODES)
def test_delivered_code_resets_the_password(client, database_url, create_mailer, handler, security):
    user = create_user_client(client, language="sk")

    request_reset_by_smtp(database_url, create_mailer(security), user.email)

    [envelope] = handler.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    code = parse_reset_code(message.get_content())
    assert (envelope.mail_from, envelope.rcpt_tos) == ("kvinta@example.com", [user.email])
    assert message["Subject"] == "Kvinta: kód na nastavenie nového hesla"
    assert post_reset_confirmation(client, user.email, code).status_code == 200


@pytest.mark.parametrize("recipient", ["žofia@example.com", "o'neil+band@example.com"])
def test_address_with_special_characters_receives_mail(create_mailer, handler, recipient):
    anyio.run(create_mailer("tls").send_mail, Mail(recipient, "Subject", "Text"))

    [envelope] = handler.envelopes
    assert envelope.rcpt_tos == [recipient]


@pytest.mark.parametrize("security", SECURITY_MODES)
def test_untrusted_certificate_is_rejected(create_mailer, security):
    mailer = create_mailer(security, ca=trustme.CA())

    with pytest.raises(ssl.SSLCertVerificationError):
        anyio.run(mailer.send_mail, MAIL)


@pytest.mark.parametrize("security", SECURITY_MODES)
def test_certificate_of_another_host_is_rejected(create_mailer, security):
    mailer = create_mailer(security, certificate_host="other.example.com")

    with pytest.raises(ssl.SSLCertVerificationError):
        anyio.run(mailer.send_mail, MAIL)


def test_server_without_starttls_is_rejected(create_mailer):
    mailer = create_mailer("starttls", has_tls=False)

    with pytest.raises(smtplib.SMTPNotSupportedError):
        anyio.run(mailer.send_mail, MAIL)


def test_smtp_failure_is_logged_and_returns_204(admin, database_url, create_mailer, caplog):
    mailer = create_mailer("starttls", has_tls=False)

    assert request_reset_by_smtp(database_url, mailer, admin.email).status_code == 204
    assert "password reset mail was not sent" in caplog.text
