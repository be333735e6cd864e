import { captureScreen } from "../support/captureScreen";
import { openFromNestTab, openTab, pressButton } from "../support/controls";
import { goOffline } from "../support/device";
import { addMember, createNest, createOwner } from "../support/nests";
import { expect, test } from "../support/test";
import { createDemoHousehold, setProDays } from "../support/users";

test("nest tab and settings", async ({ openDevice }) => {
  const { owner } = await createDemoHousehold();
  await setProDays(owner, 30);
  await createNest(owner, "Grandma and Grandpa’s cabin by the lake");
  await setProDays(owner, -1);
  const page = await openDevice({ user: owner });
  await openTab(page, "Nest");
  await captureScreen(page, "nest-tab");
  await pressButton(page, /switch nest/);
  await captureScreen(page, "nest-switcher");
  await pressButton(page, "Close");

  await pressButton(page, /^Nest settings/);
  await captureScreen(page, "nest-settings");
  await pressButton(page, /^Nest name/);
  await captureScreen(page, "nest-rename");
  await pressButton(page, "Close");
  await pressButton(page, /^Time zone/);
  await expect(page.getByText("Abidjan")).toBeVisible();
  await captureScreen(page, "nest-time-zones");
  await page.getByRole("searchbox").fill("Atlantis");
  await captureScreen(page, "nest-time-zones-empty");
  await pressButton(page, "Close");
  await pressButton(page, /^Delete nest/);
  await captureScreen(page, "nest-delete");
  await pressButton(page, "Cancel");

  await pressButton(page, "Back");
  await pressButton(page, /switch nest/);
  await page.getByRole("radio", { name: /^Grandma/ }).click();
  await expect(page.getByText("1 member")).toBeVisible();
  await captureScreen(page, "nest-tab-read-only");
  await pressButton(page, /^Nest settings/);
  await captureScreen(page, "nest-settings-read-only");
});

test("time zones, loading and offline", async ({ openDevice }) => {
  const { owner } = await createOwner();
  const page = await openDevice({ user: owner });
  await page.route("**/timezones", () => {});
  await openFromNestTab(page, "Nest settings");
  await pressButton(page, /^Time zone/);
  await captureScreen(page, "nest-time-zones-loading");

  await goOffline(page);
  await page.goto("/");
  await openFromNestTab(page, "Nest settings");
  await pressButton(page, /^Time zone/);
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "nest-time-zones-offline");
});

test("members, as the owner", async ({ openDevice }) => {
  const { owner, nestId } = await createOwner({ nestName: "Maple Street" });
  await addMember(owner, nestId, "Sam");
  await addMember(owner, nestId, "Josephine Okonkwo-Montgomery");
  const page = await openDevice({ user: owner });
  await openFromNestTab(page, "Members");
  await expect(page.getByText("No open invites")).toBeVisible();
  await captureScreen(page, "members");

  await pressButton(page, "Invite someone");
  await expect(page.getByText("Invite code")).toBeVisible();
  await captureScreen(page, "members-invite");
  await pressButton(page, "Revoke invite");
  await captureScreen(page, "members-invite-revoke");
  await pressButton(page, "Cancel");
  await pressButton(page, "Close");
  await captureScreen(page, "members-open-invites");

  await pressButton(page, /^Sam, Member/);
  await captureScreen(page, "members-actions");
  await pressButton(page, /^Make owner/);
  await captureScreen(page, "members-transfer");
  await pressButton(page, "Cancel");

  await goOffline(page);
  await pressButton(page, /^Sam, Member/);
  await pressButton(page, /^Remove from nest/);
  await pressButton(page, "Remove");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "members-remove-offline");
  await page.goto("/");
  await openFromNestTab(page, "Members");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "members-offline");
});

test("members and settings, as a member", async ({ openDevice }) => {
  const { member } = await createDemoHousehold();
  const page = await openDevice({ user: member });
  await openFromNestTab(page, "Members");
  await captureScreen(page, "members-as-member");
  await pressButton(page, "Back");
  await pressButton(page, /^Nest settings/);
  await captureScreen(page, "nest-settings-as-member");
  await pressButton(page, /^Leave nest/);
  await captureScreen(page, "nest-leave");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");
  await pressButton(page, /^Account/);
  await pressButton(page, /^Delete account/);
  await captureScreen(page, "account-delete");
});

test("account", async ({ openDevice }) => {
  const { owner } = await createDemoHousehold();
  const page = await openDevice({ user: owner });
  await openFromNestTab(page, "Account");
  await captureScreen(page, "account");
  await pressButton(page, /^Sign out everywhere/);
  await captureScreen(page, "account-sign-out-everywhere");
  await pressButton(page, "Cancel");
  await pressButton(page, /^Delete account/);
  await captureScreen(page, "account-delete-as-owner");
});
