import io
import re
import zipfile
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from itertools import islice
from typing import Any

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string

from shiftline.core.uploads import BYTES_PER_MEGABYTE
from shiftline.employee_import.table import (
    MAX_COLUMN_COUNT,
    MAX_HEADER_ROW_COUNT,
    MAX_ROW_COUNT,
    Row,
    TooManyRowsError,
    UnreadableFileError,
    collapse_whitespace,
)

MAX_EXPANDED_MEGABYTES = 100
MAX_SHEET_ROW_NUMBER = 1_048_576
MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})"')

# The last row number of each merged range, by its first row number and then its column index.
MergedRanges = dict[int, dict[int, int]]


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
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True)
        reader.read()
        paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
        for sheet in reader.wb.worksheets:
            if sheet.sheet_state == "visible":
                ranges = find_merged_ranges(reader.archive.read(paths[sheet.title]))
                yield fill_merged_cells(read_sheet_rows(sheet), ranges)


def find_merged_ranges(sheet_xml: bytes) -> MergedRanges:
    """A read-only openpyxl sheet does not report them."""
    ranges: MergedRanges = {}
    for column, first_number, last_number in MERGED_RANGE.findall(sheet_xml):
        column_index = column_index_from_string(column.decode()) - 1
        if column_index < MAX_COLUMN_COUNT:
            ranges.setdefault(int(first_number), {})[column_index] = int(last_number)
    return ranges


def fill_merged_cells(rows: Iterator[Row], ranges: MergedRanges) -> Iterator[Row]:
    """Yield the non-blank rows. A merged range stores its value only in its first row."""
    merged_cells: dict[int, tuple[int, str]] = {}
    for row in rows:
        cells = dict(enumerate(row.cells))
        for index, last_number in ranges.get(row.number, {}).items():
            merged_cells[index] = last_number, cells.get(index, "")
        if any(row.cells):
            for index, (last_number, text) in merged_cells.items():
                if row.number <= last_number:
                    cells[index] = text
            yield Row(row.number, [cells.get(index, "") for index in range(max(cells) + 1)])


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
