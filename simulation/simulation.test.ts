import assert from "node:assert/strict";
import { after, before, mock, test } from "node:test";

import { ApiServer } from "./ApiServer";
import { runRound } from "./runRound";
import { createTestDatabaseUrl } from "../scripts/testServer";

let server;

before(async () => {
  // The app logs every injected storage failure.
  mock.method(console, "warn", () => {});
  server = await ApiServer.create(createTestDatabaseUrl("simulation"));
});

after(() => server.destroy());

test("four devices converge under faults, with nothing lost, doubled or resurrected", async () => {
  const { violations } = await runRound({
    apiUrl: server.url,
    seed: 1,
    operationCount: 1_500,
  });

  assert.deepEqual(violations, []);
});

test("the checks catch an outbox that confirms without storing", async () => {
  const { violations } = await runRound({
    apiUrl: server.url,
    seed: 1,
    operationCount: 400,
    dropsOutboxWrites: true,
  });

  assert.ok(violations.some((violation) => violation.startsWith("lost:")));
});
