from celery import shared_task

from shiftline.core.clock import get_current_time
from shiftline.core.jobs import run_job
from shiftline.payroll import service
from shiftline.payroll.exporter import perform_export
from shiftline.payroll.models import PayrollExport


@shared_task
def run_export(job_id: str) -> None:
    run_job(PayrollExport, job_id, lambda job: perform_export(job, get_current_time()))


@shared_task
def delete_expired_exports() -> None:
    service.delete_expired_exports(get_current_time())
