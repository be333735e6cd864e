import fc from "fast-check";
import { parse } from "papaparse";

import { buildCsv } from "@/lib/reports/csv";
import { buildEntry, buildTracker } from "@/testing/factories";

function buildRow(entryFields = {}, trackerFields = {}) {
  const entry = buildEntry(entryFields);
  return {
    time: Date.parse(entry.occurredAt),
    entry,
    tracker: buildTracker(trackerFields),
    subjectName: "Biscuit",
  };
}

function parseRecords(rows, timeZone = "America/New_York") {
  return parse(buildCsv(rows, timeZone), {
    header: true,
    skipEmptyLines: true,
    delimiter: ",",
    newline: "\r\n",
  }).data;
}

describe("buildCsv", () => {
  it("writes a byte order mark, the six columns and CRLF line breaks", () => {
    expect(buildCsv([buildRow()], "America/New_York")).toBe(
      "\uFEFFdate,tracker,subject,value,note,author\r\n2026-03-10T08:00:00-04:00,Feed,Biscuit,,,Alex\r\n",
    );
  });

  it.each([
    ["UTC", "2026-03-10T12:00:00+00:00"],
    ["Asia/Kathmandu", "2026-03-10T17:45:00+05:45"],
    ["America/St_Johns", "2026-03-10T09:30:00-02:30"],
  ])("writes the date with the offset of %s", (timeZone, expectedDate) => {
    expect(parseRecords([buildRow()], timeZone)[0].date).toBe(expectedDate);
  });

  it("keeps a comma, a quote, a newline and an emoji in one record", () => {
    const row = buildRow(
      { note: 'Dry, so "lots"\nof water' },
      { name: "Gießen 🌱" },
    );

    expect(parseRecords([row])).toEqual([
      {
        date: "2026-03-10T08:00:00-04:00",
        tracker: "Gießen 🌱",
        subject: "Biscuit",
        value: "",
        note: 'Dry, so "lots"\nof water',
        author: "Alex",
      },
    ]);
  });

  it("writes the unit after the tracker's name and the number bare", () => {
    const row = buildRow(
      { valueNumber: 37.85 },
      { name: "Temperature", unit: "°C" },
    );

    expect(parseRecords([row])[0]).toMatchObject({
      tracker: "Temperature (°C)",
      value: "37.85",
    });
  });

  it.each([
    [{ valueNumber: -5 }, "-5"],
    [{ valueNumber: 0 }, "0"],
    [{ valueBool: true }, "yes"],
    [{ valueBool: false }, "no"],
    [{ valueText: "-5" }, "'-5"],
  ])("writes %j as %s", (fields, expectedValue) => {
    expect(parseRecords([buildRow(fields)])[0].value).toBe(expectedValue);
  });

  it.each([
    "=1+1",
    "+1",
    "-1",
    "@SUM(A1)",
    "\t=1",
    "=1+1\nsecond line",
    "'=1+1",
  ])("prefixes the note %j with an apostrophe", (note) => {
    expect(parseRecords([buildRow({ note })])[0].note).toBe(`'${note}`);
  });

  it("orders simultaneous entries by content", () => {
    const rows = [
      buildRow({}, { name: "Walk" }),
      buildRow({}, { name: "Feed" }),
    ];

    expect(parseRecords(rows).map((record) => record.tracker)).toEqual([
      "Feed",
      "Walk",
    ]);
  });

  it("round-trips any text", () => {
    const text = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.string({ unit: fc.constantFrom(...`=+-@'",; \t\r\n\uFEFFa🌱`) }),
    );
    const removeEscape = (field) => field.replace(/^'(?='*[=+\-@\t\r])/, "");

    fc.assert(
      fc.property(
        text,
        text,
        text,
        text,
        (name, valueText, note, authorName) => {
          const records = parseRecords([
            buildRow({ valueText, note, authorName }, { name }),
          ]);

          expect(
            records.map((record) => Object.values(record).map(removeEscape)),
          ).toEqual([
            [
              "2026-03-10T08:00:00-04:00",
              name,
              "Biscuit",
              valueText,
              note,
              authorName,
            ],
          ]);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
