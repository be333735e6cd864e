import { createOwner } from "./support/nests";
import { expect, test } from "./support/test";

test("a new nest gets a pet, a suggested tracker and its first entry", async ({
  openDevice,
}) => {
  const { owner: alex } = await createOwner();
  const page = await openDevice({ user: alex });

  await page.getByRole("button", { name: "Create a tracker" }).click();
  await page
    .getByRole("button", { name: "Add a person, pet, plant or thing" })
    .click();
  await page.getByRole("textbox", { name: "Name" }).fill("Biscuit");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Add Feed" }).click();
  await expect(page.getByText("Added")).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Log Feed · Biscuit" }).click();

  await expect(page.getByText("Alex · just now")).toBeVisible();
});
