from shiftline.core.events import queue_invalidation
from shiftline.core.transaction import transaction
from tests.support.builders import create_employee
from tests.support.sockets import connect_socket, read_topics


def test_invalidation_without_recipients_reaches_nobody(employee_client):
    socket = connect_socket(employee_client)

    with transaction():
        queue_invalidation(["apps"], [])

    assert read_topics(socket) == set()


def test_company_invalidation_reaches_only_that_company(employee, other_company, sign_in):
    members = [employee, create_employee(other_company)]
    sockets = [connect_socket(sign_in(member)) for member in members]

    with transaction():
        queue_invalidation(["apps"], [employee.company_id])

    assert [read_topics(socket) for socket in sockets] == [{"apps"}, set()]
