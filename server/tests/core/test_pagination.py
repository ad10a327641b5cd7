from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest
from sqlalchemy import select

from shiftline.core.pagination import InvalidCursorError, PageQuery, paginate
from shiftline.employees.models import Employee
from tests.support.builders import create_employee


def get_page(cursor=None, descending=False):
    sort_key = [Employee.display_name, Employee.id]
    query = PageQuery(cursor=cursor, limit=2)
    return paginate(select(Employee), sort_key, query, descending=descending)


def encode_text(text):
    return urlsafe_b64encode(text.encode()).decode()


@pytest.mark.parametrize("descending", [False, True])
def test_pages_return_each_tied_row_once(company, descending):
    employees = [create_employee(company, display_name="Same") for _ in range(4)]

    first = get_page(descending=descending)
    second = get_page(first.next_cursor, descending)

    expected = sorted(employees, key=lambda employee: employee.id, reverse=descending)
    assert (first.items + second.items, second.next_cursor) == (expected, None)


@pytest.mark.parametrize(
    "cursor",
    ["é", "abc", *map(encode_text, ["7", "[]", '["a", "b"]', f'["\\u0000", "{uuid4()}"]'])],
    ids=range(6),
)
def test_invalid_cursor_is_refused(app, cursor):
    with pytest.raises(InvalidCursorError):
        get_page(cursor)
