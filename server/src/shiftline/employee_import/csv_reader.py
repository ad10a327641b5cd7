import csv
import io
import re
from collections.abc import Iterator

from shiftline.employee_import.table import (
    MAX_COLUMN_COUNT,
    Row,
    UnclosedQuoteError,
    UnreadableFileError,
    collapse_whitespace,
)

CSV_DELIMITERS = ",;\t|"


def read_csv_dialects(content: bytes) -> Iterator[Iterator[Row]]:
    """Yield the rows once for each candidate delimiter."""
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
