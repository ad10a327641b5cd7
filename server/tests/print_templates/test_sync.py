from typing import Any

import pytest

from shiftline.core.transaction import transaction
from shiftline.employees.models import Company
from shiftline.print_templates import service
from shiftline.print_templates.models import PrintTemplate
from tests.conftest import SignIn
from tests.print_templates.builders import build_logo_upload, build_template_input
from tests.support.builders import create_employee
from tests.support.client import ApiClient
from tests.support.sockets import connect_socket, read_topics

pytestmark = pytest.mark.usefixtures("company_scope")


def create_template(**changes: Any) -> PrintTemplate:
    with transaction():
        return service.create_template(build_template_input(**changes))


def get_changes(client: ApiClient, since: int = 0) -> dict[str, Any]:
    return client.get(f"/print-templates?since={since}").json


def test_first_sync_returns_every_template(employee_client: ApiClient) -> None:
    create_template(name="First")
    create_template(name="Second")

    changes = employee_client.get("/print-templates").json

    assert [item["name"] for item in changes["items"]] == ["First", "Second"]


def test_sync_returns_only_later_changes(employee_client: ApiClient) -> None:
    edited = create_template(name="First")
    create_template(name="Second")
    version = get_changes(employee_client)["version"]
    with transaction():
        service.update_template(edited.id, build_template_input(name="Edited"))

    changes = get_changes(employee_client, version)

    assert [item["name"] for item in changes["items"]] == ["Edited"]


def test_sync_reports_deletions(employee_client: ApiClient) -> None:
    template = create_template()
    version = get_changes(employee_client)["version"]
    with transaction():
        service.delete_template(template.id)

    changes = get_changes(employee_client, version)

    assert (changes["items"], changes["deletedIds"]) == ([], [str(template.id)])


def test_phone_ahead_of_the_server_gets_a_complete_list(employee_client: ApiClient) -> None:
    create_template()

    changes = get_changes(employee_client, since=99)

    assert (changes["isComplete"], len(changes["items"])) == (True, 1)


def test_custom_commands_arrive_as_bytes(employee_client: ApiClient) -> None:
    create_template(custom_commands='beforeJob: ESC "@"')

    [item] = get_changes(employee_client)["items"]

    assert item["commandBytes"]["beforeJob"] == [27, 64]


def test_new_logo_is_sent(employee_client: ApiClient) -> None:
    with transaction():
        service.set_logo(build_logo_upload((40, 20)))

    assert get_changes(employee_client)["logo"]["widthPx"] == 40


def test_unchanged_logo_is_not_sent_again(employee_client: ApiClient) -> None:
    with transaction():
        service.set_logo(build_logo_upload())

    changes = get_changes(employee_client, get_changes(employee_client)["version"])

    assert (changes["isLogoChanged"], changes["logo"]) == (False, None)


def test_logo_removal_is_reported(employee_client: ApiClient) -> None:
    with transaction():
        service.set_logo(build_logo_upload())
    version = get_changes(employee_client)["version"]
    with transaction():
        service.remove_logo()

    changes = get_changes(employee_client, version)

    assert (changes["isLogoChanged"], changes["logo"]) == (True, None)


def test_another_company_sees_nothing(sign_in: SignIn, other_company: Company) -> None:
    other_client = sign_in(create_employee(other_company))
    create_template()
    with transaction():
        service.set_logo(build_logo_upload())

    changes = get_changes(other_client)

    assert (changes["version"], changes["items"], changes["logo"]) == (0, [], None)


def test_change_reaches_signed_in_phones(employee_client: ApiClient) -> None:
    socket = connect_socket(employee_client)

    create_template()

    assert "printTemplates" in read_topics(socket)


@pytest.mark.parametrize("since", ["-1", "abc", str(2**31)])
def test_invalid_since_is_refused(employee_client: ApiClient, since: str) -> None:
    assert employee_client.get(f"/print-templates?since={since}").status_code == 422
