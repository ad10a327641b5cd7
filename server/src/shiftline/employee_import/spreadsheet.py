"""Reads a CSV file or an XLSX workbook as a header and rows of text."""

from collections.abc import Callable, Iterator
from contextlib import suppress
from itertools import islice

from shiftline.core.uploads import MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES
from shiftline.employee_import.csv_reader import read_csv_dialects
from shiftline.employee_import.table import (
    MAX_HEADER_ROW_COUNT,
    MAX_ROW_COUNT,
    Row,
    Table,
    TooManyRowsError,
    UnclosedQuoteError,
    UnreadableFileError,
)
from shiftline.employee_import.workbook_reader import read_sheets

ZIP_SIGNATURE = b"PK\x03\x04"
# An .xls file, or a workbook with a password.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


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
