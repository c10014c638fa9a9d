from kvinta.auth.schemas import Email, NewPassword
from kvinta.codes import TypedCode
from kvinta.schemas import ApiSchema


class ResetRequest(ApiSchema):
    email: Email


class ResetConfirmation(ApiSchema):
    email: Email
    code: TypedCode
    password: NewPassword
