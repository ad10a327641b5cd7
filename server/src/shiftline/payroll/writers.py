"""Streams rows to a CSV file or a worksheet. Text never becomes a formula."""

import csv
from collections.abc import Sequence
from datetime import date, datetime
from typing import TextIO

from xlsxwriter import Workbook

from shiftline.payroll.tables import Cell

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
MAX_SHEET_ROW_COUNT = 1_048_576
COLUMN_WIDTH = 18
FROZEN_COLUMN_COUNT = 2


def format_csv_cell(cell: Cell) -> Cell:
    if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES):
        return f"'{cell}"
    return cell.isoformat(" ", "minutes") if isinstance(cell, datetime) else cell


class CsvWriter:
    def __init__(self, file: TextIO, headings: Sequence[str]) -> None:
        self.writer = csv.writer(file)
        self.write_row(headings)

    def write_row(self, cells: Sequence[Cell]) -> None:
        self.writer.writerow(map(format_csv_cell, cells))


class SheetWriter:
    """Continues on a further sheet when one is full."""

    def __init__(self, workbook: Workbook, name: str, headings: Sequence[str]) -> None:
        self.workbook = workbook
        self.name = name
        self.headings = headings
        self.heading_format = workbook.add_format(
            {"bold": True, "bg_color": "#DBEAFE", "text_wrap": True}
        )
        self.date_format = workbook.add_format({"num_format": "yyyy-mm-dd"})
        self.time_format = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})
        self.sheet_count = 0
        self.start_sheet()

    def start_sheet(self) -> None:
        self.sheet_count += 1
        name = self.name if self.sheet_count == 1 else f"{self.name} {self.sheet_count}"
        self.sheet = self.workbook.add_worksheet(name)
        self.sheet.set_column(0, len(self.headings) - 1, COLUMN_WIDTH)
        self.sheet.freeze_panes(1, FROZEN_COLUMN_COUNT)
        for column_index, heading in enumerate(self.headings):
            self.sheet.write_string(0, column_index, heading, self.heading_format)
        self.row_index = 1

    def write_row(self, cells: Sequence[Cell]) -> None:
        if self.row_index == MAX_SHEET_ROW_COUNT:
            self.start_sheet()
        for column_index, cell in enumerate(cells):
            if isinstance(cell, int):
                self.sheet.write_number(self.row_index, column_index, cell)
            elif isinstance(cell, str):
                self.sheet.write_string(self.row_index, column_index, cell)
            elif isinstance(cell, date):
                cell_format = self.time_format if isinstance(cell, datetime) else self.date_format
                self.sheet.write_datetime(self.row_index, column_index, cell, cell_format)
        self.row_index += 1
