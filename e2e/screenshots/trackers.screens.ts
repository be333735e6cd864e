import { captureScreen } from "../support/captureScreen";
import { openTab, pressButton } from "../support/controls";
import { goOffline } from "../support/device";
import { createOwner, createSubject, createTracker } from "../support/nests";
import { expect, test } from "../support/test";
import { createDemoHousehold, setProDays } from "../support/users";

test("trackers of a household", async ({ openDevice }) => {
  const { owner } = await createDemoHousehold();
  await setProDays(owner, 30);
  const page = await openDevice({ user: owner });
  await openTab(page, "Trackers");
  await captureScreen(page, "trackers-list");
  await pressButton(page, "Reorder trackers");
  await captureScreen(page, "trackers-order");
  await pressButton(page, "Close");

  await pressButton(page, /^Bottle, /);
  await captureScreen(page, "tracker-detail");
  await page
    .getByRole("heading", { name: "History" })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, "tracker-detail-history");
  await pressButton(page, "Edit tracker");
  await captureScreen(page, "tracker-editor");
  await page
    .getByText("Icon and color")
    .evaluate((label) => label.scrollIntoView());
  await captureScreen(page, "tracker-editor-options");
  await pressButton(page, /^Choose an icon/);
  await captureScreen(page, "tracker-editor-icons");
  await page.getByRole("radio", { name: "Baby" }).click();
  await pressButton(page, /^Duplicate warning/);
  await captureScreen(page, "tracker-editor-interval");
  await pressButton(page, /^No warning/);
  await pressButton(page, /^Archive tracker/);
  await captureScreen(page, "tracker-archive-confirmation");
  await pressButton(page, "Archive");
  await page
    .getByRole("button", { name: "Restore Bottle" })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, "tracker-detail-archived");
  await pressButton(page, "Back");
  await pressButton(page, /^Archived trackers/);
  await captureScreen(page, "trackers-archived");
});

test("the first subject and tracker", async ({ openDevice }) => {
  const { owner: alex } = await createOwner();
  const page = await openDevice({ user: alex });
  await openTab(page, "Trackers");
  await captureScreen(page, "trackers-empty");
  await openTab(page, "Nest");
  await pressButton(page, /^Subjects/);
  await captureScreen(page, "subjects-empty");
  await pressButton(page, "Add a subject");
  await page.getByRole("textbox", { name: "Name" }).fill("Biscuit");
  await captureScreen(page, "subject-editor");
  await pressButton(page, "Save");
  await pressButton(page, "Add Feed");
  await expect(page.getByText("Added")).toBeVisible();
  await captureScreen(page, "trackers-add");
  await pressButton(page, /^Make your own/);
  await page.getByRole("textbox", { name: "Name" }).fill("Brush teeth");
  await goOffline(page);
  await pressButton(page, "Save");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "tracker-editor-offline");
});

test("trackers and subjects with long names", async ({ openDevice }) => {
  const { owner: alex, nestId } = await createOwner();
  const subject = await createSubject(alex, {
    nestId,
    type: "pet",
    name: "Sir Bartholomew Wigglesworth the Younger",
  });
  await createTracker(alex, {
    nestId,
    subjectId: subject.id,
    name: "Evening anti-inflammatory with wet food",
  });
  const page = await openDevice({ user: alex });
  await openTab(page, "Trackers");
  await captureScreen(page, "trackers-long-names");
  await pressButton(page, /^Evening/);
  await captureScreen(page, "tracker-detail-empty");
  await pressButton(page, "Back");
  await openTab(page, "Nest");
  await pressButton(page, /^Subjects/);
  await captureScreen(page, "subjects-list");
  await pressButton(page, /^Sir/);
  await pressButton(page, /^Delete subject/);
  await captureScreen(page, "subject-delete-confirmation");
});
