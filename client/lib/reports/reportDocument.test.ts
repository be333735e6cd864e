import { buildReportDocument } from "@/lib/reports/reportDocument";
import { buildReportRows } from "@/lib/reports/reportRows";
import { parseIsoDay } from "@/lib/time/zonedDays";
import { createDeviceFormatter } from "@/locales/createDeviceFormatter";
import { i18n } from "@/locales/i18n";
import { buildEntry, buildTracker } from "@/testing/factories";

function buildTableCells(trackerFields, entryFields) {
  const scope = {
    range: {
      firstDay: parseIsoDay("2026-03-01"),
      lastDay: parseIsoDay("2026-03-31"),
    },
    timeZone: "America/New_York",
    trackers: [buildTracker(trackerFields)],
    subjects: [],
  };
  const rows = buildReportRows(
    entryFields.map((fields) => buildEntry(fields)),
    scope,
  );
  const { tables } = buildReportDocument(rows, {
    nestName: "Home",
    scope,
    now: Date.parse("2026-04-01T12:00Z"),
    language: "en",
    formatter: createDeviceFormatter(scope.timeZone),
    t: i18n.getFixedT("en", ["reports", "common"]),
  });
  const [summary, entries] = tables.map((table) =>
    table.rows.map((row) => row.cells),
  );
  return { summary, entries };
}

describe("buildReportDocument", () => {
  it("summarizes a temperature without a total", () => {
    const { summary } = buildTableCells(
      { name: "Fever", kind: "number", unit: "°C" },
      [
        { valueNumber: 37.9, occurredAt: "2026-03-10T15:00:00.000Z" },
        { valueNumber: 37.8 },
      ],
    );

    expect(summary).toEqual([
      [
        "Fever",
        "2",
        "Average 37.85\u00a0°C\nLowest 37.8\u00a0°C, highest 37.9\u00a0°C",
        "3\u00a0h",
        "3\u00a0h",
      ],
    ]);
  });

  it("summarizes yes and no apart", () => {
    const { summary } = buildTableCells({ kind: "yesno" }, [
      { valueBool: false },
    ]);

    expect(summary).toEqual([["Feed", "1", "0 yes, 1 no", "", ""]]);
  });

  it("lists an active tracker without entries", () => {
    expect(buildTableCells({}, []).summary).toEqual([
      ["Feed", "0", "", "", ""],
    ]);
  });

  it("omits an archived tracker without entries", () => {
    expect(buildTableCells({ archived: true }, []).summary).toEqual([]);
  });

  it("lists an entry with its time in the nest's zone", () => {
    const { entries } = buildTableCells({}, [{ note: "Half" }]);

    expect(entries).toEqual([
      ["Mar 10, 2026", "8:00\u00a0AM", "Feed", "", "Done", "Half", "Alex"],
    ]);
  });
});

describe("in German", () => {
  beforeEach(() => i18n.changeLanguage("de"));
  afterEach(() => i18n.changeLanguage("en"));

  it("translates the author of a deleted account", () => {
    const { entries } = buildTableCells({}, [{ authorName: "Former member" }]);

    expect(entries[0].at(-1)).toBe("Ehemaliges Mitglied");
  });
});
