import { captureScreen, captureWithText } from "../support/captureScreen";
import { openFromNestTab, pressButton } from "../support/controls";
import { goOffline, goOnline } from "../support/device";
import { createEntry } from "../support/entries";
import { createGuestLink, expireGuestLink } from "../support/guestLinks";
import { createProNest } from "../support/proNest";
import { delayRequests } from "../support/requests";
import { expect, test } from "../support/test";
import { setProDays } from "../support/users";

test("guest links", async ({ openDevice }) => {
  const { owner, nestId, trackerIds } = await createProNest();
  const page = await openDevice({ user: owner });
  await page.getByRole("tab", { name: "Nest" }).waitFor();
  await goOffline(page);
  await openFromNestTab(page, "Guest links");
  await captureWithText(page, "You’re offline", "guest-links-offline");
  await goOnline(page);
  await pressButton(page, "Back");
  const resumeLinks = await delayRequests(page, "**/nests/*/guest-links");
  await openFromNestTab(page, "Guest links");
  await captureScreen(page, "guest-links-loading");
  resumeLinks();
  await captureWithText(page, "No guest links yet", "guest-links-empty");
  expireGuestLink(await createGuestLink(owner, nestId, trackerIds));
  await pressButton(page, "Create a guest link");
  await pressButton(page, "Create");
  await captureWithText(page, /at least one/, "guest-link-editor-invalid");
  await page.getByRole("textbox", { name: "Guest’s name" }).fill("Noor");
  await page.getByRole("checkbox", { name: /^Feed/ }).click();
  await page.getByRole("checkbox", { name: /^Bottle/ }).click();
  await captureScreen(page, "guest-link-editor");
  await pressButton(page, "Create");
  await captureWithText(page, "Share link", "guest-link-share");
  await pressButton(page, "Revoke link");
  await captureWithText(page, /stops working/, "guest-link-revoke");
  await page.goto("/");
  await openFromNestTab(page, "Guest links");
  await captureWithText(page, "Noor", "guest-links-list");
  await setProDays(owner, -1);
  await expect(page.getByText("Guest links are paused")).toBeVisible({
    timeout: 15_000,
  });
  await captureScreen(page, "guest-links-paused");
});

test("guest log", async ({ openDevice }) => {
  const { owner, nestId, feed, bottle, trackerIds } = await createProNest();
  await createEntry(owner, { trackerId: feed.id });
  await createEntry(owner, { trackerId: bottle.id, valueNumber: 120 });
  const link = await createGuestLink(owner, nestId, trackerIds);
  const page = await openDevice({ path: `/visit/${link.token}` });
  await captureWithText(page, "Logging as Maria", "guest-log");
  await pressButton(page, "Log Feed · Biscuit");
  await pressButton(page, "Save");
  await captureWithText(page, "Log anyway", "guest-log-duplicate");
  await page.reload();
  await pressButton(page, "Log Bottle · Ivy");
  await page.getByRole("textbox", { name: "Bottle" }).fill("150");
  await goOffline(page);
  await pressButton(page, "Save");
  await captureWithText(page, /can’t be reached/, "guest-log-failed");
  await goOnline(page);
  expireGuestLink(link);
  await page.reload();
  await captureWithText(
    page,
    "This link is no longer active",
    "guest-log-inactive",
  );
});

test("guest log without a connection", async ({ openDevice }) => {
  const { owner, nestId, trackerIds } = await createProNest();
  const link = await createGuestLink(owner, nestId, trackerIds);
  const page = await openDevice();
  const resumeView = await delayRequests(page, "**/guest/*");
  await page.goto(`/visit/${link.token}`);
  await captureWithText(page, "Guest log", "guest-log-loading");
  resumeView();
  await expect(page.getByText("Logging as Maria")).toBeVisible();
  await goOffline(page);
  await page.getByText(/may be out of date/).waitFor({ timeout: 30_000 });
  await captureScreen(page, "guest-log-stale");
  await page.reload();
  await captureWithText(page, "You’re offline", "guest-log-offline");
});
