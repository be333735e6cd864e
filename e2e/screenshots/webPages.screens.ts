import { getEnvironment } from "../harness/environment";
import { captureWebPage, SCREENSHOT_LANGUAGE } from "../support/captureScreen";
import { createEntry } from "../support/entries";
import { createGuestLink, expireGuestLink } from "../support/guestLinks";
import { createOwner, createTracker } from "../support/nests";
import { expect, test } from "../support/test";
import { createDemoHousehold, setProDays } from "../support/users";

// The server renders these pages in the browser's language, so no selector here depends on text.
test.use({ locale: SCREENSHOT_LANGUAGE });

test("guest page", async ({ page, context }) => {
  const { owner, member, nestId } = await createDemoHousehold();
  await setProDays(owner, 30);
  const { trackers } = await owner.api.get("/nests/{nestId}", {
    path: { nestId },
  });
  const pill = await createTracker(owner, {
    nestId,
    name: "Heart pill",
    kind: "yesno",
    color: "#C0362C",
    icon: "pill",
    minIntervalMinutes: 360,
  });
  const diary = await createTracker(owner, {
    nestId,
    name: "How was the afternoon at the playground?",
    kind: "text",
    color: "#BD2F76",
    icon: "smile",
  });
  const bottle = trackers.find(({ kind }) => kind === "number")!;
  const feed = trackers.find(({ kind }) => kind === "completion")!;
  await createEntry(member, { trackerId: pill.id, valueBool: true });
  const link = await createGuestLink(owner, nestId, [
    feed.id,
    bottle.id,
    pill.id,
    diary.id,
  ]);
  const openForm = (trackerId: string) =>
    page.goto(`${link.url}?tracker=${trackerId}`);
  const save = () => page.getByRole("button").click();

  await page.goto(link.url);
  await captureWebPage(page, "visit-overview");

  await openForm(bottle.id);
  await page.locator("#value").fill("12.345");
  await save();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureWebPage(page, "visit-number-error");

  await openForm(diary.id);
  await page
    .locator("#value")
    .fill("Happy on the swings, then tired and ready for a nap");
  await page.locator("#note").fill("Her hat is in the blue bag");
  await captureWebPage(page, "visit-text");
  await save();
  await expect(page.getByRole("status")).toBeVisible();
  await captureWebPage(page, "visit-logged");

  await openForm(pill.id);
  await page.locator("[value=yes]").check();
  await captureWebPage(page, "visit-yes-no");
  await save();
  await expect(page.locator("[name=logAnyway]")).toBeAttached();
  await captureWebPage(page, "visit-duplicate");

  await openForm(feed.id);
  await page.locator("#note").fill("Ate half");
  await context.setOffline(true);
  await save();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureWebPage(page, "visit-offline");
  await context.setOffline(false);

  await owner.api.patch("/trackers/{trackerId}", {
    path: { trackerId: feed.id },
    body: { archived: true },
  });
  await save();
  await expect(page.locator(".notice")).toBeVisible();
  await captureWebPage(page, "visit-tracker-unavailable");

  await openForm(diary.id);
  await page
    .locator("[name=entryId]")
    .evaluate((input) => input.setAttribute("value", "malformed"));
  await save();
  await expect(page.locator(".notice")).toBeVisible();
  await captureWebPage(page, "visit-error");

  expireGuestLink(link);
  await page.goto(link.url);
  await captureWebPage(page, "visit-inactive");
});

test("empty guest page", async ({ page }) => {
  const { owner, nestId } = await createOwner({ isPro: true });
  const { id: trackerId } = await createTracker(owner, {
    nestId,
    name: "Feed",
  });
  const link = await createGuestLink(owner, nestId, [trackerId]);

  await page.goto(link.url);
  await captureWebPage(page, "visit-empty");

  await owner.api.patch("/trackers/{trackerId}", {
    path: { trackerId },
    body: { archived: true },
  });
  await page.reload();
  await captureWebPage(page, "visit-no-trackers");
});

test("sign-in and invite pages", async ({ page }) => {
  await page.goto(`${getEnvironment().apiUrl}/sign-in/token`);
  await captureWebPage(page, "page-sign-in");

  await page.goto(`${getEnvironment().apiUrl}/join/7KQ2M9XD`);
  await captureWebPage(page, "page-join");
});
