"""Turns a spreadsheet into validated rows. It does not read the database."""

import re
from unicodedata import normalize

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from shiftline.core.validation import build_field_error
from shiftline.employee_import.dates import list_date_candidates
from shiftline.employee_import.schemas import ImportRow, ParsedFile, RowError
from shiftline.employee_import.spreadsheet import read_table
from shiftline.employee_import.table import Row, UnreadableFileError
from shiftline.employees.models import Role, normalize_account
from shiftline.personnel.schemas import EmployeeFields

# Headers are compared in lower case, without spaces and punctuation.
FIELD_HEADERS = {
    "account": ["account", "username", "帳號"],
    "display_name": ["name", "displayname", "fullname", "employeename", "姓名"],
    "role": ["role", "角色"],
    "supervisor_account": ["supervisor", "supervisoraccount", "主管", "主管帳號"],
    "employee_number": ["employeenumber", "employeeno", "employeeid", "員工編號", "工號"],
    "department": ["department", "dept", "部門"],
    "email": ["email", "emailaddress", "電子郵件"],
    "hire_date": ["hiredate", "到職日", "到職日期"],
}
HEADER_FIELDS = {header: field for field, headers in FIELD_HEADERS.items() for header in headers}

# A Chinese input method types full-width letters and digits, which NFKC converts to ASCII.
CODE_FIELDS = {"account", "supervisor_account", "role", "employee_number", "email", "hire_date"}

ROLE_ALIASES = {
    "administrator": Role.ADMIN,
    "production planner": Role.PLANNER,
    "員工": Role.EMPLOYEE,
    "主管": Role.SUPERVISOR,
    "生管": Role.PLANNER,
    "管理員": Role.ADMIN,
}

# Whatever is invalid about these fields, one message says what to write instead.
FIELD_ERROR_CODES = {"role": "invalidRole", "supervisor_account": "unknownSupervisor"}

# A failed formula, or a long number that a spreadsheet rounded to 1.23E+11.
DAMAGED_CELL = re.compile(r"#(N/A|NAME\?|(REF|VALUE|NUM|NULL|DIV/0)!)|\d\.\d+E\+\d+")


def find_header_field(header: str) -> str | None:
    return HEADER_FIELDS.get("".join(filter(str.isalnum, normalize("NFKC", header).casefold())))


def is_header_row(cells: list[str]) -> bool:
    return any(find_header_field(cell) == "account" for cell in cells)


def map_columns(header: Row) -> dict[str, int]:
    """Return the column index of each field that the file has."""
    indexes: dict[str, int] = {}
    for index, text in enumerate(header.cells):
        field = find_header_field(text)
        if field in indexes:
            message = f"file has more than one column for {field}"
            raise UnreadableFileError("duplicateColumn", message, column=text)
        if field:
            indexes[field] = index
    return indexes


def parse_row(number: int, cells: dict[str, str]) -> ImportRow | list[RowError]:
    """`cells` holds the row's non-blank values by field."""
    cells = cells | {field: normalize("NFKC", cells[field]) for field in CODE_FIELDS & cells.keys()}
    values: dict[str, object] = dict(cells)
    errors = [
        RowError(row_number=number, field=field, code="damagedCell", value=text)
        for field, text in cells.items()
        if DAMAGED_CELL.fullmatch(text)
    ]
    if role := cells.get("role", "").casefold():
        values["role"] = ROLE_ALIASES.get(role, role)
    if text := cells.get("hire_date"):
        candidates = list_date_candidates(text)
        values["hire_date"] = candidates[0] if candidates else None
        if len(candidates) != 1:
            code = "ambiguousDate" if candidates else "invalidDate"
            error = RowError(row_number=number, field="hire_date", code=code, value=text)
            error.params = dict(zip(["first", "second"], map(str, candidates), strict=False))
            errors.append(error)
    try:
        fields = EmployeeFields.model_validate(values)
    except ValidationError as error:
        return errors + convert_validation_errors(number, cells, error)
    return errors or ImportRow(number=number, fields=fields)


def convert_validation_errors(
    number: int, cells: dict[str, str], error: ValidationError
) -> list[RowError]:
    errors = []
    for field_error in map(build_field_error, error.errors()):
        field = to_snake(field_error.field)
        errors.append(
            RowError(
                row_number=number,
                field=field,
                code=FIELD_ERROR_CODES.get(field, field_error.code),
                value=cells.get(field, ""),
                params=field_error.params,
            )
        )
    return errors


def parse_file(content: bytes) -> ParsedFile:
    table = read_table(content, is_header_row)
    indexes = map_columns(table.header)
    ignored_columns = [text for text in table.header.cells if text and not find_header_field(text)]
    parsed = ParsedFile(
        rows=[], errors=[], ignored_columns=ignored_columns, rejected_accounts=set()
    )
    for row in table.rows:
        cells = {
            field: row.cells[index]
            for field, index in indexes.items()
            if index < len(row.cells) and row.cells[index]
        }
        # Skips a repeated header, and a row that has values only in ignored columns.
        if all(text == table.header.cells[indexes[field]] for field, text in cells.items()):
            continue
        result = parse_row(row.number, cells)
        if table.has_extra_cells(row):
            result = [RowError(row_number=row.number, field=None, code="tooManyCells")]
        if isinstance(result, ImportRow):
            parsed.rows.append(result)
        else:
            parsed.errors += result
            parsed.rejected_accounts.add(normalize_account(cells.get("account", "")))
    if not parsed.rows and not parsed.errors:
        raise UnreadableFileError("noRows", "file has no rows below its header")
    return parsed
