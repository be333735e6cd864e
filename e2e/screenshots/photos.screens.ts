import { captureScreen } from "../support/captureScreen";
import { openFromNestTab } from "../support/controls";
import { goOffline, goOnline } from "../support/device";
import { chooseFile } from "../support/files";
import { createOwner, createSubject, createTracker } from "../support/nests";
import { addCameraPhoto, openEntryForm, takePicture } from "../support/photos";
import { expect, test } from "../support/test";

const UPLOAD_URL = "**/entries/*/photos";

async function createDogOwner() {
  const { owner, nestId } = await createOwner({ nestName: "Maple Street" });
  const dog = await createSubject(owner, {
    nestId,
    type: "pet",
    name: "Biscuit",
  });
  await createTracker(owner, {
    nestId,
    subjectId: dog.id,
    name: "Walk",
    icon: "footprints",
  });
  return owner;
}

test("photos in the entry form", async ({ openDevice }) => {
  const page = await openDevice({
    user: await createDogOwner(),
    devSettings: { cameraPermission: "denied" },
  });
  const camera = page.getByRole("button", { name: "Camera", exact: true });
  await openEntryForm(page, "Walk · Biscuit");
  await camera.click();
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await captureScreen(page, "photos-camera-denied");

  await page.getByRole("button", { name: "Open settings" }).click();
  await camera.click();
  await captureScreen(page, "photos-camera");
  await takePicture(page);
  await addCameraPhoto(page, "front");
  await chooseFile(
    page.getByRole("button", { name: "Library" }),
    "broken.jpg",
    "text",
  );
  await expect(page.getByText("couldn’t be read")).toBeVisible();
  await captureScreen(page, "photos-form-unreadable");

  await addCameraPhoto(page);
  await addCameraPhoto(page, "front");
  await expect(page.getByText("holds up to 4 photos")).toBeVisible();
  await captureScreen(page, "photos-form-full");
});

test("photos of an entry", async ({ openDevice }) => {
  const page = await openDevice({ user: await createDogOwner() });
  await openEntryForm(page, "Walk · Biscuit");
  await addCameraPhoto(page);
  await addCameraPhoto(page, "front");
  await addCameraPhoto(page);
  await goOffline(page);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("waiting to sync")).toBeVisible();
  await expect(page.getByText("Walk logged")).toBeHidden();
  await captureScreen(page, "photos-feed-waiting");

  let releaseUploads = () => {};
  const released = new Promise<void>((resolve) => (releaseUploads = resolve));
  await page.route(UPLOAD_URL, async (route) => {
    await released;
    await route.continue({ postData: "" });
  });
  await goOnline(page);
  await expect(page.getByRole("progressbar")).toHaveCount(1);
  await captureScreen(page, "photos-feed-uploading");

  releaseUploads();
  await expect(page.getByText("3 photos not uploaded")).toBeVisible();
  await captureScreen(page, "photos-feed-failed");

  await page.unroute(UPLOAD_URL);
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByRole("button", { name: /upload/ })).toHaveCount(0);
  await page
    .getByRole("button", { name: /^Walk · Biscuit, Alex/ })
    .last()
    .click();
  await expect(page.getByRole("button", { name: "Library" })).toBeVisible();
  await captureScreen(page, "photos-entry-detail");

  await page.getByRole("button", { name: "Photo 2 of 3" }).click();
  await captureScreen(page, "photos-viewer");
  await page.getByRole("button", { name: "Remove photo" }).click();
  await captureScreen(page, "photos-remove");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Close" }).click();

  await goOffline(page);
  await page.getByRole("button", { name: "Photo 1 of 3" }).click();
  await expect(page.getByText("didn’t load").first()).toBeVisible();
  await captureScreen(page, "photos-viewer-offline");
});

test("profile photos", async ({ openDevice }) => {
  const page = await openDevice({ user: await createDogOwner() });
  await openFromNestTab(page, "Subjects");
  await page.getByRole("button", { name: /^Biscuit/ }).click();
  await page.getByRole("button", { name: "Add a photo" }).click();
  await page.getByRole("button", { name: "Take a photo" }).click();
  await takePicture(page);
  await page.getByRole("button", { name: "Change photo" }).click();
  await captureScreen(page, "photos-subject-menu");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await openFromNestTab(page, "Account");
  await goOffline(page);
  await page.getByRole("button", { name: "Add a photo" }).click();
  await page.getByRole("button", { name: "Take a photo" }).click();
  await takePicture(page, "front");
  await expect(page.getByText("Your photo wasn’t changed")).toBeVisible();
  await captureScreen(page, "photos-avatar-failed");

  await goOnline(page);
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(
    page.getByRole("button", { name: "Change photo" }),
  ).toBeEnabled();
  await captureScreen(page, "photos-avatar");
});
