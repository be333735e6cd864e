import { act, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/time/durations";
import { i18n } from "@/locales/i18n";
import { buildEntry, buildSession, buildTracker } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

const VIEW_ROUTE = "GET /guest/{token}";
const ENTRIES_ROUTE = "POST /guest/{token}/entries";
const route = ["GuestLog", { token: "abc" }];

async function renderGuestLog(
  trackerFields = {},
  session = null,
  entries = [],
) {
  const view = {
    nestName: "Cabin",
    timezone: "Europe/Berlin",
    guestName: "Maria",
    expiresAt: "2099-01-05T17:00:00.000Z",
    trackers: [{ ...buildTracker(), subjectName: "Biscuit", ...trackerFields }],
    entries,
  };
  const server = new FakeServer();
  server.handle(VIEW_ROUTE, () => JSON.parse(JSON.stringify(view)));
  server.handle(ENTRIES_ROUTE, ({ body: { entries } }) => {
    view.entries.unshift({ ...entries[0], authorName: "Maria" });
    return { results: [{ id: entries[0].id, status: "accepted" }] };
  });
  await renderApp({ server, session, route });
  await screen.findByText("Logging as Maria");
  const getSentEntries = () =>
    server.getRequests(ENTRIES_ROUTE).flatMap(({ body }) => body.entries);
  return { server, view, getSentEntries };
}

const openForm = () => pressControl("Log Feed · Biscuit");

async function saveForm() {
  await pressControl("Save");
  await screen.findByText("Feed logged");
}

it("shows the link's end in the nest's time zone", async () => {
  await renderGuestLog();

  expect(
    screen.getByText(/Link ends: Jan 5, 2099, 6:00\sPM/),
  ).toBeOnTheScreen();
});

it("logs a completion with a note", async () => {
  await renderGuestLog();

  await openForm();
  await fillField("Note", "Ate it all");
  await saveForm();

  expect(await screen.findByText("Maria · just now")).toBeOnTheScreen();
  expect(screen.getByText("Ate it all")).toBeOnTheScreen();
});

it.each([
  ["number", "2,5", { valueNumber: 2.5 }],
  ["text", "Kibble", { valueText: "Kibble" }],
])("logs a %s", async (kind, input, expected) => {
  const { getSentEntries } = await renderGuestLog({ kind });

  await openForm();
  await fillField("Feed", input);
  await saveForm();

  expect(getSentEntries()).toMatchObject([expected]);
});

it("logs a yes or no", async () => {
  const { getSentEntries } = await renderGuestLog({ kind: "yesno" });

  await openForm();
  await pressControl("No", "radio");
  await saveForm();

  expect(getSentEntries()).toMatchObject([{ valueBool: false }]);
});

it("sends no session token for a signed-in user", async () => {
  const { server } = await renderGuestLog({}, buildSession());

  await openForm();
  await saveForm();

  expect(
    server.getRequests(ENTRIES_ROUTE)[0].headers.Authorization,
  ).toBeUndefined();
});

it("keeps the input when the request fails", async () => {
  const { server } = await renderGuestLog();
  await openForm();
  await fillField("Note", "Ate it all");
  server.isOnline = false;

  await pressControl("Save");

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Ate it all");
});

it("repeats the entry's id on a retry", async () => {
  const { server, getSentEntries } = await renderGuestLog();
  await openForm();
  server.refuse(ENTRIES_ROUTE, 503, "service_unavailable");
  await pressControl("Save");
  await screen.findByText(/unavailable right now/);
  server.removeLastHandler();

  await saveForm();

  const [first, second] = getSentEntries();
  expect(second.id).toBe(first.id);
});

it("shows why the server rejected the entry", async () => {
  const { server } = await renderGuestLog();
  const error = { code: "invalid_value", message: "kind=number" };
  server.handle(ENTRIES_ROUTE, () => ({
    results: [{ status: "rejected", error }],
  }));

  await openForm();
  await pressControl("Save");

  expect(
    await screen.findByText(/no longer fits this tracker/),
  ).toBeOnTheScreen();
});

describe("with an entry logged since the screen loaded", () => {
  async function saveDuplicate() {
    const result = await renderGuestLog({ minIntervalMinutes: 60 });
    const occurredAt = new Date(Date.now() - 10 * MINUTE_MS).toISOString();
    result.view.entries.push(buildEntry({ authorName: "Sam", occurredAt }));
    await openForm();
    await pressControl("Save");
    return result;
  }

  it("warns before sending", async () => {
    const { getSentEntries } = await saveDuplicate();

    expect(await screen.findByText(/^Sam logged this/)).toBeOnTheScreen();
    expect(getSentEntries()).toEqual([]);
  });

  it("sends the entry once confirmed", async () => {
    const { getSentEntries } = await saveDuplicate();

    await pressControl("Log anyway");

    await screen.findByText("Feed logged");
    expect(getSentEntries()).toHaveLength(1);
  });
});

it.each([
  [410, "guest_link_inactive"],
  [404, "not_found"],
])("shows a link that answers %i as inactive", async (status, code) => {
  const server = new FakeServer();
  server.refuse(VIEW_ROUTE, status, code);

  await renderApp({ server, session: null, route });

  expect(
    await screen.findByText("This link is no longer active"),
  ).toBeOnTheScreen();
});

it("blocks logging when the link ends while the form is open", async () => {
  const { server } = await renderGuestLog();
  await openForm();
  server.refuse(VIEW_ROUTE, 410, "guest_link_inactive");
  server.refuse(ENTRIES_ROUTE, 410, "guest_link_inactive");

  await pressControl("Save");

  expect(
    await screen.findByText("This link is no longer active"),
  ).toBeOnTheScreen();
});

it("says so when an earlier attempt stored other input", async () => {
  const { server } = await renderGuestLog();
  server.handle(ENTRIES_ROUTE, ({ body: { entries } }) => ({
    results: [{ status: "accepted", entry: { ...entries[0], note: null } }],
  }));
  await openForm();
  await fillField("Note", "Ate it all");

  await pressControl("Save");

  expect(await screen.findByText(/last change wasn’t saved/)).toBeOnTheScreen();
});

describe("a tracker's last entry", () => {
  function renderWithEntry(trackerFields, entryFields) {
    const occurredAt = new Date().toISOString();
    return renderGuestLog(trackerFields, null, [
      buildEntry({ occurredAt, ...entryFields }),
    ]);
  }

  afterEach(() => act(() => i18n.changeLanguage("en")));

  it("shows that the answer was No", async () => {
    await renderWithEntry({ kind: "yesno" }, { valueBool: false });

    expect(screen.getByText("Alex · No · just now")).toBeOnTheScreen();
  });

  it("has the author of a deleted account in the app's language", async () => {
    await renderWithEntry({}, { authorName: "Former member" });

    await act(() => i18n.changeLanguage("de"));

    expect(screen.getAllByText(/^Ehemaliges Mitglied/)).toHaveLength(2);
  });
});
