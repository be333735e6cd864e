import { openFromNestTab } from "./support/controls";
import { readSharedText } from "./support/device";
import { createNest, createOwner } from "./support/nests";
import {
  requestSignInMail,
  submitDisplayName,
  submitSignInCode,
} from "./support/onboarding";
import { expect, test } from "./support/test";
import { createEmailAddress, createUser } from "./support/users";

test("acceptance 1: a new nest has an empty feed that offers to create a tracker", async ({
  openDevice,
}) => {
  const page = await openDevice();
  const { code } = await requestSignInMail(page, createEmailAddress());
  await submitSignInCode(page, code);
  await submitDisplayName(page, "Alex");

  await page.getByRole("button", { name: "Create a nest" }).click();
  await page.getByRole("textbox", { name: "Nest name" }).fill("Home");
  await page.getByRole("button", { name: "Create nest" }).click();

  await expect(page.getByText("No activity yet")).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Create a tracker" }),
  ).toBeVisible();
});

test("a sign-in link works once", async ({ openDevice }) => {
  const { owner: alex } = await createOwner({ nestName: "Maple Street" });
  const page = await openDevice();
  const { link } = await requestSignInMail(page, alex.session.user.email!);
  const path = new URL(link).pathname;

  await page.goto(path);
  await expect(page.getByText("Maple Street")).toBeVisible();

  const otherPage = await openDevice({ path });
  await expect(otherPage.getByText("This link no longer works")).toBeVisible();
});

test("an invite link that is opened signed out survives sign-in and a restart", async ({
  openDevice,
}) => {
  const { owner: alex } = await createOwner({ nestName: "Maple Street" });
  const ownerPage = await openDevice({ user: alex });
  await openFromNestTab(ownerPage, "Invite");
  await ownerPage.getByRole("button", { name: "Share invite" }).click();
  const [path] = /\/join\/\w+/.exec(await readSharedText(ownerPage))!;

  const page = await openDevice({ path });
  await expect(page.getByText("You’ve been invited to a nest")).toBeVisible();
  const { link } = await requestSignInMail(page, createEmailAddress());
  await page.goto(new URL(link).pathname);
  await submitDisplayName(page, "Sam");
  await page.getByRole("button", { name: "Join nest" }).click();

  await expect(page.getByText("You joined Maple Street")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a user with a nest joins another by code and switches back", async ({
  openDevice,
}) => {
  const [alex, sam] = [await createUser("Alex"), await createUser("Sam")];
  await createNest(sam, "Studio");
  const { id: nestId } = await createNest(alex, "Maple Street");
  const { code } = await alex.api.post("/invites", { body: { nestId } });
  const page = await openDevice({ user: sam });

  await openFromNestTab(page, "Studio, switch nest");
  await page.getByRole("button", { name: "Join a nest" }).click();
  await page
    .getByRole("textbox", { name: "Invite code" })
    .fill(code.toLowerCase());
  await page.getByRole("button", { name: "Join nest" }).click();
  await openFromNestTab(page, "Maple Street, switch nest");
  await page.getByRole("radio", { name: "Studio" }).click();

  await expect(page.getByText("1 member · New York time")).toBeVisible();
});
