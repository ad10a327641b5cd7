from celery import shared_task

from shiftline.core.clock import get_current_time
from shiftline.core.jobs import run_job
from shiftline.employee_import import service
from shiftline.employee_import.models import EmployeeImport


@shared_task
def run_import(job_id: str) -> None:
    run_job(EmployeeImport, job_id, lambda job: service.perform_import(job, get_current_time()))


@shared_task
def run_password_replacement(job_id: str) -> None:
    now = get_current_time()
    run_job(EmployeeImport, job_id, lambda job: service.replace_temporary_passwords(job, now))


@shared_task
def delete_expired_imports() -> None:
    service.delete_expired_imports(get_current_time())
