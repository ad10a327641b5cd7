from collections.abc import Iterable
from typing import Any

from shiftline.audit.service import AuditLog
from shiftline.back_office.access import get_admin
from shiftline.core.clock import get_current_time


def get_audit_log() -> AuditLog:
    return AuditLog(get_admin().id, get_current_time())


def take_snapshot(record: object | None, names: Iterable[str]) -> dict[str, Any] | None:
    return None if record is None else {name: getattr(record, name) for name in names}
