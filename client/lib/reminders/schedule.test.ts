import { buildSchedule } from "@/lib/reminders/schedule";
import { buildEntry, buildReminder } from "@/testing/factories";

const NEW_YORK = "America/New_York";
const OVERDUE = { mode: "overdue", time: null, overdueHours: 8 };

function scheduleReminder(
  reminder,
  now,
  { deviceTimeZone = NEW_YORK, ...input } = {},
) {
  const inputs = [
    { reminder: buildReminder(reminder), timeZone: NEW_YORK, ...input },
  ];
  return buildSchedule(inputs, deviceTimeZone, Date.parse(now)).items;
}

const listTimes = (items) =>
  items.map(({ nextTime }) => new Date(nextTime).toISOString());
const listTriggers = (items) => items.map(({ trigger }) => trigger);

describe("clock reminders", () => {
  it("keep their clock time across the start of daylight saving", () => {
    const items = scheduleReminder(
      { mode: "weekdays", weekdays: [1, 2, 3, 4, 5] },
      "2026-03-06T14:00:00Z",
    );

    expect(listTimes(items)[0]).toBe("2026-03-09T13:00:00.000Z");
  });

  it("fire a Sunday reminder on Sunday", () => {
    const items = scheduleReminder(
      { mode: "weekdays", weekdays: [0] },
      "2026-03-10T12:00:00Z",
    );

    expect(items).toMatchObject([
      {
        trigger: { type: "weekly", weekday: 0 },
        nextTime: Date.parse("2026-03-15T13:00:00Z"),
      },
    ]);
  });

  it("move a skipped time forward", () => {
    expect(
      listTimes(scheduleReminder({ time: "02:30" }, "2026-03-08T05:00:00Z")),
    ).toEqual(["2026-03-08T07:30:00.000Z"]);
  });

  it("fire a repeated time once", () => {
    expect(
      listTimes(scheduleReminder({ time: "01:30" }, "2026-11-01T05:45:00Z")),
    ).toEqual(["2026-11-02T06:30:00.000Z"]);
  });

  it("use one daily trigger for all seven weekdays", () => {
    const items = scheduleReminder(
      { mode: "weekdays", weekdays: [0, 1, 2, 3, 4, 5, 6] },
      "2026-03-10T12:00:00Z",
    );

    expect(listTriggers(items)).toEqual([{ type: "daily", minuteOfDay: 540 }]);
  });

  it("follow the nest's zone on a device in another zone", () => {
    const items = scheduleReminder(
      { mode: "weekdays", weekdays: [6], time: "20:00" },
      "2026-03-10T12:00:00Z",
      { deviceTimeZone: "Asia/Tokyo" },
    );

    expect(listTriggers(items)).toEqual([
      { type: "weekly", weekday: 0, minuteOfDay: 540 },
    ]);
  });

  it("are not scheduled while switched off", () => {
    expect(
      scheduleReminder({ enabled: false }, "2026-03-10T12:00:00Z"),
    ).toEqual([]);
  });
});

describe("overdue reminders", () => {
  it("count from their creation when there is no entry", () => {
    expect(
      listTimes(scheduleReminder(OVERDUE, "2026-03-01T01:00:00Z")),
    ).toEqual(["2026-03-01T08:00:00.000Z"]);
  });

  it("do not fire again once due", () => {
    expect(scheduleReminder(OVERDUE, "2026-03-01T09:00:00Z")).toEqual([]);
  });
});

describe("snoozing", () => {
  const snoozedAt = Date.parse("2026-03-10T12:00:00Z");

  it("fires once more after 15 minutes", () => {
    expect(
      listTimes(
        scheduleReminder(OVERDUE, "2026-03-10T12:00:00Z", { snoozedAt }),
      ),
    ).toEqual(["2026-03-10T12:15:00.000Z"]);
  });

  it("ends when someone logs the tracker", () => {
    const latestEntry = buildEntry({ occurredAt: "2026-03-10T12:05:00.000Z" });

    const items = scheduleReminder({}, "2026-03-10T12:06:00Z", {
      snoozedAt,
      latestEntry,
    });

    expect(items.map(({ id }) => id)).toEqual(["reminder-1:daily"]);
  });
});

it("defers the latest notifications beyond 60", () => {
  const inputs = Array.from({ length: 13 }, (_, index) => ({
    reminder: buildReminder({
      id: `reminder-${index}`,
      mode: "weekdays",
      weekdays: [1, 2, 3, 4, 5],
    }),
    timeZone: NEW_YORK,
  }));

  const { items, deferredCount } = buildSchedule(
    inputs,
    NEW_YORK,
    Date.parse("2026-03-10T12:00:00Z"),
  );

  expect([items.length, deferredCount]).toEqual([60, 5]);
});
