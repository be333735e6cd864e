import errno
import os
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from tended.errors import RequestError
from tended.photos.images import encode_upload
from tests.support.api_client import get_error
from tests.support.factories import get_history
from tests.support.uploads import create_photo, encode_image, get_photo, post_photo


def open_photo(user, photo, size="full"):
    return Image.open(BytesIO(get_photo(user, photo["id"], size).data))


def build_camera_jpeg(size=(4000, 3000)):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 0.0)}
    return encode_image(size, exif=exif, comment="At home")


def test_upload_rotates_and_resizes_camera_photo(owner, entry):
    photo = create_photo(owner, entry, build_camera_jpeg())

    assert (photo["width"], photo["height"]) == open_photo(owner, photo).size == (1536, 2048)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_upload_removes_metadata(owner, entry, size):
    photo = create_photo(owner, entry, build_camera_jpeg())

    assert [marker for marker, _ in open_photo(owner, photo, size).applist] == ["APP0"]


def test_thumbnail_is_small(owner, entry):
    photo = create_photo(owner, entry, encode_image((2048, 1024)))

    assert open_photo(owner, photo, "thumbnail").size == (384, 192)


def test_very_narrow_image_keeps_one_pixel(owner, entry):
    photo = create_photo(owner, entry, encode_image((6000, 1)))

    assert open_photo(owner, photo, "thumbnail").size == (384, 1)


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(st.integers(0, 199), st.integers(0, 255))
def test_corrupt_header_gives_photo_or_refusal(offset, byte):
    content = bytearray(build_camera_jpeg((8, 6)))
    content[offset] = byte

    try:
        outcome = "accepted" if encode_upload(BytesIO(content)).width > 0 else "empty"
    except RequestError as error:
        outcome = error.code

    assert outcome in ("accepted", "photo_invalid", "payload_too_large")


def test_transparent_png_becomes_white_jpeg(owner, entry):
    photo = create_photo(owner, entry, encode_image((8, 8), "PNG", "RGBA", (0, 0, 0, 0)))

    image = open_photo(owner, photo)
    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        (lambda: b"", (422, "photo_invalid")),
        (lambda: b"<svg onload='alert(1)'/>", (422, "photo_invalid")),
        (lambda: encode_image(image_format="TIFF"), (422, "photo_invalid")),
        (lambda: encode_image((800, 600))[:-2000], (422, "photo_invalid")),
        (lambda: encode_image((13_000, 13_000), "PNG", "1", 0), (413, "payload_too_large")),
        (lambda: encode_image().ljust(10 * 1024 * 1024 + 1), (413, "payload_too_large")),
        (lambda: encode_image().ljust(11 * 1024 * 1024), (413, "payload_too_large")),
    ],
    ids=["empty", "not_image", "other_format", "truncated", "pixels", "one_byte_over", "11_mb"],
)
def test_bad_upload_is_refused_and_leaves_no_file(
    owner, entry, list_media_files, build_content, expected_error
):
    response = post_photo(owner, entry, build_content())

    assert get_error(response) == expected_error
    assert list_media_files() == []


def test_upload_accepts_exactly_10_mb(owner, entry):
    assert post_photo(owner, entry, encode_image().ljust(10 * 1024 * 1024)).status_code == 201


def test_full_disk_leaves_neither_file_nor_photo(owner, nest, entry, list_media_files, monkeypatch):
    def fail_on_second_file(_descriptor):
        if len(list_media_files()) == 2:
            raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", fail_on_second_file)

    response = post_photo(owner, entry)

    assert get_error(response) == (503, "service_unavailable")
    assert (list_media_files(), get_history(owner, nest)[0]["photos"]) == ([], [])
