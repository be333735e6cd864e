"""Reads back what an import stored, in a form that a test can compare with a literal."""

from tests.support.factories import get_history, get_snapshot


def list_trackers(user, nest):
    """Return (name, subject name, kind, unit) for each tracker, by id."""
    snapshot = get_snapshot(user, nest)
    subject_names = {subject["id"]: subject["name"] for subject in snapshot["subjects"]}
    return {
        row["id"]: (row["name"], subject_names.get(row["subjectId"]), row["kind"], row["unit"])
        for row in snapshot["trackers"]
    }


def list_entries(user, nest):
    """Return (time, tracker name, value, note, author) for each entry, oldest first."""
    trackers = list_trackers(user, nest)
    rows = [
        (
            row["occurredAt"][:19],
            trackers[row["trackerId"]][0],
            get_value(row),
            row["note"],
            row["authorName"],
        )
        for row in get_history(user, nest, pageSize=1000)
    ]
    return sorted(rows, key=lambda row: row[:2])


def get_value(entry):
    values = entry["valueNumber"], entry["valueText"], entry["valueBool"]
    return next((value for value in values if value is not None), None)


def list_problems(preview):
    return [(item["rowNumber"], item["code"], item["text"]) for item in preview["problems"]]
