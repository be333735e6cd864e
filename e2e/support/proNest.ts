import type { Tracker } from "@/api/types";

import { createOwner, createSubject, createTracker } from "./nests";
import type { TestUser } from "./users";

interface ProNest {
  owner: TestUser;
  nestId: string;
  feed: Tracker;
  bottle: Tracker;
  mood: Tracker;
  trackerIds: string[];
}

/** A Pro nest with a pet, a baby and their trackers. */
export async function createProNest(): Promise<ProNest> {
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
