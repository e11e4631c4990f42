from io import BytesIO

from PIL import Image, ImageOps

from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 64_000_000
PHOTO_SIDE_PIXELS = 640
JPEG_QUALITY = 85


def encode_photo(content: bytes) -> bytes:
    """Return an upright, center-cropped square JPEG without metadata. Blocks, so run it in a thread."""
    try:
        image = decode_square_image(content)
    except Image.DecompressionBombError:
        raise ApiError(ErrorCode.IMAGE_TOO_MANY_PIXELS, f"image has more than {MAX_PIXEL_COUNT} pixels") from None
    # Pillow's parsers have no common exception type: malformed EXIF data raises IndexError, TypeError and others.
    except Exception:
        raise ApiError(
            ErrorCode.IMAGE_INVALID, f"file is not a complete image in one of the formats {ACCEPTED_FORMATS}"
        ) from None
    # A new image carries no metadata, and replaces transparency with white.
    photo = Image.new("RGB", image.size, "white")
    photo.paste(image, mask=image)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_square_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        side = min(PHOTO_SIDE_PIXELS, *image.size)
        image.draft("RGB", (side, side))
        ImageOps.exif_transpose(image, in_place=True)
        return ImageOps.fit(image.convert("RGBA"), (side, side))
