from celery import shared_task

from shiftline.approvals.attachments import delete_expired_uploads
from shiftline.core.clock import get_current_time
from shiftline.notifications.service import delete_expired_notifications


@shared_task
def delete_expired_request_data() -> None:
    now = get_current_time()
    delete_expired_uploads(now)
    delete_expired_notifications(now)
