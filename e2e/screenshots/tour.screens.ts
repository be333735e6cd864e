import { captureScreen, captureWithText } from "../support/captureScreen";
import { pressButton } from "../support/controls";
import { test } from "../support/test";

test("sample tour", async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, /sample tour/);
  await captureWithText(page, "Track what matters", "tour-1");
  for (const pageNumber of [2, 3, 4, 5]) {
    await pressButton(page, "Next");
    await captureScreen(page, `tour-${pageNumber}`);
  }
});
