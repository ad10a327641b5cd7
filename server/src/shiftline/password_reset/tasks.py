from celery import shared_task

from shiftline.core.clock import get_current_time
from shiftline.core.config import get_settings
from shiftline.core.mail import send_mail
from shiftline.employees.service import find_active_employee
from shiftline.password_reset.service import LINK_LIFETIME_MINUTES, create_reset_token
from shiftline.password_reset.texts import RESET_TEXTS


@shared_task
def send_reset_link(company_code: str, account: str) -> None:
    """Look the account up here, so that the API's response time does not reveal it.

    The token is never a task argument, and a failed delivery rolls it back.
    """
    employee = find_active_employee(company_code, account)
    if employee is None or not employee.email:
        return
    token = create_reset_token(employee, get_current_time())
    if token is None:
        return
    text = RESET_TEXTS[employee.language]
    body = text.mail_body.format(
        name=employee.display_name,
        account=employee.account,
        url=f"{str(get_settings().public_url).rstrip('/')}/password-reset/{token}",
        minutes=LINK_LIFETIME_MINUTES,
    )
    send_mail(employee.email, text.mail_subject, body)
