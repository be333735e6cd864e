import { isDeepStrictEqual } from "node:util";

import { isAxiosError } from "axios";

import { RequestError } from "@/api/errors";
import { fetchHistoryPages } from "@/api/history";
import type { Entry } from "@/api/types";
import { HOUR_MS } from "@/lib/time/durations";

import { Device } from "./Device";
import { Faults, InjectedFault } from "./Faults";
import { createHousehold } from "./household";
import { Ledger } from "./Ledger";
import { Network } from "./Network";
import {
  listEntries,
  OPERATIONS,
  resolveFailedEntries,
  type OperationContext,
} from "./operations";
import { Random } from "./Random";

const DUPLICATE_DELIVERY_PROBABILITY = 0.02;
const MAX_SETTLING_PASSES = 5;

interface RoundOptions {
  apiUrl: string;
  seed: number;
  operationCount: number;
  dropsOutboxWrites?: boolean;
  /** Runs once, beside the operations, from the middle of the round. */
  disruptServer?: () => Promise<void>;
}

interface RoundResult {
  violations: string[];
  entryCount: number;
  faultCounts: Faults["counts"];
}

function subtractEntries(
  entries: readonly Entry[],
  others: readonly Entry[],
): Entry[] {
  return entries.filter(
    (entry) => !others.some((other) => isDeepStrictEqual(entry, other)),
  );
}

/** Runs random operations and faults on 4 devices of one new nest, lets them settle, and checks the result. */
export async function runRound(options: RoundOptions): Promise<RoundResult> {
  const { apiUrl, seed, operationCount, dropsOutboxWrites = false } = options;
  const random = new Random(seed);
  const faults = new Faults(random);
  const network = new Network(faults);
  const ledger = new Ledger();
  const household = await createHousehold(apiUrl);
  const { signInOwner, signInMember, ownerApi, nestId } = household;
  const devices = [signInOwner, signInOwner, signInMember, signInMember].map(
    (signIn) =>
      new Device({ apiUrl, faults, network, dropsOutboxWrites }, signIn),
  );

  async function openApp(device: Device): Promise<OperationContext> {
    return { ...household, app: await device.openApp(), ledger, random };
  }

  async function runOperation(device: Device): Promise<void> {
    if (faults.drawFault("clockSkew"))
      device.skewClock(random.drawInteger(-2 * HOUR_MS, 2 * HOUR_MS));
    if (random.drawChance(DUPLICATE_DELIVERY_PROBABILITY))
      await network.flushRequests();
    try {
      const context = await openApp(device);
      if (faults.drawFault("revokedSession"))
        await context.app.api.delete("/auth/session");
      await random.pickItem(OPERATIONS)?.(context);
    } catch (error) {
      if (!(
        error instanceof InjectedFault ||
        error instanceof RequestError ||
        isAxiosError(error)
      ))
        throw error;
    }
  }

  /** A restart ends every undo window, and makes the device prove what it stored. */
  async function restartAndSync(device: Device): Promise<OperationContext> {
    device.killProcess();
    await (await device.openApp()).engine.syncAll();
    const context = await openApp(device);
    await resolveFailedEntries(context);
    await context.app.engine.syncAll();
    return context;
  }

  let disruption: Promise<void> | undefined;
  for (let index = 0; index < operationCount; index += 1) {
    if (index === Math.floor(operationCount / 2))
      disruption = options.disruptServer?.();
    await runOperation(random.pickItem(devices)!);
  }
  await disruption;

  faults.isEnabled = false;
  devices.forEach((device) => device.killProcess());
  await network.flushRequests();
  for (let pass = 0; pass < MAX_SETTLING_PASSES; pass += 1) {
    const contexts = await Promise.all(devices.map(restartAndSync));
    if (
      contexts.every(
        ({ app }) => app.engine.store.getState().outbox.length === 0,
      )
    )
      break;
  }

  const serverEntries: Entry[] = [];
  await fetchHistoryPages(ownerApi, nestId, {}, (page) =>
    serverEntries.push(...page),
  );
  const violations = ledger.findViolations(serverEntries);
  for (const [index, device] of devices.entries()) {
    const deviceEntries = listEntries(await restartAndSync(device));
    if (!isDeepStrictEqual(deviceEntries, serverEntries)) {
      const differences = {
        onlyOnDevice: subtractEntries(deviceEntries, serverEntries),
        onlyOnServer: subtractEntries(serverEntries, deviceEntries),
      };
      violations.push(
        `diverged: deviceIndex=${index} ${JSON.stringify(differences)}`,
      );
    }
    device.killProcess();
  }
  return {
    violations,
    entryCount: serverEntries.length,
    faultCounts: faults.counts,
  };
}
