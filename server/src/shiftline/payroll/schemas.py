from shiftline.core.date_ranges import DateRange
from shiftline.payroll.models import ExportFormat


class ExportInput(DateRange):
    max_day_count = 3660

    format: ExportFormat
