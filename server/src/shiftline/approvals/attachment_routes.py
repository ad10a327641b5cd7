from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request, send_file
from werkzeug.exceptions import RequestEntityTooLarge

from shiftline.approvals import attachments
from shiftline.approvals.schemas import AttachmentForm, AttachmentItem
from shiftline.auth.routing import route
from shiftline.core.clock import get_current_time
from shiftline.core.error_handlers import handle_domain_error
from shiftline.core.errors import NotFoundError
from shiftline.core.uploads import MAX_UPLOAD_BYTES, FileTooLargeError, get_upload_path
from shiftline.employees.models import Employee

MULTIPART_OVERHEAD_BYTES = 64 * 1024

blueprint = APIBlueprint("attachments", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    return handle_domain_error(FileTooLargeError("file"))


@route(blueprint, "POST", "/attachments", status=201)
def upload_attachment(actor: Employee, form: AttachmentForm) -> AttachmentItem:
    """Store an image or PDF of up to 10 MB, whose ID then goes into `attachmentIds`."""
    form.file.filename = form.file_name or form.file.filename
    attachment = attachments.upload_attachment(actor, form.file, get_current_time())
    return AttachmentItem.model_validate(attachment)


@route(blueprint, "GET", "/attachments/<uuid:attachment_id>")
def download_attachment(actor: Employee, attachment_id: UUID) -> Response:
    """Return the file to the requester, the approver or an administrator."""
    attachment = attachments.get_visible_attachment(actor, attachment_id)
    path = get_upload_path(attachment.storage_name)
    if not path.is_file():
        raise NotFoundError("The file of attachment", attachment_id)
    response = send_file(
        path, attachment.content_type, as_attachment=True, download_name=attachment.file_name
    )
    response.headers["Cache-Control"] = "no-store"
    return response
