"""Reads a CSV file or an XLSX workbook as a header and rows of text."""

import csv
import io
import re
import zipfile
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from itertools import islice
from typing import Any

from openpyxl import load_workbook

from shiftline.core.errors import InvalidFieldError
from shiftline.core.uploads import BYTES_PER_MEGABYTE, MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES

MAX_EXPANDED_MEGABYTES = 100
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_SHEET_ROW_NUMBER = 1_048_576
# The header must be among this many non-blank rows. Those above it are a title.
MAX_HEADER_ROW_COUNT = 50

CSV_DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
# An .xls file, or a workbook with a password.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    header: Row
    rows: list[Row]
    is_delimited: bool

    @cached_property
    def min_cell_count(self) -> int:
        return min(len(row.cells) for row in self.rows)

    def has_extra_cells(self, row: Row) -> bool:
        """Detect an unquoted delimiter, which moves the later values to the wrong columns.

        Blank cells past the header are accepted if every row has them.
        """
        column_count = len(self.header.cells)
        is_longer = len(row.cells) > max(column_count, self.min_cell_count)
        return self.is_delimited and (is_longer or any(row.cells[column_count:]))


class UnreadableFileError(InvalidFieldError):
    def __init__(self, code: str, message: str, **params: object) -> None:
        super().__init__("file", code, message, params)


class TooManyRowsError(UnreadableFileError):
    def __init__(self) -> None:
        message = f"file has more than {MAX_ROW_COUNT} rows"
        super().__init__("tooManyRows", message, limit=MAX_ROW_COUNT)


class UnclosedQuoteError(UnreadableFileError):
    def __init__(self, row_number: int) -> None:
        message = f"row {row_number} has a quote that does not close at the end of its cell"
        super().__init__("unclosedQuote", message, row=row_number)


def read_table(content: bytes, is_header: Callable[[list[str]], bool]) -> Table:
    """Return the table of the first sheet, or CSV delimiter, that has a header row."""
    if len(content) > MAX_UPLOAD_BYTES:
        message = f"file is larger than {MAX_UPLOAD_MEGABYTES} MB"
        raise UnreadableFileError("fileTooLarge", message, limit=MAX_UPLOAD_MEGABYTES)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise UnreadableFileError("unsupportedWorkbook", "file is an .xls or encrypted workbook")
    is_delimited = not content.startswith(ZIP_SIGNATURE)
    for all_rows in read_csv_dialects(content) if is_delimited else read_sheets(content):
        rows = (row for row in all_rows if any(row.cells))
        if header := find_header(rows, is_header):
            body = list(islice(rows, MAX_ROW_COUNT + 1))
            if len(body) > MAX_ROW_COUNT:
                raise TooManyRowsError
            return Table(header, body, is_delimited)
    raise UnreadableFileError("headerMissing", "file has no header row")


def find_header(rows: Iterator[Row], is_header: Callable[[list[str]], bool]) -> Row | None:
    # A wrong delimiter makes valid quotes look unclosed.
    with suppress(UnclosedQuoteError):
        for row in islice(rows, MAX_HEADER_ROW_COUNT):
            if is_header(row.cells):
                return row
    return None


def collapse_whitespace(text: str) -> str:
    return " ".join(text.replace("\u200b", "").replace("\ufeff", "").split())


def read_csv_dialects(content: bytes) -> Iterator[Iterator[Row]]:
    encoding_error = UnreadableFileError("notUtf8", "file is not encoded as UTF-8")
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise encoding_error from None
    # UTF-16 text is full of NUL bytes, which are valid UTF-8.
    if "\0" in text:
        raise encoding_error
    for delimiter in CSV_DELIMITERS:
        yield read_csv_rows(text, delimiter)


def read_csv_rows(text: str, delimiter: str) -> Iterator[Row]:
    # Without `strict`, two stray quotes would merge the rows between them into one cell.
    # It also rejects spaces after a closing quote, so those are removed first.
    text = re.sub(rf'" +(?=[{delimiter}\r\n]|$)', '"', text)
    lines = io.StringIO(text, newline="")
    row_number = 1
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            yield Row(row_number, [collapse_whitespace(cell) for cell in cells[:MAX_COLUMN_COUNT]])
            row_number += 1
    except csv.Error:
        raise UnclosedQuoteError(row_number) from None


@contextmanager
def convert_workbook_errors() -> Iterator[None]:
    """openpyxl has no error type of its own: a damaged file raises whatever its parsers raise."""
    try:
        yield
    except UnreadableFileError:
        raise
    except Exception as error:
        raise UnreadableFileError("damagedWorkbook", "file is not a valid XLSX workbook") from error


def check_workbook_size(content: bytes) -> None:
    """Apply the limits to the raw XML, which takes a fraction of the time that parsing does."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        # zipfile never reads more than an entry's declared size.
        byte_count = sum(entry.file_size for entry in archive.infolist())
        if byte_count > MAX_EXPANDED_MEGABYTES * BYTES_PER_MEGABYTE:
            message = f"file expands to more than {MAX_EXPANDED_MEGABYTES} MB"
            raise UnreadableFileError("workbookTooLarge", message, limit=MAX_EXPANDED_MEGABYTES)
        for name in archive.namelist():
            if name.startswith("xl/worksheets/"):
                rows = archive.read(name).split(b"</row>")
                row_count = sum(b"</v>" in row or b"</is>" in row for row in rows)
                if row_count > MAX_ROW_COUNT + MAX_HEADER_ROW_COUNT:
                    raise TooManyRowsError


def read_sheets(content: bytes) -> Iterator[Iterator[Row]]:
    with convert_workbook_errors():
        check_workbook_size(content)
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    for sheet in workbook.worksheets:
        if sheet.sheet_state == "visible":
            yield read_sheet_rows(sheet)


def read_sheet_rows(sheet: Any) -> Iterator[Row]:
    # Some programs store a wrong used range, which would drop rows.
    sheet.reset_dimensions()
    with convert_workbook_errors():
        for number, cells in enumerate(islice(sheet.iter_rows(), MAX_SHEET_ROW_NUMBER), start=1):
            yield Row(number, [format_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]])


def format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, int | float) and value % 1 == 0:
        # A number format such as 00000 is how a spreadsheet shows leading zeros.
        digit_count = len(cell.number_format) if set(cell.number_format) == {"0"} else 0
        return str(int(value)).zfill(digit_count)
    return collapse_whitespace(str(value))
