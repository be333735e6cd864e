import { i18n } from "@/locales/i18n";
import { buildSampleHousehold } from "@/screens/tour/sampleHousehold";

it.each([
  "2026-03-10T00:01:00.000Z",
  "2026-03-10T07:00:00.000Z",
  "2026-03-10T23:59:00.000Z",
])("gives all five trackers a latest entry before %s", (now) => {
  const { trackers } = buildSampleHousehold(
    i18n.getFixedT("en", "tour"),
    Date.parse(now),
    "UTC",
  );

  expect(
    trackers.filter(({ entries }) => entries[0].occurredAt <= now),
  ).toHaveLength(5);
});
