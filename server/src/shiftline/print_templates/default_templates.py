import json
from importlib.resources import files

from shiftline.print_templates.schemas import PrintTemplateInput


def load_default_templates() -> dict[str, PrintTemplateInput]:
    """Return the templates that a new company gets, by their key in defaults/index.json."""
    directory = files("shiftline.print_templates") / "defaults"
    index = json.loads((directory / "index.json").read_text("utf-8"))
    return {
        key: PrintTemplateInput.model_validate(
            entry | {"body": (directory / entry["bodyFile"]).read_text("utf-8")}
        )
        for key, entry in index.items()
    }
