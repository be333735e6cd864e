import { captureScreen, captureWithText } from "../support/captureScreen";
import { openFromNestTab, openTab, pressButton } from "../support/controls";
import { setDevSettings } from "../support/device";
import {
  addMember,
  createNest,
  createOwner,
  createTracker,
} from "../support/nests";
import { createRoutine, submitNewNest, switchNest } from "../support/pro";
import { createProNest } from "../support/proNest";
import { delayRequests } from "../support/requests";
import { test } from "../support/test";
import { setProDays } from "../support/users";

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
