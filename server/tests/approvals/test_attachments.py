from io import BytesIO

import pytest

from shiftline.approvals.tasks import delete_expired_request_data
from shiftline.core.uploads import MAX_UPLOAD_BYTES
from shiftline.employees.models import Role
from tests.approvals.builders import build_overtime, get_field_error, submit_request
from tests.support.builders import create_employee

PDF = b"%PDF-1.7 content"
PNG = b"\x89PNG\r\n\x1a\n content"


def upload_file(client, content=PDF, name="note.pdf"):
    return client.post("/attachments", data={"file": (BytesIO(content), name)})


def submit_with_attachments(client, attachment_ids):
    return client.post("/requests", json=build_overtime(attachmentIds=attachment_ids))


@pytest.fixture
def attachment_path(employee_client):
    attachment_id = upload_file(employee_client).json["id"]
    submit_request(employee_client, build_overtime(attachmentIds=[attachment_id]))
    return f"/attachments/{attachment_id}"


@pytest.mark.parametrize("reader", ["employee_client", "supervisor_client", "admin_client"])
def test_parties_can_download(request, attachment_path, reader):
    response = request.getfixturevalue(reader).get(attachment_path)

    assert (response.data, response.content_type) == (PDF, "application/pdf")


def test_colleague_cannot_download(planner_client, attachment_path):
    assert planner_client.get(attachment_path).status_code == 403


def test_other_company_cannot_download(other_company, sign_in, attachment_path):
    client = sign_in(create_employee(other_company, Role.ADMIN))

    assert client.get(attachment_path).status_code == 404


def test_upload_is_private_until_it_is_submitted(employee_client, supervisor_client):
    attachment_id = upload_file(employee_client).json["id"]

    assert supervisor_client.get(f"/attachments/{attachment_id}").status_code == 403


def test_content_decides_the_type(employee_client):
    assert upload_file(employee_client, PNG, "scan.pdf").json["contentType"] == "image/png"


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"<svg/>", b"PK\x03\x04"])
def test_other_content_is_refused(employee_client, content):
    response = upload_file(employee_client, content)

    assert get_field_error(response) == ("file", "unsupportedFileType")


def test_file_of_exactly_10_mb_is_accepted(employee_client):
    assert upload_file(employee_client, PDF.ljust(MAX_UPLOAD_BYTES)).status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_UPLOAD_BYTES + 1, 2 * MAX_UPLOAD_BYTES])
def test_larger_file_is_refused(employee_client, byte_count):
    response = upload_file(employee_client, PDF.ljust(byte_count))

    assert get_field_error(response) == ("file", "fileTooLarge")


@pytest.mark.parametrize("form", [{}, {"file": "text"}])
def test_form_without_a_file_is_refused(employee_client, form):
    field, _ = get_field_error(employee_client.post("/attachments", data=form))

    assert field == "file"


@pytest.mark.parametrize(
    ("name", "expected_name"), [("診斷證明.pdf", "診斷證明.pdf"), ("../../note.pdf", "note.pdf")]
)
def test_file_name_keeps_its_letters_but_no_directory(employee_client, name, expected_name):
    assert upload_file(employee_client, name=name).json["fileName"] == expected_name


def test_file_name_field_replaces_the_name_of_the_part(employee_client):
    form = {"file": (BytesIO(PDF), "%E5%81%87.pdf"), "fileName": "假.pdf"}

    assert employee_client.post("/attachments", data=form).json["fileName"] == "假.pdf"


def test_sixth_attachment_is_refused(employee_client):
    attachment_ids = [upload_file(employee_client).json["id"] for _ in range(6)]

    response = submit_with_attachments(employee_client, attachment_ids)

    assert get_field_error(response) == ("attachmentIds", "tooLong")


def test_upload_of_another_employee_cannot_be_attached(employee_client, planner_client):
    response = submit_with_attachments(employee_client, [upload_file(planner_client).json["id"]])

    assert get_field_error(response) == ("attachmentIds", "attachmentUnavailable")


def test_cleanup_deletes_the_file_of_an_expired_upload(clock, settings, employee_client):
    upload_file(employee_client, name="expired.pdf")
    [path] = settings.upload_directory.glob("*-expired.pdf")
    clock.advance(days=2)

    delete_expired_request_data()

    assert not path.exists()


def test_cleanup_keeps_attached_files(clock, employee_client, attachment_path):
    clock.advance(days=2)

    delete_expired_request_data()

    assert employee_client.get(attachment_path).data == PDF
