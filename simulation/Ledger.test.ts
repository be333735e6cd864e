import assert from "node:assert/strict";
import { test } from "node:test";

import { Ledger } from "./Ledger";

const toTimestamp = (milliseconds) => new Date(milliseconds).toISOString();

function findViolations(storedNote, edits) {
  const ledger = new Ledger();
  const record = ledger.getRecord("a");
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
