import { act, screen } from "@testing-library/react-native";

import { buildNest } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

const UPLOAD_ROUTE = "POST /nests/{nestId}/imports";
const PREVIEW_ROUTE = "POST /imports/{importId}/preview";
const CONFIRM_ROUTE = "POST /imports/{importId}/confirm";

const CSV_IMPORT = {
  id: "import-1",
  nestId: "nest-1",
  fileName: "log.csv",
  state: "completed",
  entryCount: 1200,
  writtenCount: 1200,
  duplicateCount: 0,
  problemCount: 0,
  createdTrackerIds: [],
  createdAt: "2026-03-10T12:00:00.000Z",
};

const PREVIEW = {
  headerRow: 1,
  topRows: [{ number: 1, cells: ["When", "Amount"] }],
  columns: [
    { name: "When", role: "date", examples: ["3/4/24"] },
    { name: "Amount", role: "value", examples: ["120"] },
  ],
  dateFormat: "month_day_year",
  dateOptions: [
    { format: "month_day_year", example: "3/4/24", reading: "2024-03-04" },
    { format: "day_month_year", example: "3/4/24", reading: "2024-04-03" },
  ],
  decimalSeparator: "point",
  ambiguousNumber: null,
  blockers: [],
  rowCount: 1200,
  entryCount: 1200,
  duplicateCount: 0,
  problemCount: 0,
  trackers: [],
  newSubjectNames: [],
  sampleEntries: [],
  problems: [],
};

function openImport({
  preview,
  imports = [],
  byteCount = 100,
  nest = buildNest(),
} = {}) {
  const server = new FakeServer({ nest });
  server.handle("GET /nests/{nestId}/imports", () => ({ imports }));
  server.handle(UPLOAD_ROUTE, () => CSV_IMPORT);
  server.handle(PREVIEW_ROUTE, () => ({ ...PREVIEW, ...preview }));
  server.handle(CONFIRM_ROUTE, () => ({ ...CSV_IMPORT, state: "running" }));
  server.handle("GET /imports/{importId}", () => CSV_IMPORT);
  const pickCsv = async () => ({ name: "log.csv", byteCount, formPart: "" });
  return renderApp({
    server,
    services: { documentPicker: { pickCsv } },
    route: ["Import"],
  });
}

async function uploadFile(options) {
  const app = await openImport(options);
  await pressControl("Choose a file");
  await screen.findByText("Check the columns");
  return app;
}

/** Presses the control once the preview that is in flight has arrived. */
async function pressWhenEnabled(name, role = "button") {
  await screen.findByRole(role, { name, disabled: false });
  await pressControl(name, role);
}

it("refuses a file above 20 MB without uploading it", async () => {
  const { server } = await openImport({ byteCount: 20_971_521 });

  await pressControl("Choose a file");

  expect(await screen.findByRole("alert")).toHaveTextContent(/at most 20 MB/);
  expect(server.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

it("says how to save a file that is not UTF-8", async () => {
  const { server } = await openImport();
  server.refuse(UPLOAD_ROUTE, 422, "import_not_utf8");

  await pressControl("Choose a file");

  expect(await screen.findByRole("alert")).toHaveTextContent(/CSV UTF-8/);
});

it("does not continue while the date format is ambiguous", async () => {
  await uploadFile({
    preview: { dateFormat: null, blockers: ["date_format_ambiguous"] },
  });

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

it("sends every column's role when one changes", async () => {
  const { server } = await uploadFile();
  await pressControl("Amount, Value");

  await pressControl(/^Note/, "radio");

  expect(server.getBodies(PREVIEW_ROUTE).at(-1)).toEqual({
    columnRoles: ["date", "note"],
  });
});

it("drops the chosen roles when the header row changes", async () => {
  const { server } = await uploadFile();
  await pressControl("Amount, Value");
  await pressControl(/^Note/, "radio");
  await pressWhenEnabled(/^Row 1/);

  await pressControl(/^None/, "radio");

  expect(server.getBodies(PREVIEW_ROUTE).at(-1)).toEqual({
    headerRow: 0,
    columnRoles: null,
  });
});

it("names one tracker for the whole file", async () => {
  await uploadFile();
  await pressControl(/^One for the whole file/, "radio");
  await fillField("Tracker name", "Bottle");

  await pressControl("Save");

  expect(
    await screen.findByRole("radio", {
      name: "One for the whole file, Bottle",
    }),
  ).toBeChecked();
});

it("keeps the previous settings when a change fails", async () => {
  const { server } = await uploadFile();
  server.isOnline = false;

  await pressControl(/^Day, month, year/, "radio");

  expect(await screen.findByRole("alert")).toHaveTextContent(/offline/);
  expect(screen.getByRole("radio", { name: /^Month, day/ })).toBeChecked();
});

it("goes back one step on the system's back action", async () => {
  const { navigation } = await uploadFile();
  await pressControl("Continue");

  act(() => navigation.goBack());

  expect(screen.getByText("Check the columns")).toBeOnTheScreen();
});

it("gives the reason for an unreadable row", async () => {
  await uploadFile({
    preview: {
      problemCount: 1,
      problems: [{ rowNumber: 7, code: "not_a_number", text: "lots" }],
    },
  });
  await pressControl("Continue");

  await pressControl("See why");

  expect(screen.getByText("“lots” isn’t a number.")).toBeOnTheScreen();
});

it("confirms with the chosen settings", async () => {
  const { server } = await uploadFile();
  await pressControl(/^Day, month, year/, "radio");
  await pressWhenEnabled("Continue");

  await pressControl("Import 1,200 entries");

  expect(await screen.findByText("1,200 entries imported")).toBeOnTheScreen();
  expect(server.getBodies(CONFIRM_ROUTE).at(-1)).toEqual({
    dateFormat: "day_month_year",
  });
});

it("returns to the uploaded file after a failed import", async () => {
  const { server } = await uploadFile();
  server.handle("GET /imports/{importId}", () => ({
    ...CSV_IMPORT,
    state: "failed",
  }));
  await pressControl("Continue");
  await pressControl("Import 1,200 entries");

  await pressControl("Try again");

  expect(screen.getByText(/^log.csv has 1,200 rows/)).toBeOnTheScreen();
});

it("undoes an earlier import", async () => {
  const { server } = await openImport({ imports: [CSV_IMPORT] });
  server.handle("POST /imports/{importId}/undo", () =>
    server.handle("GET /imports/{importId}", () => ({
      ...CSV_IMPORT,
      state: "undone",
    })),
  );
  await pressControl("log.csv, Mar 10, 2026 · 1,200 entries");
  await pressControl("Undo this import");

  await pressControl("Undo import");

  expect(await screen.findByText("Import undone")).toBeOnTheScreen();
});

it("tells a member that only the owner imports", async () => {
  await openImport({ nest: buildNest({ ownerId: "user-2" }) });

  expect(
    screen.getByText("Only the nest’s owner can import a file."),
  ).toBeOnTheScreen();
});
