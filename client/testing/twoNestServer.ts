import { buildNest, buildTracker } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";

export const CABIN = buildNest({ id: "nest-2", name: "Cabin" });

/** Serves Maple Street with `contents`, and `cabin` with the tracker "Firewood". */
export function createTwoNestServer(contents = {}, cabin = CABIN) {
  const server = new FakeServer(contents);
  server.handle("GET /nests", () => ({ nests: [buildNest(), cabin] }));
  server.handle("GET /nests/nest-2", () => ({
    ...server.snapshot,
    nest: cabin,
    trackers: [
      buildTracker({ id: "firewood", nestId: "nest-2", name: "Firewood" }),
    ],
    cursor: "0",
    latestEntries: [],
  }));
  return server;
}
