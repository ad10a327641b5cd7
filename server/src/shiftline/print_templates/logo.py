"""Converts an uploaded logo into a small opaque PNG that a phone can cache and decode."""

import base64
from io import BytesIO

from PIL import Image, ImageOps
from werkzeug.datastructures import FileStorage

from shiftline.core.errors import InvalidFieldError
from shiftline.print_templates.schemas import PrintLogo

MAX_LOGO_BYTES = 5 * 1024 * 1024
MAX_LOGO_PIXELS = 25_000_000
STORED_LOGO_SIZE_PX = (600, 300)
NEAR_WHITE_LEVEL = 248


def convert_logo(upload: FileStorage) -> bytes:
    content = upload.read(MAX_LOGO_BYTES + 1)
    if len(content) > MAX_LOGO_BYTES:
        message = f"logo must be at most {MAX_LOGO_BYTES} bytes"
        raise InvalidFieldError("logo", "logoTooLarge", message, {"maxBytes": MAX_LOGO_BYTES})
    image = decode_image(content)
    image.thumbnail(STORED_LOGO_SIZE_PX)
    flattened = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image)
    quantized = flattened.convert("RGB").quantize()
    # Quantizing averages white with its neighbors, which would print as a faint box.
    palette = quantized.getpalette() or []
    quantized.putpalette([255 if level >= NEAR_WHITE_LEVEL else level for level in palette])
    output = BytesIO()
    quantized.save(output, "PNG", optimize=True)
    return output.getvalue()


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=["PNG", "JPEG"])
        if image.width * image.height <= MAX_LOGO_PIXELS:
            return ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        pass
    message = f"logo must be a PNG or JPEG image of at most {MAX_LOGO_PIXELS} pixels"
    raise InvalidFieldError("logo", "invalidLogo", message, {"maxPixels": MAX_LOGO_PIXELS})


def build_logo_response(png: bytes) -> PrintLogo:
    width_px, height_px = Image.open(BytesIO(png)).size
    return PrintLogo(
        width_px=width_px, height_px=height_px, png_base64=base64.b64encode(png).decode()
    )
