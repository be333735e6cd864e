import { findConflictingEntry } from "@/lib/entries/duplicates";
import { buildEntry } from "@/testing/factories";

const tracker = { minIntervalMinutes: 60 };
const noon = buildEntry({ id: "noon", occurredAt: "2026-03-10T12:00:00.000Z" });

it.each([
  ["just inside the interval after it", "2026-03-10T12:59:59.999Z", noon],
  ["exactly one interval after it", "2026-03-10T13:00:00.000Z", undefined],
  ["backdated to just before it", "2026-03-10T11:30:00.000Z", noon],
  [
    "backdated to one interval before it",
    "2026-03-10T11:00:00.000Z",
    undefined,
  ],
])("compares an entry with a time %s", (_name, occurredAt, expected) => {
  expect(findConflictingEntry(tracker, [noon], { occurredAt })).toBe(expected);
});

it("finds no conflict without a minimum interval", () => {
  expect(
    findConflictingEntry({ minIntervalMinutes: null }, [noon], {
      occurredAt: noon.occurredAt,
    }),
  ).toBeUndefined();
});

it("finds no conflict for a No", () => {
  expect(
    findConflictingEntry(tracker, [noon], {
      occurredAt: noon.occurredAt,
      valueBool: false,
    }),
  ).toBeUndefined();
});

it("skips a later No and returns the Yes before it", () => {
  const no = buildEntry({
    id: "no",
    occurredAt: "2026-03-10T12:10:00.000Z",
    valueBool: false,
  });

  expect(
    findConflictingEntry(tracker, [no, noon], {
      occurredAt: "2026-03-10T12:20:00.000Z",
    }),
  ).toBe(noon);
});

it("does not compare a stored entry with itself", () => {
  expect(findConflictingEntry(tracker, [noon], noon)).toBeUndefined();
});
