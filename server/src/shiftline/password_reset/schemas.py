from shiftline.core.schemas import Schema, ShortText


class PasswordResetBody(Schema):
    company_code: ShortText
    account: ShortText
