import { createEntryMatcher } from "@/lib/entries/entryFilter";
import { buildEntry, buildSubject, buildTracker } from "@/testing/factories";

const nest = {
  trackersById: new Map([
    ["tracker-1", buildTracker({ name: "Gießen", subjectId: "subject-1" })],
  ]),
  subjectsById: new Map([["subject-1", buildSubject({ name: "Fern" })]]),
};
const entry = buildEntry({
  authorName: "Zoë",
  note: "By the Café",
  valueText: "Half a can",
});

it.each([
  [{}],
  [{ trackerIds: [] }],
  [{ search: "CAFE" }],
  [{ search: "half" }],
  [{ search: "giessen" }],
  [{ search: "zoe  fern" }],
  [
    {
      subjectIds: ["subject-1"],
      authorUserIds: ["user-2", "user-1"],
      search: "can",
    },
  ],
])("matches %j", (filter) => {
  expect(createEntryMatcher(filter, nest, String)(entry)).toBe(true);
});

it.each([
  [{ trackerIds: ["tracker-2"] }],
  [{ subjectIds: ["subject-2"] }],
  [{ authorUserIds: ["user-2"], search: "cafe" }],
  [{ search: "cafe rain" }],
  [{ search: "null" }],
])("rejects %j", (filter) => {
  expect(createEntryMatcher(filter, nest, String)(entry)).toBe(false);
});

it("matches the author's name as it is shown", () => {
  const matchesFilter = createEntryMatcher(
    { search: "exmiembro" },
    nest,
    () => "Exmiembro",
  );

  expect(matchesFilter(buildEntry({ authorName: "Former member" }))).toBe(true);
});
