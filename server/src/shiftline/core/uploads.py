"""Uploaded files, stored under `Settings.upload_directory`."""

import re
from dataclasses import dataclass
from pathlib import Path, PureWindowsPath
from uuid import uuid4

from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from shiftline.core.config import get_settings
from shiftline.core.errors import InvalidFieldError

BYTES_PER_MEGABYTE = 1024 * 1024
MAX_UPLOAD_MEGABYTES = 10
MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * BYTES_PER_MEGABYTE
MAX_FILE_NAME_LENGTH = 100
SIGNATURE_LENGTH = 16

# The first bytes decide the type, because the client chooses the name and the declared type.
FILE_SIGNATURES = {
    "application/pdf": re.compile(rb"%PDF-"),
    "image/jpeg": re.compile(rb"\xff\xd8\xff"),
    "image/png": re.compile(rb"\x89PNG\r\n\x1a\n"),
    "image/gif": re.compile(rb"GIF8[79]a"),
    "image/webp": re.compile(rb"RIFF.{4}WEBP", re.DOTALL),
    "image/heic": re.compile(rb".{4}ftyp(heic|heix|mif1)", re.DOTALL),
}


@dataclass(frozen=True)
class StoredFile:
    display_name: str
    storage_name: str
    content_type: str
    byte_count: int


class FileTooLargeError(InvalidFieldError):
    def __init__(self, field: str) -> None:
        message = f"{field} must be at most {MAX_UPLOAD_MEGABYTES} MB"
        super().__init__(field, "fileTooLarge", message, {"maxMegabytes": MAX_UPLOAD_MEGABYTES})


def detect_content_type(content: bytes) -> str | None:
    for content_type, signature in FILE_SIGNATURES.items():
        if signature.match(content[:SIGNATURE_LENGTH]):
            return content_type
    return None


def get_display_name(file_name: str) -> str:
    """Drop directories and control characters. `secure_filename` would also drop Chinese."""
    base_name = PureWindowsPath(file_name).name
    printable_name = "".join(character for character in base_name if character.isprintable())
    return printable_name[-MAX_FILE_NAME_LENGTH:].strip() or "file"


def get_upload_path(storage_name: str) -> Path:
    return get_settings().upload_directory.resolve() / storage_name


def store_upload(file: FileStorage, field: str) -> StoredFile:
    """Write an image or PDF to disk, or raise an `InvalidFieldError` for `field`."""
    content = file.stream.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise FileTooLargeError(field)
    content_type = detect_content_type(content)
    if content_type is None:
        message = f"{field} must be one of {', '.join(FILE_SIGNATURES)}"
        raise InvalidFieldError(field, "unsupportedFileType", message)

    display_name = get_display_name(file.filename or "")
    storage_name = f"{uuid4().hex}-{secure_filename(display_name)[-MAX_FILE_NAME_LENGTH:]}"
    path = get_upload_path(storage_name)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    return StoredFile(display_name, storage_name, content_type, len(content))


def delete_upload(storage_name: str) -> None:
    get_upload_path(storage_name).unlink(missing_ok=True)
