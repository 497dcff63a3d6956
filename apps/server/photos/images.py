from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from core.errors import ApiError, TooLargeError

PHOTO_MAX_PIXELS = 25_000_000
STORED_MAX_SIDE_PIXELS = 2048
JPEG_QUALITY = 85


class InvalidPhotoError(ApiError):
    default_code = "invalid_photo"
    default_detail = "That file isn’t a photo we can read."
    field_name = "file"


class PhotoTooLargeError(TooLargeError):
    default_detail = "That photo is too large."
    field_name = "file"


def convert_to_sanitized_jpeg(file: IO[bytes]) -> bytes:
    """Return the image as an upright JPEG of bounded size, with no metadata."""
    try:
        with Image.open(file, formats=["JPEG", "PNG"]) as original:
            if original.width * original.height > PHOTO_MAX_PIXELS:
                raise PhotoTooLargeError
            image = ImageOps.exif_transpose(original).convert("RGB")
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError from error

    image.thumbnail((STORED_MAX_SIDE_PIXELS, STORED_MAX_SIDE_PIXELS))
    # Pillow would copy the JPEG comment from `info`.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
