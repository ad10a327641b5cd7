"""The rows of text that the CSV and workbook readers produce, with their limits and errors."""

from dataclasses import dataclass
from functools import cached_property

from shiftline.core.errors import InvalidFieldError

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
# The header must be among this many non-blank rows. Those above it are a title.
MAX_HEADER_ROW_COUNT = 50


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


def collapse_whitespace(text: str) -> str:
    return " ".join(text.replace("\u200b", "").replace("\ufeff", "").split())
