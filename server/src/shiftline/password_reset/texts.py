"""The text of the reset mail and page."""

from dataclasses import dataclass

from shiftline.employees.models import Language


@dataclass(frozen=True)
class ResetText:
    mail_subject: str
    mail_body: str
    form_title: str
    form_message: str
    password_label: str
    confirmation_label: str
    length_hint: str
    length_error: str
    mismatch_error: str
    submit_label: str
    success_title: str
    success_message: str
    expired_title: str
    expired_message: str


RESET_TEXTS = {
    Language.ENGLISH: ResetText(
        mail_subject="Reset your Shiftline password",
        mail_body=(
            "Hello {name},\n\n"
            "Open this link to choose a new password for the account {account}:\n\n{url}\n\n"
            "The link works once, for {minutes} minutes. If you did not ask for it, "
            "ignore this mail and your password stays the same.\n"
        ),
        form_title="Choose a new password",
        form_message="You will be signed out on all of your devices.",
        password_label="New password",
        confirmation_label="Repeat the new password",
        length_hint="At least {min_length} characters",
        length_error="Use {min_length} to {max_length} characters.",
        mismatch_error="The two passwords are different.",
        submit_label="Save password",
        success_title="Password changed",
        success_message="Go back to the Shiftline app and sign in with your new password.",
        expired_title="This link no longer works",
        expired_message=(
            "It has expired or was already used. "
            "Tap “Forgot password?” in the Shiftline app to get a new one."
        ),
    ),
    Language.TRADITIONAL_CHINESE: ResetText(
        mail_subject="重設您的 Shiftline 密碼",
        mail_body=(
            "{name} 您好：\n\n"
            "請開啟以下連結，為帳號 {account} 設定新密碼：\n\n{url}\n\n"
            "連結只能使用一次，{minutes} 分鐘內有效。若您並未提出申請，"
            "請忽略這封信，密碼不會變更。\n"
        ),
        form_title="設定新密碼",
        form_message="設定後，您在所有裝置上都會登出。",
        password_label="新密碼",
        confirmation_label="再次輸入新密碼",
        length_hint="至少 {min_length} 個字元",
        length_error="請輸入 {min_length} 到 {max_length} 個字元。",
        mismatch_error="兩次輸入的密碼不同。",
        submit_label="儲存密碼",
        success_title="密碼已變更",
        success_message="請回到 Shiftline App，以新密碼登入。",
        expired_title="此連結已失效",
        expired_message="連結已過期或已使用。請在 Shiftline App 點選「忘記密碼？」取得新連結。",
    ),
}
