"""Turns an untrusted upload into upright JPEGs that carry no metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from tended import limits
from tended.errors import ErrorCode, RequestError
from tended.photos.schemas import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
THUMBNAIL_EDGE_PIXELS = 384


@dataclass(frozen=True)
class EncodedImage:
    width: int
    height: int
    jpegs: dict[PhotoSize, bytes]


def encode_upload(stream: IO[bytes]) -> EncodedImage:
    content = stream.read()
    if len(content) > limits.PHOTO_MAX_BYTES:
        raise RequestError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"file size={len(content)} exceeds photoMaxBytes={limits.PHOTO_MAX_BYTES}",
        )
    image = decode_image(content)
    thumbnail = shrink_image(image, THUMBNAIL_EDGE_PIXELS)
    jpegs = {PhotoSize.FULL: encode_jpeg(image), PhotoSize.THUMBNAIL: encode_jpeg(thumbnail)}
    return EncodedImage(image.width, image.height, jpegs)


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        # `open` reads only the header, so no pixel is allocated before this check.
        if image.width * image.height > limits.PHOTO_MAX_PIXELS:
            raise Image.DecompressionBombError
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
        pixels = shrink_image(image, limits.PHOTO_MAX_EDGE_PIXELS).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise RequestError(
            ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds photoMaxPixels={limits.PHOTO_MAX_PIXELS}"
        ) from error
    # Pillow raises many types for corrupt pixels or EXIF, including KeyError and TypeError.
    except Exception as error:
        raise RequestError(
            ErrorCode.PHOTO_INVALID, f"file is not a complete image in {ACCEPTED_FORMATS}"
        ) from error
    # A new image inherits no EXIF block or comment, and gives transparent pixels a background.
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    return canvas


def shrink_image(image: Image.Image, max_edge_pixels: int) -> Image.Image:
    """`Image.thumbnail` would round the short edge of a very narrow image down to 0."""
    scale = min(1, max_edge_pixels / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return image.resize((width, height))


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
