from celery import shared_task

from shiftline.auth.lockout import delete_expired_failures
from shiftline.auth.sessions import revoke_expired_sessions
from shiftline.core.clock import get_current_time
from shiftline.core.idempotency import delete_expired_idempotency_records


@shared_task
def delete_expired_records() -> None:
    now = get_current_time()
    revoke_expired_sessions(now)
    delete_expired_failures(now)
    delete_expired_idempotency_records(now)
