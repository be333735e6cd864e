import pytest

from tended.entries import history
from tests.support.api_client import get_body, get_error
from tests.support.factories import (
    create_entry,
    create_nest,
    create_subject,
    create_tracker,
    get_history,
    get_ids,
)


@pytest.fixture
def mood_entry(owner, member, nest, tracker):
    """The one entry of two that the searches of its tests match."""
    create_entry(owner, tracker, note="Nothing special")
    subject = create_subject(owner, nest, name="Zoë")
    mood = create_tracker(owner, nest, name="Ánimo", kind="text", subjectId=subject["id"])
    return create_entry(member, mood, valueText="Müde", note="Café an der Straße, 100% Привет")


@pytest.mark.parametrize(
    "search",
    ["cafe", "CAFÉ", "cafe\u0301", "strasse", "привет", "mude", "animo", "zoe", "sam", "ü", "%"],
)
def test_search_ignores_case_and_accents_in_every_field(owner, nest, mood_entry, search):
    assert get_ids(get_history(owner, nest, search=search)) == [mood_entry["id"]]


def test_words_may_match_different_fields(owner, nest, mood_entry):
    assert get_ids(get_history(owner, nest, search=" cafe  zoe sam")) == [mood_entry["id"]]


@pytest.mark.parametrize("search", ["cafe alex", "_", "\\", "c%e", "\N{FULLWIDTH LOW LINE}"])
def test_search_needs_every_word_literally(owner, nest, mood_entry, search):
    assert get_history(owner, nest, search=search) == []


@pytest.mark.parametrize("search", ["é", "ng", "猫", "🌱", "'", "l'e", "a\\b", ":*", "&|!", "1.5"])
def test_search_finds_short_words_and_symbols(owner, nest, tracker, search):
    entry = create_entry(owner, tracker, note="l'eau\n黒猫が🌱 a\\b :* &|! 11.50 morning")

    assert get_ids(get_history(owner, nest, search=search)) == [entry["id"]]


def test_search_needs_trigrams_in_order(owner, nest, tracker):
    create_entry(owner, tracker, note="alk wal")

    assert get_history(owner, nest, search="walk") == []


def test_search_reaches_past_recent_entries(owner, nest, tracker, monkeypatch):
    monkeypatch.setattr(history, "RECENT_SEARCH_ENTRY_COUNT", 2)
    oldest = create_entry(owner, tracker, note="Vet", occurredAt="2026-01-01T08:00:00Z")
    create_entry(owner, tracker, occurredAt="2026-02-01T08:00:00Z")
    newest = create_entry(owner, tracker, note="Vet")

    assert get_ids(get_history(owner, nest, search="vet")) == [newest["id"], oldest["id"]]


def test_blank_search_matches_every_entry(owner, nest, tracker):
    entry = create_entry(owner, tracker)

    assert get_ids(get_history(owner, nest, search=" ")) == [entry["id"]]


def test_search_combines_with_filters(owner, nest, mood_entry):
    assert get_history(owner, nest, search="cafe", authorUserId=owner.user_id) == []


def test_search_follows_author_rename(owner, member, nest, mood_entry):
    member.patch("/me", {"displayName": "Inés"})

    assert get_ids(get_history(owner, nest, search="ines")) == [mood_entry["id"]]


def test_search_finds_deleted_account_in_request_language(owner, member, nest, mood_entry):
    member.delete("/me")

    response = owner.get(
        f"/nests/{nest['id']}/history?search=ehemaliges", headers={"Accept-Language": "de"}
    )

    assert get_ids(get_body(response)["entries"]) == [mood_entry["id"]]


def test_search_omits_deleted_entry(owner, nest, mood_entry):
    owner.delete(f"/entries/{mood_entry['id']}")

    assert get_history(owner, nest, search="zoe") == []


def test_search_stays_in_its_nest(non_member, mood_entry):
    assert get_history(non_member, create_nest(non_member), search="cafe") == []


def test_search_pages_through_matches(owner, nest, tracker):
    older = create_entry(owner, tracker, note="Vet", occurredAt="2026-01-01T08:00:00Z")
    create_entry(owner, tracker, occurredAt="2026-02-01T08:00:00Z")
    create_entry(owner, tracker, note="Vet")
    first_page = get_body(owner.get(f"/nests/{nest['id']}/history?search=vet&pageSize=1"))

    entries = get_history(owner, nest, search="vet", pageToken=first_page["nextPageToken"])

    assert get_ids(entries) == [older["id"]]


def test_search_refuses_long_text(owner, nest):
    response = owner.get(f"/nests/{nest['id']}/history?search={'a' * 101}")

    assert get_error(response) == (422, "invalid_request")
