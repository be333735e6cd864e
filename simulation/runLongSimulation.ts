// Runs rounds of the simulation, and kills the API or crashes PostgreSQL in the middle of each.
import { parseArgs } from "node:util";

import { ApiServer } from "./ApiServer";
import { runRound } from "./runRound";
import { ScratchCluster } from "./ScratchCluster";
import { waitUntilHealthy } from "../scripts/testServer";

const OPERATIONS_PER_ROUND = 2_000;

async function runRounds(
  cluster: ScratchCluster,
  server: ApiServer,
  firstSeed: number,
  roundCount: number,
): Promise<number> {
  async function restartApi(): Promise<void> {
    await server.killProcess();
    await server.startProcess();
  }

  async function restartDatabase(): Promise<void> {
    await cluster.crashAndRestart();
    await waitUntilHealthy(server.url);
  }

  let violationCount = 0;
  for (let seed = firstSeed; seed < firstSeed + roundCount; seed += 1) {
    const disruptServer = seed % 2 === 0 ? restartApi : restartDatabase;
    const result = await runRound({
      apiUrl: server.url,
      seed,
      operationCount: OPERATIONS_PER_ROUND,
      disruptServer,
    });
    console.log(
      JSON.stringify({ seed, disruption: disruptServer.name, ...result }),
    );
    violationCount += result.violations.length;
  }
  return violationCount;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      operations: { type: "string", default: "100000" },
      seed: { type: "string", default: "1" },
    },
  });
  const roundCount = Math.ceil(
    Number(values.operations) / OPERATIONS_PER_ROUND,
  );
  // The app logs every injected storage failure.
  console.warn = () => {};

  const cluster = await ScratchCluster.create();
  let server: ApiServer | undefined;
  const stopServers = async () => {
    try {
      await server?.destroy();
    } finally {
      await cluster.destroy();
    }
  };
  // Both run in process groups of their own, which Ctrl-C does not reach.
  process.once(
    "SIGINT",
    () => void stopServers().finally(() => process.exit(1)),
  );
  try {
    server = await ApiServer.create(cluster.databaseUrl);
    const violationCount = await runRounds(
      cluster,
      server,
      Number(values.seed),
      roundCount,
    );
    console.log(
      `${roundCount * OPERATIONS_PER_ROUND} operations, ${violationCount} violations`,
    );
    process.exitCode = violationCount === 0 ? 0 : 1;
  } finally {
    await stopServers();
  }
}

void main();
