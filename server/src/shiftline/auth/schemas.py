from datetime import datetime
from typing import Annotated

from pydantic import Field

from shiftline.core.schemas import NoNul, Schema, ShortText
from shiftline.employees.schemas import Profile

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH), NoNul]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH), NoNul
]


class LoginBody(Schema):
    company_code: ShortText
    account: ShortText
    password: Password = Field(repr=False)


class PasswordChangeBody(Schema):
    current_password: Password = Field(repr=False)
    new_password: NewPassword = Field(repr=False)


class LoginResponse(Schema):
    token: str = Field(repr=False)
    expires_at: datetime
    profile: Profile
