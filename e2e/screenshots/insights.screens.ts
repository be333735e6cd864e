import { DAY_MS } from "@/lib/time/durations";

import { captureScreen } from "../support/captureScreen";
import { openTab } from "../support/controls";
import { seedEntries } from "../support/entries";
import { createOwner, createTracker } from "../support/nests";
import { expect, test } from "../support/test";
import { createDemoHousehold, setProDays } from "../support/users";

async function scrollToTop(locator) {
  await locator.evaluate((element) => element.scrollIntoView());
}

test("insights", async ({ openDevice }) => {
  const { owner } = await createDemoHousehold();
  await setProDays(owner, 30);
  const page = await openDevice({ user: owner });
  await openTab(page, "Insights");
  await expect(page.getByText("Estimate").first()).toBeVisible();
  await captureScreen(page, "insights");

  await page.getByRole("radio", { name: "30 days" }).click();
  await page.getByRole("radio", { name: "Ivy" }).click();
  await page.getByRole("slider").first().click();
  await captureScreen(page, "insights-selected-day");

  await page
    .getByRole("button", { name: "Calendar and time of day" })
    .first()
    .click();
  await scrollToTop(page.getByRole("heading", { name: "Calendar" }));
  await captureScreen(page, "insights-patterns");

  await scrollToTop(page.getByRole("button", { name: /^Slept well/ }));
  await captureScreen(page, "insights-yes-and-no");

  await page.getByRole("button", { name: /^Slept well/ }).click();
  await expect(
    page.getByRole("heading", { name: "Times per day" }),
  ).toBeVisible();
  await captureScreen(page, "insights-tracker-detail");
});

test("insights of a new free nest", async ({ openDevice }) => {
  const { owner: alex, nestId } = await createOwner();
  const page = await openDevice({ user: alex });
  await openTab(page, "Insights");
  await expect(page.getByText("Patterns start with a tracker")).toBeVisible();
  await captureScreen(page, "insights-empty");

  await createTracker(alex, { nestId, name: "Feed dog" });
  await expect(page.getByText("See what’s likely next")).toBeVisible({
    timeout: 10_000,
  });
  await captureScreen(page, "insights-locked");
});

for (const entryCount of [1, 5, 2000]) {
  test(`charts with ${entryCount} entries`, async ({ openDevice }) => {
    const { owner: alex, nestId } = await createOwner({ isPro: true });
    const { id: trackerId } = await createTracker(alex, {
      nestId,
      name: "Balcony temperature on the northern side",
      kind: "number",
      unit: "°C",
      color: "#0E7194",
      icon: "thermometer",
    });
    const spanMs = Math.min(entryCount, 90) * DAY_MS;
    await seedEntries(
      alex,
      Array.from({ length: entryCount }, (_, index) => ({
        trackerId,
        time: Date.now() - (index / entryCount) ** 1.3 * spanMs,
        valueNumber:
          Math.round(-850 * Math.cos((index / entryCount) * 7)) / 100,
      })),
    );
    const page = await openDevice({ user: alex });
    await openTab(page, "Insights");
    await page
      .getByRole("radio", { name: entryCount > 7 ? "90 days" : "7 days" })
      .click();
    await captureScreen(page, `insights-${entryCount}-entries`);

    await page
      .getByRole("button", { name: "Calendar and time of day" })
      .click();
    await scrollToTop(
      page.getByText("Mean interval").or(page.getByText("Not enough history")),
    );
    await captureScreen(page, `insights-${entryCount}-entries-forecast`);

    await scrollToTop(page.getByRole("heading", { name: "Time of day" }));
    await captureScreen(page, `insights-${entryCount}-entries-patterns`);
  });
}
