import json
from io import BytesIO
from typing import Any

from PIL import Image
from werkzeug.datastructures import FileStorage

from shiftline.print_templates.schemas import PrintTemplateInput


def build_text(**changes: Any) -> dict[str, Any]:
    element = {"type": "text", "xMm": 0, "yMm": 0, "widthMm": 70, "text": "{number}"}
    return element | {"fontSizePt": 10} | changes


def build_band(*elements: dict[str, Any], **changes: Any) -> dict[str, Any]:
    return {"heightMm": 10, "elements": list(elements)} | changes


def build_body(**changes: Any) -> str:
    body = {
        "formatVersion": 1,
        "margins": {"topMm": 5, "rightMm": 5, "bottomMm": 5, "leftMm": 5},
        "header": [build_band(build_text())],
        "detailRow": None,
        "noDetails": [],
        "summary": [],
        "footer": [],
    }
    return json.dumps(body | changes)


def build_template_input(**changes: Any) -> PrintTemplateInput:
    values = {
        "name": "Ticket",
        "document_type": "order",
        "target": "receipt",
        "paper_width_mm": 80,
        "paper_height_mm": None,
        "body": build_body(),
        "detail_rows_per_page": 20,
        "bw_threshold": 128,
        "shrink_to_fit": True,
    }
    return PrintTemplateInput.model_validate(values | changes)


def build_logo_upload(size: tuple[int, int] = (40, 20), color: str = "navy") -> FileStorage:
    content = BytesIO()
    Image.new("RGBA", size, color).save(content, "PNG")
    return FileStorage(BytesIO(content.getvalue()), "logo.png")
