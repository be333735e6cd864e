"""Multipart bodies and requests for photos and imports."""

from io import BytesIO

from PIL import Image

from tests.support.api_client import get_body
from tests.support.factories import create_id

ONE_ROW_CSV = "date,tracker\n2026-03-01 08:00,Walk\n"


def encode_image(size=(40, 30), image_format="JPEG", mode="RGB", color="teal", **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def build_upload(content=None, upload_id=None, file_name="upload"):
    content = encode_image() if content is None else content
    content = content.encode() if isinstance(content, str) else content
    return {"id": upload_id or create_id(), "file": (BytesIO(content), file_name)}


def post_photo(user, entry, content=None, photo_id=None):
    return user.post(f"/entries/{entry['id']}/photos", data=build_upload(content, photo_id))


def create_photo(user, entry, content=None):
    return get_body(post_photo(user, entry, content))


def get_photo(user, photo_id, size="full"):
    return user.get(f"/photos/{photo_id}?size={size}", follow_redirects=True, buffered=True)


def post_csv(user, nest, content):
    return user.post(f"/nests/{nest['id']}/imports", data=build_upload(content, None, "log.csv"))


def create_draft_path(user, nest, content=ONE_ROW_CSV):
    return f"/imports/{get_body(post_csv(user, nest, content))['id']}"


def preview_csv(user, nest, content, **settings):
    return get_body(user.post(f"{create_draft_path(user, nest, content)}/preview", settings))


def import_csv(user, nest, content=ONE_ROW_CSV, **settings):
    path = create_draft_path(user, nest, content)
    get_body(user.post(f"{path}/confirm", settings))
    return get_body(user.get(path))
