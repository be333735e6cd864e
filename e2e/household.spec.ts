import { openFromNestTab } from "./support/controls";
import { createEntry, fetchHistory } from "./support/entries";
import { addMember, createOwner, createTracker } from "./support/nests";
import { expect, test } from "./support/test";

const POLL_TIMEOUT_MS = 15_000;

async function createHousehold() {
  const { owner: alex, nestId } = await createOwner({
    nestName: "Maple Street",
  });
  const sam = await addMember(alex, nestId, "Sam");
  const tracker = await createTracker(alex, { nestId, name: "Feed dog" });
  await createEntry(sam, { trackerId: tracker.id });
  return { alex, sam, nestId };
}

test("a removed member loses the nest, and their entries keep their name", async ({
  openDevice,
}) => {
  const { alex, sam, nestId } = await createHousehold();
  const samPage = await openDevice({ user: sam });
  await expect(samPage.getByRole("tab", { name: "Home" })).toBeVisible();
  const page = await openDevice({ user: alex });

  await openFromNestTab(page, "Members");
  await page.getByRole("button", { name: /^Sam, Member/ }).click();
  await page.getByRole("button", { name: "Remove from nest" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();

  await expect(samPage.getByText("Welcome, Sam")).toBeVisible({
    timeout: POLL_TIMEOUT_MS,
  });
  await expect
    .poll(() => samPage.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain("Feed dog");
  expect(await fetchHistory(alex, nestId)).toMatchObject([
    { authorName: "Sam" },
  ]);
});

test("a transfer gives the owner's controls to the member", async ({
  openDevice,
}) => {
  const { alex, sam } = await createHousehold();
  const samPage = await openDevice({ user: sam });
  await openFromNestTab(samPage, "Members");
  const page = await openDevice({ user: alex });

  await openFromNestTab(page, "Members");
  await page.getByRole("button", { name: /^Sam, Member/ }).click();
  await page.getByRole("button", { name: "Make owner" }).click();
  await page.getByRole("button", { name: "Transfer ownership" }).click();

  await expect(page.getByRole("button", { name: "Leave nest" })).toBeVisible();
  await expect(
    samPage.getByRole("button", { name: "Invite someone" }),
  ).toBeVisible({ timeout: POLL_TIMEOUT_MS });
});

test("a deleted account's entries stay without its name", async ({
  openDevice,
}) => {
  const { alex, sam, nestId } = await createHousehold();
  const page = await openDevice({ user: sam });

  await openFromNestTab(page, "Account");
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();

  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await expect(page.getByText("Know what’s done")).toBeVisible();
  expect(await fetchHistory(alex, nestId)).toMatchObject([
    { authorName: "Former member" },
  ]);
});

test("an owner deletes their nest on the way to deleting their account", async ({
  openDevice,
}) => {
  const { alex } = await createHousehold();
  const page = await openDevice({ user: alex });

  await openFromNestTab(page, "Account");
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Transfer or delete" }).click();
  await page.getByRole("button", { name: "Delete nest" }).click();
  await page.getByRole("button", { name: "Delete for everyone" }).click();
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();

  await expect(page.getByText("Know what’s done")).toBeVisible();
  await expect(alex.api.get("/me")).rejects.toMatchObject({ status: 401 });
});
