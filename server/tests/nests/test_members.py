from tests.support.api_client import get_error
from tests.support.factories import (
    add_member,
    create_entry,
    create_invite,
    create_nest,
    create_reminder,
    expire_pro,
    get_history,
    get_snapshot,
    grant_pro,
    remove_member,
)


def transfer_nest(owner, nest, new_owner):
    return owner.post(f"/nests/{nest['id']}/transfer", {"userId": new_owner.user_id})


def test_member_can_leave(member, nest):
    member.delete(f"/nests/{nest['id']}/members/{member.user_id}")

    assert get_error(member.get(f"/nests/{nest['id']}")) == (403, "membership_removed")


def test_owner_cannot_leave(owner, nest):
    response = owner.delete(f"/nests/{nest['id']}/members/{owner.user_id}")

    assert get_error(response) == (409, "owner_must_transfer")


def test_removing_non_member_is_not_found(owner, non_member, nest):
    response = owner.delete(f"/nests/{nest['id']}/members/{non_member.user_id}")

    assert get_error(response) == (404, "not_found")


def test_removed_members_entries_keep_name(owner, member, nest, tracker):
    create_entry(member, tracker)

    remove_member(owner, nest, member)

    assert get_history(owner, nest)[0]["authorName"] == "Sam"


def test_removal_deletes_members_reminders(owner, member, nest, tracker):
    create_reminder(member, tracker)

    remove_member(owner, nest, member)

    assert member.get("/reminders").json == {"reminders": []}


def test_removed_former_owner_cannot_rejoin_with_own_invite(owner, member, nest):
    invite = create_invite(owner, nest)
    transfer_nest(owner, nest, member)

    remove_member(member, nest, owner)

    assert get_error(owner.post(f"/invites/{invite['code']}/accept")) == (410, "invite_revoked")


def test_transfer_swaps_roles(owner, member, nest):
    transfer_nest(owner, nest, member)

    assert [row["role"] for row in get_snapshot(owner, nest)["members"]] == ["member", "owner"]


def test_pro_follows_new_owner(owner, member, nest):
    grant_pro(owner)

    assert transfer_nest(owner, nest, member).json["proExpiresAt"] is None


def test_transfer_requires_capacity_of_new_owner(owner, member, nest):
    create_nest(member)

    assert get_error(transfer_nest(owner, nest, member)) == (409, "new_owner_at_nest_limit")


def test_transfer_to_removed_member_is_not_found(owner, member, nest):
    remove_member(owner, nest, member)

    assert get_error(transfer_nest(owner, nest, member)) == (404, "not_found")


def test_older_transferred_nest_does_not_freeze_recipients_own(owner, member, nest):
    create_nest(member, name="Flat")
    grant_pro(member)

    transfer_nest(owner, nest, member)
    expire_pro(member)

    nests = member.get("/nests").json["nests"]
    assert {row["name"]: row["isPrimary"] for row in nests} == {"Home": False, "Flat": True}


def test_transfer_of_primary_nest_makes_next_one_primary(owner, non_member, nest, read_only_nest):
    before = get_snapshot(owner, read_only_nest)

    transfer_nest(owner, nest, add_member(owner, nest, non_member))

    after = get_snapshot(owner, read_only_nest)
    assert after["nest"]["isPrimary"] is True
    assert after["metadataRevision"] > before["metadataRevision"]
