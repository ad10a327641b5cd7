import zipfile
from contextlib import suppress
from datetime import date
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import Workbook

from shiftline.employee_import import workbook_reader
from shiftline.employee_import.dates import list_date_candidates
from shiftline.employee_import.parser import parse_file
from shiftline.employee_import.table import UnreadableFileError
from shiftline.personnel.schemas import EmployeeFields

HEADER = "Account,Name,Role,Employee number,Hire date"
ROW = 'ana,"Reyes, Ana",admin,007,2026-04-03'
EXPECTED = EmployeeFields(
    account="ana",
    display_name="Reyes, Ana",
    role="admin",
    employee_number="007",
    hire_date=date(2026, 4, 3),
)


def parse_fields(content):
    parsed = parse_file(content.encode() if isinstance(content, str) else content)
    assert parsed.errors == []
    return [row.fields for row in parsed.rows]


def list_errors(text):
    return [
        (error.row_number, error.field, error.code) for error in parse_file(text.encode()).errors
    ]


def get_error_code(content):
    with pytest.raises(UnreadableFileError) as error:
        parse_file(content)
    return error.value.code


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_workbook(*rows):
    workbook = Workbook()
    for row in [HEADER.split(","), *rows]:
        workbook.active.append(row)
    return workbook


CSV_VARIANTS = {
    "clean": f"{HEADER}\n{ROW}\n",
    "byte order mark and CRLF": f"\ufeff{HEADER}\r\n{ROW}\r\n",
    "semicolons": HEADER.replace(",", ";") + "\nana;Reyes, Ana;admin;007;2026-04-03",
    "tabs": HEADER.replace(",", "\t") + "\nana\tReyes, Ana\tadmin\t007\t2026-04-03",
    "semicolons and quotes": (
        '"Account";"Name";"Role";"Employee number";"Hire date"\n'
        '"ana";"Reyes, Ana\n";"admin";"007";"2026-04-03"'
    ),
    "trailing delimiter": f"{HEADER}\n{ROW},\n",
    "letter case": HEADER.upper() + '\nANA,"Reyes, Ana",Administrator,007,2026-04-03',
    "spaces": f' {HEADER} \n ana , "Reyes,\u00a0Ana" , admin , 007 , 2026-04-03 ',
    "blank rows": f"\n{HEADER}\n,,,,\n\n{ROW}\n,,,,\n",
    "title": f"Staff list, June\n\n{HEADER}\n{ROW}",
    "reordered and extra columns": (
        'Hire date,Locker,Name,Employee no.,Role,Account\n2026/4/3,12,"Reyes, Ana",007,admin,ana'
    ),
    "full-width": f'{HEADER}\nａｎａ,"Reyes, Ana",ａｄｍｉｎ,００７,２０２６／４／３',
    "Chinese": '帳號,姓名,角色,員工編號,到職日\nana,"Reyes, Ana",管理員,007,2026年4月3日',
}


@pytest.mark.parametrize("name", CSV_VARIANTS)
def test_csv_variant_gives_the_clean_result(name):
    assert parse_fields(CSV_VARIANTS[name]) == [EXPECTED]


def test_workbook_with_a_date_cell_and_a_padded_number_gives_the_clean_result():
    workbook = build_workbook(["ana", "Reyes, Ana", "admin", 7, date(2026, 4, 3)])
    workbook.active["D2"].number_format = "000"

    assert parse_fields(save_workbook(workbook)) == [EXPECTED]


def test_merged_cell_applies_to_each_of_its_rows():
    workbook = build_workbook(["ana", "Ana", "planner"], ["ben", "Ben"], ["cho", "Cho"])
    workbook.active.merge_cells("C2:C3")

    roles = [fields.role for fields in parse_fields(save_workbook(workbook))]

    assert roles == ["planner", "planner", None]


def test_second_row_of_a_merged_header_is_not_an_employee():
    workbook = build_workbook([None] * 5 + ["Locker"], ["ana", "Ana"])
    workbook.active.merge_cells("A1:A2")

    assert [fields.account for fields in parse_fields(save_workbook(workbook))] == ["ana"]


def test_sheet_without_a_header_is_skipped():
    workbook = build_workbook(["ana", "Reyes, Ana", "admin", "007", "2026-04-03"])
    workbook.create_sheet("Notes", 0).append(["Ask HR before editing"])

    assert parse_fields(save_workbook(workbook)) == [EXPECTED]


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-25",
        "2026.3.25",
        "20260325",
        "25/03/2026",
        "3/25/2026",
        "25-Mar-2026",
        "March 25, 2026",
        "2026-03-25 00:00:00",
        "46106",
        "115/03/25",
        "民國115年3月25日",
    ],
)
def test_unambiguous_date_has_one_candidate(text):
    assert list_date_candidates(text) == [date(2026, 3, 25)]


@pytest.mark.parametrize(
    ("row", "field", "code"),
    [
        ("ana,Ana,,,03/04/2026", "hire_date", "ambiguousDate"),
        ("ana,Ana,,,2026-02-30", "hire_date", "invalidDate"),
        ("ana,Ana,,,3/4/26", "hire_date", "invalidDate"),
        ("ana,Ana,,,99/03/25", "hire_date", "invalidDate"),
        (",Ana,,,", "account", "missing"),
        ("ana,Ana,boss,,", "role", "invalidRole"),
        ("ana,#N/A,,,", "display_name", "damagedCell"),
        ("ana,Ana,,1.23457E+11,", "employee_number", "damagedCell"),
        ("ana,Reyes, Ana,admin,007,2026-04-03", None, "tooManyCells"),
    ],
)
def test_error_has_the_row_number_that_a_spreadsheet_shows(row, field, code):
    assert list_errors(f"Title\n{HEADER}\n\n{row}") == [(4, field, code)]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        ("帳號,姓名\nana,李".encode("big5"), "notUtf8"),
        (HEADER.encode("utf-16"), "notUtf8"),
        (HEADER.encode("utf-16-le"), "notUtf8"),
        (b"", "headerMissing"),
        (ROW.encode(), "headerMissing"),
        (HEADER.encode(), "noRows"),
        (b"Account,Name,name\nana,Ana,Anna", "duplicateColumn"),
        (b'Account,Notes\nana,"5 inch\nben,', "unclosedQuote"),
        (b'Account,Name\nana,"Ana\nben,"Ben', "unclosedQuote"),
        (b"\xd0\xcf\x11\xe0", "unsupportedWorkbook"),
        (b"PK\x03\x04", "damagedWorkbook"),
    ],
)
def test_unreadable_file_names_the_cause(content, code):
    assert get_error_code(content) == code


def test_unquoted_comma_is_reported_when_the_last_cell_is_blank():
    text = "Account,Name,Department\nana,Reyes, Ana,\nben,Ben,Paint"

    assert list_errors(text) == [(2, None, "tooManyCells")]


def test_csv_with_more_than_50_000_rows_is_refused():
    assert get_error_code(b"Account\n" + b"ana\n" * 50_001) == "tooManyRows"


def build_archive(sheet_xml):
    output = BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", sheet_xml)
    return output.getvalue()


def test_long_sheet_is_refused_before_it_is_parsed():
    assert get_error_code(build_archive(b"<row><c><v>1</v></c></row>" * 60_000)) == "tooManyRows"


def test_workbook_that_expands_past_the_limit_is_refused(monkeypatch):
    monkeypatch.setattr(workbook_reader, "MAX_EXPANDED_MEGABYTES", 1)

    assert get_error_code(build_archive(b" " * 2_000_000)) == "workbookTooLarge"


@given(st.text(alphabet=st.sampled_from(list('ab1-/,;"\n\r\t @.=年'))))
def test_any_text_gives_rows_errors_or_a_named_cause(text):
    with suppress(UnreadableFileError):
        parsed = parse_file(f"{HEADER},Email\n{text}".encode())
        assert parsed.rows or parsed.errors
