import { HOUR_MS } from "@/lib/time/durations";
import { getZonedDay, getZonedTime } from "@/lib/time/zonedDays";

import { openTab } from "./support/controls";
import { seedEntries } from "./support/entries";
import { pressInQuickLog } from "./support/logging";
import { createOwner, createTracker } from "./support/nests";
import { expect, test } from "./support/test";
import { TIME_ZONE } from "./support/users";

async function createProTracker(fields = {}) {
  const { owner: alex, nestId } = await createOwner({ isPro: true });
  const tracker = await createTracker(alex, {
    nestId,
    name: "Feed dog",
    color: "#2563C9",
    ...fields,
  });
  return { alex, trackerId: tracker.id };
}

function getTimeDaysAgo(dayCount, hour) {
  return getZonedTime(
    getZonedDay(Date.now(), TIME_ZONE) - dayCount,
    hour * 60,
    TIME_ZONE,
  );
}

test("acceptance 8: the fifth entry of a Pro tracker adds a dashed Estimate marker", async ({
  openDevice,
}) => {
  const { alex, trackerId } = await createProTracker();
  await seedEntries(
    alex,
    [3, 6, 9, 12].map((hours) => ({
      trackerId,
      time: Date.now() - hours * HOUR_MS,
    })),
  );
  const page = await openDevice({ user: alex });
  await openTab(page, "Insights");
  await expect(page.getByText("Not enough history")).toBeVisible();

  await openTab(page, "Home");
  await pressInQuickLog(page, "Feed dog");
  await openTab(page, "Insights");

  await expect(page.getByText("Estimate", { exact: true })).toBeVisible();
  await expect(page.getByText("Not enough history")).toBeHidden();
  const marker = page.getByTestId("estimate-marker");
  await expect(marker).toHaveAttribute("stroke", "#2563C9");
  await expect(marker).toHaveAttribute("stroke-dasharray", "4 3");
});

test("adds the daily pattern under the estimate for meals at 8:00 and 18:00", async ({
  openDevice,
}) => {
  const { alex, trackerId } = await createProTracker();
  const meals = Array.from({ length: 14 }).flatMap((_, index) => [
    { trackerId, time: getTimeDaysAgo(index + 2, 18) },
    { trackerId, time: getTimeDaysAgo(index + 1, 8) },
  ]);
  await seedEntries(alex, meals);
  const page = await openDevice({ user: alex });

  await openTab(page, "Insights");

  await expect(
    page.getByText(/^Was expected around [78]:\d\d\sPM yesterday$/),
  ).toBeVisible();
  await expect(
    page.getByText("The usual time was around 6:00 PM yesterday"),
  ).toBeVisible();
});

test("shows the value of a touched bar, and follows a drag", async ({
  openDevice,
}) => {
  const { alex, trackerId } = await createProTracker({
    kind: "number",
    unit: "ml",
  });
  await seedEntries(alex, [
    { trackerId, time: getTimeDaysAgo(6, 12), valueNumber: 90 },
    { trackerId, time: getTimeDaysAgo(3, 12), valueNumber: 120.5 },
  ]);
  const page = await openDevice({ user: alex });
  await openTab(page, "Insights");
  const chart = page.getByRole("slider");

  await chart.click();
  await expect(chart.getByText(/: 120.5\sml in total$/)).toBeVisible();

  const { x, y, height } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 5, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(chart.getByText(/: 90\sml in total$/)).toBeVisible();
});
