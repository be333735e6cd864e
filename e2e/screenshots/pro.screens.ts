import type { Page } from "@playwright/test";

import { captureScreen } from "../support/captureScreen";
import { openFromNestTab, openTab, pressButton } from "../support/controls";
import { goOffline, goOnline, setDevSettings } from "../support/device";
import { createEntry } from "../support/entries";
import { createGuestLink, expireGuestLink } from "../support/guestLinks";
import {
  addMember,
  createNest,
  createOwner,
  createSubject,
  createTracker,
} from "../support/nests";
import { createRoutine, submitNewNest, switchNest } from "../support/pro";
import { delayRequests } from "../support/requests";
import { expect, test } from "../support/test";
import { setProDays } from "../support/users";

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, name);
}

async function createProNest() {
  const { owner, nestId } = await createOwner({
    nestName: "Maple Street",
    isPro: true,
  });
  const dog = await createSubject(owner, {
    nestId,
    type: "pet",
    name: "Biscuit",
  });
  const baby = await createSubject(owner, {
    nestId,
    type: "person",
    name: "Ivy",
  });
  const feed = await createTracker(owner, {
    nestId,
    subjectId: dog.id,
    name: "Feed",
    minIntervalMinutes: 360,
  });
  const bottle = await createTracker(owner, {
    nestId,
    subjectId: baby.id,
    name: "Bottle",
    kind: "number",
    unit: "ml",
    color: "#2563C9",
    icon: "milk",
  });
  const vitamin = await createTracker(owner, {
    nestId,
    subjectId: baby.id,
    name: "Vitamin D",
    kind: "yesno",
    color: "#8B3FC0",
    icon: "pill",
  });
  const mood = await createTracker(owner, {
    nestId,
    subjectId: baby.id,
    name: "Mood",
    kind: "text",
    color: "#BD2F76",
    icon: "smile",
  });
  const trackerIds = [feed.id, bottle.id, vitamin.id, mood.id];
  return { owner, nestId, feed, bottle, mood, trackerIds };
}

test("paywall", async ({ openDevice }) => {
  const { owner: alex } = await createOwner({ nestName: "Maple Street" });
  const page = await openDevice({
    user: alex,
    devSettings: { billingResult: "unreachable" },
  });
  await submitNewNest(page, "Cabin");
  await captureWithText(page, "Plans can’t be loaded", "paywall-unreachable");
  await pressButton(page, "Close");

  await setDevSettings(page, { billingResult: "cancellation" });
  const resumeStatus = await delayRequests(page, "**/me/subscription");
  await pressButton(page, "Create nest");
  await captureWithText(page, "Room for another nest", "paywall-loading");
  resumeStatus();
  await captureWithText(page, "$2.99 a month", "paywall-plans");
  await pressButton(page, "Purchase");
  await captureWithText(page, /was cancelled/, "paywall-cancelled");
  await pressButton(page, "Restore purchases");
  await captureWithText(
    page,
    /no active Pro plan/,
    "paywall-nothing-to-restore",
  );
  await setDevSettings(page, { billingResult: "failure" });
  await pressButton(page, "Purchase");
  await captureWithText(page, /didn’t go through/, "paywall-failed");

  await setDevSettings(page, { billingResult: "success" });
  const resumePurchase = await delayRequests(page, "**/dev/subscription");
  await pressButton(page, "Purchase");
  await captureScreen(page, "paywall-purchasing");
  resumePurchase();
  await captureWithText(page, "No activity yet", "paywall-success");
  await openFromNestTab(page, "Tended Pro");
  await captureWithText(page, "You have Tended Pro", "paywall-active");
});

test("unconfirmed purchase", async ({ openDevice }) => {
  const page = await openDevice({ user: (await createOwner()).owner });
  await page.route("**/dev/subscription", async (route) =>
    route.fulfill({
      response: await route.fetch({ postData: { expiresAt: null } }),
    }),
  );
  await openFromNestTab(page, "Tended Pro");
  await pressButton(page, "Purchase");
  await captureWithText(page, /Pro isn’t on yet/, "paywall-unconfirmed");
});

test("paywall for a member and without plans", async ({ openDevice }) => {
  const { owner: alex, nestId } = await createOwner({
    nestName: "Maple Street",
  });
  const sam = await addMember(alex, nestId, "Sam");
  const page = await openDevice({
    user: sam,
    devSettings: { storePlans: "none" },
  });
  await openFromNestTab(page, "Routines");
  await captureWithText(page, "No routines yet", "routines-empty");
  await pressButton(page, "Create a routine");
  await captureWithText(page, "Ask Alex about Pro", "paywall-ask-owner");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await openFromNestTab(page, "Tended Pro");
  await captureWithText(page, "Pro isn’t sold here", "paywall-no-plans");
});

test("read-only nest", async ({ openDevice }) => {
  const { owner } = await createProNest();
  const { id: nestId } = await createNest(owner, "Cabin");
  await createTracker(owner, { nestId, name: "Feed the hens", icon: "bird" });
  await setProDays(owner, -1);
  const page = await openDevice({ user: owner });
  await switchNest(page, "Cabin");
  await openTab(page, "Trackers");
  await captureWithText(page, "This nest is read-only", "read-only-trackers");
  await pressButton(page, /^Feed the hens/);
  await captureWithText(page, "Its history starts", "read-only-tracker-detail");
  await pressButton(page, "Renew Pro");
  await captureWithText(page, /Your plan ended/, "paywall-lapsed");
});

test("routines", async ({ openDevice }) => {
  const { owner, nestId, mood, trackerIds } = await createProNest();
  await createRoutine(owner, {
    nestId,
    name: "Morning",
    trackerIds: trackerIds.slice(0, 3),
  });
  await createRoutine(owner, {
    nestId,
    name: "Bedtime when the grandparents stay over",
    trackerIds,
  });
  await owner.api.patch("/trackers/{trackerId}", {
    path: { trackerId: mood.id },
    body: { archived: true },
  });
  const page = await openDevice({ user: owner });
  await openFromNestTab(page, "Routines");
  await captureWithText(page, "Morning", "routines-list");
  await pressButton(page, "New routine");
  await pressButton(page, "Save");
  await captureWithText(
    page,
    "Add at least one tracker.",
    "routine-editor-invalid",
  );
  await pressButton(page, "Close");
  await pressButton(page, /^Edit Bedtime/);
  await captureWithText(page, "Edit routine", "routine-editor");
  await pressButton(page, "Add trackers");
  await captureWithText(page, "Done", "routine-editor-picker");
  await pressButton(page, "Done");
  await pressButton(page, "Delete routine");
  await captureWithText(page, /removed for everyone/, "routine-delete");
  await pressButton(page, "Cancel");
  await setProDays(owner, -1);
  await page.goto("/");
  await openFromNestTab(page, "Routines");
  await captureWithText(page, "Routines are paused", "routines-paused");
});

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

test("sample tour", async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, /sample tour/);
  await captureWithText(page, "Track what matters", "tour-1");
  for (const pageNumber of [2, 3, 4, 5]) {
    await pressButton(page, "Next");
    await captureScreen(page, `tour-${pageNumber}`);
  }
});
