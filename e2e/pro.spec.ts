import { openFromNestTab, pressButton } from "./support/controls";
import { createGuestLink } from "./support/guestLinks";
import { createNest, createOwner, createTracker } from "./support/nests";
import { createRoutine, submitNewNest, switchNest } from "./support/pro";
import { expect, test } from "./support/test";
import { setProDays } from "./support/users";

test("acceptance 6: a free user's second nest opens the Paywall", async ({
  openDevice,
}) => {
  const { owner: alex } = await createOwner();
  const page = await openDevice({ user: alex });

  await submitNewNest(page, "Cabin");

  await expect(page.getByRole("heading", { name: "Tended Pro" })).toBeVisible();
  await expect(page.getByRole("radio")).toHaveCount(2);
  expect((await alex.api.get("/nests")).nests).toHaveLength(1);
});

test("a purchase creates the nest that opened the Paywall", async ({
  openDevice,
}) => {
  const { owner: alex } = await createOwner();
  const page = await openDevice({ user: alex });
  await submitNewNest(page, "Cabin");

  await pressButton(page, "Purchase");

  await expect(
    page.getByRole("button", { name: "Cabin, switch nest" }),
  ).toBeVisible();
  expect((await alex.api.get("/nests")).nests).toHaveLength(2);
});

test("a lapse stops the extra nest, its routine and its guest link, and renewal restores them", async ({
  openDevice,
}) => {
  const { owner: alex } = await createOwner({ isPro: true });
  const { id: nestId } = await createNest(alex, "Cabin");
  const feed = await createTracker(alex, { nestId, name: "Feed" });
  await createRoutine(alex, { nestId, name: "Morning", trackerIds: [feed.id] });
  const { token } = await createGuestLink(alex, nestId, [feed.id]);
  await setProDays(alex, -1);

  const page = await openDevice({ user: alex });
  await switchNest(page, "Cabin");
  await expect(page.getByText("This nest is read-only")).toBeVisible();
  await openFromNestTab(page, "Routines");
  const logRoutine = page.getByRole("button", { name: "Log Morning" });
  await expect(logRoutine).toBeDisabled();
  const guestPage = await openDevice({ path: `/visit/${token}` });
  await expect(
    guestPage.getByText("This link is no longer active"),
  ).toBeVisible();

  await pressButton(page, "Renew Pro");
  await pressButton(page, "Purchase");

  await expect(logRoutine).toBeEnabled();
  await expect(page.getByText("This nest is read-only")).toHaveCount(0);
  await guestPage.reload();
  await expect(guestPage.getByText("Logging as Maria")).toBeVisible();
});

test("a routine is created and reordered", async ({ openDevice }) => {
  const { owner: alex, nestId } = await createOwner({ isPro: true });
  await createTracker(alex, { nestId, name: "Feed" });
  await createTracker(alex, { nestId, name: "Walk" });
  const page = await openDevice({ user: alex });
  await openFromNestTab(page, "Routines");

  await pressButton(page, "Create a routine");
  await page.getByRole("textbox", { name: "Name" }).fill("Morning");
  await pressButton(page, "Add trackers");
  await page.getByRole("checkbox", { name: "Feed" }).click();
  await page.getByRole("checkbox", { name: "Walk" }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Move Walk up");
  await pressButton(page, "Save");

  await expect(page.getByText("Walk, Feed")).toBeVisible();
});
