import { screen } from "@testing-library/react-native";

import { buildNest, buildTracker } from "@/testing/factories";
import { advanceTime, fixStartTime } from "@/testing/fakeClock";
import {
  buildPastEntry,
  listStoredEntries,
  renderNest,
} from "@/testing/loggingHelpers";
import { fillField, pressControl } from "@/testing/userActions";

const BOTTLE = buildTracker({ name: "Bottle", kind: "number", unit: "ml" });

fixStartTime();

function openEntry(overrides = {}, nest = buildNest()) {
  const entry = buildPastEntry(60, {
    id: "entry-1",
    valueNumber: 120,
    ...overrides,
  });
  return renderNest(
    { nest, trackers: [BOTTLE], entries: [entry] },
    { route: ["EntryDetail", { entryId: "entry-1" }] },
  );
}

describe("details", () => {
  it("shows what, when, who and the note", async () => {
    await openEntry({ note: "Sleepy" });

    expect(screen.getByText("120 ml")).toBeVisible();
    expect(screen.getByText("Today, 2:00 PM")).toBeVisible();
    expect(screen.getByText("Alex")).toBeVisible();
    expect(screen.getByText("Sleepy")).toBeVisible();
    expect(screen.queryByText(/Logged later|Edited/)).toBeNull();
  });

  it("says when an entry was logged later and edited", async () => {
    await openEntry({
      loggedAt: "2026-03-10T18:30:00.000Z",
      updatedAt: "2026-03-10T18:45:00.000Z",
    });

    expect(screen.getByText("Today, 2:30 PM")).toBeVisible();
    expect(screen.getByText("Today, 2:45 PM")).toBeVisible();
  });

  it("lets the owner change another member's entry", async () => {
    await openEntry({ authorUserId: "user-2" });

    expect(screen.getByRole("button", { name: "Edit entry" })).toBeVisible();
  });

  it("does not let a member change another member's entry", async () => {
    await openEntry(
      { authorUserId: "user-2" },
      buildNest({ ownerId: "user-2" }),
    );

    expect(
      screen.queryByRole("button", { name: /Edit entry|Delete entry/ }),
    ).toBeNull();
  });

  it("says so when another phone deletes the entry", async () => {
    const { server } = await openEntry();

    server.putEntry({ id: "entry-1", deletedAt: "2026-03-10T19:00:00.000Z" });
    await advanceTime(5_000);

    expect(screen.getByText("This entry is gone")).toBeVisible();
  });
});

describe("editing", () => {
  it("sends only the changed field", async () => {
    const { server } = await openEntry({ note: "Sleepy" });
    await pressControl("Edit entry");

    await fillField("Bottle, ml", "130");
    await pressControl("Save");

    expect(server.getBodies("PATCH /entries/{entryId}")).toEqual([
      { valueNumber: 130, updatedAt: expect.any(String) },
    ]);
  });

  it("edits an entry that is more than a year old", async () => {
    const { server } = await openEntry({
      occurredAt: "2024-01-01T12:00:00.000Z",
    });
    await pressControl("Edit entry");

    await fillField("Note", "First bottle");
    await pressControl("Save");

    expect(listStoredEntries(server)).toMatchObject([{ note: "First bottle" }]);
  });
});

describe("deleting", () => {
  it("deletes after the undo window", async () => {
    const { server } = await openEntry();

    await pressControl("Delete entry");
    await advanceTime(6_000);

    expect(listStoredEntries(server)).toEqual([]);
  });

  it("restores the entry on undo", async () => {
    const { server } = await openEntry();
    await pressControl("Delete entry");

    await pressControl("Undo");
    await advanceTime(6_000);

    expect(screen.getByText("Alex · 1 h ago")).toBeVisible();
    expect(listStoredEntries(server)).toHaveLength(1);
  });
});

describe("a failed entry", () => {
  async function openFailedEntry() {
    const app = await renderNest();
    app.server.handle("POST /entries", ({ body }) => ({
      results: body.entries.map(({ id }) => ({
        id,
        status: "rejected",
        error: { code: "occurred_at_in_future" },
      })),
    }));
    await pressControl("Log Feed");
    app.server.removeLastHandler();
    await pressControl("Review");
    return app;
  }

  it("shows the reason", async () => {
    await openFailedEntry();

    expect(
      screen.getByText(
        "Its time is in the future. Edit it and pick an earlier time.",
      ),
    ).toBeVisible();
  });

  it("syncs after Retry", async () => {
    const { server } = await openFailedEntry();

    await pressControl("Retry");

    expect(listStoredEntries(server)).toHaveLength(1);
  });

  it("syncs with the correction after Edit", async () => {
    const { server } = await openFailedEntry();

    await pressControl("Edit");
    await pressControl("1 h ago", "radio");
    await pressControl("Save");

    expect(listStoredEntries(server)).toMatchObject([
      { occurredAt: expect.stringContaining("2026-03-10T18:00") },
    ]);
  });

  it("is gone after Discard is confirmed", async () => {
    await openFailedEntry();

    await pressControl("Discard");
    expect(
      screen.getByText(
        "It exists only on this phone, so it will be gone for good.",
      ),
    ).toBeVisible();
    await pressControl("Discard");

    expect(screen.getByText("No activity yet")).toBeVisible();
  });
});
