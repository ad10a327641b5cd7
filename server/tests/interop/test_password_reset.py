from shiftline.core.database import db
from tests.interop.support.phone import Phone
from tests.interop.support.processes import wait_until


def test_celery_mails_a_reset_link(celery, gunicorn, employee, smtp):
    employee.email = "wei@example.com"
    db.session.commit()

    body = {"companyCode": "NORTH", "account": employee.account}
    Phone(gunicorn.url).post_json("/auth/password-reset", body)

    [message] = wait_until(lambda: smtp.mailbox.messages)
    assert "https://shiftline.example/password-reset/" in message.get_content()
