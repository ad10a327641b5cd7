"""Compares parsed rows with the stored employees. Pure functions."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import date

from shiftline.employee_import.schemas import (
    ImportPreview,
    Outcome,
    ParsedFile,
    PlannedRow,
    RowError,
)
from shiftline.employees.models import Role
from shiftline.personnel.schemas import EmployeeFields, format_name_and_account
from shiftline.personnel.supervision import find_cycle_members

PREVIEW_ROW_COUNT = 200


@dataclass(frozen=True)
class StoredEmployee:
    fields: EmployeeFields
    active: bool
    end_date: date | None


@dataclass(frozen=True)
class ImportPlan:
    rows: list[PlannedRow]
    errors: list[RowError]
    ignored_columns: list[str]

    def list_rows(self, outcome: Outcome) -> list[PlannedRow]:
        return [row for row in self.rows if row.outcome is outcome]

    def build_preview(self) -> ImportPreview:
        counts = Counter(row.outcome for row in self.rows)
        changed_rows = [row for row in self.rows if row.outcome is not Outcome.UNCHANGED]
        return ImportPreview(
            outcome_counts={outcome: counts[outcome] for outcome in Outcome},
            error_count=len(self.errors),
            rows=changed_rows[:PREVIEW_ROW_COUNT],
            errors=self.errors[:PREVIEW_ROW_COUNT],
            ignored_columns=self.ignored_columns,
        )


def build_error(row: PlannedRow, field: str, code: str, /, **params: object) -> RowError:
    value = str(getattr(row.fields, field) or "")
    return RowError(row_number=row.number, field=field, code=code, value=value, params=params)


def plan_import(parsed: ParsedFile, stored: Mapping[str, StoredEmployee]) -> ImportPlan:
    """`stored` holds every employee of the company by account."""
    rows: dict[str, PlannedRow] = {}
    errors = list(parsed.errors)
    for import_row in parsed.rows:
        account = import_row.fields.account
        before = stored[account].fields if account in stored else None
        defaults = before or EmployeeFields(account=account, role=Role.EMPLOYEE)
        values = {name: value for name, value in import_row.fields if value is not None}
        row = PlannedRow(
            number=import_row.number, fields=defaults.model_copy(update=values), before=before
        )
        if account in rows:
            errors.append(build_error(row, "account", "duplicateAccount", row=rows[account].number))
        else:
            rows[account] = row

    accounts = stored.keys() | rows.keys() | parsed.rejected_accounts
    for row in rows.values():
        errors += list_row_errors(row, stored, accounts)
    errors += list_company_errors(rows, stored)
    errors.sort(key=lambda error: error.row_number)
    return ImportPlan(list(rows.values()), errors, parsed.ignored_columns)


def list_row_errors(
    row: PlannedRow, stored: Mapping[str, StoredEmployee], accounts: set[str]
) -> Iterator[RowError]:
    fields = row.fields
    if fields.display_name is None:
        yield build_error(row, "display_name", "nameRequired")

    supervisor = fields.supervisor_account
    if supervisor and (row.before is None or supervisor != row.before.supervisor_account):
        if supervisor not in accounts:
            yield build_error(row, "supervisor_account", "unknownSupervisor")
        elif supervisor in stored and not stored[supervisor].active:
            yield build_error(row, "supervisor_account", "inactiveSupervisor")

    end_date = stored[fields.account].end_date if row.before else None
    if fields.hire_date and end_date and fields.hire_date > end_date:
        yield build_error(row, "hire_date", "hireAfterEnd")


def list_company_errors(
    rows: Mapping[str, PlannedRow], stored: Mapping[str, StoredEmployee]
) -> Iterator[RowError]:
    """Check the rules that depend on all employees, as they would be after the import."""
    result = {account: employee.fields for account, employee in stored.items()}
    result |= {account: row.fields for account, row in rows.items()}

    supervisors = {account: fields.supervisor_account for account, fields in result.items()}
    for account in find_cycle_members(supervisors, rows) & rows.keys():
        yield build_error(rows[account], "supervisor_account", "supervisorCycle")

    yield from list_employee_number_errors(rows.values(), result.values())

    has_administrator = any(
        fields.role is Role.ADMIN and (account not in stored or stored[account].active)
        for account, fields in result.items()
    )
    if not has_administrator:
        for row in rows.values():
            if row.before and row.before.role is Role.ADMIN and row.fields.role is not Role.ADMIN:
                yield build_error(row, "role", "lastAdministrator")


def list_employee_number_errors(
    rows: Iterable[PlannedRow], employees: Iterable[EmployeeFields]
) -> Iterator[RowError]:
    """An unchanged number passes, because stored data may hold duplicates."""
    holders_by_number = defaultdict(list)
    for fields in employees:
        if fields.employee_number:
            holders_by_number[fields.employee_number.lower()].append(fields)
    for row in rows:
        number = row.fields.employee_number
        if number and (row.before is None or row.has_changed("employee_number")):
            holders = holders_by_number[number.lower()]
            if other := next((holder for holder in holders if holder is not row.fields), None):
                name = format_name_and_account(other)
                yield build_error(row, "employee_number", "employeeNumberTaken", name=name)
