from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from kvinta.schemas import ApiSchema, Name
from kvinta.users.models import Language

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_TOKEN_LENGTH = 1_000


def reject_encoded_word(email: str) -> str:
    """Mail software decodes an RFC 2047 encoded word, which can hide a line break."""
    if "=?" in email:
        raise ValueError("email contains the encoded-word prefix =?")
    return email


# EmailStr removes surrounding spaces, but converts only the domain to lower case.
Email = Annotated[EmailStr, AfterValidator(str.lower), AfterValidator(reject_encoded_word)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class SignupRequest(ApiSchema):
    email: Email
    password: NewPassword
    display_name: Name
    language: Language


class LoginRequest(ApiSchema):
    email: Email
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class RefreshTokenRequest(ApiSchema):
    refresh_token: str = Field(max_length=MAX_TOKEN_LENGTH)


class Tokens(ApiSchema):
    access_token: str
    refresh_token: str
