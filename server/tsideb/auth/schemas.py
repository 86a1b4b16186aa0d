"""Requests and responses of sign-in and PIN checks."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints, model_validator

from tsideb.schemas import ApiModel, Pin

MAX_PASSWORD_LENGTH = 256

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=MAX_PASSWORD_LENGTH)]


class SignUpRequest(ApiModel):
    email: EmailAddress
    password: NewPassword


class LogInRequest(ApiModel):
    """Takes exactly one of password and code."""

    email: EmailAddress
    password: Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)] | None = None
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")] | None = None

    @model_validator(mode="after")
    def validate_credential(self) -> Self:
        if (self.password is None) == (self.code is None):
            raise ValueError("exactly one of password and code is required")
        return self


class SendCodeRequest(ApiModel):
    email: EmailAddress


class AccountSession(ApiModel):
    session_token: str
    business_id: UUID | None


class SetPasswordRequest(ApiModel):
    password: NewPassword


class SetPinRequest(ApiModel):
    pin: Pin


class VerifyPinRequest(ApiModel):
    member_id: UUID
    pin: Pin


class PinVerification(ApiModel):
    pin_version: int
    owner_token: str | None


class Account(ApiModel):
    email: str
