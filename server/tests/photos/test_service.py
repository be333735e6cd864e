from functools import partial

from tended.photos.tasks import prune_detached_photos
from tests.support.api_client import get_body, get_error
from tests.support.concurrency import get_sorted_status_codes, run_concurrently
from tests.support.factories import (
    create_entry,
    create_id,
    create_subject,
    get_ids,
    get_snapshot,
    poll_changes,
)
from tests.support.uploads import build_upload, create_photo, encode_image, get_photo, post_photo


def test_other_member_polls_new_photo(owner, member, nest, entry):
    cursor = get_snapshot(member, nest)["cursor"]

    photo = create_photo(owner, entry)

    [changed_entry] = get_body(poll_changes(member, nest, cursor))["entries"]
    assert changed_entry["photos"] == [{"id": photo["id"], "width": 40, "height": 30}]


def test_repeated_upload_stores_one_photo(owner, entry):
    photo = create_photo(owner, entry)

    repeat = get_body(post_photo(owner, entry, photo_id=photo["id"]))

    assert repeat["entry"] == photo["entry"]


def test_id_of_another_entrys_photo_overwrites_nothing(owner, tracker, entry):
    photo = create_photo(owner, entry)
    original = get_photo(owner, photo["id"]).data

    response = post_photo(owner, create_entry(owner, tracker), encode_image((9, 9)), photo["id"])

    assert get_error(response) == (409, "id_conflict")
    assert get_photo(owner, photo["id"]).data == original


def test_one_of_concurrent_uploads_becomes_fourth_photo(owner, entry, list_media_files):
    for _ in range(3):
        create_photo(owner, entry)

    responses = run_concurrently([partial(post_photo, owner, entry)] * 3)

    assert get_sorted_status_codes(responses) == [201, 409, 409]
    assert len(list_media_files()) == 8


def test_upload_to_deleted_entry_is_refused(owner, entry):
    owner.delete(f"/entries/{entry['id']}")

    assert get_error(post_photo(owner, entry)) == (409, "entry_deleted")


def test_removal_keeps_other_photos(owner, entry):
    removed, kept = create_photo(owner, entry), create_photo(owner, entry)

    changed_entry = get_body(owner.delete(f"/entries/{entry['id']}/photos/{removed['id']}"))

    assert get_ids(changed_entry["photos"]) == [kept["id"]]


def test_removal_ignores_photo_of_another_entry(owner, member, tracker, entry):
    photo = create_photo(owner, entry)

    member.delete(f"/entries/{create_entry(member, tracker)['id']}/photos/{photo['id']}")

    assert get_photo(owner, photo["id"]).status_code == 200


def test_subject_photo_replaces_previous_one(owner, nest):
    path = f"/subjects/{create_subject(owner, nest)['id']}/photo"
    first_id, second_id = create_id(), create_id()
    owner.put(path, data=build_upload(upload_id=first_id))

    subject = get_body(owner.put(path, data=build_upload(upload_id=second_id)))

    assert subject["photoId"] == second_id
    assert get_photo(owner, first_id).status_code == 404


def test_subject_photo_can_be_removed(owner, nest):
    path = f"/subjects/{create_subject(owner, nest)['id']}/photo"
    owner.put(path, data=build_upload())

    assert get_body(owner.delete(path))["photoId"] is None


def test_avatar_reaches_other_members_snapshot(owner, member, nest):
    revision = get_snapshot(member, nest)["metadataRevision"]

    user = get_body(owner.put("/me/avatar", data=build_upload()))

    snapshot = get_snapshot(member, nest)
    assert snapshot["members"][0]["avatarPhotoId"] == user["avatarPhotoId"] is not None
    assert snapshot["metadataRevision"] == revision + 1


def test_avatar_can_be_removed(owner):
    owner.put("/me/avatar", data=build_upload())

    assert get_body(owner.delete("/me/avatar"))["avatarPhotoId"] is None


def test_pruning_deletes_only_files_of_deleted_photos(owner, tracker, entry, list_media_files):
    kept = create_photo(owner, create_entry(owner, tracker))
    create_photo(owner, entry)
    owner.delete(f"/entries/{entry['id']}")

    prune_detached_photos()

    assert len(list_media_files()) == 2
    assert get_photo(owner, kept["id"]).status_code == 200


def test_pruning_deletes_files_of_deleted_nest(owner, nest, entry, list_media_files):
    create_photo(owner, entry)
    owner.delete(f"/nests/{nest['id']}")

    prune_detached_photos()

    assert list_media_files() == []


def test_uploads_are_rate_limited(owner, entry):
    for _ in range(300):
        post_photo(owner, entry, b"")

    assert get_error(owner.put("/me/avatar", data=build_upload())) == (429, "rate_limited")
