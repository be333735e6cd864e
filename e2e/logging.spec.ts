import { goOffline, goOnline } from "./support/device";
import { createEntry, fetchHistory, getPastTimestamp } from "./support/entries";
import { pressInQuickLog, readRowTexts } from "./support/logging";
import {
  addMember,
  createNest,
  createOwner,
  createTracker,
} from "./support/nests";
import { createRoutine } from "./support/pro";
import { expect, test } from "./support/test";
import { setProDays } from "./support/users";

async function createHousehold(trackerFields = {}) {
  const { owner: alex, nestId } = await createOwner();
  const tracker = await createTracker(alex, {
    nestId,
    name: "Feed dog",
    ...trackerFields,
  });
  const fetchEntries = () => fetchHistory(alex, nestId);
  return { alex, nestId, trackerId: tracker.id, fetchEntries };
}

test("acceptance 2: one tap logs a completion, and undo removes it", async ({
  openDevice,
}) => {
  const { alex, trackerId, fetchEntries } = await createHousehold();
  await createEntry(alex, { trackerId, occurredAt: getPastTimestamp(130) });
  const page = await openDevice({ user: alex });
  const rows = page.getByRole("button", { name: /^Feed dog, Alex/ });

  await pressInQuickLog(page, "Feed dog");
  await expect
    .poll(() => readRowTexts(rows))
    .toEqual([
      expect.stringContaining("Alex · just now"),
      expect.stringContaining("Alex · 2\u00a0h ago"),
    ]);

  await page.getByRole("button", { name: "Undo" }).click();
  await expect(rows).toHaveText([/Alex · 2\sh ago/]);
  await expect.poll(fetchEntries).toHaveLength(1);
});

test("acceptance 3: a number must be valid, and shows with its unit", async ({
  openDevice,
}) => {
  const { alex, fetchEntries } = await createHousehold({
    name: "Bottle",
    kind: "number",
    unit: "ml",
  });
  const page = await openDevice({ user: alex });
  const field = page.getByRole("textbox", { name: "Bottle, ml" });
  const saveButton = page.getByRole("button", { name: "Save" });
  await pressInQuickLog(page, "Bottle");

  await field.fill("abc");
  await expect(page.getByText("Enter a number.")).toBeVisible();
  await expect(saveButton).toBeDisabled();

  await field.fill("250");
  await saveButton.click();
  await expect(
    page.getByRole("button", { name: /^Bottle, 250 ml, Alex/ }),
  ).toContainText("250 ml");
  await expect.poll(fetchEntries).toMatchObject([{ valueNumber: 250 }]);
});

test("acceptance 4: another member sees an entry within 10 seconds", async ({
  openDevice,
}) => {
  const { alex, nestId } = await createHousehold();
  const samPage = await openDevice({
    user: await addMember(alex, nestId, "Sam"),
  });
  await expect(samPage.getByText("No activity yet")).toBeVisible();
  const alexPage = await openDevice({ user: alex });

  await pressInQuickLog(alexPage, "Feed dog");

  await expect(samPage.getByText("Alex · just now")).toBeVisible({
    timeout: 10_000,
  });
});

test("acceptance 5: entries logged offline wait, survive a restart, and sync", async ({
  openDevice,
}) => {
  const { alex, nestId, fetchEntries } = await createHousehold();
  await createTracker(alex, { nestId, name: "Walk dog" });
  const page = await openDevice({ user: alex });
  const badges = page.getByText("waiting to sync");
  await expect(page.getByText("No activity yet")).toBeVisible();

  await goOffline(page);
  await pressInQuickLog(page, "Feed dog");
  await pressInQuickLog(page, "Walk dog");
  await expect(badges).toHaveCount(2);
  await page.reload();
  await expect(badges).toHaveCount(2);

  await goOnline(page);
  await expect(badges).toHaveCount(0);
  expect(await fetchEntries()).toHaveLength(2);
});

test("acceptance 7: a routine of 3 trackers logs 3 entries with one run id", async ({
  openDevice,
}) => {
  const { alex, nestId, trackerId, fetchEntries } = await createHousehold();
  await setProDays(alex, 30);
  const bottle = await createTracker(alex, {
    nestId,
    name: "Bottle",
    kind: "number",
    unit: "ml",
  });
  const vitamin = await createTracker(alex, {
    nestId,
    name: "Vitamin D",
    kind: "yesno",
  });
  await createRoutine(alex, {
    nestId,
    name: "Morning",
    trackerIds: [trackerId, bottle.id, vitamin.id],
  });
  const page = await openDevice({ user: alex });

  await page.getByRole("button", { name: "Quick log" }).click();
  await page.getByRole("button", { name: "Log Morning" }).click();
  await page.getByRole("textbox", { name: "Bottle, ml" }).fill("120");
  await page.getByRole("radio", { name: "Yes" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("3 entries", { exact: true })).toBeVisible();
  await expect.poll(fetchEntries).toHaveLength(3);
  const runIds = (await fetchEntries()).map(({ routineRunId }) => routineRunId);
  expect([...new Set(runIds)]).toEqual([expect.any(String)]);
});

test("a double click on a tile logs one entry", async ({ openDevice }) => {
  const { alex } = await createHousehold();
  const page = await openDevice({ user: alex });

  await page.getByRole("button", { name: "Log Feed dog" }).dblclick();

  await expect(page.getByText("Feed dog logged")).toBeVisible();
  await expect(page.getByText("Alex · just now")).toHaveCount(1);
});

test("warns before a second entry within the minimum interval", async ({
  openDevice,
}) => {
  const { alex, nestId, trackerId, fetchEntries } = await createHousehold({
    minIntervalMinutes: 360,
  });
  await createEntry(await addMember(alex, nestId, "Sam"), {
    trackerId,
    occurredAt: getPastTimestamp(12),
  });
  const page = await openDevice({ user: alex });

  await pressInQuickLog(page, "Feed dog");
  await expect(page.getByText("Sam logged this 12 min ago")).toBeVisible();
  await page.getByRole("button", { name: "Don’t log" }).click();
  await pressInQuickLog(page, "Feed dog");
  await page.getByRole("button", { name: "Log anyway" }).click();

  await expect
    .poll(fetchEntries)
    .toMatchObject([{ authorName: "Alex" }, { authorName: "Sam" }]);
});

test("marks both entries when two phones logged offline and meet", async ({
  openDevice,
}) => {
  const { alex, nestId } = await createHousehold({ minIntervalMinutes: 360 });
  const pages = [
    await openDevice({ user: alex }),
    await openDevice({ user: await addMember(alex, nestId, "Sam") }),
  ];
  for (const page of pages) {
    await expect(page.getByText("No activity yet")).toBeVisible();
    await goOffline(page);
    await pressInQuickLog(page, "Feed dog");
  }

  for (const page of pages) await goOnline(page);

  for (const page of pages)
    await expect(page.getByText("possible duplicate")).toHaveCount(2);
});

test("a log link opens the form and logs nothing", async ({ openDevice }) => {
  const { alex, trackerId, fetchEntries } = await createHousehold();

  const page = await openDevice({ user: alex, path: `/log/${trackerId}` });

  await expect(page.getByRole("dialog", { name: "Feed dog" })).toBeVisible();
  expect(await fetchEntries()).toEqual([]);
});

test("a log link switches to the nest of its tracker", async ({
  openDevice,
}) => {
  const { alex } = await createHousehold();
  await setProDays(alex, 30);
  const cabin = await createNest(alex, "Cabin");
  const tracker = await createTracker(alex, {
    nestId: cabin.id,
    name: "Water fern",
  });
  const page = await openDevice({ user: alex });
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();

  await page.goto(`/log/${tracker.id}`);
  await page
    .getByRole("dialog", { name: "Water fern" })
    .getByRole("button", { name: "Save" })
    .click();

  await expect(page.getByRole("heading", { name: "Cabin" })).toBeVisible();
  await expect(page.getByText("Alex · just now")).toBeVisible();
});
