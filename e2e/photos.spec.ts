import { openFromNestTab, swipeLeft } from "./support/controls";
import { goOffline, goOnline } from "./support/device";
import { chooseFile } from "./support/files";
import { addMember, createOwner, createTracker } from "./support/nests";
import {
  addCameraPhoto,
  expectImageWidth,
  openEntryForm,
  takePicture,
} from "./support/photos";
import { expect, test } from "./support/test";

async function createHousehold() {
  const { owner: alex, nestId } = await createOwner();
  await createTracker(alex, { nestId, name: "Walk" });
  return { alex, sam: await addMember(alex, nestId, "Sam") };
}

test("a photo logged offline survives a restart, uploads and shows on another device", async ({
  openDevice,
}) => {
  const { alex, sam } = await createHousehold();
  const alexPage = await openDevice({ user: alex });
  await openEntryForm(alexPage, "Walk");
  await goOffline(alexPage);
  await addCameraPhoto(alexPage);
  await alexPage.getByRole("button", { name: "Save" }).click();
  await expect(alexPage.getByText("waiting to sync")).toBeVisible();

  await alexPage.reload();
  await expectImageWidth(
    alexPage.getByRole("button", { name: "Photo 1 of 1, waiting to upload" }),
    1536,
  );
  await goOnline(alexPage);

  const samPage = await openDevice({ user: sam });
  const thumbnail = samPage.getByRole("button", { name: "Photo 1 of 1" });
  await expectImageWidth(thumbnail, 288);
  await thumbnail.click();
  await expectImageWidth(samPage.getByRole("dialog"), 1536);
});

test("the viewer swipes to the next photo and zooms on a double tap", async ({
  openDevice,
}) => {
  const { alex } = await createHousehold();
  const page = await openDevice({ user: alex });
  await openEntryForm(page, "Walk");
  await addCameraPhoto(page);
  await addCameraPhoto(page, "front");
  await page.getByRole("button", { name: "Photo 1 of 2" }).click();
  await expectImageWidth(page.getByRole("dialog"), 1536);

  await swipeLeft(page);
  const viewer = page.getByRole("dialog", { name: "Photo 2 of 2" });
  await expect(viewer).toBeVisible();
  await page.mouse.dblclick(195, 420, { delay: 40 });

  await expect
    .poll(async () => (await viewer.locator("img").last().boundingBox())?.width)
    .toBeGreaterThan(1000);
});

test("a subject's photo and a member's avatar show on another device", async ({
  openDevice,
}) => {
  const { alex, sam } = await createHousehold();
  const page = await openDevice({ user: alex });
  await openFromNestTab(page, "Account");
  await page.getByRole("button", { name: "Add a photo" }).click();
  const library = page.getByRole("button", { name: "Choose from library" });
  await chooseFile(library, "portrait.png", await page.screenshot());
  await expect(
    page.getByRole("button", { name: "Change photo" }),
  ).toBeEnabled();
  await page.getByRole("button", { name: "Back" }).click();
  await openFromNestTab(page, "Subjects");
  await page.getByRole("button", { name: /^Add/ }).first().click();
  await page.getByRole("textbox", { name: "Name" }).fill("Biscuit");
  await page.getByRole("button", { name: "Add a photo" }).click();
  await page.getByRole("button", { name: "Take a photo" }).click();
  await takePicture(page);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("textbox", { name: "Name" })).toBeHidden();

  const samPage = await openDevice({ user: sam });
  await openFromNestTab(samPage, "Subjects");
  await expectImageWidth(
    samPage.getByRole("button", { name: /^Biscuit/ }),
    288,
  );
  await samPage.getByRole("button", { name: "Back" }).click();
  await expectImageWidth(samPage.locator("body"), 177);
});
