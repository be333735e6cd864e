import { buildReportHtml } from "@/lib/reports/reportHtml";

function buildReport(notes, overrides = {}) {
  return {
    language: "en",
    brand: "Tended",
    title: "Maple Street",
    subtitles: [],
    tables: [
      {
        heading: "Entries",
        columns: [{ title: "Note", width: 200 }],
        trackerColumnIndex: 0,
        rows: notes.map((note) => ({ cells: [note], color: "#B24A0B" })),
      },
    ],
    formatFooter: (pageNumber, pageCount) =>
      `Page ${pageNumber} of ${pageCount}`,
    ...overrides,
  };
}

describe("buildReportHtml", () => {
  it("shows tags in a note as text", () => {
    expect(buildReportHtml(buildReport(["<b>hi</b>"]))).toContain(
      "&lt;b&gt;hi&lt;/b&gt;",
    );
  });

  it("shows tags in the title, subtitles and footer as text", () => {
    const report = buildReport([], {
      title: "<i>",
      subtitles: ["<i>"],
      formatFooter: () => "<i>",
    });

    expect(buildReportHtml(report)).not.toContain("<i>");
  });

  it("repeats the table header on every page", () => {
    const html = buildReportHtml(buildReport(Array(70).fill("Ate well")));

    expect(html.match(/<thead>|Page \d of \d/g)).toEqual([
      "<thead>",
      "Page 1 of 3",
      "<thead>",
      "Page 2 of 3",
      "<thead>",
      "Page 3 of 3",
    ]);
  });

  it("keeps every row across page breaks", () => {
    const html = buildReportHtml(buildReport(Array(70).fill("Ate well")));

    expect(html.match(/Ate well/g)).toHaveLength(70);
  });

  it.each([
    ["wrapped", "word ".repeat(200)],
    ["multi-line", "line\n".repeat(30)],
    ["East Asian", "猫".repeat(500)],
  ])("gives two long %s notes a page each", (_description, note) => {
    expect(buildReportHtml(buildReport([note, note]))).toContain("Page 2 of 2");
  });
});
