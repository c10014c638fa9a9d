"""A band shares one IP address, so each limit per address is many times the limit per person."""

from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


LOGIN_PER_EMAIL_AND_IP = RateLimit("login_per_email_and_ip", 10, timedelta(minutes=15))
LOGIN_PER_EMAIL = RateLimit("login_per_email", 50, timedelta(minutes=15))
LOGIN_PER_IP = RateLimit("login_per_ip", 200, timedelta(minutes=15))

RESET_MAIL_PER_EMAIL = RateLimit("reset_mail_per_email", 5, timedelta(minutes=30))
RESET_MAIL_PER_IP = RateLimit("reset_mail_per_ip", 100, timedelta(minutes=30))

RESET_CODE_PER_EMAIL = RateLimit("reset_code_per_email", 10, timedelta(minutes=30))
RESET_CODE_PER_IP = RateLimit("reset_code_per_ip", 200, timedelta(minutes=30))

INVITE_CODE_PER_USER = RateLimit("invite_code_per_user", 10, timedelta(minutes=15))
INVITE_CODE_PER_IP = RateLimit("invite_code_per_ip", 200, timedelta(minutes=15))

PROJECTOR_ID_PER_IP = RateLimit("projector_id_per_ip", 100, timedelta(minutes=15))
