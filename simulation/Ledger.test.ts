import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { Ledger } from "./Ledger";

const toTimestamp = (milliseconds) => new Date(milliseconds).toISOString();

function findViolations(storedNote, edits) {
  const ledger = new Ledger();
  const record = ledger.getOrCreateRecord("a");
  record.edits = edits.map(([note, madeAt, updatedAt]) => ({
    note,
    madeAt: toTimestamp(madeAt),
    updatedAt: toTimestamp(updatedAt),
  }));
  return ledger.findViolations([
    { id: "a", valueText: record.marker, note: storedNote },
  ]);
}

test("a later edit that did not hold is reported", () => {
  const violations = findViolations("first", [
    ["first", 100, 100],
    ["second", 200, 200],
  ]);

  assert.deepEqual(violations, ["edit lost: entryId=a note=second"]);
});

test("an earlier edit from a clock that is ahead may lose to a later one", () => {
  const violations = findViolations("second", [
    ["first", 100, 250],
    ["second", 200, 200],
  ]);

  assert.deepEqual(violations, []);
});

test("a confirmed entry without its photo is reported", () => {
  const ledger = new Ledger();
  const record = ledger.getOrCreateRecord("a");
  record.isCreateConfirmed = true;
  record.photoIds = ["photo"];

  const violations = ledger.findViolations([
    { id: "a", valueText: record.marker, photos: [] },
  ]);

  assert.deepEqual(violations, ["photo lost: entryId=a"]);
});

describe("a run of two entries, of which the server has one", () => {
  function createRun() {
    const ledger = new Ledger();
    ledger.getOrCreateRecord("a").routineRunId = "run";
    ledger.getOrCreateRecord("b").routineRunId = "run";
    const { marker } = ledger.getOrCreateRecord("a");
    const storedEntry = { id: "a", valueText: marker, routineRunId: "run" };
    return { ledger, storedEntry };
  }

  test("is reported", () => {
    const { ledger, storedEntry } = createRun();

    const violations = ledger.findViolations([storedEntry]);

    assert.deepEqual(violations, ["partial run: routineRunId=run"]);
  });

  test("is accepted if a user deleted the other", () => {
    const { ledger, storedEntry } = createRun();
    ledger.getOrCreateRecord("b").confirmedDeleteCount = 1;

    const violations = ledger.findViolations([storedEntry]);

    assert.deepEqual(violations, []);
  });
});
