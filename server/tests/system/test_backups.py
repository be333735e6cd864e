from io import BytesIO

import pytest
from PIL import Image

from tests.support.deployment import Deployment
from tests.support.factories import create_id, get_ids


@pytest.fixture
def replacement(empty_database_url, smtp_server, tmp_path):
    """A second deployment with an empty database and no media."""
    with Deployment(empty_database_url, tmp_path / "replacement", smtp_server[0]) as deployment:
        yield deployment


def create_entry_with_photo(deployment, tracker):
    entry_id, photo_id, jpeg = create_id(), create_id(), BytesIO()
    Image.new("RGB", (40, 30), "green").save(jpeg, "JPEG")
    deployment.post_entry(tracker, id=entry_id)
    files = {"id": (None, photo_id), "file": ("photo.jpg", jpeg.getvalue())}
    deployment.request("POST", f"/entries/{entry_id}/photos", files=files).raise_for_status()
    return entry_id, photo_id


def download_photo(deployment, photo_id):
    redirect = deployment.request("GET", f"/photos/{photo_id}?size=full", allow_redirects=False)
    signed_path = redirect.headers["Location"].removeprefix("https://tended.example")
    return Image.open(BytesIO(deployment.request("GET", signed_path).content))


def test_restore_brings_back_data_and_expires_cursors(deployment, replacement, mailbox, tmp_path):
    deployment.start_worker()
    deployment.sign_in(mailbox)
    tracker = deployment.create_tracker()
    nest_path = f"/nests/{tracker['nestId']}"
    entry_id, photo_id = create_entry_with_photo(deployment, tracker)
    deployment.run_flask("backups", "create", tmp_path / "backup").check_returncode()
    deployment.post_entry(tracker)
    cursor = deployment.request("GET", nest_path).json()["cursor"]

    replacement.run_flask("backups", "restore", tmp_path / "backup").check_returncode()

    replacement.start_api()
    replacement.headers = deployment.headers
    assert get_ids(replacement.request("GET", f"{nest_path}/history").json()["entries"]) == [
        entry_id
    ]
    assert download_photo(replacement, photo_id).size == (40, 30)
    # This entry takes the revision that the phone's cursor has already passed.
    replacement.post_entry(tracker)
    poll = replacement.request("GET", f"{nest_path}/entries?since={cursor}")
    assert (poll.status_code, poll.json()["code"]) == (409, "cursor_expired")
