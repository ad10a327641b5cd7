from io import BytesIO

from xlsxwriter import Workbook

SAMPLE_ROWS = [
    ["ya.wang", "Ya-ting Wang", "employee", "chih.lee", "00417", "Assembly", "", "2025-03-17"],
    [
        "chih.lee",
        "Chih-hao Lee",
        "supervisor",
        "",
        "00102",
        "Assembly",
        "chih.lee@example.com",
        "2019-08-01",
    ],
]


def build_sample_workbook(headings: list[str]) -> bytes:
    """Its columns are formatted as text, so that Excel keeps leading zeros."""
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        sheet = workbook.add_worksheet()
        sheet.set_column(0, len(headings) - 1, 22, workbook.add_format({"num_format": "@"}))
        sheet.write_row(0, 0, headings, workbook.add_format({"bold": True}))
        for row_index, row in enumerate(SAMPLE_ROWS, start=1):
            sheet.write_row(row_index, 0, row)
    return output.getvalue()
