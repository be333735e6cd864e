from datetime import timedelta

import pytest

from tests.support.api_client import get_body, get_error
from tests.support.factories import remove_member
from tests.support.uploads import build_upload, create_photo, get_photo


@pytest.fixture
def photo(owner, entry):
    return create_photo(owner, entry)


@pytest.fixture
def members_url(member, photo):
    return member.get(f"/photos/{photo['id']}").location


def test_signed_url_needs_no_session(anonymous, photo):
    response = anonymous.get(photo["url"], buffered=True)

    assert (response.status_code, response.mimetype) == (200, "image/jpeg")


def test_shared_caches_may_not_store_photo(anonymous, members_url):
    assert anonymous.get(members_url, buffered=True).headers["Cache-Control"] == "no-store"


def test_signed_url_expires(anonymous, members_url, time_machine):
    time_machine.shift(timedelta(minutes=11))

    assert get_error(anonymous.get(members_url)) == (404, "not_found")


def test_altered_url_is_refused(anonymous, members_url):
    assert get_error(anonymous.get(members_url[:-4] + "AAAA")) == (404, "not_found")


def test_signed_url_ends_with_membership(anonymous, owner, member, nest, members_url):
    remove_member(owner, nest, member)

    assert get_error(anonymous.get(members_url)) == (403, "membership_removed")


def test_signed_url_ends_with_entry(anonymous, owner, entry, members_url):
    owner.delete(f"/entries/{entry['id']}")

    assert get_error(anonymous.get(members_url)) == (404, "not_found")


def test_missing_file_is_not_found(anonymous, members_url, list_media_files):
    for path in list_media_files():
        path.unlink()

    assert get_error(anonymous.get(members_url)) == (404, "not_found")


def test_avatar_is_visible_only_within_shared_nests(owner, member, non_member):
    photo_id = get_body(owner.put("/me/avatar", data=build_upload()))["avatarPhotoId"]

    responses = [get_photo(viewer, photo_id) for viewer in (owner, member, non_member)]

    assert [response.status_code for response in responses] == [200, 200, 404]


def test_removed_member_loses_avatars(owner, member, nest):
    photo_id = get_body(owner.put("/me/avatar", data=build_upload()))["avatarPhotoId"]

    remove_member(owner, nest, member)

    assert get_photo(member, photo_id).status_code == 404
