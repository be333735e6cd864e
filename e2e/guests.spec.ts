import { openFromNestTab, pressButton } from "./support/controls";
import { readSharedText } from "./support/device";
import { fetchHistory } from "./support/entries";
import { createGuestLink } from "./support/guestLinks";
import { createNest, createOwner, createTracker } from "./support/nests";
import { expect, test } from "./support/test";
import { createUser } from "./support/users";

async function createProNest() {
  const { owner, nestId } = await createOwner({ isPro: true });
  const bottle = await createTracker(owner, {
    nestId,
    name: "Bottle",
    kind: "number",
    unit: "ml",
  });
  const fetchEntries = () => fetchHistory(owner, nestId);
  return { owner, nestId, bottle, fetchEntries };
}

test("a guest logs in the app through a shared link until it is revoked", async ({
  openDevice,
}) => {
  const { owner, fetchEntries } = await createProNest();
  const page = await openDevice({ user: owner });
  await openFromNestTab(page, "Guest links");
  await pressButton(page, "Create a guest link");
  await page.getByRole("textbox", { name: "Guest’s name" }).fill("Noor");
  await page.getByRole("checkbox", { name: "Bottle" }).click();
  await pressButton(page, "Create");
  await pressButton(page, "Copy link");
  await expect(page.getByText("Link copied")).toBeVisible();
  const { pathname } = new URL(await readSharedText(page));

  const guestPage = await openDevice({ path: pathname });
  await pressButton(guestPage, "Log Bottle");
  await guestPage.getByRole("textbox", { name: "Bottle" }).fill("120");
  await guestPage.getByRole("button", { name: "Save" }).dblclick();
  await expect(guestPage.getByText("Noor · just now").first()).toBeVisible();
  expect(await fetchEntries()).toMatchObject([
    { authorName: "Noor", valueNumber: 120 },
  ]);

  await pressButton(page, "Revoke link");
  await pressButton(page, "Revoke");
  await expect(page.getByText(/^Revoked: /)).toBeVisible();
  await guestPage.reload();
  await expect(
    guestPage.getByText("This link is no longer active"),
  ).toBeVisible();
});

test("a signed-in guest's retry after a lost response makes one entry", async ({
  openDevice,
}) => {
  const { owner, nestId, bottle, fetchEntries } = await createProNest();
  const { token } = await createGuestLink(owner, nestId, [bottle.id]);
  const sitter = await createUser("Kim");
  await createNest(sitter, "Kim’s place");
  const page = await openDevice({ user: sitter, path: `/visit/${token}` });
  await page.route(
    "**/guest/*/entries",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, "Log Bottle");
  await page.getByRole("textbox", { name: "Bottle" }).fill("90");
  await pressButton(page, "Save");
  await expect(page.getByText(/can’t be reached/)).toBeVisible();

  await pressButton(page, "Save");

  await expect(page.getByText("Bottle logged")).toBeVisible();
  expect(await fetchEntries()).toMatchObject([
    { authorName: "Maria", valueNumber: 90 },
  ]);
});
