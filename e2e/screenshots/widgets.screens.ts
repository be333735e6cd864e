import { captureScreen } from "../support/captureScreen";
import { goOffline, setDevSettings } from "../support/device";
import { createOwner } from "../support/nests";
import { expect, test } from "../support/test";
import { createDemoHousehold } from "../support/users";

test("widgets: Android", async ({ openDevice }) => {
  const { owner } = await createDemoHousehold();
  const page = await openDevice({
    user: owner,
    path: "/widgets",
    devSettings: { watch: "unsupported" },
  });
  await expect(page.getByRole("switch").first()).toBeVisible();
  await captureScreen(page, "widgets-android");

  await goOffline(page);
  await expect(page.getByText("Reconnect to change")).toBeVisible({
    timeout: 15_000,
  });
  await captureScreen(page, "widgets-offline");
});

test("widgets: watch set-up", async ({ openDevice }) => {
  const { owner: alex } = await createOwner();
  const page = await openDevice({
    user: alex,
    path: "/widgets",
    devSettings: { watch: "appNotInstalled" },
  });

  async function captureWithText(text: string, name: string) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
    await captureScreen(page, name);
  }

  await captureWithText("Tended isn’t on your watch", "widgets-watch-missing");
  await setDevSettings(page, { watch: "outOfRange" });
  await captureWithText("Ready to set up", "widgets-watch-ready");
  await page.getByRole("button", { name: "Set up watch" }).click();
  await captureWithText("Waiting for your watch", "widgets-watch-connecting");
  await setDevSettings(page, { watch: "inRange" });
  await captureWithText("Connected", "widgets-watch-connected");
  await page.getByRole("button", { name: "Disconnect watch" }).click();
  await captureWithText("Disconnect your watch?", "widgets-watch-disconnect");
});
