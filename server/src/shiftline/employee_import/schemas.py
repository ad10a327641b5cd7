from enum import StrEnum
from typing import Any

from shiftline.core.schemas import Schema
from shiftline.personnel.schemas import EmployeeFields


class ImportRow(Schema):
    number: int
    fields: EmployeeFields


class RowError(Schema):
    """`field` is a field of `EmployeeFields`, or None for the whole row."""

    row_number: int
    field: str | None
    code: str
    value: str = ""
    params: dict[str, Any] = {}  # noqa: RUF012


class ParsedFile(Schema):
    rows: list[ImportRow]
    errors: list[RowError]
    ignored_columns: list[str]
    # Accounts whose rows have errors. Naming one as a supervisor is not a second error.
    rejected_accounts: set[str]


class Outcome(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"


class PlannedRow(Schema):
    """`fields` holds the values after the import, and `before` the stored ones."""

    number: int
    fields: EmployeeFields
    before: EmployeeFields | None

    @property
    def outcome(self) -> Outcome:
        if self.before is None:
            return Outcome.CREATE
        return Outcome.UNCHANGED if self.before == self.fields else Outcome.UPDATE

    def has_changed(self, field: str) -> bool:
        """False for a new employee."""
        return bool(self.before and getattr(self.before, field) != getattr(self.fields, field))


class ImportPreview(Schema):
    """`rows` and `errors` are the first of their kind; the counts cover the whole file."""

    outcome_counts: dict[Outcome, int]
    error_count: int
    rows: list[PlannedRow]
    errors: list[RowError]
    ignored_columns: list[str]
